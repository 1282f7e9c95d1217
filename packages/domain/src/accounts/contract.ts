import { z } from 'zod'
import { route } from '../api/declare'
import { PageRequest, pageOf } from '../common/paging'
import { Done, Id, Nothing } from '../common/values'
import { ProfileFields } from '../profiles/profile'
import { Account, Email, InterfaceLanguage, NewPassword, OneTimeCode, Password, SignedIn, University } from './account'

const deviceKey = z
  .string()
  .min(32)
  .max(200)
  .optional()
  .describe(
    "A random secret that the device keeps. Once it has signed in with it, others' wrong passwords cannot lock it out.",
  )

export const SignUp = ProfileFields.extend({
  universityId: Id,
  email: Email,
  password: NewPassword,
  locale: InterfaceLanguage.optional(),
  bio: ProfileFields.shape.bio.default(''),
  code: OneTimeCode.optional().describe(
    'Only after a refusal that names this field: the code from POST /sign-up-codes.',
  ),
  deviceKey,
})
export type SignUp = z.infer<typeof SignUp>

export const SignIn = z.object({ email: Email, password: Password, deviceKey })
export type SignIn = z.infer<typeof SignIn>

export const PasswordReset = z.object({
  email: Email,
  code: OneTimeCode,
  password: NewPassword,
  deviceKey,
})
export type PasswordReset = z.infer<typeof PasswordReset>

const CodeRequest = z.object({ email: Email })

export const accountRoutes = {
  listUniversities: route({
    summary: 'The partner universities, by name',
    method: 'get',
    path: '/universities',
    access: 'anyone',
    topics: [],
    input: PageRequest,
    output: pageOf(University),
  }),
  signUp: route({
    summary: 'Create a learner account, pending approval',
    method: 'post',
    path: '/accounts',
    access: 'anyone',
    topics: [],
    receipt: 'inOwnTransaction',
    input: SignUp,
    output: SignedIn,
  }),
  requestSignUpCode: route({
    summary:
      'Mail the code with which the owner of an address signs up in place of an account that has not confirmed it',
    method: 'post',
    path: '/sign-up-codes',
    access: 'anyone',
    topics: [],
    receipt: 'inOwnTransaction',
    input: CodeRequest,
    output: Done,
  }),
  signIn: route({
    summary: 'Start a session',
    method: 'post',
    path: '/sessions',
    access: 'anyone',
    topics: [],
    receipt: 'inOwnTransaction',
    input: SignIn,
    output: SignedIn,
  }),
  getCodeDelivery: route({
    summary: 'Whether the server mails one-time codes. If not, the routes that would mail one refuse.',
    method: 'get',
    path: '/code-delivery',
    access: 'anyone',
    topics: [],
    input: Nothing,
    output: z.object({ byMail: z.boolean() }),
  }),
  requestResetCode: route({
    summary: 'Mail a password reset code. The answer is the same whether or not the address has an account.',
    method: 'post',
    path: '/password-reset-codes',
    access: 'anyone',
    topics: [],
    receipt: 'inOwnTransaction',
    input: CodeRequest,
    output: Done,
  }),
  resetPassword: route({
    summary: 'Set a new password with a one-time code, which ends all other sessions',
    method: 'post',
    path: '/password-resets',
    access: 'anyone',
    topics: [],
    receipt: 'inOwnTransaction',
    input: PasswordReset,
    output: SignedIn,
  }),
  signOut: route({
    summary: 'End this session',
    method: 'delete',
    path: '/sessions/current',
    access: 'signedIn',
    topics: [],
    input: Nothing,
    output: Done,
  }),
  getAccountDeletion: route({
    summary: 'Whether an account has been deleted, so that a device which is signed out can drop what it holds of it',
    method: 'get',
    path: '/accounts/:accountId/deletion',
    access: 'anyone',
    topics: [],
    input: z.object({ accountId: Id }),
    output: z.object({ deleted: z.boolean().describe('False for an id that the server does not know.') }),
  }),
  getMe: route({
    summary: 'The signed-in account',
    method: 'get',
    path: '/me',
    access: 'signedIn',
    topics: ['me'],
    input: Nothing,
    output: Account,
  }),
}
