import type { ConversationKind } from '@tandem/domain/conversations/message'
import { usePagedRead } from '@/hooks/useApi'

export function useUnreadMessages() {
  const { items } = usePagedRead('listConversations')
  const total = (wanted: ConversationKind) =>
    items.reduce((sum, { kind, unread }) => sum + (kind === wanted ? unread : 0), 0)
  return {
    chat: total('tandem'),
    support: total('support'),
    inTandem: (tandemId: string) => items.find(({ id }) => id === tandemId)?.unread ?? 0,
  }
}
