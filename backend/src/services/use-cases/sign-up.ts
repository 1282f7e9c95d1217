import { domainMismatch, type SignedIn } from '@tandem/domain/accounts/account'
import type { SignUp } from '@tandem/domain/accounts/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { ifTaken } from '../../lib/database/errors'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { loadMailboxHasher } from '../../lib/mailbox'
import { hashPassword } from '../../lib/secrets'
import { UserRow } from '../../models/user'
import { limitAttemptsFrom } from '../accounts/attempt-limits'
import { startSession } from '../accounts/sessions'
import { inheritBlocks } from '../blocks/blocks'
import { createProfile } from '../profiles/edit-profile'
import { openSupportThread } from '../support/thread-status'
import { findTakingSignUps } from '../universities/universities'
import { nameColumns } from '../users/users'

export async function signUp({ password, ...application }: SignUp, ip: string): Promise<SignedIn> {
  await limitAttemptsFrom(ip)
  return registerLearner(application, await hashPassword(password))
}

export async function registerLearner(application: Omit<SignUp, 'password'>, passwordHash: string): Promise<SignedIn> {
  const { universityId, email, displayName, preferredName, locale, deviceKey, ...profile } = application
  const university = await findTakingSignUps(universityId)
  if (!university) {
    throw new Refusal('invalid', 'refusals.accounts.noSignUps', { field: 'universityId' })
  }
  const mismatch = domainMismatch(email, university)
  if (mismatch) throw new Refusal('invalid', mismatch, { field: 'email' })

  const facts = { contact: university.contactEmail }
  const taken = () => new Refusal('invalid', { key: 'refusals.accounts.addressTaken', facts }, { field: 'email' })

  const mailboxHash = (await loadMailboxHasher())(email)

  return transaction(async () => {
    const fields = { role: 'learner', status: 'pending', universityId, email, mailboxHash, passwordHash } as const
    const names = { ...nameColumns(displayName), preferredName: preferredName || null }
    const learner = await UserRow.create({ ...fields, ...names, locale }).catch(ifTaken(taken))
    await inheritBlocks(learner.id)
    await createProfile(learner, profile)
    await openSupportThread(learner)
    announceChange([coordinatorsRoom(universityId)], 'learners')
    return startSession(learner.id, deviceKey)
  })
}
