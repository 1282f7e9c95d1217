import type { conversationClientEvents } from '@tandem/domain/conversations/contract'
import { markRead, signalTyping } from '../services/conversations/presence'
import { sendMessage } from '../services/conversations/send'
import type { EventHandlers } from './handlers'

export const conversationEventHandlers: EventHandlers<typeof conversationClientEvents> = {
  'message:send': ({ actor, socketId, input: { tandemId, clientId, body, correction } }) =>
    sendMessage({ kind: 'tandem', conversationId: tandemId, sender: actor, clientId, body, correction, socketId }),
  'support:send': ({ actor, socketId, input: { learnerId = actor.id, ...message } }) =>
    sendMessage({ kind: 'support', conversationId: learnerId, sender: actor, ...message, socketId }),
  'conversation:read': ({ actor, input }) => markRead(actor, input.conversationId, input.seq),
  'conversation:typing': ({ actor, input }) => signalTyping(actor, input.conversationId),
}
