import fc from 'fast-check'
import { expect, test } from 'vitest'
import { anyCohort, grid, seat } from '../../test/cohorts'
import { sharedHours } from '../profiles/shared-time'
import { levels } from '../profiles/traits'
import { seatsOf } from './cohort'
import { tandemMode, warningsOf, whyForbidden } from './rules'
import { reachesThreshold, scoreOf, scorePartsOf } from './score'

const ana = (changes?) => seat('ana', 'fr', 'en', changes)
const ben = (changes?) => seat('ben', 'en', 'fr', changes)

test.each([
  ['paris', 'both', 'paris', 'both', 'both'],
  ['paris', 'both', 'paris', 'in_person', 'in_person'],
  ['paris', 'both', 'paris', 'online', 'online'],
  ['paris', 'online', 'paris', 'in_person', null],
  ['paris', 'both', 'boston', 'both', 'online'],
  ['paris', 'in_person', 'boston', 'in_person', null],
  ['paris', 'in_person', 'boston', 'both', null],
  ['paris', 'online', 'apart', 'online', null],
  ['apart', 'online', 'apart', 'online', 'online'],
])('%s %s and %s %s meet: %s', (universityA, modeA, universityB, modeB, expected) => {
  const [a, b] = [ana({ universityId: universityA, mode: modeA }), ben({ universityId: universityB, mode: modeB })]
  expect([tandemMode(a, b), tandemMode(b, a)]).toEqual([expected, expected])
})

test('a forbidden pair names its rule', () => {
  expect(whyForbidden(ana(), ben())).toBeNull()
  expect(whyForbidden(ana(), seat('ana', 'fr', 'de'))).toBe('same_learner')
  expect(whyForbidden(ana(), seat('ben', 'en', 'de'))).toBe('languages')
  expect(whyForbidden(ana(), seat('ben', 'de', 'fr'))).toBe('languages')
  expect(whyForbidden(ana({ mode: 'online' }), ben({ mode: 'in_person' }))).toBe('mode')
  expect(whyForbidden(ana(), ben(), true)).toBe('blocked')
})

test('no time in common and two complete beginners are warned of', () => {
  expect(warningsOf(ana({ level: 'A0' }), ben({ level: 'A1' }))).toEqual([])
  const apart = ben({ level: 'A0', availability: grid(9) })
  expect(warningsOf(ana({ level: 'A0' }), apart)).toEqual(['no_shared_time', 'both_beginners'])
})

test('a score of exactly 0.3 passes, and a lower one does not', () => {
  const other = ben({ availability: grid(9), interests: ['music'] })
  expect(scoreOf(ana({ interests: ['music', 'art', 'chess'] }), other)).toBe(0.3)
  expect(reachesThreshold(ana({ interests: ['music', 'art', 'chess'] }), other)).toBe(true)
  expect(reachesThreshold(ana({ interests: ['music', 'art', 'chess', 'sport'] }), other)).toBe(false)
})

test('the score follows its formula, and its parts add up to it', () => {
  fc.assert(
    fc.property(anyCohort(6), (cohort) => {
      const facts = cohort.learners.flatMap(({ interests, targets }) =>
        targets.map(({ level }) => ({ interests, level })),
      )
      const seats = seatsOf(cohort)
      for (const [i, a] of seats.entries()) {
        for (const [j, b] of seats.entries()) {
          const union = new Set([...facts[i].interests, ...facts[j].interests])
          const common = facts[i].interests.filter((tag) => facts[j].interests.includes(tag))
          const time = 0.5 * Math.min(sharedHours(a, b) / 15, 1)
          const interests = union.size && (0.3 * common.length) / union.size
          const level = 0.2 * (1 - Math.abs(levels.indexOf(facts[i].level) - levels.indexOf(facts[j].level)) / 6)
          const rounded = (value) => Number(value.toFixed(6))
          expect(scorePartsOf(a, b)).toEqual({
            time: rounded(time),
            interests: rounded(interests),
            level: rounded(level),
          })
          expect(scoreOf(a, b)).toBe(rounded(time + interests + level))
        }
      }
    }),
    { seed: 5 },
  )
})
