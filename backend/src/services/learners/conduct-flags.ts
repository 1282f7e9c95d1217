import type { ConductFlags } from '@tandem/domain/learners/contract'
import { groupBy } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { ACCOUNTS_OF_MAILBOX_SQL, loadMailboxAccounts } from '../users/mailboxes'

// Reports, suspensions and blocks that coordinators should know of, across all accounts of a learner's mailbox.

interface Involvement {
  learnerId: string
  reportId: string
  isEarlier: number
  isOpen: number | null
}

/** The reports by these learners, and on their mailboxes. `isOpen` is at the learner's own university. */
export async function reportsInvolving(learnerIds: string[]): Promise<Involvement[]> {
  if (learnerIds.length === 0) return []
  const columns = (isEarlier: string) =>
    `users.id AS learnerId, reports.id AS reportId, ${isEarlier} AS isEarlier,
     (SELECT NOT isResolved FROM reportShares
      WHERE reportId = reports.id AND reportShares.universityId = users.universityId) AS isOpen`
  return select<Involvement>(
    `SELECT ${columns('0')} FROM users JOIN reports ON reporterId = users.id WHERE users.id IN (:learnerIds)
     UNION ALL SELECT ${columns('reportedId <> users.id')}
     FROM ${ACCOUNTS_OF_MAILBOX_SQL} JOIN users ON users.id = mailbox.learnerId JOIN reports ON reportedId = accountId`,
    { learnerIds },
  )
}

/** Those of these learners who had another account that a partner blocked. A block that was inherited is not one. */
async function findBlockedBefore(learnerIds: string[]): Promise<Set<string>> {
  if (learnerIds.length === 0) return new Set()
  const rows = await select<{ learnerId: string }>(
    `SELECT learnerId FROM ${ACCOUNTS_OF_MAILBOX_SQL} JOIN blocks ON blockedId = accountId
     WHERE accountId <> learnerId AND (
       EXISTS (SELECT 1 FROM tandems WHERE learnerAId = blockerId AND learnerBId = blockedId) OR
       EXISTS (SELECT 1 FROM tandems WHERE learnerAId = blockedId AND learnerBId = blockerId))`,
    { learnerIds },
  )
  return new Set(rows.map(({ learnerId }) => learnerId))
}

export async function loadConductFlags(learnerIds: string[]) {
  const byLearner = groupBy(await reportsInvolving(learnerIds), ({ learnerId }) => learnerId)
  const accountsOf = await loadMailboxAccounts(learnerIds)
  const blockedBefore = await findBlockedBefore(learnerIds.filter((id) => accountsOf(id).length > 1))
  return (learnerId: string): ConductFlags => {
    const reports = byLearner.get(learnerId) ?? []
    return {
      openReports: reports.filter(({ isOpen }) => isOpen).length,
      resolvedReports: reports.filter(({ isOpen }) => isOpen === 0).length,
      earlierReports: reports.filter(({ isEarlier }) => isEarlier).length,
      suspendedBefore: accountsOf(learnerId).some(
        ({ id, status, leftSuspended }) => id !== learnerId && (status === 'suspended' || leftSuspended),
      ),
      blockedBefore: blockedBefore.has(learnerId),
    }
  }
}
