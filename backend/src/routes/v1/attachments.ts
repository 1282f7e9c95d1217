import type { cardRoutes } from '@tandem/domain/cards/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getAttachment } from '../../services/cards/resolve'
import { suggestAttachments } from '../../services/cards/suggest'

export const attachmentHandlers: RouteHandlers<typeof cardRoutes> = {
  suggestAttachments: ({ actor, input }) => suggestAttachments(actor, input.learnerId, input.search),
  getAttachment: ({ actor, input }) => getAttachment(actor, input),
}
