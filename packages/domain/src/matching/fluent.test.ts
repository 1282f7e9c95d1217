import fc from 'fast-check'
import { expect, test } from 'vitest'
import { bruteForce } from '../../test/brute-force'
import { anyCohort, grid } from '../../test/cohorts'
import { seatsOf } from './cohort'
import { diagnoseSeat } from './diagnosis'
import { tandemMode } from './rules'
import { pointsOf, reachesThreshold } from './score'
import { matchUniversity, matchWithFluent } from './solve'
import { profileEditFor } from './suggestions'

const anyFluency = fc.record({
  fluentLanguages: fc.subarray(['en', 'fr', 'de'], { minLength: 1 }),
  acceptsFluent: fc.constantFrom(true, true, false),
})

/** Everyone has one native language, so that many are left over. A fluent language may also be a target. */
const cohorts = fc
  .sample(fc.tuple(anyCohort(9), fc.array(anyFluency, { minLength: 9, maxLength: 9 })), { seed: 5, numRuns: 600 })
  .map(([cohort, fluency]) => ({
    ...cohort,
    learners: cohort.learners.map((one, index) => ({
      ...one,
      ...fluency[index],
      nativeLanguages: one.nativeLanguages.slice(0, 1),
    })),
  }))

test('the second run is the best matching of the seats that the ordinary run leaves', () => {
  let added = 0
  for (const cohort of cohorts) {
    const seats = seatsOf(cohort)
    const seatOf = (id, language) => seats.find((seat) => seat.learnerId === id && seat.language === language)
    const solve = (match) =>
      match(cohort, 'paris').map((pair) => [
        seatOf(pair.learnerAId, pair.languageA),
        seatOf(pair.learnerBId, pair.languageB),
      ])
    const taken = solve(matchUniversity).flat()
    const left = seats.filter((seat) => !taken.includes(seat))
    const helps = (speaker, { learnerId, language }) => {
      const { nativeLanguages, fluentLanguages } = cohort.learners[speaker.learnerId]
      return (
        nativeLanguages.includes(language) ||
        (cohort.learners[learnerId].acceptsFluent && fluentLanguages.includes(language))
      )
    }
    const isAllowed = (a, b) =>
      a.learnerId !== b.learnerId &&
      a.language !== b.language &&
      helps(a, b) &&
      helps(b, a) &&
      [a, b].some(({ universityId }) => universityId === 'paris') &&
      !cohort.excludedPairs.some((pair) => pair.includes(a.learnerId) && pair.includes(b.learnerId)) &&
      tandemMode(a, b) !== null &&
      reachesThreshold(a, b)

    const pairs = solve(matchWithFluent)
    expect(pairs.every(([a, b]) => left.includes(a) && left.includes(b) && isAllowed(a, b))).toBe(true)
    expect({
      pairs: pairs.length,
      withPriority: pairs.flat().filter(({ isLongWaiter }) => isLongWaiter).length,
      total: pairs.reduce((sum, [a, b]) => sum + pointsOf(a, b), 0),
    }).toEqual(
      bruteForce(
        left.length,
        (u, v) => (isAllowed(left[u], left[v]) ? pointsOf(left[u], left[v]) : 0),
        (u) => left[u].isLongWaiter,
      ),
    )
    added += pairs.length
  }
  expect(added).toBeGreaterThan(50)
})

test('advice brings as many partners as it promises in one run or the other, and a fluent partner is suggested wherever that alone helps', () => {
  const kinds = new Set()
  for (const {
    learners: [first, ...rest],
    ...cohort
  } of cohorts.filter(({ learners }) => learners.length > 1)) {
    const learner = { ...first, targets: first.targets.slice(0, 1), availability: grid(0), interests: [] }
    const others = seatsOf({ ...cohort, learners: rest }).map((seat) => ({ seat, isOpen: true }))
    const pairedWith = (changes) =>
      rest.filter((other) => {
        const two = {
          ...cohort,
          excludedPairs: [],
          learners: [{ ...learner, ...profileEditFor(learner, changes) }, other],
        }
        return [matchUniversity, matchWithFluent].some((match) => match(two, learner.universityId).length > 0)
      })
    const [seat] = seatsOf({ ...cohort, learners: [learner] })
    const { suggestions, openCandidates, fluentCandidates = 0 } = diagnoseSeat(seat, others, new Set(), () => true)
    if (openCandidates > 0) continue
    expect(pairedWith([])).toHaveLength(fluentCandidates)
    if (fluentCandidates === 0 && pairedWith([{ kind: 'accept_fluent' }]).length > 0)
      expect(suggestions.map(({ changes }) => changes)).toContainEqual([{ kind: 'accept_fluent' }])
    for (const { changes, candidates } of suggestions) {
      expect(candidates).toBeGreaterThan(0)
      expect(pairedWith(changes)).toHaveLength(candidates)
      for (const spared of changes) expect(pairedWith(changes.filter((change) => change !== spared))).toEqual([])
      for (const { kind } of changes) kinds.add(kind)
    }
  }
  expect(kinds.size).toBe(5)
})
