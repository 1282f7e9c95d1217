import { DAY_MS, MINUTE_MS } from '@tandem/domain/common/values'
import { countOnce, minutesOf, type TimeTogether } from '@tandem/domain/meetings/hours'
import { groupBy, inBatches } from '../../lib/collections'
import { select } from '../../lib/database/sql'

// The one place that says what counts as hours. It reads no place and no text.

export interface Hours {
  /** Calls and meetings together, with nothing counted twice. */
  minutes: number
  calls: number
  meetings: number
  /** Each of them, earliest first. `minutesOf` adds up any selection, such as one tandem's. */
  times: ReturnType<typeof countOnce>
}

const LEARNERS_PER_QUERY = 200

const timesOfSide = (own: string, partner: string) => {
  const pair = `t.${own} AS learnerId, t.${partner} AS partnerId, t.id AS tandemId`
  return `
    SELECT ${pair}, 'call' AS kind, c.answeredAt AS startsAt, c.durationSec * 1000 AS ms
    FROM tandems t CROSS JOIN calls c ON c.tandemId = t.id
    WHERE t.${own} IN (:learnerIds) AND c.carriedMedia = 1 AND c.startedAt BETWEEN :from AND :to AND c.durationSec > 0
    UNION ALL
    SELECT ${pair}, CASE WHEN m.place IS NULL THEN 'video_meeting' ELSE 'meeting_in_person' END, m.startsAt,
      ${MINUTE_MS} * CASE WHEN minutesSaidByA < minutesSaidByB THEN minutesSaidByA ELSE minutesSaidByB END
    FROM tandems t CROSS JOIN meetings m ON m.tandemId = t.id
    WHERE t.${own} IN (:learnerIds) AND m.startsAt BETWEEN :from AND :to AND minutesSaidByA > 0 AND minutesSaidByB > 0`
}
const TIMES = `${timesOfSide('learnerAId', 'learnerBId')} UNION ALL ${timesOfSide('learnerBId', 'learnerAId')}`

/** Each of these learners' hours in all their tandems: what began at `from` or later, and before `to`. */
export async function loadHours(
  learnerIds: string[],
  { from = 0, to = Date.now() }: { from?: number; to?: number } = {},
): Promise<Map<string, Hours>> {
  const hours = new Map<string, Hours>()
  await inBatches(learnerIds, LEARNERS_PER_QUERY, async (batch) => {
    // A call just outside the period may be the same occasion as a meeting inside it.
    const around = { learnerIds: batch, from: from - DAY_MS, to: to + DAY_MS }
    const byLearner = groupBy(await select<TimeTogether & { learnerId: string }>(TIMES, around), (row) => row.learnerId)
    for (const learnerId of batch) {
      const times = countOnce(byLearner.get(learnerId) ?? []).filter(
        ({ startsAt }) => startsAt >= from && startsAt < to,
      )
      const calls = times.filter(({ kind }) => kind === 'call').length
      hours.set(learnerId, { minutes: minutesOf(times), calls, meetings: times.length - calls, times })
    }
  })
  return hours
}
