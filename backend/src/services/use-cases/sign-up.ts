import { domainMismatch, type SignedIn } from '@tandem/domain/accounts/account'
import type { SignUp } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { ifTaken } from '../../lib/database/errors'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { isMailOn } from '../../lib/mail/transport'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { limitAttemptsFrom } from '../accounts/attempt-limits'
import { checkEmailCode, makeEmailCode, sendEmailCode } from '../accounts/email-codes'
import { startSession } from '../accounts/sessions'
import { inheritBlocks } from '../blocks/blocks'
import { createProfile } from '../profiles/edit-profile'
import { openSupportThread } from '../support/thread-status'
import { findTakingSignUps } from '../universities/universities'
import { isEmailUnconfirmed } from '../users/email-confirmation'
import { mailboxHashOf } from '../users/mailboxes'
import { nameColumns } from '../users/users'
import { addressTaken, deleteUnconfirmedSignUp } from './confirm-email'

type Application = Omit<SignUp, 'password' | 'code'>

/** The code comes first here, or a stranger could wipe out an application just by signing up with its address. */
async function replaceUnconfirmedSignUp({ password, code, ...application }: SignUp, ip: string): Promise<SignedIn> {
  if (!code) throw new Refusal('invalid', 'refusals.accounts.addressUnconfirmed', { field: 'code' })
  const spendCode = await checkEmailCode(application.email, code, { ip })
  const passwordHash = await hashPassword(password)
  return transaction(async () => {
    await deleteUnconfirmedSignUp(application.email)
    await spendCode()
    return registerLearner(application, passwordHash)
  })
}

/** Past the limit on mails, sign-up goes on without one. The last code that the address was sent still works. */
function unlessLimited(error: unknown): undefined {
  if (!(error instanceof Refusal && error.code === 'rate_limited')) throw error
}

export async function signUp(request: SignUp, ip: string): Promise<SignedIn> {
  const { password, code: _, ...application } = request
  const { email } = application
  await limitAttemptsFrom(ip)
  const holder = await UserRow.findOne({ where: { email } })
  if (holder && isEmailUnconfirmed(holder)) return replaceUnconfirmedSignUp(request, ip)

  const passwordHash = await hashPassword(password)
  const made = isMailOn() && !holder && (await makeEmailCode(email).catch(unlessLimited))
  return transaction(async () => {
    const signedIn = await registerLearner(application, passwordHash, { emailProven: false })
    if (made) await sendEmailCode(signedIn.account.id, email, made)
    return signedIn
  })
}

/** Takes the address as the learner's own, unless told otherwise. */
export async function registerLearner(
  application: Application,
  passwordHash: string,
  { emailProven = true } = {},
): Promise<SignedIn> {
  const { universityId, email, displayName, preferredName, locale, deviceKey, ...profile } = application
  const university = await findTakingSignUps(universityId)
  if (!university) {
    throw new Refusal('invalid', 'refusals.accounts.noSignUps', { field: 'universityId' })
  }
  const mismatch = domainMismatch(email, university)
  if (mismatch) throw new Refusal('invalid', mismatch, { field: 'email' })

  const taken = () => addressTaken(university)
  const mailboxHash = await mailboxHashOf(email)

  return transaction(async () => {
    const fields = { role: 'learner', status: 'pending', universityId, email, mailboxHash, passwordHash } as const
    const names = { ...nameColumns(displayName), preferredName: preferredName || null }
    const learner = await UserRow.create({ ...fields, ...names, emailProven, locale }).catch(ifTaken(taken))
    await inheritBlocks(learner.id)
    await createProfile(learner, profile)
    await openSupportThread(learner)
    announceChange([coordinatorsRoom(universityId)], 'learners')
    return startSession(learner.id, deviceKey)
  })
}
