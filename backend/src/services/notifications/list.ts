import type { PageRequest } from '@tandem/domain/common/paging'
import type { Notification } from '@tandem/domain/notifications/notification'
import { findPage } from '../../lib/database/paging'
import { announceChange, userRoom } from '../../lib/live'
import { toInstant } from '../../lib/time'
import { NotificationRow } from '../../models/notification'

export async function listNotifications(userId: string, request: PageRequest) {
  const page = await findPage(
    NotificationRow,
    {
      where: { userId },
      order: [
        ['createdAt', 'DESC'],
        ['id', 'DESC'],
      ],
    },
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

export async function markNotificationsRead(
  userId: string,
  which: { id?: string[]; conversationId?: string },
): Promise<void> {
  const [changed] = await NotificationRow.update({ isRead: true }, { where: { userId, isRead: false, ...which } })
  if (changed > 0) announceChange([userRoom(userId)], 'notifications')
}
