import fc from 'fast-check'
import { expect, test } from 'vitest'
import { anyCohort, grid, seat } from '../../test/cohorts'
import { dayParts, weekdays } from '../profiles/traits'
import { seatsOf } from './cohort'
import { diagnoseSeat, Diagnosis } from './diagnosis'

const ana = seat('ana', 'fr', 'en', { mode: 'in_person' })
const open = (...facts: Parameters<typeof seat>) => ({ seat: seat(...facts), isOpen: true })
const TUESDAY_EVENING = 5

test.each([
  ['no_speakers', open('ben', 'de', 'fr')],
  ['no_speakers', open('ben', 'en', 'fr', { universityId: 'apart' })],
  ['speakers_want_other', open('ben', 'en', 'de')],
  ['mode', open('ben', 'en', 'fr', { universityId: 'boston' })],
  ['low_score', open('ben', 'en', 'fr', { availability: grid(TUESDAY_EVENING) })],
  ['paired_elsewhere', { ...open('ben', 'en', 'fr'), isOpen: false }],
  ['awaiting_run', open('ben', 'en', 'fr')],
])('finds the cause %s', (cause, other) => {
  expect(Diagnosis.parse(diagnoseSeat(ana, [other])).cause).toBe(cause)
})

test('names the change that brings most open candidates', () => {
  const abroad = open('ben', 'en', 'fr', { universityId: 'boston' })
  const onTuesday = ['cleo', 'dev'].map((id) => open(id, 'en', 'fr', { availability: grid(TUESDAY_EVENING) }))
  const tuesday = { kind: 'add_slot', day: 'tuesday', part: 'evening', candidates: 2 }
  expect(diagnoseSeat(ana, [abroad, ...onTuesday]).bestChange).toEqual(tuesday)
  const taken = onTuesday.map((other) => ({ ...other, isOpen: false }))
  expect(diagnoseSeat(ana, [abroad, ...taken]).bestChange).toEqual({ kind: 'add_mode', mode: 'online', candidates: 1 })
  expect(diagnoseSeat(ana, taken).bestChange).toBeNull()
})

test('counts learners, not seats, and says what the speakers want', () => {
  const others = [open('ben', 'en', 'de'), open('ben', 'en', 'es'), open('cleo', 'en', 'es')]
  expect(diagnoseSeat(ana, others)).toMatchObject({ speakers: 2, reciprocal: 0, speakersWant: ['es', 'de'] })
})

test('an excluded learner is in no count', () => {
  expect(diagnoseSeat(ana, [open('ben', 'en', 'fr')], new Set(['ben']))).toEqual(diagnoseSeat(ana, []))
})

test('making the change brings the candidates that it promised', () => {
  let changesTried = 0
  fc.assert(
    fc.property(anyCohort(30), (cohort) => {
      const [first] = cohort.learners
      fc.pre(first !== undefined)
      const others = seatsOf(cohort).map((seat, index) => ({ seat, isOpen: index % 4 > 0 }))
      const { bestChange, openCandidates } = diagnoseSeat(others[0].seat, others)
      if (!bestChange) return
      changesTried++
      const added = weekdays.indexOf(bestChange.day) * 3 + dayParts.indexOf(bestChange.part)
      const change =
        bestChange.kind === 'add_mode' ? { mode: 'both' } : { availability: first.availability.with(added, 1) }
      const [changed] = seatsOf({ ...cohort, learners: [{ ...first, ...change }] })
      expect(diagnoseSeat(changed, others).openCandidates).toBe(openCandidates + bestChange.candidates)
    }),
    { seed: 8, numRuns: 200 },
  )
  expect(changesTried).toBeGreaterThan(20)
})
