import type { ReportWarning } from '@tandem/domain/matching/rules'
import { misconductReasons } from '@tandem/domain/reports/report'
import type { Actor } from '../../lib/actor'
import { select } from '../../lib/database/sql'
import type { SeatState } from '../proposals/seat-states'

// Asked each time and never stored with a proposal, so that a report counts from the moment it is filed or reopened.
// A report is open until both of its universities have resolved it, and follows the mailbox to any other account.
export const reportedIdsSql = `SELECT users.id FROM reports JOIN users reported ON reported.id = reportedId
  JOIN users ON users.mailboxHash = reported.mailboxHash
  WHERE reports.id IN (SELECT reportId FROM reportShares WHERE isResolved = FALSE)
    AND reason IN (${misconductReasons.map((reason) => `'${reason}'`).join(', ')})`

/** What open reports of misconduct mean for the pairs that this coordinator makes. To act on it, hold `lockUsers`. */
export async function loadReportedLearners({ universityId }: Actor) {
  const reportedIds = new Set((await select<{ id: string }>(reportedIdsSql)).map(({ id }) => id))
  const isReported = ({ userId }: SeatState) => reportedIds.has(userId)
  const isOwn = ({ seat }: SeatState) => seat.universityId === universityId

  const ownIn = (pair: SeatState[]) => pair.filter((one) => isReported(one) && isOwn(one)).map(({ userId }) => userId)

  function warningsOf(pair: SeatState[]): ReportWarning[] {
    const warnings: ReportWarning[] = []
    if (pair.some((one) => isReported(one) && !isOwn(one))) warnings.push('other_university_decides')
    if (ownIn(pair).length > 0) warnings.push('open_report')
    return warnings
  }

  /** Only the reported learner's own university starts the tandem, and only once it has seen the warning. */
  const obstacleTo = (pair: SeatState[], despiteReport: boolean) =>
    warningsOf(pair).find((warning) => warning !== 'open_report' || !despiteReport)

  return { ownIn, warningsOf, obstacleTo }
}
