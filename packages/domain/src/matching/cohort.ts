import { type MatchLearner, type MatchTarget, type MatchUniversity, type Seat, seatOf } from './seat'

/** Everything that a run needs, as plain data that can be sent to a worker thread. */
export interface Cohort {
  /** The moment of the run. */
  at: Date
  universities: readonly MatchUniversity[]
  /** `targets` lists open seats only. A learner may appear more than once, with other targets. */
  learners: readonly (MatchLearner & { universityId: string; targets: readonly MatchTarget[] })[]
  /** Ids of learners who are never proposed to each other, in either order. Unknown ids are ignored. */
  excludedPairs: readonly (readonly [string, string])[]
}

/** `languageA` is the language that learner A is learning. */
export interface MatchedPair {
  learnerAId: string
  languageA: string
  learnerBId: string
  languageB: string
  score: number
}

export function seatsOf({ at, universities, learners }: Omit<Cohort, 'excludedPairs'>): Seat[] {
  const universityById = new Map(universities.map((university) => [university.id, university]))
  const seats: Seat[] = []
  for (const learner of learners) {
    const university = universityById.get(learner.universityId)
    if (!university) throw new Error(`The cohort lacks university ${learner.universityId}.`)
    for (const target of learner.targets) seats.push(seatOf(learner, target, university, at))
  }
  return seats
}
