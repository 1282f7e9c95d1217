import { bestMatching } from '../graph/best-matching'
import { type Cohort, type MatchedPair, seatsOf } from './cohort'
import { addTo } from './counting'
import { scoreOf } from './score'
import type { Seat } from './seat'
import { seatGraph } from './seat-graph'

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

/**
 * One university's run: the pairs of the network's best matching that include its learners, and then the best pairs
 * for its leftover seats among all the seats still unproposed. Learner A of each pair is one of its own.
 */
export function matchUniversity(cohort: Cohort, universityId: string, onProgress?: ProgressListener): MatchedPair[] {
  const isOwn = (seat: Seat) => seat.universityId === universityId
  const seats = orderedSeats(cohort)
  const network = bestPairs(seats, cohort, (done) => onProgress?.(done * NETWORK_SHARE))
  const kept = network.filter((pair) => pair.some(isOwn))

  const proposed = new Set(kept.flat())
  const unproposed = seats.filter((seat) => !proposed.has(seat))
  const graph = seatGraph(unproposed, cohort.excludedPairs)
  const isOwnVertex = (vertex: number) => isOwn(unproposed[vertex]!)
  const facingGroups = graph.facingGroups.flatMap(({ left, right }) => [
    { left: left.filter(isOwnVertex), right },
    { left: left.filter((vertex) => !isOwnVertex(vertex)), right: right.filter(isOwnVertex) },
  ])
  const extra = bestMatching({ ...graph, facingGroups }).map(([u, v]): SeatPair => [unproposed[u]!, unproposed[v]!])

  onProgress?.(1)
  return [...kept, ...extra].map(([a, b]) => toMatchedPair(isOwn(a) ? [a, b] : [b, a]))
}
