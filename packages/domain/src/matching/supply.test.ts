import fc from 'fast-check'
import { expect, test } from 'vitest'
import { plainGraph } from '../../test/brute-force'
import { anyCohort, seat } from '../../test/cohorts'
import { bestMatching } from '../graph/best-matching'
import { seatsOf } from './cohort'
import { countLearners } from './counting'
import { canTeach, whyForbidden } from './rules'
import { balanceOf } from './supply'

test('speakers to spare for one learner hide no shortage for the others', () => {
  const learners = [seat('ana', 'en', 'fi'), seat('ben', 'el', 'fi'), seat('cleo', 'el', 'fi')]
  const speakers = ['dev', 'eve', 'fay'].map((id) => seat(id, 'fi', 'en'))
  expect(balanceOf(learners, speakers, () => false)).toMatchObject({ ownSpeakers: 3, shortage: 2, offered: ['el'] })
})

test('supply is who could be paired, and the shortage is who is left by the best pairing', () => {
  fc.assert(
    fc.property(anyCohort(60), (cohort) => {
      const all = seatsOf(cohort)
      const learners = all.filter(({ language, universityId }) => language === 'fr' && universityId === 'paris')
      fc.pre(learners.length > 0)
      const speakers = all.filter((other) => canTeach(other, learners[0]))
      const seats = [...learners, ...speakers]
      const [left, right] = [learners, speakers].map((side) => side.map((one) => seats.indexOf(one)))
      const shape = { vertexCount: seats.length, facingGroups: [{ left, right }], maxWeight: 1 }
      const pairs = bestMatching(plainGraph(shape, (u, v) => (whyForbidden(seats[u], seats[v]) ? 0 : 1)))
      const { shortage, ownSpeakers, partnerSpeakers } = balanceOf(learners, speakers, () => false)
      expect(shortage).toBe(learners.length - pairs.length)
      const pairable = speakers.filter((speaker) => learners.some((learner) => !whyForbidden(learner, speaker)))
      expect(ownSpeakers + partnerSpeakers).toBe(countLearners(pairable))
    }),
    { seed: 5, numRuns: 200 },
  )
})
