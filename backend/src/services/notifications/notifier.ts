import type { NotificationKind, NotificationPayload } from '@tandem/domain/notifications/notification'
import { Op } from 'sequelize'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { NotificationRow } from '../../models/notification'

export type Notice = {
  [Kind in NotificationKind]: {
    userId: string
    kind: Kind
    payload: NotificationPayload<Kind>
    /** Makes the notice replace the user's earlier one about this conversation. */
    conversationId?: string
  }
}[NotificationKind]

/** Every notice passes through here, so this is where a push service would be added. */
export async function notifyEach(notices: Notice[]): Promise<void> {
  if (notices.length === 0) return
  await transaction(async () => {
    const replaced = notices.flatMap(({ userId, conversationId }) =>
      conversationId ? [{ userId, conversationId }] : [],
    )
    if (replaced.length > 0) await NotificationRow.destroy({ where: { [Op.or]: replaced } })
    await NotificationRow.bulkCreate(notices)
    announceChange(
      notices.map(({ userId }) => userRoom(userId)),
      'notifications',
    )
  })
}

export function notify<Kind extends NotificationKind>(userId: string, kind: Kind, payload: NotificationPayload<Kind>) {
  return notifyEach([{ userId, kind, payload } as Notice])
}
