import { eventFields } from '../helpers/events'

/** A university and its coordinator, who publishes and edits events. */
export async function campusOn(server, universityFields = {}) {
  const university = await server.university(universityFields)
  const coordinator = await server.coordinator(university)
  return {
    university,
    coordinator,
    learner: (fields = {}) => server.learner(university, fields),
    publish: async (fields = {}) => ({ eventId: (await coordinator.api.createEvent(eventFields(fields))).id }),
    edit: (event, fields = {}) => coordinator.api.editEvent(eventFields({ ...event, ...fields })),
  }
}
