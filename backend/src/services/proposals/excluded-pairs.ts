import { select } from '../../lib/database/sql'

/** Why two learners are never proposed to each other. Only `blocked` also binds a coordinator who pairs by hand. */
export type ExclusionReason = 'blocked' | 'rejected' | 'ended'

/** Every source of pairs that must not be made, the strictest first. Both columns need an index. */
const sources: { exclusion: ExclusionReason; table: string; columns: [string, string]; where?: string }[] = [
  { exclusion: 'blocked', table: 'blocks', columns: ['blockerId', 'blockedId'] },
  { exclusion: 'ended', table: 'tandems', columns: ['learnerAId', 'learnerBId'], where: `status = 'ended'` },
  { exclusion: 'rejected', table: 'rejectedPairs', columns: ['learnerAId', 'learnerBId'] },
]

const exclusionsSql = sources
  .flatMap(({ exclusion, table, columns: [a, b], where = 'TRUE' }) =>
    [`${a} AS learnerId, ${b} AS otherId`, `${b} AS learnerId, ${a} AS otherId`].map(
      (pair, side) =>
        `SELECT ${pair}, '${exclusion}' AS exclusion FROM ${table} WHERE ${side ? b : a} IN (:learnerIds) AND ${where}`,
    ),
  )
  .join(' UNION ALL ')

const strictness = (exclusion: ExclusionReason) => -sources.findIndex((source) => source.exclusion === exclusion)

/** For each of these learners who has any, the learners they are kept from, with the strictest reason. */
export async function loadExcludedPairs(learnerIds: string[]): Promise<Map<string, Map<string, ExclusionReason>>> {
  const exclusions = new Map<string, Map<string, ExclusionReason>>()
  if (learnerIds.length === 0) return exclusions
  const rows = await select<{ learnerId: string; otherId: string; exclusion: ExclusionReason }>(exclusionsSql, {
    learnerIds,
  })
  rows.sort((a, b) => strictness(a.exclusion) - strictness(b.exclusion))
  for (const { learnerId, otherId, exclusion } of rows) {
    exclusions.set(learnerId, (exclusions.get(learnerId) ?? new Map<string, ExclusionReason>()).set(otherId, exclusion))
  }
  return exclusions
}
