import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { fault, type Reason } from '../common/faults'
import type { Audience } from '../api/access'
import { countCharacters, requiredText } from '../common/text'
import { Id, Instant } from '../common/values'
import { Profile } from '../profiles/profile'
import { TimeZone } from '../profiles/traits'

export const Role = z.enum(['learner', 'coordinator'])
export type Role = z.infer<typeof Role>

export const Status = z.enum(['pending', 'active', 'rejected', 'suspended', 'deleted'])
export type Status = z.infer<typeof Status>

export function audienceOf(user: { role: Role; status: Status } | null | undefined): Audience {
  if (!user || user.status === 'deleted') return 'stranger'
  return user.role === 'coordinator' ? 'coordinator' : user.status
}

export const Email = z
  .string(fault('rules.account.emailMissing'))
  .trim()
  .toLowerCase()
  .max(254, fault('rules.account.emailTooLong'))
  .regex(z.regexes.html5Email, fault('rules.account.emailMalformed'))

export const PASSWORD_MINIMUM = 10
export const Password = z
  .string(fault('rules.account.passwordMissing'))
  .min(1, fault('rules.account.passwordMissing'))
  .max(1000, fault('rules.account.passwordTooLong'))
export const NewPassword = Password.refine(
  (password) => countCharacters(password) >= PASSWORD_MINIMUM,
  fault({ key: 'rules.account.passwordTooShort', facts: { min: PASSWORD_MINIMUM } }),
)

export const OneTimeCode = requiredText('code', 40)

const EmailDomain = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ''))
  .regex(z.regexes.domain, fault('rules.university.domainMalformed'))

export const UniversityFields = z.object({
  name: requiredText('name', 120),
  country: requiredText('country', 60),
  emailDomains: z.array(EmailDomain).min(1, fault('rules.university.domainMissing')).max(50),
  timeZone: TimeZone,
  contactEmail: Email,
  isPartner: z.boolean(),
})
export type UniversityFields = z.infer<typeof UniversityFields>

export const University = UniversityFields.extend({ id: Id, name: z.string(), country: z.string() })
export type University = z.infer<typeof University>

/** The message for an address outside the university's domains, if it is. A subdomain has to be listed too. */
export function domainMismatch(email: string, { name, emailDomains }: Pick<University, 'name' | 'emailDomains'>) {
  if (emailDomains.includes(email.slice(email.lastIndexOf('@') + 1))) return undefined
  const domains = emailDomains.map((domain) => `@${domain}`)
  return { key: 'rules.account.emailElsewhere', facts: { university: name, domains } } satisfies Reason
}

export const InterfaceLanguage = z
  .enum(localeCodes)
  .describe('The language of the app, and of what is written for its user.')

export const Account = z.object({
  id: Id,
  role: Role,
  status: Status,
  statusReason: z.string().nullable().describe('Why the learner was rejected or suspended.'),
  displayName: z.string(),
  preferredName: z.string().nullish(),
  locale: InterfaceLanguage.nullish(),
  email: z.string(),
  emailUnconfirmed: z
    .boolean()
    .optional()
    .describe('The address gets no mail but codes, until one is entered or the learner is approved.'),
  pendingEmail: z.string().nullish().describe('Replaces `email` once the code that was mailed to it is entered.'),
  createdAt: Instant,
  university: University,
  profile: Profile.nullable().describe('Null for a coordinator.'),
})
export type Account = z.infer<typeof Account>

/** Nothing guesses which part of a name to greet by. */
export const greetingName = (user: Pick<Account, 'displayName' | 'preferredName'>) =>
  user.preferredName || user.displayName

export const SignedIn = z.object({ token: z.string(), account: Account })
export type SignedIn = z.infer<typeof SignedIn>
