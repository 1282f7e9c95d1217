import type { UnsentMessage } from '@tandem/client/conversations/state'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { useConversations, useConversationsState } from '@/features/conversation/hooks/useConversations'
import { useRead } from '@/hooks/useApi'
import { isRefused } from '@/services/queries'

interface FailedRepliesProps {
  openId: string | undefined
  onOpen: (learnerId: string) => void
}

function FailedReply({ reply: { to, clientId }, onOpen }: { reply: UnsentMessage; onOpen: () => void }) {
  const { t } = useTranslation()
  const { discard } = useConversations()
  const detail = useRead('getSupportThread', { learnerId: to.id })
  const isGone = isRefused(detail)
  const name = detail.data?.thread.learner.displayName
  return (
    <View className="flex-row items-center gap-2 pl-3 pr-1">
      <Icon name="circle-exclamation" size={13} tone="danger" />
      <Text variant="label" tone="danger" className="flex-1 py-2">
        {isGone ? t('inbox.failed.gone') : name ? t('inbox.failed.to', { name }) : t('inbox.failed.unnamed')}
      </Text>
      <Button
        variant="ghost"
        tone="danger"
        label={t(isGone ? 'conversation.discard' : 'conversation.show')}
        onPress={isGone ? () => discard(clientId) : onOpen}
      />
    </View>
  )
}

/** Refused replies stay above every list, because the message that crossed one often takes its thread off the list. */
export function FailedReplies({ openId, onOpen }: FailedRepliesProps) {
  const failed = useConversationsState(({ outbox }) => outbox.filter(({ failure, to }) => failure && to.id !== openId))
  if (failed.length === 0) return null
  return (
    <View className="max-h-40 bg-danger-soft">
      <ScrollView>
        {failed.map((reply) => (
          <FailedReply key={reply.clientId} reply={reply} onOpen={() => onOpen(reply.to.id)} />
        ))}
      </ScrollView>
    </View>
  )
}
