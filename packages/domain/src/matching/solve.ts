import { bestMatching } from '../graph/best-matching'
import type { DenseGraph } from '../graph/dense-graph'
import { type Cohort, type MatchedPair, seatsOf } from './cohort'
import { addTo } from './counting'
import { scoreOf } from './score'
import type { Seat } from './seat'
import { byFluentLanguages, seatGraph } from './seat-graph'

/** Hears an estimate of the work done, which rises from 0 and ends at 1. */
export type ProgressListener = (fraction: number) => void

type SeatPair = [Seat, Seat]

/** The number of rounds is not known ahead, but each is shorter than the last. */
const progressAfter = (rounds: number) => 1 - 0.7 ** rounds

function sortedGroups(seats: readonly Seat[], keyOf: (seat: Seat) => string | undefined): Seat[][] {
  const groups = new Map<string | undefined, Seat[]>()
  seats.forEach((seat) => addTo(groups, keyOf(seat), seat))
  return [...groups.keys()].sort().map((key) => groups.get(key)!)
}

/**
 * By languages and learner, so that ties are broken the same way whatever the order of the cohort. Copying the seats puts
 * those with the same languages together in memory, where the solver reads them faster.
 */
function orderedSeats(cohort: Cohort): Seat[] {
  const ordered: Seat[] = []
  for (const learning of sortedGroups(seatsOf(cohort), (seat) => seat.language)) {
    for (const alike of sortedGroups(learning, (seat) => seat.teaches[0])) {
      alike.sort((a, b) => (a.learnerId < b.learnerId ? -1 : 1)).forEach((seat) => ordered.push({ ...seat }))
    }
  }
  return ordered
}

function bestPairs(seats: readonly Seat[], { excludedPairs }: Cohort, onProgress?: ProgressListener): SeatPair[] {
  const onRound = (rounds: number) => onProgress?.(progressAfter(rounds))
  const pairs = bestMatching(seatGraph(seats, excludedPairs), { onRound })
  return pairs.map(([u, v]) => [seats[u]!, seats[v]!])
}

const toMatchedPair = ([a, b]: SeatPair): MatchedPair => ({
  learnerAId: a.learnerId,
  languageA: a.language,
  learnerBId: b.learnerId,
  languageB: b.language,
  score: scoreOf(a, b),
})

/** The most pairs that the rules allow in the cohort; among those, the most long waiters; then the highest total score. */
export function matchCohort(cohort: Cohort, onProgress?: ProgressListener): MatchedPair[] {
  const pairs = bestPairs(orderedSeats(cohort), cohort, onProgress)
  onProgress?.(1)
  return pairs.map(([a, b]) => toMatchedPair(a.learnerId < b.learnerId ? [a, b] : [b, a]))
}

/** The share of a university's run that goes into solving the whole network. */
const NETWORK_SHARE = 0.8

/** The best of the graph's pairs that include one of the university's learners. */
function bestOwnPairs(seats: readonly Seat[], graph: DenseGraph, universityId: string): SeatPair[] {
  const isOwn = (vertex: number) => seats[vertex]!.universityId === universityId
  const facingGroups = graph.facingGroups.flatMap(({ left, right }) => [
    { left: left.filter(isOwn), right },
    { left: left.filter((vertex) => !isOwn(vertex)), right: right.filter(isOwn) },
  ])
  return bestMatching({ ...graph, facingGroups }).map(([u, v]) => [seats[u]!, seats[v]!])
}

function leftOver(seats: readonly Seat[], pairs: SeatPair[]): Seat[] {
  const paired = new Set(pairs.flat())
  return seats.filter((seat) => !paired.has(seat))
}

function ordinaryPairs(seats: readonly Seat[], cohort: Cohort, universityId: string, onProgress?: ProgressListener) {
  const network = bestPairs(seats, cohort, (done) => onProgress?.(done * NETWORK_SHARE))
  const kept = network.filter((pair) => pair.some((seat) => seat.universityId === universityId))
  const unproposed = leftOver(seats, kept)
  return [...kept, ...bestOwnPairs(unproposed, seatGraph(unproposed, cohort.excludedPairs), universityId)]
}

const ownLearnerFirst = (pairs: SeatPair[], universityId: string) =>
  pairs.map(([a, b]) => toMatchedPair(a.universityId === universityId ? [a, b] : [b, a]))

/**
 * One university's run: the pairs of the network's best matching that include its learners, and then the best pairs
 * for its leftover seats among all the seats still unproposed. Learner A of each pair is one of its own.
 */
export function matchUniversity(cohort: Cohort, universityId: string, onProgress?: ProgressListener): MatchedPair[] {
  const pairs = ordinaryPairs(orderedSeats(cohort), cohort, universityId, onProgress)
  onProgress?.(1)
  return ownLearnerFirst(pairs, universityId)
}

/**
 * One university's second run: the best pairs with a fluent speaker, among the seats that its ordinary run leaves.
 * That run is solved first, so the order in which a coordinator starts the two costs nobody a native speaker.
 */
export const matchWithFluent: typeof matchUniversity = (cohort, universityId, onProgress) => {
  const seats = orderedSeats(cohort)
  const left = leftOver(seats, ordinaryPairs(seats, cohort, universityId, onProgress))
  const pairs = bestOwnPairs(left, seatGraph(left, cohort.excludedPairs, byFluentLanguages), universityId)
  onProgress?.(1)
  return ownLearnerFirst(pairs, universityId)
}
