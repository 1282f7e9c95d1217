import { z } from 'zod'
import { route } from '../api/declare'
import { editOf } from '../common/edit'
import { PageRequest, pageOf } from '../common/paging'
import { Id, Nothing } from '../common/values'
import { CommunityEvent, EventFields, LearnerEvent, OrganisedEvent, Registrant } from './event'

const OneEvent = z.object({ eventId: Id })

export const EventPeriod = z.enum(['upcoming', 'past'])
export type EventPeriod = z.infer<typeof EventPeriod>

const forLearners = { access: 'activeLearner', topics: ['events'] } as const
const forCoordinators = { access: 'coordinator', topics: ['events'] } as const

export const eventRoutes = {
  listEvents: route({
    summary: "Upcoming events of the learner's university, and online ones of its partners, soonest first",
    method: 'get',
    path: '/events',
    ...forLearners,
    input: PageRequest,
    output: pageOf(LearnerEvent),
  }),
  getNextEvent: route({
    summary: 'The next event that the learner is registered for, or else the next of all',
    method: 'get',
    path: '/next-event',
    ...forLearners,
    input: Nothing,
    output: z.object({ event: LearnerEvent.nullable() }),
  }),
  getEvent: route({
    summary: 'One event',
    method: 'get',
    path: '/events/:eventId',
    ...forLearners,
    input: OneEvent,
    output: LearnerEvent,
  }),
  registerForEvent: route({
    summary: 'Take a place; asking again changes nothing',
    method: 'put',
    path: '/events/:eventId/registration',
    ...forLearners,
    input: OneEvent,
    output: LearnerEvent,
  }),
  cancelRegistration: route({
    summary: 'Give up a place',
    method: 'delete',
    path: '/events/:eventId/registration',
    ...forLearners,
    input: OneEvent,
    output: LearnerEvent,
  }),
  listOrganisedEvents: route({
    summary: "The university's events: upcoming ones soonest first, or past ones latest first",
    method: 'get',
    path: '/organised-events',
    ...forCoordinators,
    input: PageRequest.extend({ period: EventPeriod.default('upcoming') }),
    output: pageOf(CommunityEvent),
  }),
  getOrganisedEvent: route({
    summary: "One of the university's events",
    method: 'get',
    path: '/organised-events/:eventId',
    ...forCoordinators,
    input: OneEvent,
    output: OrganisedEvent,
  }),
  createEvent: route({
    summary: 'Publish an event',
    method: 'post',
    path: '/organised-events',
    ...forCoordinators,
    input: EventFields,
    output: CommunityEvent,
  }),
  editEvent: route({
    summary: 'Change an event; a new time or place notifies those registered',
    method: 'put',
    path: '/organised-events/:eventId',
    ...forCoordinators,
    input: editOf(EventFields).extend(OneEvent.shape),
    output: CommunityEvent,
  }),
  cancelEvent: route({
    summary: 'Cancel an event, and notify those registered',
    method: 'post',
    path: '/organised-events/:eventId/cancellation',
    ...forCoordinators,
    input: OneEvent,
    output: CommunityEvent,
  }),
  listRegistrants: route({
    summary: 'Those registered for an event, earliest first',
    method: 'get',
    path: '/organised-events/:eventId/registrations',
    ...forCoordinators,
    input: PageRequest.extend(OneEvent.shape),
    output: pageOf(Registrant),
  }),
}
