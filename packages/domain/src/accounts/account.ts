import { z } from 'zod'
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
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@university.example.')

export const PASSWORD_MINIMUM = 10
export const Password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(1000, 'This password is too long.')
export const NewPassword = Password.refine(
  (password) => countCharacters(password) >= PASSWORD_MINIMUM,
  `Use at least ${PASSWORD_MINIMUM} characters.`,
)

const EmailDomain = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((domain) => domain.replace(/^@/, ''))
  .regex(z.regexes.domain, 'Give each e-mail domain as in uni.example.')

export const UniversityFields = z.object({
  name: requiredText('The name', 120),
  country: requiredText('The country', 60),
  emailDomains: z.array(EmailDomain).min(1, 'List at least one e-mail domain.').max(50),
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
  return `Use your ${name} address, ending in ${emailDomains.map((domain) => `@${domain}`).join(' or ')}.`
}

export const Account = z.object({
  id: Id,
  role: Role,
  status: Status,
  statusReason: z.string().nullable().describe('Why the learner was rejected or suspended.'),
  displayName: z.string(),
  email: z.string(),
  createdAt: Instant,
  university: University,
  profile: Profile.nullable().describe('Null for a coordinator.'),
})
export type Account = z.infer<typeof Account>

export const SignedIn = z.object({ token: z.string(), account: Account })
export type SignedIn = z.infer<typeof SignedIn>
