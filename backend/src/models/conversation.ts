import type { ConversationKind, Side } from '@tandem/domain/conversations/message'
import type { Attributes } from 'sequelize'
import { column, defineTable } from '../lib/database/table'

export const ConversationRow = defineTable('conversations', {
  /** The tandem's id, or for a support thread the learner's. */
  id: column.text().key(),
  kind: column.text<ConversationKind>(),
  learnerAId: column.text(),
  /** Side b of a tandem. */
  learnerBId: column.text().nullable(),
  /** Side b of a support thread: all this university's coordinators. */
  universityId: column.text().nullable(),
  readOnly: column.flag().default(false),
  lastSeq: column.number().default(0),
  lastActivityAt: column.createdAt(),
  lastSentAtA: column.instant().nullable(),
  lastSentAtB: column.instant().nullable(),
  readSeqA: column.number().default(0),
  readSeqB: column.number().default(0),
  /** The read mark that the other side goes on seeing once the tandem has ended. */
  readSeqAtEndA: column.number().nullable(),
  readSeqAtEndB: column.number().nullable(),
  unreadA: column.number().default(0),
  unreadB: column.number().default(0),
})
export type ConversationRow = InstanceType<typeof ConversationRow>

export const MessageRow = defineTable('messages', {
  conversationId: column.text().key(),
  seq: column.number().key(),
  id: column.text(),
  side: column.text<Side>(),
  senderId: column.text(),
  clientId: column.text(),
  sentAt: column.instant(),
  body: column.text(),
  /** MessageExtras as JSON. Messages are read raw, for speed. */
  extras: column.text().nullable(),
})
export type StoredMessage = Attributes<InstanceType<typeof MessageRow>>
