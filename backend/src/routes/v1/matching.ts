import type { matchingRoutes } from '@tandem/domain/matching/contract'
import { diagnoseLearner } from '../../services/matching/diagnosis'
import type { RouteHandlers } from '../handlers'

export const matchingHandlers: RouteHandlers<typeof matchingRoutes> = {
  getMyDiagnoses: async ({ actor }) => ({ items: await diagnoseLearner(actor.id) }),
}
