import type { DenseGraph, FacingGroups } from '../graph/dense-graph'
import type { Cohort } from './cohort'
import { addTo } from './counting'
import { groupScorer } from './group-scores'
import { campusOf, onlineCircleOf } from './rules'
import { FULL_POINTS, pointsOf, THRESHOLD_POINTS } from './score'
import type { Seat } from './seat'

/** For each two languages, the seats that learn one and speak the other, facing those that do the reverse. */
function byLanguages(seats: readonly Seat[]): FacingGroups[] {
  const byLearned = new Map<string, Map<string, number[]>>()
  seats.forEach(({ language, teaches }, index) => {
    if (!byLearned.has(language)) byLearned.set(language, new Map())
    for (const spoken of teaches) addTo(byLearned.get(language)!, spoken, index)
  })
  return [...byLearned].flatMap(([learned, bySpoken]) =>
    [...bySpoken].flatMap(([spoken, left]) => {
      const right = learned < spoken && byLearned.get(spoken)?.get(learned)
      return right ? { left, right } : []
    }),
  )
}

/** Splits facing groups by place, and keeps the places that both sides have. */
function byPlace({ left, right }: FacingGroups, placeOf: (index: number) => unknown): FacingGroups[] {
  const [lefts, rights] = [new Map<unknown, number[]>(), new Map<unknown, number[]>()]
  for (const index of left) addTo(lefts, placeOf(index), index)
  for (const index of right) addTo(rights, placeOf(index), index)
  lefts.delete(null)
  return [...lefts].flatMap(([place, left]) => (rights.has(place) ? { left, right: rights.get(place)! } : []))
}

/** Splits facing groups into the parts that can meet. Pairs who can meet both ways are in the online part only. */
function byMode({ left, right }: FacingGroups, seats: readonly Seat[]): FacingGroups[] {
  const circle = (index: number) => onlineCircleOf(seats[index]!)
  const campus = (index: number) => campusOf(seats[index]!)
  const isOffline = (index: number) => circle(index) === null
  return [
    ...byPlace({ left, right }, circle),
    ...byPlace({ left: left.filter(isOffline), right }, campus),
    ...byPlace({ left: left.filter((index) => !isOffline(index)), right: right.filter(isOffline) }, campus),
  ]
}

/** Tells whether two seats are one learner's, or those of learners who are never proposed to each other. */
function exclusionCheck(seats: readonly Seat[], excludedPairs: Cohort['excludedPairs']): DenseGraph['isExcluded'] {
  // Numbers compare faster than ids, so a learner goes by the index of their first seat.
  const numberOf = new Map<string, number>()
  const learnerOf = new Int32Array(seats.length)
  seats.forEach(({ learnerId }, index) => {
    learnerOf[index] = numberOf.get(learnerId) ?? index
    if (learnerOf[index] === index) numberOf.set(learnerId, index)
  })
  const excluded = Array.from<Set<number> | undefined>({ length: seats.length })
  // One bit for each excluded learner's number, modulo 32. Most pairs are cleared by it without a look-up.
  const hints = new Int32Array(seats.length)
  function exclude(a: number, b: number) {
    excluded[a] = (excluded[a] ?? new Set<number>()).add(b)
    hints[a]! |= 1 << b
  }
  for (const pair of excludedPairs) {
    const a = numberOf.get(pair[0])
    const b = numberOf.get(pair[1])
    if (a === undefined || b === undefined) continue
    exclude(a, b)
    exclude(b, a)
  }
  return (u, v) => {
    const a = learnerOf[u]!
    const b = learnerOf[v]!
    return a === b || ((hints[a]! & (1 << b)) !== 0 && excluded[a]!.has(b))
  }
}

/** Vertex i is `seats[i]`, and an edge is a pair that a run may propose. Pairs that cannot fit are never scored. */
export function seatGraph(seats: readonly Seat[], excludedPairs: Cohort['excludedPairs']): DenseGraph {
  return {
    vertexCount: seats.length,
    facingGroups: byLanguages(seats).flatMap((groups) => byMode(groups, seats)),
    maxWeight: FULL_POINTS,
    weight(u, v) {
      const points = pointsOf(seats[u]!, seats[v]!)
      return points >= THRESHOLD_POINTS ? points : 0
    },
    weigherFor: groupScorer(seats),
    isExcluded: exclusionCheck(seats, excludedPairs),
    hasPriority: (vertex) => seats[vertex]!.isLongWaiter,
  }
}
