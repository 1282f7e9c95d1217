import type { Page } from '@tandem/domain/common/paging'
import type { TandemFilter } from '@tandem/domain/matching/contract'
import type { ActiveTandem } from '@tandem/domain/matching/contract-shapes'
import type { Mode } from '@tandem/domain/profiles/traits'
import type { Actor } from '../../lib/actor'
import { positionOf, toPage } from '../../lib/database/paging'
import { matchesSearch, select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { learnerIdsOf, type Pair, seatsOfPair } from './check'
import { ownFirst, presenterFor } from './present'

interface Row extends Pair {
  id: string
  mode: Mode
  createdAt: number
  lastSeq: number
  lastActivityAt: number
}

const namedLike = (search: string) =>
  `EXISTS (SELECT 1 FROM users WHERE users.id IN (t.learnerAId, t.learnerBId)
     AND ${String(matchesSearch('foldedName', search).val)})`

export async function listActiveTandems(coordinator: Actor, filter: TandemFilter): Promise<Page<ActiveTandem>> {
  const { language, search, cursor, limit } = filter
  const [afterActivity, afterId] = cursor ? positionOf(cursor, 2) : []
  const conditions = [
    `t.status = 'active' AND (t.universityAId = :universityId OR t.universityBId = :universityId)`,
    language && ':language IN (t.languageA, t.languageB)',
    search && namedLike(search),
    cursor && '(c.lastActivityAt, t.id) > (:afterActivity, :afterId)',
  ]
  const rows = await select<Row>(
    `SELECT t.id, t.learnerAId, t.learnerBId, t.languageA, t.languageB, t.mode, t.createdAt, c.lastSeq, c.lastActivityAt
     FROM tandems t JOIN conversations c ON c.id = t.id
     WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY c.lastActivityAt, t.id LIMIT :rows`,
    { universityId: coordinator.universityId, language, afterActivity, afterId, rows: limit + 1 },
  )
  const page = toPage(rows, limit, ({ lastActivityAt, id }) => [lastActivityAt, id])
  const present = await presenterFor(coordinator, learnerIdsOf(page.items))
  const items = page.items.map((row) => ({
    id: row.id,
    learners: ownFirst(seatsOfPair(row).map(present.member)),
    mode: row.mode,
    startedAt: toInstant(row.createdAt),
    messageCount: row.lastSeq,
    lastActivityAt: toInstant(row.lastActivityAt),
  }))
  return { ...page, items }
}
