import { countUnread } from '@tandem/client/conversations/state'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'

export function useUnreadMessages() {
  const conversations = useConversationsState((state) => state.conversations)
  return {
    chat: countUnread(conversations, 'tandem'),
    support: countUnread(conversations, 'support'),
    inTandem: (tandemId: string) => conversations[tandemId]?.unread ?? 0,
  }
}
