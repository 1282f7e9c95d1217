import { Refusal } from '@tandem/domain/common/refusal'
import { DAY_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import { isMailOn } from '../../lib/mail/transport'
import { digest } from '../../lib/secrets'
import { EmailCodeRow } from '../../models/user'
import { queueCodeMail } from '../notifications/mail-queue'
import { verifySecret, type AttemptSource } from './attempt-limits'
import { limitCodeMailsTo, makeCode, plainCode, type NewCode } from './codes'

// A code that proves who reads an address. It belongs to the address and not to an account, so a stranger who has
// signed up with that address cannot take it from the owner.

export function requireMail(): void {
  if (!isMailOn()) throw new Refusal('conflict', 'refusals.accounts.noMail')
}

export async function makeEmailCode(email: string): Promise<NewCode> {
  requireMail()
  await limitCodeMailsTo(email, 'confirm_email')
  return makeCode(2, DAY_MS)
}

/** Replaces the address's earlier code. The mail is in the language of `userId`. */
export async function sendEmailCode(userId: string, to: string, { code, codeHash, expiresAt }: NewCode) {
  await EmailCodeRow.upsert({ emailHash: digest(to), codeHash, expiresAt })
  await queueCodeMail({ userId, purpose: 'confirm_email', to, code, expiresAt })
}

export const wrongCode = () => new Refusal('invalid', 'refusals.accounts.wrongCode', { field: 'code' })

/** Refuses a wrong code. For a right one, gives the step that uses it up in a transaction. */
export async function checkEmailCode(email: string, typed: string, source: AttemptSource) {
  const emailHash = digest(email)
  const issued = await EmailCodeRow.findOne({ where: { emailHash, expiresAt: { [Op.gt]: Date.now() } } })
  const isRight = await verifySecret(plainCode(typed), { kind: 'code', email, hash: issued?.codeHash }, source)
  if (!issued || !isRight) throw wrongCode()
  return async () => {
    if (!(await EmailCodeRow.destroy({ where: { emailHash, codeHash: issued.codeHash } }))) throw wrongCode()
  }
}

export async function deleteExpiredEmailCodes(): Promise<void> {
  await EmailCodeRow.destroy({ where: { expiresAt: { [Op.lt]: Date.now() } } })
}
