import { onTestFinished, vi } from 'vitest'
import { eventFields } from '../support/events'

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

/** Stops the calendar of this process, and so of its server, until the test ends. */
export function setToday(moment) {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(moment) })
  onTestFinished(() => void vi.useRealTimers())
}

export const titlesFor = async (learner) => (await learner.api.listEvents({})).items.map(({ title }) => title)

export async function eventNoticesOf(learner) {
  const { items } = await learner.api.listNotifications({})
  return items.filter(({ kind }) => kind.startsWith('event_')).map(({ kind, payload }) => ({ kind, ...payload }))
}
