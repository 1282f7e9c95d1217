import { z } from 'zod'
import { Account, Email, InterfaceLanguage, NewPassword, OneTimeCode, Password } from '../accounts/account'
import { route } from '../api/declare'
import { StreamedFileReply } from '../api/files'
import { Done, Nothing } from '../common/values'
import { NotificationSubject } from '../notifications/subjects'

export const PasswordChange = z.object({ password: Password, newPassword: NewPassword })
export type PasswordChange = z.infer<typeof PasswordChange>

export const EmailChange = z.object({ email: Email, password: Password })
export type EmailChange = z.infer<typeof EmailChange>

export const EmailConfirmation = z.object({ code: OneTimeCode })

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
  changeEmail: route({
    summary: "Mail a code to a new address in the university's domains, which becomes the pending one",
    method: 'put',
    path: '/me/pending-email',
    access: 'anyLearner',
    topics: ['me'],
    receipt: 'inOwnTransaction',
    input: EmailChange,
    output: Account,
  }),
  cancelEmailChange: route({
    summary: 'Give up the pending address',
    method: 'delete',
    path: '/me/pending-email',
    access: 'anyLearner',
    topics: ['me'],
    input: Nothing,
    output: Account,
  }),
  resendEmailCode: route({
    summary: 'Mail a new code to the pending address, or else to the unconfirmed one',
    method: 'post',
    path: '/me/email-codes',
    access: 'anyLearner',
    topics: [],
    receipt: 'inOwnTransaction',
    input: Nothing,
    output: Done,
  }),
  confirmEmail: route({
    summary: 'Confirm the pending address, or else the unconfirmed one. With neither, it changes nothing.',
    method: 'post',
    path: '/me/email-confirmation',
    access: 'anyLearner',
    topics: ['me'],
    receipt: 'inOwnTransaction',
    input: EmailConfirmation,
    output: Account,
  }),
  downloadMyData: route({
    summary: 'All that the learner has stored, as a ZIP file of JSON lists, voice notes and photos',
    method: 'get',
    path: '/me/data',
    access: 'anyLearner',
    topics: [],
    givesFile: ['application/zip'],
    input: Nothing,
    output: StreamedFileReply,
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
