import type { PageRequest } from '@tandem/domain/common/paging'
import type { Notification } from '@tandem/domain/notifications/notification'
import { selectByKeys, updateByIds } from '../../lib/database/by-key'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { NotificationRow } from '../../models/notification'
import { announceNotices } from './notifier'

export async function listNotifications(userId: string, request: PageRequest) {
  const page = await findPage(
    NotificationRow,
    { where: { userId }, order: orderBy('DESC', 'createdAt', 'id') },
    request,
  )
  return {
    ...page,
    items: page.items.map(
      ({ id, kind, payload, isRead, createdAt }) =>
        ({ id, kind, payload, read: isRead, createdAt: toInstant(createdAt) }) as Notification,
    ),
    unread: await NotificationRow.count({ where: { userId, isRead: false } }),
  }
}

export async function markNotificationsRead(userId: string, which: { id?: string[] }): Promise<void> {
  const [changed] = await NotificationRow.update({ isRead: true }, { where: { userId, isRead: false, ...which } })
  if (changed > 0) announceNotices([userId])
}

export async function markMissedCallsRead(userId: string, tandemId: string): Promise<void> {
  const missed = await NotificationRow.findAll({ where: { userId, kind: 'missed_call', isRead: false } })
  const inTandem = missed.filter(({ payload }) => 'tandemId' in payload && payload.tandemId === tandemId)
  await markNotificationsRead(userId, { id: inTandem.map(({ id }) => id) })
}

/** For users who have caught up with a conversation. */
export async function markConversationNoticesRead(
  readers: { userId: string; conversationId: string }[],
): Promise<void> {
  const unread = await selectByKeys(
    NotificationRow,
    ['id', 'userId'],
    readers.map((reader) => ({ ...reader, isRead: false })),
  )
  await updateByIds(
    NotificationRow,
    unread.map(({ id }) => ({ id, isRead: true })),
  )
  announceNotices(unread.map(({ userId }) => userId))
}
