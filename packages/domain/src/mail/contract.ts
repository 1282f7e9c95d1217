import { z } from 'zod'
import type { Role } from '../accounts/account'
import { route } from '../api/declare'
import { Instant, Nothing } from '../common/values'

/** Each has a switch in Settings. Mails with a code have none. */
export const mailCategoriesOf = {
  learner: ['application', 'tandems', 'messages', 'calls', 'meetings', 'support', 'events'],
  coordinator: ['reports', 'urgent', 'digest'],
} as const satisfies Record<Role, string[]>

export const MailCategory = z.enum([...mailCategoriesOf.learner, ...mailCategoriesOf.coordinator])
export type MailCategory = z.infer<typeof MailCategory>

const MailChoices = z.object({
  choices: z
    .array(z.object({ category: MailCategory, wanted: z.boolean() }))
    .describe('Empty where the server sends no mail.'),
})
export type MailChoices = z.infer<typeof MailChoices>

const MailStatus = z.object({
  failingSince: Instant.nullable().describe('Set while the mail server is away, or puts mail off.'),
  waiting: z.number().describe("Queued mails to the university's learners and coordinators."),
  refused: z
    .object({ count: z.number(), names: z.array(z.string()).describe('The latest three.') })
    .describe('Those of them whose last mail was refused for good, in the last three days.'),
})
export type MailStatus = z.infer<typeof MailStatus>

export const mailRoutes = {
  getMailChoices: route({
    summary: 'The categories of mail that the account can get, and which of them it wants',
    method: 'get',
    path: '/me/mail-choices',
    access: 'signedIn',
    topics: ['mail'],
    input: Nothing,
    output: MailChoices,
  }),
  chooseMail: route({
    summary: 'Switch one category of mail on or off',
    method: 'put',
    path: '/me/mail-choices/:category',
    access: 'signedIn',
    topics: ['mail'],
    input: z.object({ category: MailCategory, wanted: z.boolean() }),
    output: MailChoices,
  }),
  getMailStatus: route({
    summary: 'Whether mail is getting through',
    method: 'get',
    path: '/mail/status',
    access: 'coordinator',
    topics: ['mail'],
    input: Nothing,
    output: MailStatus,
  }),
}
