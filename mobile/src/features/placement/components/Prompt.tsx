import { GAP } from '@tandem/domain/placement/bands'
import type { Question } from '@tandem/domain/placement/contract'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Heading, languageProps, Text } from '@/components/Text'

/** French sets a space before some marks, where a line must not break. */
const unbroken = (text: string) => text.replace(/ (?=[?!:;»])/g, '\u00a0').replace(/« /g, '«\u00a0')

interface PromptProps {
  language: string
  question: Question
  /** The chosen option, shown in the gap. */
  filling: string | undefined
}

export function Prompt({ language, question: { passage, prompt }, filling }: PromptProps) {
  const { t } = useTranslation()
  const [before, after] = unbroken(prompt).split(GAP)
  const hasGap = after !== undefined
  return (
    <Card>
      <Text variant="label" tone="muted">
        {t(passage ? 'placement.read' : hasGap ? 'placement.fillGap' : 'placement.chooseAnswer')}
      </Text>
      {passage && (
        <View className="rounded-2xl bg-sunken p-3">
          <Text {...languageProps(language)}>{unbroken(passage)}</Text>
        </View>
      )}
      <Heading
        takesFocus
        variant={passage ? 'heading' : 'title'}
        aria-label={prompt.replace(GAP, filling ?? `(${t('placement.gap')})`)}
        {...languageProps(language)}
      >
        {before}
        {hasGap && (
          <Text variant="title" tone="info" className={filling ? 'underline' : ''}>
            {filling ?? '_____'}
          </Text>
        )}
        {after}
      </Heading>
    </Card>
  )
}
