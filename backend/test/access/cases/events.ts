import { eventFields } from '../../helpers/events'

async function anEvent({ coordinatorA }) {
  return { eventId: (await coordinatorA.api.createEvent(eventFields())).id }
}

const forLearners = { owner: 'ana', alsoOpenTo: ['anotherLearner'] }
const owner = 'coordinatorA'

export default {
  listEvents: forLearners,
  getNextEvent: forLearners,
  getEvent: { ...forLearners, input: anEvent },
  registerForEvent: { ...forLearners, input: anEvent },
  cancelRegistration: { ...forLearners, input: anEvent },
  listOrganisedEvents: { owner, alsoOpenTo: ['anotherCoordinator'] },
  getOrganisedEvent: { owner, input: anEvent },
  createEvent: { owner, input: () => eventFields(), alsoOpenTo: ['anotherCoordinator'] },
  editEvent: { owner, input: async (world) => eventFields(await anEvent(world)) },
  cancelEvent: { owner, input: anEvent },
  listRegistrants: { owner, input: anEvent },
}
