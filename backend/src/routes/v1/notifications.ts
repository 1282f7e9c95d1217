import type { notificationRoutes } from '@tandem/domain/notifications/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { listNotifications, markMissedCallsRead, markNotificationsRead } from '../../services/notifications/list'

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {
  listNotifications: ({ actor, input }) => listNotifications(actor.id, input),
  markNotificationsRead: ({ actor, input }) =>
    input.missedCallsIn
      ? markMissedCallsRead(actor.id, input.missedCallsIn)
      : markNotificationsRead(actor.id, input.ids ? { id: input.ids } : {}),
}
