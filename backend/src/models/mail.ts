import type { MailCategory } from '@tandem/domain/mail/contract'
import type { NotificationKind } from '@tandem/domain/notifications/notification'
import { column, defineTable } from '../lib/database/table'

export type CodePurpose = 'confirm_email' | 'reset_password'

/** A mail is written when it is sent, so a row holds no names. It is deleted once the mail server has taken it. */
export const QueuedMailRow = defineTable('queuedMails', {
  id: column.id(),
  userId: column.text(),
  kind: column.text<NotificationKind | CodePurpose | 'unread' | 'digest'>(),
  payload: column.json<object>(),
  /** Whatever is due in a lower lane goes first. */
  lane: column.number(),
  dueAt: column.instant(),
  /** How often the mail server has put it off. */
  deferrals: column.number(),
  createdAt: column.instant(),
  expiresAt: column.instant(),
})
export type QueuedMailRow = InstanceType<typeof QueuedMailRow>

export const MutedMailCategoryRow = defineTable('mutedMailCategories', {
  userId: column.text().key(),
  category: column.text<MailCategory>().key(),
})

/** A user whose last mail was refused for good. */
export const MailRefusalRow = defineTable('mailRefusals', {
  userId: column.text().key(),
  refusedAt: column.createdAt(),
})

/** The local date of a university's last digest. */
export const MailDigestRow = defineTable('mailDigests', {
  universityId: column.text().key(),
  queuedOn: column.text(),
})

/** One row, which all servers share. */
export const MailStateRow = defineTable('mailState', {
  id: column.number().key(),
  /** Seals unsubscribe links. */
  secret: column.text(),
  switchedOnAt: column.instant().nullable(),
  /** Unread notifications up to this instant have had their mail queued. */
  sweptUntil: column.instant().nullable(),
  senderId: column.text().nullable(),
  /** Until then nobody but `senderId` sends. */
  leaseEndsAt: column.instant(),
  failingSince: column.instant().nullable(),
})

export const loadMailState = ({ lock = false } = {}) => MailStateRow.findByPk(1, { lock, rejectOnEmpty: true })
