import type { Role, Status } from '@tandem/domain/accounts/account'
import type { Locale } from '@tandem/i18n/locales'
import { column, defineTable } from '../lib/database/table'

/** A deleted account keeps its row, without name, address or password, for the messages that point at it. */
export const UserRow = defineTable('users', {
  id: column.id(),
  role: column.text<Role>(),
  universityId: column.text(),
  displayName: column.text(),
  foldedName: column.text(),
  preferredName: column.text().nullable(),
  /** The interface language. Null until one of the account's devices has told it. */
  locale: column.text<Locale>().nullable(),
  email: column.text().nullable(),
  /** A code that went to `email` was entered. */
  emailProven: column.flag().default(false),
  /** Replaces `email` once its code is entered. */
  pendingEmail: column.text().nullable(),
  passwordHash: column.text().nullable(),
  status: column.text<Status>(),
  statusReason: column.text().nullable(),
  createdAt: column.createdAt(),
  /** The last request or connection, to within an hour. */
  lastSeenAt: column.createdAt(),
  /** A learner's. It outlives an account that was suspended or had a partner, who may still block or report it. */
  mailboxHash: column.text().nullable(),
  /** The account was suspended when it was deleted. */
  leftSuspended: column.flag().default(false),
})
export type UserRow = InstanceType<typeof UserRow>

export const SessionRow = defineTable('sessions', {
  /** The hash of the token. */
  id: column.text().key(),
  userId: column.text(),
  expiresAt: column.instant(),
})

/** A device that has signed in to an account. It stays known after its session ends. */
export const KnownDeviceRow = defineTable('knownDevices', {
  userId: column.text().key(),
  keyHash: column.text().key(),
  signedInAt: column.createdAt(),
})

export const ResetCodeRow = defineTable('resetCodes', {
  userId: column.text().key(),
  codeHash: column.text(),
  expiresAt: column.instant(),
})

export const EmailCodeRow = defineTable('emailCodes', {
  emailHash: column.text().key(),
  codeHash: column.text(),
  expiresAt: column.instant(),
})

/** A mailbox that a learner has moved away from, and the one that it counts as. */
export const MailboxLinkRow = defineTable('mailboxLinks', {
  linkedHash: column.text().key(),
  mailboxHash: column.text(),
})
