import type { eventRoutes } from '@tandem/domain/events/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { getOrganisedEvent, listOrganisedEvents, listRegistrants } from '../../services/events/organised'
import { cancelEvent, createEvent, editEvent } from '../../services/events/publish'
import { cancelRegistration, registerForEvent } from '../../services/events/registrations'
import { findNextEvent, getEvent, listEvents } from '../../services/events/visible'

export const eventHandlers: RouteHandlers<typeof eventRoutes> = {
  listEvents: ({ actor, input }) => listEvents(actor, input),
  getNextEvent: async ({ actor }) => ({ event: await findNextEvent(actor) }),
  getEvent: ({ actor, input }) => getEvent(actor, input.eventId),
  registerForEvent: ({ actor, input }) => registerForEvent(actor, input.eventId),
  cancelRegistration: ({ actor, input }) => cancelRegistration(actor, input.eventId),
  listOrganisedEvents: ({ actor, input }) => listOrganisedEvents(actor, input),
  getOrganisedEvent: ({ actor, input }) => getOrganisedEvent(actor, input.eventId),
  createEvent: ({ actor, input }) => createEvent(actor, input),
  editEvent: ({ actor, input }) => editEvent(actor, input.eventId, input),
  cancelEvent: ({ actor, input }) => cancelEvent(actor, input.eventId),
  listRegistrants: ({ actor, input }) => listRegistrants(actor, input),
}
