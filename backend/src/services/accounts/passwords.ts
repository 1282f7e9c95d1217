import type { PasswordChange } from '@tandem/domain/settings/contract'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { hashPassword } from '../../lib/secrets'
import { ResetCodeRow, UserRow } from '../../models/user'
import { signOutEverywhere } from './sessions'
import { checkOwnPassword } from './sign-in'

/** Also ends whatever else could open the account: its other sessions, its reset code, and a change of address. */
export function replacePassword(userId: string, passwordHash: string, keepSessionId?: string): Promise<void> {
  return transaction(async () => {
    await UserRow.update({ passwordHash, pendingEmail: null }, { where: { id: userId } })
    await ResetCodeRow.destroy({ where: { userId } })
    await signOutEverywhere(userId, keepSessionId)
    announceChange([userRoom(userId)], 'me')
  })
}

export async function changePassword(actor: Actor, { password, newPassword }: PasswordChange, ip: string) {
  const withCheckedPassword = await checkOwnPassword(actor, password, ip)
  const passwordHash = await hashPassword(newPassword)
  await withCheckedPassword((userId) => replacePassword(userId, passwordHash, actor.sessionId))
}
