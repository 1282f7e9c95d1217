import type { LearnerDecision } from '@tandem/domain/learners/contract'
import { appliesTo } from '@tandem/domain/learners/decisions'
import { statusForReporter } from '@tandem/domain/reports/status'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { lockUsers } from '../accounts/users'
import { decideOnLearners } from '../learners/decide'
import { reportsInvolving } from './addresses'
import { requireReport } from './shares'
import { recordStep } from './steps'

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
