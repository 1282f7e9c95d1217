import type { placementRoutes } from '@tandem/domain/placement/contract'
import { answerQuestion, findAttempt, startAttempt } from '../../services/placement/attempts'
import type { RouteHandlers } from '../handlers'

export const placementHandlers: RouteHandlers<typeof placementRoutes> = {
  getPlacement: async ({ actor, input }) => ({ attempt: await findAttempt(actor.id, input.language) }),
  startPlacement: ({ actor, input }) => startAttempt(actor.id, input.language, input),
  answerPlacement: ({ actor, input }) => answerQuestion(actor.id, input),
}
