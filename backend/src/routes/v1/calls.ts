import type { callRoutes } from '@tandem/domain/calls/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getCurrentCall, listMyCalls } from '../../services/calls/own-calls'

export const callHandlers: RouteHandlers<typeof callRoutes> = {
  listMyCalls: ({ actor, input }) => listMyCalls(actor.id, input),
  getCurrentCall: ({ actor }) => getCurrentCall(actor.id),
}
