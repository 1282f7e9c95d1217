import type { DenseGraph, FacingGroups } from '../graph/dense-graph'
import type { Cohort } from './cohort'
import { addTo } from './counting'
import { groupScorer } from './group-scores'
import { campusOf, canTeach, onlineCircleOf } from './rules'
import { FULL_POINTS, pointsOf, THRESHOLD_POINTS } from './score'
import type { Seat } from './seat'

/** For each two languages, the seats that learn one and speak the other, facing those that do the reverse. */
function byLanguages(seats: readonly Seat[], spokenBy = (seat: Seat) => seat.teaches): FacingGroups[] {
  const byLearned = new Map<string, Map<string, number[]>>()
  seats.forEach((seat, index) => {
    if (!byLearned.has(seat.language)) byLearned.set(seat.language, new Map())
    for (const spoken of spokenBy(seat)) addTo(byLearned.get(seat.language)!, spoken, index)
  })
  return [...byLearned].flatMap(([learned, bySpoken]) =>
    [...bySpoken].flatMap(([spoken, left]) => {
      const right = learned < spoken && byLearned.get(spoken)?.get(learned)
      return right ? { left, right } : []
    }),
  )
}

/** The same for the pairs in which one or both are only fluent. Whoever faces a fluent speaker has to accept one. */
export function byFluentLanguages(seats: readonly Seat[]): FacingGroups[] {
  const accepts = (index: number) => seats[index]!.acceptsFluent
  const split = (group: readonly number[], [facing]: readonly number[]) => ({
    native: group.filter((index) => canTeach(seats[index]!, seats[facing!]!)),
    fluent: group.filter((index) => !canTeach(seats[index]!, seats[facing!]!)),
  })
  return byLanguages(seats, ({ teaches, fluentIn }) => [...new Set([...teaches, ...fluentIn])]).flatMap((groups) => {
    const [left, right] = [split(groups.left, groups.right), split(groups.right, groups.left)]
    return [
      { left: left.fluent, right: right.native.filter(accepts) },
      { left: left.native.filter(accepts), right: right.fluent },
      { left: left.fluent.filter(accepts), right: right.fluent.filter(accepts) },
    ]
  })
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
export function seatGraph(
  seats: readonly Seat[],
  excludedPairs: Cohort['excludedPairs'],
  facing: (seats: readonly Seat[]) => FacingGroups[] = byLanguages,
): DenseGraph {
  return {
    vertexCount: seats.length,
    facingGroups: facing(seats).flatMap((groups) => byMode(groups, seats)),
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
