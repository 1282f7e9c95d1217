import { DAY_MS, HOUR_MS } from '@tandem/domain/common/values'
import { UNSEEN_DAYS } from '@tandem/domain/matching/seat'
import { inBatches } from '../../lib/collections'
import { execute, select } from '../../lib/database/sql'
import { holdUsers, transaction } from '../../lib/database/transaction'

// A request only notes its visitor in memory, and a job stores them together. So reading never waits for a write.

const PRECISION_MS = HOUR_MS
const VISITORS_PER_TRANSACTION = 200

const visitorIds = new Set<string>()

export function noteVisit({ id, lastSeenAt }: { id: string; lastSeenAt: number }): void {
  if (Date.now() - lastSeenAt >= PRECISION_MS) visitorIds.add(id)
}

export async function storeVisits(): Promise<void> {
  await inBatches([...visitorIds], VISITORS_PER_TRANSACTION, async (ids) => {
    await transaction(async () => {
      await holdUsers(ids, 'exclusive')
      await execute('UPDATE users SET lastSeenAt = :now WHERE id IN (:ids)', { ids, now: Date.now() })
    })
    for (const id of ids) visitorIds.delete(id)
  })
}

/** Whoever was last seen at this moment or before may have left the university. */
export const unseenSince = () => Date.now() - UNSEEN_DAYS * DAY_MS

export async function loadUnseenIds(ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set()
  const sql = 'SELECT id FROM users WHERE id IN (:ids) AND lastSeenAt <= :since'
  return new Set((await select<{ id: string }>(sql, { ids, since: unseenSince() })).map(({ id }) => id))
}
