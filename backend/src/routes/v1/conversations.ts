import type { conversationRoutes } from '@tandem/domain/conversations/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { listConversations, listMessages } from '../../services/conversations/history'
import { searchChat } from '../../services/conversations/search'

export const conversationHandlers: RouteHandlers<typeof conversationRoutes> = {
  listConversations: ({ actor, input }) => listConversations(actor, input),
  listMessages: ({ actor, input }) => listMessages(actor, input),
  searchChat: ({ actor, input }) => searchChat(actor, input),
}
