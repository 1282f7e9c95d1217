import type { ReadMark } from '@tandem/domain/conversations/contract'
import type { Conversation, Message } from '@tandem/domain/conversations/message'

// Replies and events overtake each other, so every number here only moves forward.

export function withSnapshot(known: Conversation | undefined, snapshot: Conversation): Conversation {
  if (!known) return snapshot
  const { lastSeq, lastMessage, unread } = snapshot.lastSeq >= known.lastSeq ? snapshot : known
  return {
    ...snapshot,
    readOnly: known.readOnly || snapshot.readOnly,
    lastSeq,
    lastMessage,
    unread,
    readSeq: Math.max(known.readSeq, snapshot.readSeq),
    otherReadSeq: Math.max(known.otherReadSeq, snapshot.otherReadSeq),
  }
}

export function withMessage(conversation: Conversation, message: Message): Conversation {
  if (message.seq <= conversation.lastSeq) return conversation
  const unread = conversation.unread + Number(message.side !== conversation.side)
  return { ...conversation, lastSeq: message.seq, lastMessage: message, unread }
}

export function withReadMark(conversation: Conversation, { side, readSeq, unread }: ReadMark): Conversation {
  if (side !== conversation.side) {
    return readSeq > conversation.otherReadSeq ? { ...conversation, otherReadSeq: readSeq } : conversation
  }
  return readSeq > conversation.readSeq
    ? { ...conversation, readSeq, unread: unread ?? conversation.unread }
    : conversation
}

/** Counts the unread messages afresh where the device holds them all, which also serves marks made offline. */
export function recounted(conversation: Conversation, messages: Message[]): Conversation {
  const { readSeq, lastSeq, side } = conversation
  const firstSeq = messages[0]?.seq ?? Infinity
  const holdsAll = readSeq >= lastSeq || (firstSeq <= readSeq + 1 && messages.at(-1)?.seq === lastSeq)
  if (!holdsAll) return conversation
  const beyondMark = readSeq >= lastSeq ? [] : messages.slice(readSeq + 1 - firstSeq)
  const unread = beyondMark.filter((message) => message.side !== side).length
  return unread === conversation.unread ? conversation : { ...conversation, unread }
}
