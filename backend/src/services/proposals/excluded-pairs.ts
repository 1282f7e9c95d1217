import { select } from '../../lib/database/sql'

/** Why two learners are never proposed to each other. Only `blocked` also binds a coordinator who pairs by hand. */
export type Bar = 'blocked' | 'rejected' | 'ended'

/** Every source of pairs that must not be made, the strictest first. Both columns need an index. */
const sources: { bar: Bar; table: string; columns: [string, string]; where?: string }[] = [
  { bar: 'blocked', table: 'blocks', columns: ['blockerId', 'blockedId'] },
  { bar: 'ended', table: 'tandems', columns: ['learnerAId', 'learnerBId'], where: `status = 'ended'` },
  { bar: 'rejected', table: 'rejectedPairs', columns: ['learnerAId', 'learnerBId'] },
]

const barsSql = sources
  .flatMap(({ bar, table, columns: [a, b], where = 'TRUE' }) =>
    [`${a} AS learnerId, ${b} AS otherId`, `${b} AS learnerId, ${a} AS otherId`].map(
      (pair, side) =>
        `SELECT ${pair}, '${bar}' AS bar FROM ${table} WHERE ${side ? b : a} IN (:learnerIds) AND ${where}`,
    ),
  )
  .join(' UNION ALL ')

const strictness = (bar: Bar) => -sources.findIndex((source) => source.bar === bar)

/** For each of these learners who has any, the learners they are kept from, with the strictest reason. */
export async function barsOf(learnerIds: string[]): Promise<Map<string, Map<string, Bar>>> {
  const bars = new Map<string, Map<string, Bar>>()
  if (learnerIds.length === 0) return bars
  const rows = await select<{ learnerId: string; otherId: string; bar: Bar }>(barsSql, { learnerIds })
  rows.sort((a, b) => strictness(a.bar) - strictness(b.bar))
  for (const { learnerId, otherId, bar } of rows) {
    bars.set(learnerId, (bars.get(learnerId) ?? new Map<string, Bar>()).set(otherId, bar))
  }
  return bars
}
