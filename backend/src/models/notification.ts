import type { NotificationKind } from '@tandem/domain/notifications/notification'
import type { NotificationSubject } from '@tandem/domain/notifications/subjects'
import { column, defineTable } from '../lib/database/table'

export const NotificationRow = defineTable('notifications', {
  id: column.id(),
  userId: column.text(),
  kind: column.text<NotificationKind>(),
  payload: column.json<object>(),
  /** Set on the one entry that stands for a conversation's new messages. */
  conversationId: column.text().nullable(),
  isRead: column.flag().default(false),
  createdAt: column.createdAt(),
  /** Set once a mail has told of it. While its user's read mark stays there, the conversation gets no other. */
  readSeqWhenMailed: column.number().nullable(),
})

export const MutedSubjectRow = defineTable('mutedSubjects', {
  userId: column.text().key(),
  subject: column.text<NotificationSubject>().key(),
})
