import { randomUUID } from 'node:crypto'
import type { NotificationKind, NotificationPayload } from '@tandem/domain/notifications/notification'
import { deleteByKeys, insertRows } from '../../lib/database/by-key'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'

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
  }
}

/** Every notice passes through here, so this is where a push service would be added. */
export async function notifyEach(notices: Notice[]): Promise<void> {
  if (notices.length === 0) return
  await transaction(async () => {
    const replaced = notices.flatMap(({ userId, conversationId }) =>
      conversationId ? [{ userId, conversationId }] : [],
    )
    await deleteByKeys('notifications', replaced)
    await insertRows('notifications', notices.map(toRow))
    announceChange(
      notices.map(({ userId }) => userRoom(userId)),
      'notifications',
    )
  })
}

export function notify<Kind extends NotificationKind>(userId: string, kind: Kind, payload: NotificationPayload<Kind>) {
  return notifyEach([{ userId, kind, payload } as Notice])
}
