import type { notificationRoutes } from '@tandem/domain/notifications/contract'
import { listNotifications, markNotificationsRead } from '../../services/notifications/list'
import type { RouteHandlers } from '../handlers'

export const notificationHandlers: RouteHandlers<typeof notificationRoutes> = {
  listNotifications: ({ actor, input }) => listNotifications(actor.id, input),
  markNotificationsRead: ({ actor, input }) => markNotificationsRead(actor.id, input.ids ? { id: input.ids } : {}),
}
