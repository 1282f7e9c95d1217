import type { SignedIn } from '@tandem/domain/accounts/account'
import type { SignIn } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { transaction } from '../../lib/database/transaction'
import { isRightPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { limitGuesses } from './guessing'
import { startSession } from './sessions'
import { lockUsers } from './users'

/**
 * Refuses a wrong password. For a right one, gives a way to act on the account in a transaction, which refuses too if
 * the password has been replaced meanwhile.
 */
export async function checkPassword({ email, password }: SignIn, address: string, wrongMessage: string) {
  const user = await UserRow.findOne({ where: { email } })
  const isRight = await limitGuesses(`password:${email}`, address, () => isRightPassword(password, user?.passwordHash))
  const wrong = new Refusal('invalid', wrongMessage, { field: 'password' })
  if (!user || !isRight) throw wrong
  return <Result>(act: (userId: string) => Promise<Result>) =>
    transaction(async () => {
      const [current] = await lockUsers([user.id])
      if (current?.passwordHash !== user.passwordHash) throw wrong
      return act(user.id)
    })
}

export async function signIn(credentials: SignIn, address: string): Promise<SignedIn> {
  const whileItHolds = await checkPassword(credentials, address, 'The e-mail address or the password is wrong.')
  return whileItHolds(startSession)
}
