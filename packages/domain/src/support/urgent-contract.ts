import { z } from 'zod'
import { route } from '../api/declare'
import { PageRequest, pageOf } from '../common/paging'
import { Id, Nothing } from '../common/values'
import { Seq } from '../conversations/message'
import { Thread } from './thread'

export const urgentRoutes = {
  listUrgentThreads: route({
    summary: 'The threads that are marked urgent, answered or not; the oldest mark first',
    method: 'get',
    path: '/support/urgent',
    access: 'coordinator',
    topics: ['support'],
    input: PageRequest,
    output: pageOf(Thread),
  }),
  clearUrgentMark: route({
    summary: 'Take the urgent mark off a thread, which goes back to its place by waiting time',
    method: 'post',
    path: '/support/threads/:learnerId/clear-urgent',
    access: 'coordinator',
    topics: ['support'],
    input: z.object({
      learnerId: Id,
      seenSeq: Seq.describe('The last message read. Refused if a later one has marked the thread.'),
    }),
    output: Thread,
  }),
  getEmergencyContact: route({
    summary: "Whom the learner's university says to contact in an emergency",
    method: 'get',
    path: '/me/emergency-contact',
    access: 'anyLearner',
    topics: ['support'],
    input: Nothing,
    output: z.object({ contact: z.string().nullable().describe('Null until a coordinator has entered it.') }),
  }),
}
