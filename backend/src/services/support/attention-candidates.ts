import { DAY_MS } from '@tandem/domain/common/values'
import type { SupportContact } from '@tandem/domain/support/attention'
import { thresholds } from '@tandem/domain/support/tandem-problem'
import { select } from '../../lib/database/sql'
import { isNotMarkedHealthy } from './healthy-tandems'

/** An open seat, or one learner's side of an active tandem, that is old enough to need attention. */
export interface AttentionCandidate extends SupportContact {
  since: number
  learnerId: string
  tandemId: string | null
}

export type ListPosition = Pick<AttentionCandidate, 'since' | 'learnerId'>
export const byListPosition = (a: ListPosition, b: ListPosition) =>
  a.since - b.since || Number(a.learnerId > b.learnerId) - Number(a.learnerId < b.learnerId)

const contactColumns = `COALESCE(t.state, 'empty') AS state, d.dismissedAt, t.lastContactAt AS lastMessageAt`
const contactJoins = 'LEFT JOIN supportThreads t ON t.learnerId = c.id LEFT JOIN dismissals d ON d.learnerId = c.id'

export async function loadContact(learnerId: string): Promise<SupportContact | undefined> {
  const sql = `SELECT ${contactColumns} FROM conversations c ${contactJoins} WHERE c.id = :learnerId`
  return (await select<SupportContact>(sql, { learnerId }))[0]
}

const isNoContactSince = (start: string) =>
  `(t.lastContactAt IS NULL OR t.lastContactAt <= :rested OR t.lastContactAt < ${start})
   AND (d.dismissedAt IS NULL OR d.dismissedAt <= :rested OR d.dismissedAt < ${start})`

// Each is read in the order of one index.
const sources = [
  {
    from: 'seats s',
    where: `s.universityId = :universityId AND ${isNoContactSince('s.waitingSince')}`,
    since: 's.waitingSince',
    learnerId: 's.userId',
    tandemId: 'NULL',
    days: thresholds.unmatchedDays,
  },
  ...['A', 'B'].map((side) => ({
    from: 'tandems s',
    where: `s.university${side}Id = :universityId AND s.status = 'active' AND ${isNotMarkedHealthy}
      AND NOT EXISTS (SELECT 1 FROM inPersonTandems WHERE tandemId = s.id)`,
    since: 's.createdAt',
    learnerId: `s.learner${side}Id`,
    tandemId: 's.id',
    days: thresholds.notStartedDays,
  })),
]

/** The next candidates after a position. This only narrows: the domain's rules decide who is listed. */
export async function findCandidates(universityId: string, after: ListPosition, limit: number, now: number) {
  const found: AttentionCandidate[][] = []
  for (const { from, where, since, learnerId, tandemId, days } of sources) {
    const rows = await select<AttentionCandidate>(
      `SELECT ${since} AS since, ${learnerId} AS learnerId, ${tandemId} AS tandemId, ${contactColumns}
       FROM ${from} LEFT JOIN conversations c ON c.id = ${learnerId} ${contactJoins}
       WHERE ${where} AND ${since} BETWEEN :since AND :latest AND (${since} > :since OR ${learnerId} > :learnerId)
         AND (t.state IS NULL OR t.state <> 'waiting')
       ORDER BY ${since}, ${learnerId} LIMIT :limit`,
      { ...after, universityId, limit, now, latest: now - days * DAY_MS, rested: now - thresholds.restDays * DAY_MS },
    )
    found.push(rows)
  }
  // Past the end of a source that filled its limit, there may be candidates that have not been read.
  const [end] = found.flatMap((rows) => rows[limit - 1] ?? []).sort(byListPosition)
  const candidates = found.flat().filter((candidate) => !end || byListPosition(candidate, end) <= 0)
  return { candidates: candidates.sort(byListPosition), end }
}
