import type { accountRoutes } from '@tandem/domain/accounts/contract'
import { isDeletedAccount } from '../../services/accounts/owned-rows'
import { resetPassword } from '../../services/accounts/passwords'
import { signOut } from '../../services/accounts/sessions'
import { signIn } from '../../services/accounts/sign-in'
import { signUp } from '../../services/accounts/sign-up'
import { getAccount } from '../../services/accounts/users'
import { listPartnerUniversities } from '../../services/universities/universities'
import type { RouteHandlers } from '../handlers'

export const accountHandlers: RouteHandlers<typeof accountRoutes> = {
  listUniversities: ({ input }) => listPartnerUniversities(input),
  signUp: ({ input, address }) => signUp(input, address),
  signIn: ({ input, address }) => signIn(input, address),
  resetPassword: ({ input, address }) => resetPassword(input, address),
  signOut: ({ actor }) => signOut(actor),
  getAccountDeletion: async ({ input }) => ({ deleted: await isDeletedAccount(input.accountId) }),
  getMe: ({ actor }) => getAccount(actor.id),
}
