import type { PasswordChange } from '@tandem/domain/settings/contract'
import type { Actor } from '../../lib/actor'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { eraseAccount } from './erase'
import { replacePassword } from './passwords'
import { checkPassword } from './sign-in'

// Both ask for the password, since anyone may pick up a phone that is signed in.

async function checkOwnPassword({ id, sessionId }: Actor, password: string, address: string) {
  const user = await UserRow.findByPk(id, { rejectOnEmpty: true })
  const guesser = { address, knownDevice: sessionId }
  return checkPassword({ email: user.email ?? '', password }, guesser, 'This is not your current password.')
}

export async function changePassword(actor: Actor, { password, newPassword }: PasswordChange, address: string) {
  const whileItHolds = await checkOwnPassword(actor, password, address)
  const passwordHash = await hashPassword(newPassword)
  await whileItHolds((userId) => replacePassword(userId, passwordHash, actor.sessionId))
}

export async function deleteOwnAccount(learner: Actor, password: string, address: string): Promise<void> {
  const whileItHolds = await checkOwnPassword(learner, password, address)
  await whileItHolds(eraseAccount)
}
