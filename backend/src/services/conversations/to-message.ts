import type { ConversationKind, Message, MessageExtras } from '@tandem/domain/conversations/message'
import { toInstant } from '../../lib/time'
import type { StoredMessage } from '../../models/conversation'

export function toMessage(stored: StoredMessage, kind: ConversationKind): Message {
  const { id, conversationId, seq, side, senderId, clientId, body, sentAt, extras } = stored
  const message: Message = { id, conversationId, seq, side, senderId, clientId, body, sentAt: toInstant(sentAt) }
  if (kind === 'tandem') {
    message.tandemId = conversationId
  } else {
    message.learnerId = conversationId
    message.coordinatorId = side === 'b' ? senderId : null
  }
  return extras ? Object.assign(message, JSON.parse(extras) as MessageExtras) : message
}
