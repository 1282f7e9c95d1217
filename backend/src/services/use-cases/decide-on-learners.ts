import { earlierConductFlagOf, type LearnerDecision } from '@tandem/domain/learners/contract'
import { appliesTo, needsReason, statusOfDecision } from '@tandem/domain/learners/decisions'
import { statusForReporter } from '@tandem/domain/reports/status'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { dropSockets, userRoom } from '../../lib/live'
import { UserRow } from '../../models/user'
import { freePlacesOf } from '../events/registrations'
import { loadConductFlags, reportsInvolving } from '../learners/conduct-flags'
import { requireOwnLearners } from '../learners/directory'
import { notifyEach } from '../notifications/notifier'
import { refreshSeats } from '../profiles/seats'
import { requireReport } from '../reports/shares'
import { recordStep } from '../reports/steps'
import { endTandemsOf } from '../tandems/end'
import { lockUsers } from '../users/users'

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

/** A suspension made from Learners is a step of each open report about that learner, as if it was taken there. */
export function decideAndRecordSuspensions(coordinator: Actor, decided: LearnerDecision) {
  if (decided.decision !== 'suspend') return decideOnLearners(coordinator, decided)
  return transaction(async () => {
    const suspended = (await lockUsers(decided.learnerIds)).filter(({ status }) => appliesTo('suspend', status))
    const outcome = await decideOnLearners(coordinator, decided)
    for (const { learnerId, reportId, isOpen } of await reportsInvolving(suspended.map(({ id }) => id))) {
      if (isOpen === null) continue
      const shared = await requireReport(coordinator, reportId)
      const { reporterId, reportedId } = shared.report
      if (reporterId === learnerId || statusForReporter(shared.shares) === 'resolved') continue
      await lockUsers([reporterId, reportedId])
      await recordStep(coordinator, shared, 'suspend')
    }
    return outcome
  })
}
