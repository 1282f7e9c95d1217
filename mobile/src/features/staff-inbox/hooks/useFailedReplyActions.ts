import { useTranslation } from 'react-i18next'
import type { MessageAction } from '@/features/conversation/extensions'
import { useConversations } from '@/features/conversation/hooks/useConversations'
import { isStored, type ShownMessage } from '@/features/conversation/rows'

/** A reply that the server held back, because it crossed with another message, can be sent as it is. */
export function useFailedReplyActions(): (message: ShownMessage) => MessageAction[] {
  const { t } = useTranslation()
  const conversations = useConversations()
  return (message) => {
    if (isStored(message) || !message.failure) return []
    const run = () => conversations.send(message.to, message).then(() => conversations.discard(message.clientId))
    return [{ label: t('inbox.compose.sendAgain'), icon: 'paper-plane', run }]
  }
}
