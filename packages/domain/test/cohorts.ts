import fc from 'fast-check'
import type { Cohort } from '../src/matching/cohort'
import { seatOf } from '../src/matching/seat'
import { type Availability, levels, modes, SLOT_COUNT } from '../src/profiles/traits'

export const WINTER = new Date('2027-01-20T10:00:00Z')

export const universities = [
  { id: 'paris', timeZone: 'Europe/Paris', isPartner: true },
  { id: 'boston', timeZone: 'America/New_York', isPartner: true },
  { id: 'kathmandu', timeZone: 'Asia/Kathmandu', isPartner: true },
  { id: 'apart', timeZone: 'Europe/Paris', isPartner: false },
]

export const grid = (...slots: number[]): Availability =>
  Array.from({ length: SLOT_COUNT }, (_, slot) => (slots.includes(slot) ? 1 : 0))

export const anyGrid = fc.array(fc.nat(SLOT_COUNT - 1), { maxLength: 14, size: 'max' }).map((slots) => grid(...slots))

/** A learner of one language, in Paris and free on Monday, unless `changes` say otherwise. */
export const learner = (id: string, speaks: string, learns: string, { level = 'B1', ...changes } = {}) => ({
  id,
  universityId: 'paris',
  nativeLanguages: [speaks],
  targets: [{ language: learns, level }],
  interests: [],
  availability: grid(0, 1, 2),
  mode: 'both',
  ...changes,
})

export function seat(...facts: Parameters<typeof learner>) {
  const person = learner(...facts)
  const university = universities.find(({ id }) => id === person.universityId)
  return seatOf(person, person.targets[0], university, WINTER)
}

/** With three languages, bilingual learners make odd cycles and double seats common. */
const anyLearner = fc
  .record({
    universityId: fc.constantFrom('paris', ...universities.map(({ id }) => id)),
    languages: fc.shuffledSubarray(['en', 'fr', 'de'], { minLength: 3 }),
    nativeCount: fc.constantFrom(1, 2, 2),
    levels: fc.array(fc.constantFrom(...levels), { minLength: 2, maxLength: 2 }),
    waits: fc.array(fc.constantFrom(undefined, '2027-01-15', '2026-12-01'), { minLength: 2, maxLength: 2 }),
    interests: fc.subarray(['music', 'cycling', 'art', 'knitting', 'chess']),
    availability: anyGrid,
    mode: fc.constantFrom('both', ...modes),
  })
  .map(({ languages, nativeCount, levels, waits, ...rest }) => ({
    ...rest,
    nativeLanguages: languages.slice(0, nativeCount),
    targets: languages
      .slice(nativeCount)
      .map((language, index) => ({ language, level: levels[index], waitingSince: waits[index] })),
  }))

export function anyCohort(maxLearners: number): fc.Arbitrary<Cohort> {
  const anyId = fc.nat(maxLearners).map(String)
  return fc.record({
    at: fc.constant(WINTER),
    universities: fc.constant(universities),
    learners: fc
      .array(anyLearner, { maxLength: maxLearners, size: 'max' })
      .map((learners) => learners.map((learner, index) => ({ ...learner, id: String(index) }))),
    excludedPairs: fc.array(fc.tuple(anyId, anyId), { maxLength: maxLearners, size: 'max' }),
  })
}
