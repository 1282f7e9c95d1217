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
import { updateSeatsAndProposals } from '../profiles/seats'
import { requireReport } from '../reports/handling'
import { recordStep } from '../reports/steps'
import { endTandemsOf } from '../tandems/end'
import { isEmailUnconfirmed } from '../users/email-confirmation'
import { lockUsers } from '../users/users'

/** Approving many at once skips learners whose mailbox was suspended, reported or blocked before, unless all were. */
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
  // Approving several learners affects only pending ones, unless the request names another status.
  const expected = seenStatus ?? (decision === 'approve' && learnerIds.length > 1 ? 'pending' : undefined)
  return transaction(async () => {
    await requireOwnLearners(coordinator, learnerIds)
    const chosenIds = decision === 'approve' ? await approvableAmong(learnerIds) : learnerIds
    // An approval confirms the address, so it takes a look at that one learner.
    const approvesMany = decision === 'approve' && learnerIds.length > 1
    const learners = (await lockUsers(chosenIds))
      .filter(({ status }) => appliesTo(decision, status) && (!expected || status === expected))
      .filter((learner) => !(approvesMany && isEmailUnconfirmed(learner)))
    const ids = learners.map(({ id }) => id)
    const status = statusOfDecision[decision]
    await UserRow.update({ status, statusReason: needsReason(decision) ? reason : null }, { where: { id: ids } })
    if (decision === 'suspend') await endTandemsOf(ids, { reason: 'suspension', byId: coordinator.id })
    if (status !== 'active') await freePlacesOf(ids)
    await updateSeatsAndProposals(learners)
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
      const handled = await requireReport(coordinator, reportId)
      const { reporterId, reportedId } = handled.report
      if (reporterId === learnerId || statusForReporter(handled.handlings) === 'resolved') continue
      await lockUsers([reporterId, reportedId])
      await recordStep(coordinator, handled, 'suspend')
    }
    return outcome
  })
}
