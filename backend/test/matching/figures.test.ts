import { levels, modes } from '@tandem/domain/profiles/traits'
import { profileEditFor } from '@tandem/domain/matching/suggestions'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { freeAt } from '../helpers/people'
import { useServer } from '../helpers/server'
import { emptyQueue, finishedRun, runMatching } from './helpers'

const server = useServer()
const LANGUAGES = ['en', 'fr', 'de', 'es']
const EVERYTHING = { limit: 200 }

const anyLearner = fc.record({
  isAbroad: fc.constantFrom(false, false, true),
  languages: fc.shuffledSubarray(LANGUAGES, { minLength: 2, maxLength: 3 }),
  status: fc.constantFrom('active', 'active', 'active', 'active', 'active', 'pending', 'suspended'),
  level: fc.constantFrom(null, ...levels),
  interests: fc.subarray(['music', 'art', 'travel'], { maxLength: 1 }),
  availability: fc.array(fc.nat(20), { minLength: 1, maxLength: 6 }).map((slots) => freeAt(...slots)),
  mode: fc.constantFrom(...modes),
})
const campuses = fc.sample(fc.array(anyLearner, { minLength: 16, maxLength: 16 }), { seed: 11, numRuns: 4 })

/** A university after a run, with one proposal confirmed, one rejected, and the run repeated. */
async function midTerm(people) {
  await emptyQueue()
  const [here, abroad] = [await server.university(), await server.university({ timeZone: 'America/Toronto' })]
  const learners = []
  for (const { isAbroad, languages, ...fields } of people) {
    const exchange = { nativeLanguages: languages.slice(0, 1), targetLanguages: languages.slice(1) }
    learners.push(await server.learner(isAbroad ? abroad : here, { ...fields, ...exchange }))
  }
  const carla = await server.coordinator(here)
  const [first, second] = await runMatching(carla)
  if (first) await carla.api.confirmProposals({ proposalIds: [first.id] })
  if (second) await carla.api.rejectProposals({ proposalIds: [second.id] })
  await runMatching(carla)
  return { carla, learners }
}

const distinct = (ids) => new Set(ids).size

test('each figure equals the list that it opens, and the screens agree', async () => {
  let waitingTwice = 0
  for (const people of campuses) {
    const { carla } = await midTerm(people)
    const listed = async (name, filter) => (await carla.api[name]({ ...filter, ...EVERYTHING })).items
    const { unmatched, ...byStatus } = await carla.api.getLearnerCounts()
    for (const [status, count] of Object.entries(byStatus))
      expect(await listed('listLearners', { status })).toHaveLength(count)

    for (const language of [undefined, ...LANGUAGES]) {
      const [proposals, seats] = [
        await listed('listProposals', { language }),
        await listed('listUnmatched', { language }),
      ]
      expect(await carla.api.getMatchingCounts({ language })).toMatchObject({
        proposals: proposals.length,
        withoutWarning: proposals.filter(({ warnings }) => warnings.length === 0).length,
        unmatched: seats.length,
        unmatchedLearners: distinct(seats.map(({ learner }) => learner.id)),
        waitingLearners: (await listed('listLearners', { unmatched: true, language })).length,
      })
    }

    const counts = await carla.api.getMatchingCounts()
    const { withPartner, left, partly = 0 } = (await finishedRun(carla)).summary
    expect([unmatched, withPartner + left]).toEqual([counts.waitingLearners, counts.waitingLearners])
    expect(left + partly).toBe(counts.unmatchedLearners)
    waitingTwice += counts.unmatched - counts.unmatchedLearners

    for (const { language, learners } of (await carla.api.getLanguageBalance()).items)
      expect(await listed('listLearners', { unmatched: true, language })).toHaveLength(learners)
    for (const { learner, cause, privateCause } of await listed('listUnmatched')) {
      const seat = { learnerId: learner.id, language: learner.language }
      const canPairByHand = (await listed('listCandidates', seat)).length > 0
      expect((await carla.api.getSeat(seat)).diagnosis).toMatchObject({ cause, privateCause, canPairByHand })
    }
  }
  expect(waitingTwice).toBeGreaterThan(0)
})

test('following the advice on Awaiting match gives the free candidates that it promised', async () => {
  const kinds = new Set()
  for (const people of campuses) {
    for (const { api, status, profile } of (await midTerm(people)).learners) {
      if (status !== 'active') continue
      for (const { language, suggestions } of (await api.getMyDiagnoses()).items) {
        for (const { changes, candidates } of suggestions) {
          await api.editProfile(profileEditFor(profile, changes))
          const after = (await api.getMyDiagnoses()).items.find((one) => one.language === language)
          expect(after).toMatchObject({ cause: 'awaiting_run', openCandidates: candidates })
          const { mode, availability, nativeLanguages } = profile
          await api.editProfile({ mode, availability, nativeLanguages })
          for (const { kind } of changes) kinds.add(kind)
        }
      }
    }
  }
  expect(kinds).toEqual(new Set(['add_mode', 'add_slot', 'add_native_language']))
})
