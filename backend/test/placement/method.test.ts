import { placedLevel, scoreBands } from '@tandem/domain/placement/score'
import { levels } from '@tandem/domain/profiles/traits'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { accuracyAt, sitTest } from '../../../bench/placement/simulate'

test.each(levels)('simulated %s learners land within one band nine times in ten', (level) => {
  expect(accuracyAt(level, { within: 0.85, above: 0.3 }, 2000).withinOne).toBeGreaterThanOrEqual(0.9)
})

test.each(levels)('a learner who knows exactly the bands up to %s is placed there', (level) => {
  expect(placedLevel(scoreBands(sitTest((band) => band <= level)))).toBe(level)
})

test('whatever the answers, there are twenty, and a band that is asked gets three to ten', () => {
  const anyAnswers = fc.array(fc.boolean(), { minLength: 20, maxLength: 20 })
  fc.assert(
    fc.property(anyAnswers, (rights) => {
      const answers = sitTest((_band, index) => rights[index])
      expect(answers).toHaveLength(20)
      expect(scoreBands(answers).filter(({ asked }) => asked > 10 || asked === 1 || asked === 2)).toEqual([])
    }),
    { seed: 1, numRuns: 3000 },
  )
})

test.each([
  ['70% passes', { A1: [3, 3], A2: [7, 10] }, 'A2'],
  ['two of three do not', { A1: [3, 3], A2: [2, 3] }, 'A1'],
  ['a failed band below does not matter', { A1: [1, 3], A2: [3, 4] }, 'A2'],
  ['no band passed is A0', { A1: [6, 10], A2: [0, 3] }, 'A0'],
])('%s', (_name, counts, level) => {
  expect(placedLevel(Object.entries(counts).map(([band, [correct, asked]]) => ({ band, correct, asked })))).toBe(level)
})
