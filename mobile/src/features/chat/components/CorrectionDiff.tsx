import { diffCorrection, type DiffPart } from '@tandem/domain/conversations/diff'
import { excerptOfCorrection } from '@tandem/domain/notebook/words'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text, UserText } from '@/components/Text'
import { useLongPressWords } from '@/features/conversation/hooks/useLongPressWords'
import { withOffsets, type LongPressWords } from '@/features/conversation/longPress'

const looks = {
  removed: { icon: 'xmark', tone: 'danger', kept: 'muted', variant: 'body', className: 'bg-danger-soft line-through' },
  added: { icon: 'check', tone: 'primary', kept: 'ink', variant: 'strong', className: 'bg-primary-soft underline' },
} as const

interface DiffVersionProps extends LongPressWords {
  parts: DiffPart[]
  change: keyof typeof looks
  text: string
}

/** The spaces around a word stay unmarked, unless a space is all that changed. */
function Mark({ text, change, offset, draw }: Pick<DiffVersionProps, 'text' | 'change' | 'draw'> & { offset: number }) {
  const { tone, variant, className } = looks[change]
  const marked = text.trim() || text
  const start = text.indexOf(marked)
  return (
    <>
      {text.slice(0, start)}
      <Text variant={variant} tone={tone} className={className}>
        {draw(marked, offset + start)}
      </Text>
      {text.slice(start + marked.length)}
    </>
  )
}

function DiffVersion({ parts, change, text, textProps, draw }: DiffVersionProps) {
  const { t } = useTranslation()
  const { icon, tone, kept } = looks[change]
  const shown = withOffsets(parts.filter((part) => part.change === change || part.change === 'kept'))
  const changed = parts.filter((part) => part.change === change).map((part) => part.text.trim())
  const spoken: string[] = [t(`corrections.${change}.line`, { text })]
  if (changed.length > 0) spoken.push(t(`corrections.${change}.parts`, { parts: changed.join(', ') }))

  return (
    <View accessible role="group" aria-label={spoken.join(' ')} className="flex-row gap-2">
      <View className="w-4 items-center pt-[5px]">
        <Icon name={icon} size={13} tone={tone} />
      </View>
      <UserText text={text} tone={kept} className="shrink grow" {...textProps}>
        {shown.map((part, index) =>
          part.change === change ? (
            <Mark key={index} {...part} change={change} draw={draw} />
          ) : (
            draw(part.text, part.offset)
          ),
        )}
      </UserText>
    </View>
  )
}

/** Both versions in full, so that each still reads as a sentence: removals struck through, additions bold and underlined. */
export function CorrectionDiff({ original, corrected }: { original: string; corrected: string }) {
  const parts = useMemo(() => diffCorrection(original, corrected), [original, corrected])
  const correctedWords = useLongPressWords(corrected.normalize('NFC'))
  // A long press on a mistake offers what replaced it.
  const originalWords = useLongPressWords(original, (place) => excerptOfCorrection(original, corrected, place))
  return (
    <View className="gap-1">
      <DiffVersion parts={parts} change="removed" text={original} {...originalWords} />
      <DiffVersion parts={parts} change="added" text={corrected} {...correctedWords} />
    </View>
  )
}
