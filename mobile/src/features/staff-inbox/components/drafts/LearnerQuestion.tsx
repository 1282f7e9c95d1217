import type { ThreadDetail } from '@tandem/domain/support/contract'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Text, UserText } from '@/components/Text'
import { useShort } from '@/hooks/useLook'

/** For a dialog that covers the thread: no draft is to be read without the learner's own words. */
export function LearnerQuestion({ detail: { question, thread } }: { detail: ThreadDetail }) {
  const { t } = useTranslation()
  const maxHeight = useShort() ? 56 : 120
  if (question.length === 0) return null
  return (
    <ScrollView tabIndex={0} className="grow-0 rounded-lg bg-sunken" style={{ maxHeight }}>
      <View className="px-3 py-2">
        <Text variant="caption" tone="muted">
          {t('drafting.wrote', { name: thread.learner.displayName })}
        </Text>
        <UserText variant="small">{question.join('\n')}</UserText>
      </View>
    </ScrollView>
  )
}
