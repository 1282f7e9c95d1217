import { randomInt } from 'node:crypto'
import type { SignedIn } from '@tandem/domain/accounts/account'
import type { PasswordReset } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import type { PasswordChange } from '@tandem/domain/settings/contract'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { hashPassword } from '../../lib/secrets'
import { toInstant } from '../../lib/time'
import { ResetCodeRow, UserRow } from '../../models/user'
import { lockUsers } from '../users/users'
import { verifySecret } from './attempt-limits'
import { findKnownDevice } from './known-devices'
import { signOutEverywhere, startSession } from './sessions'
import { checkOwnPassword } from './sign-in'

const CODE_LIFETIME_MS = 3 * DAY_MS
// Without the letters and digits that look alike.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

/** A secret that can be read aloud and typed, such as K7QD-2MXH-9TRA. */
export function readableSecret(groups: number): string {
  const group = () => Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')
  return Array.from({ length: groups }, group).join('-')
}

const plainCode = (typed: string) => typed.toUpperCase().replace(/[^A-Z0-9]/g, '')

export async function issueResetCode({ id }: UserRow) {
  const code = readableSecret(3)
  const expiresAt = Date.now() + CODE_LIFETIME_MS
  const codeHash = await hashPassword(plainCode(code))
  return transaction(async () => {
    const [user] = await lockUsers([id])
    if (!user?.email) throw new Refusal('not_found', 'refusals.accounts.deleted')
    await ResetCodeRow.upsert({ userId: id, codeHash, expiresAt })
    return { code, email: user.email, expiresAt: toInstant(expiresAt) }
  })
}

/** Also ends the account's other sessions, and deletes its reset code. */
export function replacePassword(userId: string, passwordHash: string, keepSessionId?: string): Promise<void> {
  return transaction(async () => {
    await UserRow.update({ passwordHash }, { where: { id: userId } })
    await ResetCodeRow.destroy({ where: { userId } })
    await signOutEverywhere(userId, keepSessionId)
  })
}

export async function resetPassword(reset: PasswordReset, ip: string): Promise<SignedIn> {
  const { email, code, password, deviceKey } = reset
  const user = await UserRow.findOne({ where: { email } })
  const issued =
    user && (await ResetCodeRow.findOne({ where: { userId: user.id, expiresAt: { [Op.gt]: Date.now() } } }))
  const source = { ip, knownDevice: await findKnownDevice(user?.id, deviceKey) }
  const isRight = await verifySecret(plainCode(code), { kind: 'code', email, hash: issued?.codeHash }, source)
  const wrong = new Refusal('invalid', 'refusals.accounts.wrongCode', {
    field: 'code',
  })
  if (!issued || !isRight) throw wrong

  const { userId, codeHash } = issued
  const passwordHash = await hashPassword(password)
  return transaction(async () => {
    await lockUsers([userId])
    if (!(await ResetCodeRow.destroy({ where: { userId, codeHash } }))) throw wrong
    await replacePassword(userId, passwordHash)
    return startSession(userId, deviceKey)
  })
}

export async function changePassword(actor: Actor, { password, newPassword }: PasswordChange, ip: string) {
  const withCheckedPassword = await checkOwnPassword(actor, password, ip)
  const passwordHash = await hashPassword(newPassword)
  await withCheckedPassword((userId) => replacePassword(userId, passwordHash, actor.sessionId))
}
