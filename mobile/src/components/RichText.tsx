import { useMemo } from 'react'
import { Text as Span, View } from 'react-native'
import { isRightToLeft } from '@/i18n/textDirection'
import { plainTextOf, readMarkdown, type Block, type TextRun } from './markdown'
import { fontStyle, Text, UserText } from './Text'
import { WebLink } from './WebLink'

const INDENT = 20
const asHeading = { role: 'heading', 'aria-level': 2, variant: 'heading' } as const

function Styled({ run: { text, bold, italic, href } }: { run: TextRun }) {
  const words = (
    <Span style={bold && fontStyle('heavy')} className={italic ? 'italic' : undefined}>
      {text}
    </Span>
  )
  const shown = bold || italic ? words : text
  return href ? <WebLink href={href}>{shown}</WebLink> : shown
}

function Words({ block, className }: { block: Block; className?: string }) {
  return (
    <UserText selectable text={plainTextOf(block)} className={className} {...(block.kind === 'heading' && asHeading)}>
      {block.runs.map((run, index) => (
        <Styled key={index} run={run} />
      ))}
    </UserText>
  )
}

function List({ items }: { items: Block[] }) {
  const direction = isRightToLeft(items.map(plainTextOf).join('')) ? 'flex-row-reverse' : 'flex-row'
  return (
    <View role="list" className="gap-1.5">
      {items.map((item, index) => (
        <View key={index} role="listitem" className={`gap-2 ${direction}`}>
          {item.depth > 0 && <View style={{ width: item.depth * INDENT }} />}
          <Text tone="muted" className="min-w-5 text-center">
            {item.marker === '-' ? '•' : item.marker}
          </Text>
          <Words block={item} className="flex-1" />
        </View>
      ))}
    </View>
  )
}

/** Neighbouring items become one list. */
function gatherLists(blocks: Block[]): (Block | Block[])[] {
  const parts: (Block | Block[])[] = []
  for (const block of blocks) {
    const last = parts.at(-1)
    if (block.kind !== 'item') parts.push(block)
    else if (Array.isArray(last)) last.push(block)
    else parts.push([block])
  }
  return parts
}

/** What a user wrote in `RichTextEditor`. All that its toolbar does not write, HTML included, is shown as typed. */
export function RichText({ text }: { text: string }) {
  const parts = useMemo(() => gatherLists(readMarkdown(text)), [text])
  return (
    <View className="gap-3">
      {parts.map((part, index) =>
        Array.isArray(part) ? <List key={index} items={part} /> : <Words key={index} block={part} />,
      )}
    </View>
  )
}
