import type { bulkMessageRoutes } from '@tandem/domain/support/bulk-contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { previewBulkMessage, sendBulkMessage } from '../../services/support/bulk-messages'

export const bulkMessageHandlers: RouteHandlers<typeof bulkMessageRoutes> = {
  previewBulkMessage: ({ actor, input, locale }) =>
    previewBulkMessage(actor, { ...input, locale: input.locale ?? locale }),
  sendBulkMessage: ({ actor, input, locale }) => sendBulkMessage(actor, { ...input, locale: input.locale ?? locale }),
}
