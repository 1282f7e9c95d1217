import type { accountRoutes } from '@tandem/domain/accounts/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { isMailOn } from '../../lib/mail/transport'
import { mailResetCode, resetPassword } from '../../services/accounts/reset-codes'
import { getAccount, signOut } from '../../services/accounts/sessions'
import { signIn } from '../../services/accounts/sign-in'
import { listPartnerUniversities } from '../../services/universities/universities'
import { mailSignUpCode } from '../../services/use-cases/confirm-email'
import { signUp } from '../../services/use-cases/sign-up'
import { isDeletedAccount } from '../../services/users/owned-rows'

export const accountHandlers: RouteHandlers<typeof accountRoutes> = {
  listUniversities: ({ input }) => listPartnerUniversities(input),
  signUp: ({ input, ip }) => signUp(input, ip),
  requestSignUpCode: ({ input, ip }) => mailSignUpCode(input.email, ip),
  signIn: ({ input, ip }) => signIn(input, ip),
  getCodeDelivery: async () => ({ byMail: isMailOn() }),
  requestResetCode: ({ input, ip }) => mailResetCode(input.email, ip),
  resetPassword: ({ input, ip }) => resetPassword(input, ip),
  signOut: ({ actor }) => signOut(actor),
  getAccountDeletion: async ({ input }) => ({ deleted: await isDeletedAccount(input.accountId) }),
  getMe: ({ actor }) => getAccount(actor.id),
}
