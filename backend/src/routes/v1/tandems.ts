import type { tandemRoutes } from '@tandem/domain/tandems/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { endTandemsAsCoordinator, leaveTandem } from '../../services/tandems/end'
import { getMyTandem, listMyTandems } from '../../services/tandems/my-tandems'

export const tandemHandlers: RouteHandlers<typeof tandemRoutes> = {
  listMyTandems: ({ actor, input }) => listMyTandems(actor.id, input),
  getMyTandem: ({ actor, input }) => getMyTandem(actor.id, input.tandemId),
  leaveTandem: ({ actor, input }) => leaveTandem(actor, input.tandemId, input.note),
  endTandems: ({ actor, input }) => endTandemsAsCoordinator(actor, input.tandemIds, input.note),
}
