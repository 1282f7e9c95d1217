import { domainMismatch, type Account, type University } from '@tandem/domain/accounts/account'
import { Refusal } from '@tandem/domain/common/refusal'
import type { EmailChange } from '@tandem/domain/settings/contract'
import type { Actor } from '../../lib/actor'
import { ifTaken } from '../../lib/database/errors'
import { transaction } from '../../lib/database/transaction'
import { signInNeeded } from '../../lib/dispatch'
import { announceChange, userRoom } from '../../lib/live'
import { ResetCodeRow, UserRow } from '../../models/user'
import { limitAttemptsFrom } from '../accounts/attempt-limits'
import { limitCodeMailsFrom } from '../accounts/codes'
import { checkEmailCode, makeEmailCode, requireMail, sendEmailCode, wrongCode } from '../accounts/email-codes'
import { getAccount } from '../accounts/sessions'
import { checkOwnPassword } from '../accounts/sign-in'
import { requireUniversity } from '../universities/universities'
import { isEmailUnconfirmed, markEmailProven } from '../users/email-confirmation'
import { lockUsers, lockUserWithEmail } from '../users/users'
import { deleteAccount } from './delete-account'
import { moveToMailbox } from './move-to-mailbox'

export const addressTaken = ({ contactEmail: contact }: Pick<University, 'contactEmail'>) =>
  new Refusal('invalid', { key: 'refusals.accounts.addressTaken', facts: { contact } }, { field: 'email' })

/** For someone who has entered the address's code. A confirmed account stays, and then keeps the address. */
export async function deleteUnconfirmedSignUp(email: string): Promise<void> {
  const holder = await lockUserWithEmail(email)
  if (holder && isEmailUnconfirmed(holder)) await deleteAccount(holder.id)
}

/** Mails the code with which an address's owner can sign up in place of an unconfirmed account. */
export async function mailSignUpCode(email: string, ip: string): Promise<void> {
  await limitAttemptsFrom(ip)
  const made = await makeEmailCode(email)
  await transaction(async () => {
    const holder = await lockUserWithEmail(email)
    if (holder && isEmailUnconfirmed(holder)) await sendEmailCode(holder.id, email, made)
  })
}

const awaitedEmailOf = (user: UserRow) => user.pendingEmail ?? (isEmailUnconfirmed(user) ? user.email : null)

async function lockOwnAccount({ id }: Actor): Promise<UserRow> {
  const [user] = await lockUsers([id])
  if (!user?.email) throw signInNeeded()
  return user
}

export async function resendEmailCode(learner: Actor): Promise<void> {
  const email = awaitedEmailOf(await UserRow.findByPk(learner.id, { rejectOnEmpty: true }))
  const made = email && (await makeEmailCode(email))
  await transaction(async () => {
    if (made && awaitedEmailOf(await lockOwnAccount(learner)) === email) await sendEmailCode(learner.id, email, made)
  })
}

/** Null gives up a change of address. */
export async function setPendingEmail(learner: Actor, pendingEmail: string | null): Promise<Account> {
  await (await lockOwnAccount(learner)).update({ pendingEmail })
  announceChange([userRoom(learner.id)], 'me')
  return getAccount(learner.id)
}

/** The account keeps its address until the code that goes to the new one is entered. */
export async function startEmailChange(learner: Actor, { email, password }: EmailChange, ip: string) {
  requireMail()
  const university = await requireUniversity(learner.universityId)
  const mismatch = domainMismatch(email, university)
  if (mismatch) throw new Refusal('invalid', mismatch, { field: 'email' })
  const withCheckedPassword = await checkOwnPassword(learner, password, ip)
  const holder = await UserRow.findOne({ where: { email } })
  if (holder?.id === learner.id) throw new Refusal('invalid', 'refusals.accounts.sameAddress', { field: 'email' })
  if (holder && !isEmailUnconfirmed(holder)) throw addressTaken(university)

  await limitCodeMailsFrom(learner.id)
  const made = await makeEmailCode(email)
  return withCheckedPassword(async () => {
    await sendEmailCode(learner.id, email, made)
    return setPendingEmail(learner, email)
  })
}

async function replaceEmail(user: UserRow, email: string): Promise<void> {
  const university = await requireUniversity(user.universityId)
  await deleteUnconfirmedSignUp(email)
  await user.update({ email, pendingEmail: null }).catch(ifTaken(() => addressTaken(university)))
  await moveToMailbox(user, email)
  // It went to the old address.
  await ResetCodeRow.destroy({ where: { userId: user.id } })
}

/** With nothing left to confirm, as after an approval or on a second device, it changes nothing. */
export async function confirmEmail(learner: Actor, code: string, ip: string): Promise<Account> {
  const email = awaitedEmailOf(await UserRow.findByPk(learner.id, { rejectOnEmpty: true }))
  // Guesses are counted by account, so that a stranger's do not use up the owner's.
  const spendCode = email && (await checkEmailCode(email, code, { ip, knownDevice: learner.id }))
  return transaction(async () => {
    const user = await lockOwnAccount(learner)
    if (awaitedEmailOf(user) === null) return getAccount(user.id)
    if (!spendCode || awaitedEmailOf(user) !== email) throw wrongCode()
    await spendCode()
    if (email !== user.email) await replaceEmail(user, email)
    await markEmailProven(user)
    return getAccount(user.id)
  })
}
