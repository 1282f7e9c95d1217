import type { MatchedPair } from '@tandem/domain/matching/cohort'
import { tandemMode, warningsOf, whyForbidden } from '@tandem/domain/matching/rules'
import type { Obstacle } from '@tandem/domain/matching/schemas'
import { reachesThreshold, scoreOf } from '@tandem/domain/matching/score'
import { loadExcludedPairs, type ExclusionReason } from './excluded-pairs'
import { readSeatStates, seatKey, type SeatId, type SeatState } from './seat-states'

export type Pair = Omit<MatchedPair, 'score'>

export const seatsOfPair = (pair: Pair): [SeatId, SeatId] => [
  { userId: pair.learnerAId, language: pair.languageA },
  { userId: pair.learnerBId, language: pair.languageB },
]

export const learnerIdsOf = (pairs: Pair[]) => pairs.flatMap(({ learnerAId, learnerBId }) => [learnerAId, learnerBId])

/** What stops even a coordinator who pairs by hand. */
export function obstacleByHand(a: SeatState, b: SeatState, exclusion: ExclusionReason | undefined): Obstacle | null {
  if (!a.isActive || !b.isActive) return 'inactive'
  const forbidden = whyForbidden(a.seat, b.seat, exclusion === 'blocked')
  if (forbidden) return forbidden
  if (a.hasTandem || b.hasTandem) return 'has_tandem'
  return a.isWaiting && b.isWaiting ? null : 'not_looking'
}

const obstacleToProposal: typeof obstacleByHand = (a, b, exclusion) =>
  obstacleByHand(a, b, exclusion) ?? exclusion ?? (reachesThreshold(a.seat, b.seat) ? null : 'low_score')

interface AllowedPair<Of> {
  pair: Of
  a: SeatState
  b: SeatState
}

export interface RefusedPair<Of> {
  pair: Of
  obstacle: Obstacle
}

/** Tries the rules on the pairs as the database has them now. To act on the answer, hold `lockUsers`. */
export async function checkPairs<Of extends Pair>(pairs: Of[], obstacleOf = obstacleToProposal) {
  const states = new Map((await readSeatStates(learnerIdsOf(pairs))).map((state) => [seatKey(state), state]))
  const exclusions = await loadExcludedPairs(pairs.map(({ learnerAId }) => learnerAId))
  const allowed: AllowedPair<Of>[] = []
  const refused: RefusedPair<Of>[] = []
  for (const pair of pairs) {
    const [a, b] = seatsOfPair(pair).map((seat) => states.get(seatKey(seat)))
    const obstacle = a && b && obstacleOf(a, b, exclusions.get(a.userId)?.get(b.userId))
    if (a && b && !obstacle) allowed.push({ pair, a, b })
    else refused.push({ pair, obstacle: obstacle ?? 'languages' })
  }
  return { allowed, refused }
}

const pairColumns = ({ a, b }: AllowedPair<unknown>) => ({
  learnerAId: a.userId,
  learnerBId: b.userId,
  universityAId: a.seat.universityId,
  universityBId: b.seat.universityId,
  languageA: a.language,
  languageB: b.language,
  score: scoreOf(a.seat, b.seat),
})

export const proposalColumns = (allowed: AllowedPair<unknown>) => ({
  ...pairColumns(allowed),
  hasWarning: warningsOf(allowed.a.seat, allowed.b.seat).length > 0,
})

export const tandemColumns = (allowed: AllowedPair<unknown>) => ({
  ...pairColumns(allowed),
  mode: tandemMode(allowed.a.seat, allowed.b.seat)!,
})
