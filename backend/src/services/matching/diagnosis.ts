import type { SeatDiagnosis } from '@tandem/domain/matching/contract-shapes'
import {
  diagnoseSeat,
  type OtherSeat,
  stagesPassed,
  type UnmatchedCause,
  unmatchedCauses,
} from '@tandem/domain/matching/diagnosis'
import { SeatRow } from '../../models/profile'
import { barsOf } from './bars'
import type { Network } from './network'
import { currentNetwork } from './network-view'
import type { SeatId, SeatState } from './seat-states'

type Explain<Result> = (state: SeatState, network: Network, barred: Set<string>) => Result

async function explainEach<Result>(seats: SeatId[], explain: Explain<Result>): Promise<(Result | null)[]> {
  const bars = await barsOf(seats.map(({ userId }) => userId))
  const network = await currentNetwork()
  return seats.map((seat) => {
    const state = network.find(seat)
    return state?.isWaiting ? explain(state, network, new Set(bars.get(seat.userId)?.keys())) : null
  })
}

const diagnose: Explain<SeatDiagnosis> = ({ seat, proposalId }, network, barred) => {
  const others: OtherSeat[] = []
  for (const { open, taken } of network.speakersOf(seat.language).values()) {
    for (const other of open) others.push(other)
    // The partner proposed for this very seat is still a candidate.
    for (const other of taken)
      others.push(proposalId && other.proposalId === proposalId ? { ...other, isOpen: true } : other)
  }
  return { ...diagnoseSeat(seat, others, barred), language: seat.language, isProposed: proposalId !== null }
}

/** The cause is set by whoever gets furthest through the rules, so the search stops once nobody can get further. */
const findCause: Explain<UnmatchedCause> = (state, network, barred) => {
  if (state.proposalId) return 'awaiting_run'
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
        furthest = Math.max(furthest, stagesPassed(state.seat, other, barred))
      }
    }
  }
  return unmatchedCauses[furthest]!
}

/** Why each seat has no partner, in the order given. Null for a seat that is not waiting for one. */
export const diagnoseSeats = (seats: SeatId[]) => explainEach(seats, diagnose)

/** The `cause` of `diagnoseSeats` alone. It counts nobody, so it suits a whole page of seats. */
export const causesOf = (seats: SeatId[]) => explainEach(seats, findCause)

/** One diagnosis for each language in which the learner is waiting. */
export async function diagnoseLearner(userId: string): Promise<SeatDiagnosis[]> {
  const seats = await SeatRow.findAll({ where: { userId }, order: ['position'] })
  return (await diagnoseSeats(seats)).filter((diagnosis) => diagnosis !== null)
}
