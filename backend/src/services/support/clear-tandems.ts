import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tandem/domain/common/values'
import { thresholds, troubleOf } from '@tandem/domain/support/trouble'
import { inBatches } from '../../lib/collections'
import { execute, select } from '../../lib/database/sql'
import { loadActivity, pulseOf } from './activity'

export const CLEARING_PAUSE_MS = 15 * MINUTE_MS
const CLEARED_FOR_MS = 2 * HOUR_MS
const BATCH = 200

/**
 * Marks the tandems that will do well for the next while, so that Needs attention can skip them in its index.
 * Silence can be foreseen, and is listed on time. An exchange that turns one-sided is listed up to two hours late.
 */
export async function clearHealthyTandems(now = Date.now()): Promise<void> {
  const until = now + CLEARED_FOR_MS
  const due = await select<{ id: string }>(
    `SELECT id FROM tandems WHERE status = 'active' AND createdAt <= :latest AND clearedUntil < :soon`,
    { latest: now - thresholds.notStartedDays * DAY_MS, soon: now + 2 * CLEARING_PAUSE_MS },
  )
  await inBatches(due, BATCH, async (batch) => {
    const activities = await loadActivity(
      batch.map(({ id }) => id),
      now,
    )
    const ids = [...activities.values()].flatMap((activity) => {
      // "They meet in person" can be taken back at any moment, so it clears nothing here.
      const pulse = { ...pulseOf(activity, activity.learnerAId), meetsInPerson: false }
      return troubleOf(pulse, now) || troubleOf(pulse, until) ? [] : activity.id
    })
    if (ids.length > 0) await execute('UPDATE tandems SET clearedUntil = :until WHERE id IN (:ids)', { until, ids })
  })
}
