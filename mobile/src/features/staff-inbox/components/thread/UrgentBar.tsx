import type { UrgentMark } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useConversation } from '@/features/conversation/hooks/useConversations'
import { useWrite } from '@/hooks/useApi'
import { showToast } from '@/stores/toast'

export function UrgentBar({ learnerId, mark }: { learnerId: string; mark: UrgentMark }) {
  const { t } = useTranslation()
  const clear = useWrite('clearUrgentMark', { onSuccess: () => showToast(t('urgent.cleared')) })
  // Clears only the mark on screen, and only once its message has been read.
  const seenSeq = Math.min(mark.seq, useConversation(learnerId)?.readSeq ?? 0)
  return (
    <View className="flex-row items-center gap-2 border-b border-line bg-danger-soft pl-4">
      <Icon name="triangle-exclamation" size={14} tone="danger" />
      <Text role="status" variant="label" tone="danger" className="flex-1 py-1">
        {t(`urgent.by.${mark.by}`)}
      </Text>
      <Button
        variant="ghost"
        tone="danger"
        label={t('urgent.clear')}
        loading={clear.isPending}
        onPress={() => clear.mutate({ learnerId, seenSeq })}
      />
    </View>
  )
}
