import { z } from 'zod'
import { route } from '../api/declare'
import { Nothing } from '../common/values'
import { SeatDiagnosis } from './contract-shapes'

export const matchingRoutes = {
  getMyDiagnoses: route({
    summary: 'Why the learner has no partner yet, for each language in which they are waiting',
    method: 'get',
    path: '/me/diagnoses',
    access: 'activeLearner',
    topics: ['matching'],
    input: Nothing,
    output: z.object({ items: z.array(SeatDiagnosis) }),
  }),
}
