import { diffCorrection, type DiffPart } from '@tandem/domain/conversations/diff'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text, UserText } from '@/components/Text'

const looks = {
  removed: { icon: 'xmark', tone: 'danger', kept: 'muted', variant: 'body', className: 'bg-danger-soft line-through' },
  added: { icon: 'check', tone: 'primary', kept: 'ink', variant: 'strong', className: 'bg-primary-soft underline' },
} as const

/** The spaces around a word stay unmarked, unless a space is all that changed. */
function Mark({ text, change }: { text: string; change: keyof typeof looks }) {
  const { tone, variant, className } = looks[change]
  const marked = text.trim() || text
  const start = text.indexOf(marked)
  return (
    <>
      {text.slice(0, start)}
      <Text variant={variant} tone={tone} className={className}>
        {marked}
      </Text>
      {text.slice(start + marked.length)}
    </>
  )
}

function Line({ parts, change, text }: { parts: DiffPart[]; change: keyof typeof looks; text: string }) {
  const { t } = useTranslation()
  const { icon, tone, kept } = looks[change]
  const changed = parts.filter((part) => part.change === change).map((part) => part.text.trim())
  const spoken: string[] = [t(`corrections.${change}.line`, { text })]
  if (changed.length > 0) spoken.push(t(`corrections.${change}.parts`, { parts: changed.join(', ') }))

  return (
    <View accessible role="group" aria-label={spoken.join(' ')} className="flex-row gap-2">
      <View className="w-4 items-center pt-[5px]">
        <Icon name={icon} size={13} tone={tone} />
      </View>
      <UserText text={text} tone={kept} className="shrink grow">
        {parts.map((part, index) =>
          part.change === change ? (
            <Mark key={index} text={part.text} change={change} />
          ) : (
            part.change === 'kept' && part.text
          ),
        )}
      </UserText>
    </View>
  )
}

/** Both versions in full, so that each still reads as a sentence: removals struck through, additions bold and underlined. */
export function CorrectionDiff({ original, corrected }: { original: string; corrected: string }) {
  const parts = useMemo(() => diffCorrection(original, corrected), [original, corrected])
  return (
    <View className="gap-1">
      <Line parts={parts} change="removed" text={original} />
      <Line parts={parts} change="added" text={corrected} />
    </View>
  )
}
