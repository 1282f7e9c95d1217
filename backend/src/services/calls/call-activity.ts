import { byId } from '../../lib/collections'
import { select } from '../../lib/database/sql'

interface CallActivity {
  id: string
  calls: number
  recentCalls: number
  lastCallAt: number
}

/** Counts the calls that carried picture or sound, by tandem id. A tandem with none is left out. */
export async function loadCallActivity(tandemIds: string[], recentSince = 0): Promise<Map<string, CallActivity>> {
  if (tandemIds.length === 0) return new Map()
  const rows = await select<CallActivity>(
    `SELECT tandemId AS id, COUNT(*) AS calls, MAX(startedAt) AS lastCallAt,
       COUNT(CASE WHEN startedAt >= :recentSince THEN 1 END) AS recentCalls
     FROM calls WHERE tandemId IN (:tandemIds) AND carriedMedia = 1 GROUP BY tandemId`,
    { tandemIds, recentSince },
  )
  return byId(rows)
}
