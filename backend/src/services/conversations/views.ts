import {
  otherSide,
  type Conversation,
  type ConversationKind,
  type Message,
  type MessageExtras,
  type Side,
} from '@tandem/domain/conversations/message'
import { toInstant } from '../../lib/time'
import type { ConversationRow, StoredMessage } from '../../models/conversation'
import { sideColumns } from './participants'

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

export function toConversation(row: ConversationRow, side: Side, lastMessage: StoredMessage | undefined): Conversation {
  return {
    id: row.id,
    kind: row.kind,
    side,
    readOnly: row.readOnly,
    lastSeq: row.lastSeq,
    readSeq: row[sideColumns[side].readSeq],
    otherReadSeq: (side === 'a' ? row.readSeqAtEndB : row.readSeqAtEndA) ?? row[sideColumns[otherSide(side)].readSeq],
    unread: row[sideColumns[side].unread],
    lastMessage: lastMessage ? toMessage(lastMessage, row.kind) : null,
  }
}
