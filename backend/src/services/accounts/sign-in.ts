import type { SignedIn } from '@tandem/domain/accounts/account'
import type { SignIn } from '@tandem/domain/accounts/contract'
import type { Reason } from '@tandem/domain/common/faults'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { UserRow } from '../../models/user'
import { lockUsers } from '../users/users'
import { verifySecret, type AttemptSource } from './attempt-limits'
import { findKnownDevice } from './known-devices'
import { startSession } from './sessions'

/**
 * Refuses a wrong password. For a right one, gives a way to act on the account in a transaction, which refuses too if
 * the password has been replaced meanwhile.
 */
export async function checkPassword({ email, password, deviceKey }: SignIn, from: AttemptSource, ifWrong: Reason) {
  const user = await UserRow.findOne({ where: { email } })
  const source = { knownDevice: await findKnownDevice(user?.id, deviceKey), ...from }
  const isRight = await verifySecret(password, { kind: 'password', email, hash: user?.passwordHash }, source)
  const wrong = new Refusal('invalid', ifWrong, { field: 'password' })
  if (!user || !isRight) throw wrong
  return <Result>(act: (userId: string) => Promise<Result>) =>
    transaction(async () => {
      const [current] = await lockUsers([user.id])
      if (current?.passwordHash !== user.passwordHash) throw wrong
      return act(user.id)
    })
}

export async function signIn(credentials: SignIn, ip: string): Promise<SignedIn> {
  const withCheckedPassword = await checkPassword(credentials, { ip }, 'refusals.accounts.wrongSignIn')
  return withCheckedPassword((userId) => startSession(userId, credentials.deviceKey))
}

/** A change to an account asks for its password, since anyone may pick up a phone that is signed in. */
export async function checkOwnPassword({ id, sessionId }: Actor, password: string, ip: string) {
  const user = await UserRow.findByPk(id, { rejectOnEmpty: true })
  const source = { ip, knownDevice: sessionId }
  return checkPassword({ email: user.email ?? '', password }, source, 'refusals.accounts.wrongPassword')
}
