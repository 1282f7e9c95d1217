import { z } from 'zod'
import { route } from '../api/declare'
import { FileReply } from '../api/files'
import { PageRequest, pageOf } from '../common/paging'
import { Id, Nothing } from '../common/values'
import { Meeting, Minutes } from './meeting'

const OneMeeting = z.object({ meetingId: Id })
const ownMeetings = { access: 'activeLearner', topics: ['meetings', 'tandems'] } as const

// A meeting is proposed, accepted, declined, moved and cancelled with `message:send`.
export const meetingRoutes = {
  listMeetings: route({
    ...ownMeetings,
    summary: "A tandem's proposed and agreed meetings, latest first",
    method: 'get',
    path: '/me/tandems/:tandemId/meetings',
    input: PageRequest.extend({ tandemId: Id }),
    output: pageOf(Meeting),
  }),
  getNextMeeting: route({
    ...ownMeetings,
    summary: 'The next meeting, and a recent one of which the learner has yet to say whether it took place',
    method: 'get',
    path: '/me/next-meeting',
    input: Nothing,
    output: z.object({
      next: Meeting.nullable().describe('A proposed one only where none is agreed.'),
      unanswered: Meeting.nullable(),
    }),
  }),
  getMeeting: route({
    ...ownMeetings,
    summary: "One of the learner's meetings",
    method: 'get',
    path: '/me/meetings/:meetingId',
    input: OneMeeting,
    output: Meeting,
  }),
  getMeetingCalendarFile: route({
    ...ownMeetings,
    summary: 'The meeting as an iCalendar file. That of a moved or cancelled one updates the same entry.',
    method: 'get',
    path: '/me/meetings/:meetingId/calendar',
    givesFile: ['text/calendar'],
    input: OneMeeting,
    output: FileReply,
  }),
  answerMeeting: route({
    summary: 'Say how long an agreed meeting lasted, or correct that',
    method: 'put',
    path: '/me/meetings/:meetingId/answer',
    access: 'activeLearner',
    topics: ['meetings'],
    input: OneMeeting.extend({ minutes: Minutes.or(z.literal(0)).describe('0 if it did not take place.') }),
    output: Meeting,
  }),
  getMyHours: route({
    summary: "The learner's time in calls and meetings, with nothing counted twice",
    method: 'get',
    path: '/me/hours',
    access: 'activeLearner',
    topics: ['meetings', 'calls'],
    input: Nothing,
    output: z.object({ minutes: z.number(), tandems: z.array(z.object({ tandemId: Id, minutes: z.number() })) }),
  }),
}
