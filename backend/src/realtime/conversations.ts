import type { conversationClientEvents } from '@tandem/domain/conversations/contract'
import type { EventHandlers } from '../lib/dispatch'
import { sendMessage } from '../services/conversations/append'
import { markRead, signalTyping } from '../services/conversations/reading-and-typing'
import { supportThreadRules } from '../services/support/messages'
import { tandemChatRules } from '../services/tandems/chat'

const allRules = [tandemChatRules, supportThreadRules]

export const conversationEventHandlers: EventHandlers<typeof conversationClientEvents> = {
  'message:send': ({ actor, socketId, input }) =>
    sendMessage({ rules: tandemChatRules, conversationId: input.tandemId, sender: actor, socketId, ...input }),
  'support:send': ({ actor, socketId, input: { learnerId = actor.id, ...message } }) =>
    sendMessage({ rules: supportThreadRules, conversationId: learnerId, sender: actor, ...message, socketId }),
  'conversation:read': ({ actor, input }) => markRead(actor, input.conversationId, input.seq, allRules, input.bookmark),
  'conversation:typing': ({ actor, input }) => signalTyping(actor, input.conversationId),
}
