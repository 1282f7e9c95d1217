import { Refusal } from '@tandem/domain/common/refusal'
import { DELETED_USER_NAME } from '@tandem/domain/tandems/contract'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { deleteStoredRepliesAbout } from '../../lib/write-receipts'
import { findCoordinator } from '../accounts/coordinators'
import { signOutEverywhere } from '../accounts/sessions'
import { checkOwnPassword } from '../accounts/sign-in'
import { deleteInheritedBlocks } from '../blocks/blocks'
import { freePlacesOf } from '../events/registrations'
import { requireOwnLearner } from '../learners/directory'
import { withdrawMediaOf } from '../media/retention'
import { deleteMatchingDataOf } from '../proposals/recheck'
import { deleteSheetsOf } from '../sheets/write'
import { deleteSupportThread, releaseThreadsOf } from '../support/thread-status'
import { deleteTandemDetailsOf, endTandemsOf } from '../tandems/end'
import { requireUniversity } from '../universities/universities'
import { deleteUnusedMailboxLinks } from '../users/mailboxes'
import { deleteOwnedRows } from '../users/owned-rows'
import { coordinatorIdsOf, lockUsers, nameColumns } from '../users/users'

/** Removes all that an account stored. Its chat messages stay with the partner, from "Deleted user", and blocks hold. */
export function deleteAccount(userId: string): Promise<void> {
  return transaction(async () => {
    const [user] = await lockUsers([userId])
    if (!user || user.status === 'deleted') return
    const { mailboxHash } = user
    const leftSuspended = user.status === 'suspended'
    await endTandemsOf([userId], { reason: 'account_deleted' })
    const hadPartner = await deleteTandemDetailsOf(userId)
    const keepsMailbox = leftSuspended || hadPartner
    if (!keepsMailbox) await deleteInheritedBlocks(userId)
    await signOutEverywhere(userId)
    await deleteSupportThread(userId)
    await releaseThreadsOf(userId)
    await freePlacesOf([userId], { from: 0 })
    await deleteMatchingDataOf(userId)
    await deleteSheetsOf(user)
    await withdrawMediaOf(userId)
    await deleteOwnedRows(userId)
    await deleteStoredRepliesAbout(userId)
    await user.update({
      ...nameColumns(DELETED_USER_NAME),
      status: 'deleted',
      statusReason: null,
      preferredName: null,
      locale: null,
      lastSeenAt: user.createdAt,
      email: null,
      pendingEmail: null,
      passwordHash: null,
      leftSuspended,
      mailboxHash: keepsMailbox ? mailboxHash : null,
    })
    await deleteUnusedMailboxLinks(mailboxHash)
    announceChange([coordinatorsRoom(user.universityId)], 'learners', 'matching', 'support')
  })
}

export async function deleteOwnAccount(learner: Actor, password: string, ip: string): Promise<void> {
  const withCheckedPassword = await checkOwnPassword(learner, password, ip)
  await withCheckedPassword(deleteAccount)
}

/** Says whether that was the university's last coordinator. */
export function removeCoordinator(email: string, { evenIfLast = false } = {}): Promise<{ wasLast: boolean }> {
  return transaction(async () => {
    const { id, universityId } = await findCoordinator(email)
    // Of two who are removed at once, the second must see that the first is gone.
    const colleagues = await lockUsers(await coordinatorIdsOf(universityId))
    const wasLast = !colleagues.some((colleague) => colleague.id !== id && colleague.status === 'active')
    if (wasLast && !evenIfLast) {
      const { name } = await requireUniversity(universityId)
      throw Refusal.inWords(
        'conflict',
        `${email} is the last coordinator of ${name}, so nobody would see its reports or support requests. ` +
          'Add another first, or repeat this with --even-if-last.',
      )
    }
    await deleteAccount(id)
    return { wasLast }
  })
}

export function removeApplication(coordinator: Actor, learnerId: string): Promise<void> {
  return transaction(async () => {
    await lockUsers([learnerId])
    const { status } = await requireOwnLearner(coordinator, learnerId)
    if (status !== 'rejected') throw new Refusal('conflict', 'refusals.accounts.notRejected')
    await deleteAccount(learnerId)
  })
}
