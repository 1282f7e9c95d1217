import { useMemo, type ReactNode } from 'react'
import { Text as Span, View } from 'react-native'
import type { Token, Tokens } from 'marked'
import { readMarkdown } from './markdown'
import { fontStyle, Text, UserText } from './Text'
import { isRightToLeft } from './textDirection'
import { WebLink } from './WebLink'

const childrenOf = (token: Token): Token[] | undefined => ('tokens' in token ? token.tokens : undefined)

function Run({ token }: { token: Token }): ReactNode {
  const inner = childrenOf(token)?.map((child, index) => <Run key={index} token={child} />)
  switch (token.type) {
    case 'strong':
      return <Span style={fontStyle('heavy')}>{inner}</Span>
    case 'em':
      return <Span className="italic">{inner}</Span>
    case 'del':
      return <Span className="line-through">{inner}</Span>
    case 'codespan':
      return <Span className="bg-sunken">{token.text}</Span>
    case 'link':
      return <WebLink href={token.href}>{inner}</WebLink>
    case 'image':
      return <WebLink href={token.href}>{token.text || token.href}</WebLink>
    case 'escape':
      return token.text
    case 'br':
      return '\n'
    default:
      return inner ?? token.raw
  }
}

function List({ list }: { list: Tokens.List }) {
  const direction = isRightToLeft(list.raw) ? 'flex-row-reverse' : 'flex-row'
  return (
    <View role="list" className="gap-1.5">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" className={`gap-2 ${direction}`}>
          <Text tone="muted" className="min-w-5 text-center">
            {item.task ? (item.checked ? '☑' : '☐') : list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Blocks tokens={item.tokens} className="flex-1 gap-1.5" />
        </View>
      ))}
    </View>
  )
}

function Block({ token }: { token: Token }) {
  switch (token.type) {
    case 'space':
    case 'checkbox':
      return null
    case 'hr':
      return <View className="h-0.5 bg-line" />
    case 'list':
      return <List list={token as Tokens.List} />
    case 'blockquote': {
      const side = isRightToLeft(token.raw) ? 'border-r-4 pr-3' : 'border-l-4 pl-3'
      return <Blocks tokens={token.tokens ?? []} className={`gap-2 border-edge ${side}`} />
    }
    case 'code':
      return (
        <UserText selectable className="rounded-xl bg-sunken p-3">
          {token.text}
        </UserText>
      )
    default: {
      const heading = token.type === 'heading' && {
        role: 'heading' as const,
        'aria-level': 2,
        variant: token.depth > 2 ? ('strong' as const) : ('heading' as const),
      }
      return (
        <UserText selectable text={token.raw} {...heading}>
          <Run token={token} />
        </UserText>
      )
    }
  }
}

function Blocks({ tokens, className }: { tokens: Token[]; className: string }) {
  return (
    <View className={className}>
      {tokens.map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </View>
  )
}

/** Markdown that a user wrote. HTML stays text, links are http(s) only, and an image is a link that loads nothing. */
export function RichText({ text }: { text: string }) {
  const tokens = useMemo(() => readMarkdown(text), [text])
  return <Blocks tokens={tokens} className="gap-3" />
}
