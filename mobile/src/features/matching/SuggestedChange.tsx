import type { ProfileChange, Suggestion } from '@tandem/domain/matching/suggestions'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { i18n } from '@/i18n'
import { FollowAdviceButton } from './FollowAdviceButton'

/** The learner is addressed as "you". */
export type Reader = 'learner' | 'coordinator'

/** "meeting online too", "being free on Monday evening" */
function describeChanges(changes: ProfileChange[], reader: Reader): string[] {
  const steps: string[] = []
  const slots: string[] = []
  for (const change of changes) {
    if (change.kind === 'add_slot') slots.push(i18n.t(`common.week.slot.${change.part}`, { day: change.day }))
    else if (change.kind === 'add_mode') steps.push(i18n.t(`diagnosis.change.${change.mode}`))
    else if (change.kind === 'accept_fluent') steps.push(i18n.t('diagnosis.change.accept_fluent'))
    else if (change.kind === 'add_fluent_language')
      steps.push(i18n.t(`diagnosis.change.fluentLanguage.${reader}`, { language: change.language }))
    else steps.push(i18n.t(`diagnosis.change.language.${reader}`, { language: change.language }))
  }
  if (slots.length > 0) steps.push(i18n.t('diagnosis.change.slots', { slots }))
  return steps
}

/** Changes to a profile, and how many candidates they would bring. */
export function SuggestedChange({ suggestion, reader }: { suggestion: Suggestion; reader: Reader }) {
  const { t } = useTranslation()
  const changes = describeChanges(suggestion.changes, reader)
  return (
    <View className="flex-row items-baseline gap-2">
      <Icon name="lightbulb" size={13} tone="info" />
      <View className="flex-1 items-start gap-2">
        <Text variant="small" tone="info">
          {t(`diagnosis.change.${reader}`, { count: suggestion.candidates, changes })}
        </Text>
        {reader === 'learner' && <FollowAdviceButton changes={suggestion.changes} />}
      </View>
    </View>
  )
}
