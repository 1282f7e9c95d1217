import type { Biclique, DenseGraph } from '../graph/dense-graph'
import type { Cohort } from './cohort'
import { addTo } from './counting'
import { campusOf, onlineCircleOf } from './rules'
import { FULL_POINTS, pointsOf, THRESHOLD_POINTS } from './score'
import type { Seat } from './seat'

/** For each two languages, the seats that learn one and speak the other, facing those that do the reverse. */
function byLanguages(seats: readonly Seat[]): Biclique[] {
  const groups = new Map<string, number[]>()
  seats.forEach(({ language, teaches }, index) => {
    for (const spoken of teaches) addTo(groups, `${language} ${spoken}`, index)
  })
  return [...groups].flatMap(([key, left]) => {
    const [learned, spoken] = key.split(' ') as [string, string]
    const right = learned < spoken && groups.get(`${spoken} ${learned}`)
    return right ? { left, right } : []
  })
}

/** Splits a biclique into one for each place that both sides have. */
function byPlace({ left, right }: Biclique, placeOf: (index: number) => unknown): Biclique[] {
  const [lefts, rights] = [new Map<unknown, number[]>(), new Map<unknown, number[]>()]
  for (const index of left) addTo(lefts, placeOf(index), index)
  for (const index of right) addTo(rights, placeOf(index), index)
  lefts.delete(null)
  return [...lefts].flatMap(([place, left]) => (rights.has(place) ? { left, right: rights.get(place)! } : []))
}

/** Splits a biclique into the parts that can meet. Pairs who can meet both ways are in the online part only. */
function byMode({ left, right }: Biclique, seats: readonly Seat[]): Biclique[] {
  const circle = (index: number) => onlineCircleOf(seats[index]!)
  const campus = (index: number) => campusOf(seats[index]!)
  const isOffline = (index: number) => circle(index) === null
  return [
    ...byPlace({ left, right }, circle),
    ...byPlace({ left: left.filter(isOffline), right }, campus),
    ...byPlace({ left: left.filter((index) => !isOffline(index)), right: right.filter(isOffline) }, campus),
  ]
}

/** Vertex i is `seats[i]`, and an edge is a pair that a run may propose. Pairs that cannot fit are never scored. */
export function seatGraph(seats: readonly Seat[], excludedPairs: Cohort['excludedPairs']): DenseGraph {
  const excluded = new Map<string, string[]>()
  for (const [a, b] of excludedPairs) {
    addTo(excluded, a, b)
    addTo(excluded, b, a)
  }
  const excludedBySeat = seats.map((seat) => excluded.get(seat.learnerId))
  return {
    vertexCount: seats.length,
    bicliques: byLanguages(seats).flatMap((biclique) => byMode(biclique, seats)),
    maxWeight: FULL_POINTS,
    weight(u, v, needed) {
      const points = pointsOf(seats[u]!, seats[v]!, needed)
      return points >= THRESHOLD_POINTS ? points : 0
    },
    isExcluded(u, v) {
      const { learnerId } = seats[v]!
      return learnerId === seats[u]!.learnerId || (excludedBySeat[u]?.includes(learnerId) ?? false)
    },
  }
}
