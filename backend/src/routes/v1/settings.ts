import type { settingsRoutes } from '@tandem/domain/settings/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { changePassword } from '../../services/accounts/passwords'
import { setLocale } from '../../services/accounts/locale'
import { chooseNotifications, getNotificationChoices } from '../../services/notifications/choices'
import { archiveOwnData } from '../../services/own-data/archive'
import {
  confirmEmail,
  resendEmailCode,
  setPendingEmail,
  startEmailChange,
} from '../../services/use-cases/confirm-email'
import { deleteOwnAccount } from '../../services/use-cases/delete-account'

export const settingsHandlers: RouteHandlers<typeof settingsRoutes> = {
  getNotificationChoices: ({ actor }) => getNotificationChoices(actor.id),
  chooseNotifications: ({ actor, input }) => chooseNotifications(actor.id, input.subject, input.wanted),
  setLocale: ({ actor, input }) => setLocale(actor, input.locale),
  changePassword: ({ actor, input, ip }) => changePassword(actor, input, ip),
  changeEmail: ({ actor, input, ip }) => startEmailChange(actor, input, ip),
  cancelEmailChange: ({ actor }) => setPendingEmail(actor, null),
  resendEmailCode: ({ actor }) => resendEmailCode(actor),
  confirmEmail: ({ actor, input, ip }) => confirmEmail(actor, input.code, ip),
  downloadMyData: ({ actor }) => archiveOwnData(actor.id),
  deleteAccount: ({ actor, input, ip }) => deleteOwnAccount(actor, input.password, ip),
}
