import { MINUTE_MS } from '@tandem/domain/common/values'
import { byId } from '../../lib/collections'
import { select } from '../../lib/database/sql'

export interface MeetingActivity {
  id: string
  nextMeetingAt: number | null
  lastMeetingAt: number | null
  recentMeetings: number
}

/** By tandem id: its agreed meetings, unless a partner says that one did not take place. A tandem with none is left out. */
export async function loadMeetingActivity(tandemIds: string[], now: number, recentSince: number) {
  const isOver = `startsAt + minutes * ${MINUTE_MS} <= :now`
  const rows = await select<MeetingActivity>(
    `SELECT tandemId AS id, MIN(CASE WHEN NOT (${isOver}) THEN startsAt END) AS nextMeetingAt,
       MAX(CASE WHEN ${isOver} THEN startsAt END) AS lastMeetingAt,
       COUNT(CASE WHEN ${isOver} AND startsAt >= :recentSince THEN 1 END) AS recentMeetings
     FROM meetings WHERE tandemId IN (:tandemIds) AND status = 'agreed'
       AND COALESCE(minutesSaidByA, 1) > 0 AND COALESCE(minutesSaidByB, 1) > 0
     GROUP BY tandemId`,
    { tandemIds, now, recentSince },
  )
  return byId(rows)
}
