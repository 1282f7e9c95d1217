import type { SignedIn } from '@tandem/domain/accounts/account'
import type { PasswordReset } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS, HOUR_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import { transaction } from '../../lib/database/transaction'
import { hashPassword } from '../../lib/secrets'
import { ResetCodeRow, UserRow } from '../../models/user'
import { queueCodeMail } from '../notifications/mail-queue'
import { markEmailProven } from '../users/email-confirmation'
import { lockUserWithEmail } from '../users/users'
import { limitAttemptsFrom, verifySecret } from './attempt-limits'
import { limitCodeMailsTo, makeCode, plainCode, type NewCode } from './codes'
import { requireMail, wrongCode } from './email-codes'
import { findKnownDevice } from './known-devices'
import { replacePassword } from './passwords'
import { startSession } from './sessions'

const GROUPS = 3

/** Gives the id of the account with that address, if there is one. */
async function storeResetCode(email: string, { codeHash, expiresAt }: NewCode): Promise<string | undefined> {
  const user = await lockUserWithEmail(email)
  if (user) await ResetCodeRow.upsert({ userId: user.id, codeHash, expiresAt })
  return user?.id
}

/** The limit, the slow hash and the answer are the same for an address that has no account. */
export async function mailResetCode(email: string, ip: string): Promise<void> {
  requireMail()
  await limitAttemptsFrom(ip)
  await limitCodeMailsTo(email, 'reset_password')
  const made = await makeCode(GROUPS, HOUR_MS)
  await transaction(async () => {
    const userId = await storeResetCode(email, made)
    if (userId) await queueCodeMail({ ...made, userId, purpose: 'reset_password', to: email })
  })
}

/** For the `tandem` command. The code is passed on by hand, so it lasts longer than a mailed one. */
export async function resetCodeFor(email: string) {
  const made = await makeCode(GROUPS, 3 * DAY_MS)
  if (!(await transaction(() => storeResetCode(email, made))))
    throw Refusal.inWords('not_found', `There is no account ${email}.`)
  return { email, code: made.code, expiresAt: made.expiresAt }
}

export async function resetPassword(reset: PasswordReset, ip: string): Promise<SignedIn> {
  const { email, code, password, deviceKey } = reset
  const userId = (await UserRow.findOne({ where: { email } }))?.id ?? ''
  const issued = await ResetCodeRow.findOne({ where: { userId, expiresAt: { [Op.gt]: Date.now() } } })
  const source = { ip, knownDevice: await findKnownDevice(userId, deviceKey) }
  const isRight = await verifySecret(plainCode(code), { kind: 'code', email, hash: issued?.codeHash }, source)
  if (!issued || !isRight) throw wrongCode()

  const passwordHash = await hashPassword(password)
  return transaction(async () => {
    const user = await lockUserWithEmail(email)
    if (!user || !(await ResetCodeRow.destroy({ where: { userId, codeHash: issued.codeHash } }))) throw wrongCode()
    await replacePassword(userId, passwordHash)
    await markEmailProven(user)
    return startSession(userId, deviceKey)
  })
}
