import type { urgentRoutes } from '@tandem/domain/support/urgent-contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { clearUrgentMark } from '../../services/support/thread-actions'
import { getEmergencyContact, listUrgentThreads } from '../../services/support/urgent'

export const urgentHandlers: RouteHandlers<typeof urgentRoutes> = {
  listUrgentThreads: ({ actor, input }) => listUrgentThreads(actor, input),
  clearUrgentMark: ({ actor, input }) => clearUrgentMark(actor, input.learnerId, input.seenSeq),
  getEmergencyContact: ({ actor, locale }) => getEmergencyContact(actor, locale),
}
