import { Refusal } from '@tandem/domain/common/refusal'
import { earlierConductFlagOf, type LearnerDecision } from '@tandem/domain/learners/contract'
import { appliesTo, needsReason, statusOfDecision } from '@tandem/domain/learners/decisions'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { dropSockets, userRoom } from '../../lib/live'
import { UserRow } from '../../models/user'
import { eraseAccount } from '../accounts/erase'
import { lockUsers } from '../accounts/users'
import { freePlacesOf } from '../events/registrations'
import { notifyEach } from '../notifications/notifier'
import { refreshSeats } from '../profiles/seats'
import { loadConductFlags } from '../reports/addresses'
import { endTandemsOf } from '../tandems/end'
import { requireOwnLearner, requireOwnLearners } from './directory'

/** An address that was suspended, reported or blocked before is left out of a crowd's approval. */
async function approvableAmong(learnerIds: string[]): Promise<string[]> {
  const flagsOf = await loadConductFlags(learnerIds)
  const unflagged = learnerIds.filter((id) => !earlierConductFlagOf(flagsOf(id)))
  return unflagged.length > 0 ? unflagged : learnerIds
}

/** Gives the number of learners whose status changed. */
export function decideOnLearners(
  coordinator: Actor,
  { learnerIds, decision, reason, seenStatus }: LearnerDecision,
): Promise<number> {
  // Approving several never reverses a rejection unasked.
  const expected = seenStatus ?? (decision === 'approve' && learnerIds.length > 1 ? 'pending' : undefined)
  return transaction(async () => {
    await requireOwnLearners(coordinator, learnerIds)
    const chosenIds = decision === 'approve' ? await approvableAmong(learnerIds) : learnerIds
    const learners = (await lockUsers(chosenIds)).filter(
      ({ status }) => appliesTo(decision, status) && (!expected || status === expected),
    )
    const ids = learners.map(({ id }) => id)
    const status = statusOfDecision[decision]
    await UserRow.update({ status, statusReason: needsReason(decision) ? reason : null }, { where: { id: ids } })
    if (decision === 'suspend') await endTandemsOf(ids, { reason: 'suspension', byId: coordinator.id })
    if (status !== 'active') await freePlacesOf(ids)
    await refreshSeats(learners)
    const payload = { status, ...(decision === 'reinstate' && { reinstated: true }) }
    await notifyEach(ids.map((userId) => ({ userId, kind: 'application_decided', payload })))
    dropSockets(ids.map(userRoom))
    return ids.length
  })
}

export function removeApplication(coordinator: Actor, learnerId: string): Promise<void> {
  return transaction(async () => {
    await lockUsers([learnerId])
    const { status } = await requireOwnLearner(coordinator, learnerId)
    if (status !== 'rejected') throw new Refusal('conflict', 'Only a rejected application can be removed.')
    await eraseAccount(learnerId)
  })
}
