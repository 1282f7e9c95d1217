import type { placementRoutes } from '@tandem/domain/placement/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { answerQuestion, findAttempt, startAttempt } from '../../services/placement/attempts'

export const placementHandlers: RouteHandlers<typeof placementRoutes> = {
  getPlacement: async ({ actor, input }) => ({ attempt: await findAttempt(actor.id, input.language) }),
  startPlacement: ({ actor, input }) => startAttempt(actor.id, input.language, input),
  answerPlacement: ({ actor, input }) => answerQuestion(actor.id, input),
}
