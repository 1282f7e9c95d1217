import type { cardRoutes } from '@tandem/domain/cards/contract'
import { getAttachment } from '../../services/attachments/attach'
import { suggestAttachments } from '../../services/attachments/suggest'
import type { RouteHandlers } from '../handlers'

export const attachmentHandlers: RouteHandlers<typeof cardRoutes> = {
  suggestAttachments: ({ actor, input }) => suggestAttachments(actor, input.learnerId, input.search),
  getAttachment: ({ actor, input }) => getAttachment(actor, input),
}
