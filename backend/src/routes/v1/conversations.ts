import type { conversationRoutes } from '@tandem/domain/conversations/contract'
import { listConversations, listMessages } from '../../services/conversations/history'
import type { RouteHandlers } from '../handlers'

export const conversationHandlers: RouteHandlers<typeof conversationRoutes> = {
  listConversations: ({ actor, input }) => listConversations(actor, input),
  listMessages: ({ actor, input }) => listMessages(actor, input),
}
