import type { Learner } from '@tandem/domain/learners/contract'
import { groupBy } from '../../lib/collections'
import { insertRows } from '../../lib/database/by-key'
import { select } from '../../lib/database/sql'
import type { UserRow } from '../../models/user'

// A report follows the reported learner's address, so that deleting an account and signing up again escapes nothing.

/** Blocks a new account on behalf of everyone who reported its address. */
export async function keepFromReporters({ id, email }: UserRow): Promise<void> {
  const reporters = await select<{ reporterId: string }>(
    `SELECT DISTINCT reporterId FROM reports JOIN users ON users.id = reporterId
     WHERE reportedEmail = :email AND status <> 'deleted'`,
    { email },
  )
  await insertRows(
    'blocks',
    reporters.map(({ reporterId }) => ({ blockerId: reporterId, blockedId: id })),
  )
}

interface Involvement {
  learnerId: string
  reportId: string
  isEarlier: number
  isOpen: number | null
}

/** The reports by these learners, and on their addresses. `isOpen` is at the learner's own university. */
export async function reportsInvolving(learnerIds: string[]): Promise<Involvement[]> {
  if (learnerIds.length === 0) return []
  const matching = (condition: string, isEarlier: string) =>
    `SELECT users.id AS learnerId, reports.id AS reportId, ${isEarlier} AS isEarlier,
       (SELECT NOT isResolved FROM reportShares
        WHERE reportId = reports.id AND reportShares.universityId = users.universityId) AS isOpen
     FROM users JOIN reports ON ${condition} WHERE users.id IN (:learnerIds)`
  return select<Involvement>(
    `${matching('reporterId = users.id', '0')} UNION ALL ${matching('reportedEmail = email', 'reportedId <> users.id')}`,
    { learnerIds },
  )
}

export async function loadReportCounts(learnerIds: string[]) {
  const byLearner = groupBy(await reportsInvolving(learnerIds), ({ learnerId }) => learnerId)
  return (learnerId: string): Pick<Learner, 'openReports' | 'earlierReports'> => {
    const reports = byLearner.get(learnerId) ?? []
    return {
      openReports: reports.filter(({ isOpen }) => isOpen).length,
      earlierReports: reports.filter(({ isEarlier }) => isEarlier).length,
    }
  }
}
