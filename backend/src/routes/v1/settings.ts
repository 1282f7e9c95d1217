import type { settingsRoutes } from '@tandem/domain/settings/contract'
import { changePassword, deleteOwnAccount } from '../../services/accounts/own-account'
import { chooseNotifications, getNotificationChoices } from '../../services/notifications/choices'
import type { RouteHandlers } from '../handlers'

export const settingsHandlers: RouteHandlers<typeof settingsRoutes> = {
  getNotificationChoices: ({ actor }) => getNotificationChoices(actor.id),
  chooseNotifications: ({ actor, input }) => chooseNotifications(actor.id, input.subject, input.wanted),
  changePassword: ({ actor, input, address }) => changePassword(actor, input, address),
  deleteAccount: ({ actor, input, address }) => deleteOwnAccount(actor, input.password, address),
}
