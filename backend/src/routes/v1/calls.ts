import type { callRoutes } from '@tandem/domain/calls/contract'
import { getCurrentCall, listMyCalls } from '../../services/calls/own-calls'
import type { RouteHandlers } from '../handlers'

export const callHandlers: RouteHandlers<typeof callRoutes> = {
  listMyCalls: ({ actor, input }) => listMyCalls(actor.id, input),
  getCurrentCall: ({ actor }) => getCurrentCall(actor.id),
}
