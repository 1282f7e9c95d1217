import type { cardRoutes } from '@tandem/domain/cards/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getCard } from '../../services/cards/resolve'
import { suggestCards } from '../../services/cards/suggest'

export const cardHandlers: RouteHandlers<typeof cardRoutes> = {
  suggestAttachments: ({ actor, input }) => suggestCards(actor, input.learnerId, input.search),
  getAttachment: ({ actor, input }) => getCard(actor, input),
}
