import type { ProfileChange, Suggestion } from '@tandem/domain/matching/suggestions'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { i18n } from '@/i18n'
import { formatList, languageName } from '@/i18n/format'

/** The learner is addressed as "you". */
export type Reader = 'learner' | 'coordinator'

/** "Meeting online too and being free on Monday evening" */
function describeChanges(changes: ProfileChange[], reader: Reader): string {
  const steps: string[] = []
  const slots: string[] = []
  for (const change of changes) {
    if (change.kind === 'add_slot') {
      const [day, part] = [i18n.t(`names.weekday.${change.day}`), i18n.t(`names.dayPart.${change.part}`)]
      slots.push(i18n.t('matching.diagnosis.change.slot', { day, part: part.toLowerCase() }))
    } else if (change.kind === 'add_mode') steps.push(i18n.t(`matching.diagnosis.change.${change.mode}`))
    else steps.push(i18n.t(`matching.diagnosis.change.language.${reader}`, { language: languageName(change.language) }))
  }
  if (slots.length > 0) steps.push(i18n.t('matching.diagnosis.change.slots', { slots: formatList(slots) }))
  const text = formatList(steps)
  return text.charAt(0).toUpperCase() + text.slice(1)
}

/** Changes to a profile, and how many candidates they would bring. */
export function SuggestedChange({ suggestion, reader }: { suggestion: Suggestion; reader: Reader }) {
  const { t } = useTranslation()
  const change = describeChanges(suggestion.changes, reader)
  return (
    <View className="flex-row items-baseline gap-2">
      <Icon name="lightbulb" size={13} tone="info" />
      <Text variant="small" tone="info" className="flex-1">
        {t(`matching.diagnosis.change.${reader}`, { count: suggestion.candidates, change })}
      </Text>
    </View>
  )
}
