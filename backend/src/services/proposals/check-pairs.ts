import type { MatchedPair } from '@tandem/domain/matching/cohort'
import { canTeach, canTeachOrIsFluent, tandemMode, warningsOf, whyForbidden } from '@tandem/domain/matching/rules'
import type { Obstacle } from '@tandem/domain/matching/schemas'
import { reachesThreshold, scoreOf } from '@tandem/domain/matching/score'
import type { ProposalOrigin } from '../../models/matching'
import { loadExcludedPairs, type ExclusionReason } from './excluded-pairs'
import { readSeatStates, seatKey, type SeatId, type SeatState } from './seat-states'

/** Without an origin, it is held to the rules of the ordinary run. */
export type Pair = Omit<MatchedPair, 'score'> & { origin?: ProposalOrigin; wasKeptApart?: boolean }

export const seatsOfPair = (pair: Pair): [SeatId, SeatId] => [
  { userId: pair.learnerAId, language: pair.languageA },
  { userId: pair.learnerBId, language: pair.languageB },
]

export const learnerIdsOf = (pairs: Pair[]) => pairs.flatMap(({ learnerAId, learnerBId }) => [learnerAId, learnerBId])

type PairRule = (a: SeatState, b: SeatState, exclusion?: ExclusionReason, teaches?: typeof canTeach) => Obstacle | null

const obstacleToAnyPair: PairRule = (a, b, exclusion, teaches = canTeach) => {
  if (!a.isActive || !b.isActive) return 'inactive'
  return (
    whyForbidden(a.seat, b.seat, exclusion === 'blocked', teaches) ?? (a.hasTandem || b.hasTandem ? 'has_tandem' : null)
  )
}

/** What stops even a coordinator who pairs by hand. */
export const obstacleByHand: PairRule = (a, b, exclusion, teaches) =>
  obstacleToAnyPair(a, b, exclusion, teaches) ?? (a.isWaiting && b.isWaiting ? null : 'not_looking')

const obstacleInRun: PairRule = (a, b, exclusion, teaches) =>
  obstacleByHand(a, b, exclusion, teaches) ?? exclusion ?? (reachesThreshold(a.seat, b.seat) ? null : 'low_score')

export const proposalRules: Record<ProposalOrigin, PairRule> = {
  run: obstacleInRun,
  fluent_run: (a, b, exclusion) => obstacleInRun(a, b, exclusion, canTeachOrIsFluent),
  // Whoever asks for one partner need not be looking for any other.
  asked: (a, b, exclusion) => obstacleToAnyPair(a, b, exclusion, canTeachOrIsFluent),
}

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
export async function checkPairs<Of extends Pair>(pairs: Of[], rule?: PairRule) {
  const states = new Map((await readSeatStates(learnerIdsOf(pairs))).map((state) => [seatKey(state), state]))
  const exclusions = await loadExcludedPairs(pairs.map(({ learnerAId }) => learnerAId))
  const allowed: AllowedPair<Of>[] = []
  const refused: RefusedPair<Of>[] = []
  for (const pair of pairs) {
    const [a, b] = seatsOfPair(pair).map((seat) => states.get(seatKey(seat)))
    const obstacleOf = rule ?? proposalRules[pair.origin ?? 'run']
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
