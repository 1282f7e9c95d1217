import {
  diagnoseSeat,
  stagesPassed,
  unmatchedCauses,
  type OtherSeat,
  type PrivateFindings,
  type UnmatchedCause,
} from '@tandem/domain/matching/diagnosis'
import type { SeatDiagnosis } from '@tandem/domain/matching/schemas'
import { LANGUAGE_LIMIT } from '@tandem/domain/profiles/profile'
import { SeatRow } from '../../models/profile'
import { loadExcludedPairs, type ExclusionReason } from '../proposals/excluded-pairs'
import type { SeatId, SeatState } from '../proposals/seat-states'
import type { Network } from './network'
import { currentNetwork } from './network-cache'
import { findPrivateCause, nameApplicants } from './private-findings'

type Explain<Result> = (state: SeatState, network: Network, exclusions: ReadonlyMap<string, ExclusionReason>) => Result

async function explainEach<Result>(seats: SeatId[], explain: Explain<Result>): Promise<(Result | null)[]> {
  const exclusions = await loadExcludedPairs(seats.map(({ userId }) => userId))
  const network = await currentNetwork()
  return seats.map((seat) => {
    const state = network.find(seat)
    return state?.isWaiting ? explain(state, network, exclusions.get(seat.userId) ?? new Map()) : null
  })
}

const diagnose: Explain<SeatDiagnosis> = ({ userId, learner, seat, proposalId }, network, exclusions) => {
  const others: OtherSeat[] = []
  for (const { open, taken } of network.speakersOf(seat.language).values()) {
    for (const other of open) others.push(other)
    // The partner proposed for this very seat is still a candidate.
    for (const other of taken)
      others.push(proposalId && other.proposalId === proposalId ? { ...other, isOpen: true } : other)
  }
  for (const other of network.openFluentIn(seat.language)) others.push(other)
  const { nativeLanguages, fluentLanguages = [] } = learner
  const mayAddLanguage = (language: string) =>
    Math.max(nativeLanguages.length, fluentLanguages.length) < LANGUAGE_LIMIT &&
    !seat.fluentIn.includes(language) &&
    !network.find({ userId, language })
  const diagnosis = diagnoseSeat(seat, others, new Set(exclusions.keys()), mayAddLanguage)
  // A partner who is fluent, or was asked for, need not be among the candidates.
  const settled = proposalId !== null && {
    cause: 'awaiting_run' as const,
    suggestions: [],
    fluentCandidates: undefined,
  }
  return { ...diagnosis, ...settled, language: seat.language, isProposed: proposalId !== null }
}

/** The cause is set by whoever gets furthest through the rules, so the search stops once nobody can get further. */
const findCause: Explain<UnmatchedCause> = (state, network, exclusions) => {
  if (state.proposalId) return 'awaiting_run'
  const excluded = new Set(exclusions.keys())
  const reciprocal = network.reciprocalTo(state)
  const speakers = [...network.speakersOf(state.language).values()]
  const searches: [UnmatchedCause, Set<SeatState>[]][] = [
    ['awaiting_run', reciprocal.map(({ open }) => open)],
    ['paired_elsewhere', reciprocal.map(({ taken }) => taken)],
    ['speakers_want_other', speakers.flatMap(({ open, taken }) => [open, taken])],
  ]
  let furthest = 0
  for (const [bestPossible, sets] of searches) {
    const enough = unmatchedCauses.indexOf(bestPossible)
    for (const set of sets) {
      for (const other of set) {
        if (furthest >= enough) break
        furthest = Math.max(furthest, stagesPassed(state.seat, other, excluded))
      }
    }
  }
  return unmatchedCauses[furthest]!
}

/** Adds what only coordinators may know to each explanation. */
async function explainFully<Result extends { cause: UnmatchedCause }>(
  seats: SeatId[],
  explain: Explain<Result>,
): Promise<((Result & PrivateFindings) | null)[]> {
  const explained = await explainEach(seats, (state, network, exclusions) => {
    const result = explain(state, network, exclusions)
    return { result, found: findPrivateCause(state, result.cause, network, exclusions) }
  })
  const named = await nameApplicants(explained.flatMap((one) => one?.found ?? []))
  return explained.map((one) => one && { ...one.result, ...named(one.found) })
}

/** For coordinators: why each seat has no partner, in the order given. Null for a seat that is not waiting for one. */
export const diagnoseSeats = (seats: SeatId[]) => explainFully(seats, diagnose)

/** The causes of `diagnoseSeats` alone. It counts nobody, so it suits a whole page of seats. */
export const causesOf = (seats: SeatId[]) => explainFully(seats, (...about) => ({ cause: findCause(...about) }))

/** One diagnosis for each language in which the learner is waiting. */
export async function diagnoseLearner(userId: string): Promise<SeatDiagnosis[]> {
  const seats = await SeatRow.findAll({ where: { userId }, order: ['position'] })
  return (await explainEach(seats, diagnose)).filter((diagnosis) => diagnosis !== null)
}
