import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import {
  messagesUntilOneSided,
  problemOf,
  thresholds,
  type TandemActivity,
} from '@tandem/domain/support/tandem-problem'
import { inBatches } from '../../lib/collections'
import { updateInTable } from '../../lib/database/bulk-write'
import { select } from '../../lib/database/sql'
import { activityOf, loadActivity } from './activity'

export const MARKING_PAUSE_MS = 15 * MINUTE_MS
const MARK_LASTS_MS = 2 * HOUR_MS
const BATCH = 200
/** For a pair who call each other: their chat never counts as one-sided. */
const AMPLE_MESSAGES = 1000

/** A condition on the tandem `s` at `:now`. It reads the count that a chat keeps anyway, so sending pays nothing. */
export const isNotMarkedHealthy = `(s.clearedUntil <= :now
  OR s.clearedUntilSeq <= (SELECT lastSeq FROM conversations WHERE id = s.id))`

/** How many new messages it would take to give a tandem a problem before `until`. */
function messagesUntilProblem(current: TandemActivity, later: TandemActivity, now: number, until: number): number {
  // A meeting can be cancelled or denied at any moment.
  if (current.nextMeetingAt || current.meetings) return 0
  // So can "They meet in person", which is therefore ignored here.
  const hasProblem = (activity: TandemActivity, at: number) => problemOf({ ...activity, meetsInPerson: false }, at)
  if (hasProblem(current, now) || hasProblem(later, until)) return 0
  return later.calls > 0 ? AMPLE_MESSAGES : messagesUntilOneSided(current, later)
}

/**
 * Marks the tandems that will do well for the next while, so that Needs attention need not count their messages.
 * A mark lapses before any silence would be listed, and at the first message that could make the chat one-sided.
 */
export async function markHealthyTandems(now = Date.now()): Promise<void> {
  const until = now + MARK_LASTS_MS
  const due = await select<{ id: string }>(
    `SELECT id FROM tandems s WHERE status = 'active' AND createdAt <= :latest AND ${isNotMarkedHealthy}`,
    { latest: now - thresholds.notStartedDays * DAY_MS, now: now + 2 * MARKING_PAUSE_MS },
  )
  await inBatches(due, BATCH, async (batch) => {
    const ids = batch.map(({ id }) => id)
    const [current, later] = [await loadActivity(ids, now), await loadActivity(ids, until)]
    const marks = [...current.values()].flatMap((row) => {
      const { id, learnerAId, lastSeq } = row
      const allowance = messagesUntilProblem(
        activityOf(row, learnerAId),
        activityOf(later.get(id)!, learnerAId),
        now,
        until,
      )
      return allowance > 0 ? { id, clearedUntil: until, clearedUntilSeq: lastSeq + allowance } : []
    })
    await updateInTable('tandems', marks)
  })
}
