import { DAY_MS } from '@tandem/domain/common/values'

/** A day counted from today, as a coordinator enters it. */
export const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)

/** An evening on campus, a week from now. */
export const eventFields = (fields = {}) => ({
  title: 'Language café',
  date: dayIn(7),
  time: '18:00',
  online: false,
  location: 'Room 12',
  capacity: 10,
  ...fields,
})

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
