import type { meetingRoutes } from '@tandem/domain/meetings/contract'
import type { RouteHandlers } from '../../lib/dispatch'
import { calendarFileOf } from '../../services/meetings/calendar-file'
import {
  answerMeeting,
  getMeeting,
  getMyHours,
  getNextMeeting,
  listMeetings,
} from '../../services/meetings/own-meetings'

export const meetingHandlers: RouteHandlers<typeof meetingRoutes> = {
  listMeetings: ({ actor, input }) => listMeetings(actor.id, input.tandemId, input),
  getNextMeeting: ({ actor }) => getNextMeeting(actor.id),
  getMeeting: ({ actor, input }) => getMeeting(actor.id, input.meetingId),
  getMeetingCalendarFile: async ({ actor, input, locale }) =>
    calendarFileOf(await getMeeting(actor.id, input.meetingId), locale),
  answerMeeting: ({ actor, input }) => answerMeeting(actor.id, input.meetingId, input.minutes),
  getMyHours: ({ actor }) => getMyHours(actor.id),
}
