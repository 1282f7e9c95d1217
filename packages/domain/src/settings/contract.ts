import { z } from 'zod'
import { Account, InterfaceLanguage, NewPassword, Password } from '../accounts/account'
import { route } from '../api/declare'
import { Done, Nothing } from '../common/values'
import { NotificationSubject } from '../notifications/subjects'

export const PasswordChange = z.object({ password: Password, newPassword: NewPassword })
export type PasswordChange = z.infer<typeof PasswordChange>

export const AccountDeletion = z.object({ password: Password })

const NotificationChoices = z.object({ muted: z.array(NotificationSubject) })

export const settingsRoutes = {
  getNotificationChoices: route({
    summary: 'The subjects on which the learner wants no notification',
    method: 'get',
    path: '/me/notification-choices',
    access: 'anyLearner',
    topics: ['me'],
    input: Nothing,
    output: NotificationChoices,
  }),
  chooseNotifications: route({
    summary: 'Switch the notifications on one subject on or off',
    method: 'put',
    path: '/me/notification-choices/:subject',
    access: 'anyLearner',
    topics: ['me'],
    input: z.object({ subject: NotificationSubject, wanted: z.boolean() }),
    output: NotificationChoices,
  }),
  setLocale: route({
    summary: "Set the account's interface language, which its other devices then follow",
    method: 'put',
    path: '/me/locale',
    access: 'signedIn',
    topics: ['me', 'support'],
    input: z.object({ locale: InterfaceLanguage }),
    output: Account,
  }),
  changePassword: route({
    summary: 'Change the password, which ends all other sessions',
    method: 'put',
    path: '/me/password',
    access: 'signedIn',
    topics: [],
    receipt: 'inOwnTransaction',
    input: PasswordChange,
    output: Done,
  }),
  deleteAccount: route({
    summary: "Delete the learner's account for good",
    method: 'post',
    path: '/me/deletion',
    access: 'anyLearner',
    topics: [],
    receipt: 'inOwnTransaction',
    input: AccountDeletion,
    output: Done,
  }),
}
