import { randomUUID } from 'node:crypto'
import type { NotificationKind, NotificationPayload } from '@tandem/domain/notifications/notification'
import { insertRows } from '../../lib/database/bulk-write'
import { deleteByKeys } from '../../lib/database/by-key'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { announceChange } from '../../lib/live'
import { NotificationRow } from '../../models/notification'
import { onlyWanted } from './choices'
import { mailsFor, queueMails } from './mail-queue'

export type Notice = {
  [Kind in NotificationKind]: {
    userId: string
    kind: Kind
    payload: NotificationPayload<Kind>
    /** Makes the notice replace the user's earlier one about this conversation. */
    conversationId?: string
  }
}[NotificationKind]

function toRow({ userId, kind, payload, conversationId }: Notice) {
  return {
    id: randomUUID(),
    userId,
    kind,
    payload: JSON.stringify(payload),
    conversationId: conversationId ?? null,
    isRead: false,
    createdAt: Date.now(),
    readSeqWhenMailed: null,
  }
}

/** How notices reach people. A push service would be another implementation. */
export interface Notifier {
  /** From now on, this device hears of the user's notices. */
  register(userId: string, device: { join(room: string): unknown }): void
  notify<Kind extends NotificationKind>(userId: string, kind: Kind, payload: NotificationPayload<Kind>): Promise<void>
  notifyEach(notices: Notice[]): Promise<void>
}

const noticesRoom = (userId: string) => `notices:${userId}`

/** Makes the users' registered devices reload their list and badge. */
export const announceNotices = (userIds: string[]) => announceChange(userIds.map(noticesRoom), 'notifications')

async function storeNotices(notices: Notice[]): Promise<void> {
  await holdUsers(
    notices.map(({ userId }) => userId),
    'shared',
  )
  const wanted = await onlyWanted(notices)
  const replaced = wanted.flatMap(({ userId, conversationId }) => (conversationId ? [{ userId, conversationId }] : []))
  await deleteByKeys(NotificationRow, replaced)
  await insertRows(NotificationRow, wanted.map(toRow))
  // Mail has switches of its own.
  const mails = mailsFor(notices)
  if (mails.length > 0) await queueMails(mails)
  announceNotices(wanted.map(({ userId }) => userId))
}

/** Keeps a list and a badge count in the app, which need no permission from the device, and queues mail if it is on. */
const localNotifier: Notifier = {
  register: (userId, device) => void device.join(noticesRoom(userId)),
  notify: (userId, kind, payload) => localNotifier.notifyEach([{ userId, kind, payload } as Notice]),
  async notifyEach(notices) {
    if (notices.length > 0) await transaction(() => storeNotices(notices))
  },
}

export const { register, notify, notifyEach } = localNotifier
