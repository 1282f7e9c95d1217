import type { SignedIn } from '@tandem/domain/accounts/account'
import type { SignIn } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { transaction } from '../../lib/database/transaction'
import { isRightPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { limitGuesses } from './guessing'
import { startSession } from './sessions'
import { lockUsers } from './users'

export async function signIn({ email, password }: SignIn, address: string): Promise<SignedIn> {
  const user = await UserRow.findOne({ where: { email } })
  const isRight = await limitGuesses(`password:${email}`, address, () => isRightPassword(password, user?.passwordHash))
  const wrong = new Refusal('invalid', 'The e-mail address or the password is wrong.', { field: 'password' })
  if (!user || !isRight) throw wrong
  return transaction(async () => {
    // The password may have been reset while this one waited to be checked.
    const [current] = await lockUsers([user.id])
    if (current?.passwordHash !== user.passwordHash) throw wrong
    return startSession(user.id)
  })
}
