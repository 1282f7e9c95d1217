import type { Page } from '@tandem/domain/common/paging'
import type { TandemFilter } from '@tandem/domain/matching/contract'
import type { ActiveTandem } from '@tandem/domain/matching/schemas'
import type { Mode } from '@tandem/domain/profiles/traits'
import type { Actor } from '../../lib/actor'
import { positionOf, toPage } from '../../lib/database/paging'
import { holdsEveryTerm, select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { loadCallActivity } from '../calls/call-activity'
import { learnerIdsOf, seatsOfPair, type Pair } from '../proposals/check-pairs'
import { loadMatchingViews, ownFirst } from './views'

interface Row extends Pair {
  id: string
  mode: Mode
  createdAt: number
  lastSeq: number
  lastActivityAt: number
}

const namedLike = (search: string) =>
  `EXISTS (SELECT 1 FROM users a, users b WHERE a.id = t.learnerAId AND b.id = t.learnerBId
     AND ${holdsEveryTerm(['a.foldedName', 'b.foldedName'], search)})`

const orders = {
  newest: { column: 'createdAt', direction: 'DESC', beyond: '<' },
  quietest: { column: 'lastActivityAt', direction: 'ASC', beyond: '>' },
} as const

export async function listActiveTandems(coordinator: Actor, filter: TandemFilter): Promise<Page<ActiveTandem>> {
  const { language, search, cursor, limit } = filter
  const { column, direction, beyond } = orders[filter.order]
  const [afterTime, afterId] = cursor ? positionOf(cursor, 2) : []
  const conditions = [
    `t.status = 'active'`,
    language && ':language IN (t.languageA, t.languageB)',
    search && namedLike(search),
    cursor && `(${column}, t.id) ${beyond} (:afterTime, :afterId)`,
  ]
  const firstRows = (id: string) => `ORDER BY ${column} ${direction}, ${id} ${direction} LIMIT :rows`
  // One query for each side, since an index serves either in order but not both. Only the page's tandems are read whole.
  const sides = ['universityAId', 'universityBId'].map(
    (side) => `SELECT * FROM (
      SELECT t.id, ${column} FROM tandems t JOIN conversations c ON c.id = t.id
      WHERE t.${side} = :universityId AND ${conditions.filter(Boolean).join(' AND ')} ${firstRows('t.id')}) AS side`,
  )
  const rows = await select<Row>(
    `SELECT t.id, t.learnerAId, t.learnerBId, languageA, languageB, mode, t.createdAt, lastSeq, c.lastActivityAt
     FROM (${sides.join(' UNION ')} ${firstRows('id')}) AS page
     JOIN tandems t ON t.id = page.id JOIN conversations c ON c.id = page.id
     ORDER BY page.${column} ${direction}, page.id ${direction}`,
    { universityId: coordinator.universityId, language, afterTime, afterId, rows: limit + 1 },
  )
  const page = toPage(rows, limit, (row) => [row[column], row.id])
  const views = await loadMatchingViews(coordinator, learnerIdsOf(page.items))
  const calls = await loadCallActivity(page.items.map(({ id }) => id))
  const items = page.items.map((row) => ({
    id: row.id,
    learners: ownFirst(seatsOfPair(row).map(views.member)),
    mode: row.mode,
    startedAt: toInstant(row.createdAt),
    messageCount: row.lastSeq,
    callCount: calls.get(row.id)?.calls ?? 0,
    lastActivityAt: toInstant(row.lastActivityAt),
  }))
  return { ...page, items }
}
