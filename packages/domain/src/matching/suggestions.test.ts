import fc from 'fast-check'
import { expect, test } from 'vitest'
import { anyCohort, grid } from '../../test/cohorts'
import { dayParts, weekdays } from '../profiles/traits'
import { seatsOf } from './cohort'
import { diagnoseSeat } from './diagnosis'
import { matchCohort } from './solve'
import { profileEditFor } from './suggestions'

const everyChange = [
  { kind: 'add_mode' },
  ...weekdays.flatMap((day) => dayParts.map((part) => ({ kind: 'add_slot', day, part }))),
]

const setsOf = (size, items = everyChange) =>
  size === 0 ? [[]] : items.flatMap((item, at) => setsOf(size - 1, items.slice(at + 1)).map((rest) => [item, ...rest]))

/** The first learner of each cohort is hard to pair: one native language, one free time and no interests. */
const waits = fc
  .sample(anyCohort(9), { seed: 3, numRuns: 300 })
  .filter(({ learners }) => learners.length > 1)
  .map(({ learners: [first, ...rest], ...cohort }) => {
    const [nativeLanguages, targets] = [first.nativeLanguages.slice(0, 1), first.targets.slice(0, 1)]
    const learner = { ...first, nativeLanguages, targets, availability: grid(0), interests: [] }
    const isFree = (id) => id % 4 > 0
    const others = seatsOf({ ...cohort, learners: rest }).map((seat) => ({ seat, isOpen: isFree(seat.learnerId) }))
    const changed = (changes) => ({ ...learner, ...profileEditFor(learner, changes) })
    const diagnose = (changes) =>
      diagnoseSeat(seatsOf({ ...cohort, learners: [changed(changes)] })[0], others, new Set(), () => true)
    const pairedWith = (changes) =>
      rest.filter(
        (other) =>
          isFree(other.id) &&
          matchCohort({ ...cohort, excludedPairs: [], learners: [changed(changes), other] }).length > 0,
      )
    return { ...diagnose([]), diagnose, pairedWith }
  })

test('after a suggestion is followed, a run can pair the learner with as many free learners as it promised', () => {
  const sizes = new Set()
  for (const { suggestions, pairedWith } of waits) {
    for (const { changes, candidates } of suggestions) {
      expect(candidates).toBeGreaterThan(0)
      expect(pairedWith(changes)).toHaveLength(candidates)
      for (const spared of changes) expect(pairedWith(changes.filter((change) => change !== spared))).toEqual([])
      sizes.add(changes.length)
    }
  }
  expect(sizes).toEqual(new Set([1, 2, 3]))
})

test('no smaller change of mode and times would do, and none is missed', () => {
  const stuck = waits.filter(({ cause }) => cause === 'mode' || cause === 'low_score').slice(0, 15)
  expect(stuck).toHaveLength(15)
  for (const { suggestions, diagnose } of stuck) {
    const suggested = suggestions.find(({ changes }) => changes[0].kind !== 'add_native_language')
    const tooFew = suggested ? suggested.changes.length - 1 : 3
    expect(setsOf(tooFew).find((changes) => diagnose(changes).openCandidates > 0)).toBeUndefined()
  }
})
