import { z } from 'zod'
import { Id, Instant, MINUTE_MS } from '../common/values'

export const meetingLimits = { shortestMinutes: 5, longestMinutes: 240, daysAhead: 90, place: 200, upcoming: 20 }

export const MeetingStatus = z.enum(['proposed', 'agreed', 'declined', 'cancelled'])
export type MeetingStatus = z.infer<typeof MeetingStatus>

export const Minutes = z.number().int().min(meetingLimits.shortestMinutes).max(meetingLimits.longestMinutes)
const Revision = z.number().int().min(1).describe('1 for the proposal, and one more with each step.')
const time = { startsAt: Instant, minutes: Minutes }

/** One step in planning a meeting. It is sent as a chat message, whose body is the place: empty for a video call. */
export const MeetingRequest = z.discriminatedUnion('action', [
  z.object({ action: z.literal('propose'), id: Id.describe('Chosen by the device.'), ...time }),
  z.object({ action: z.literal('move'), id: Id, revision: Revision, ...time }),
  z.object({ action: z.enum(['accept', 'decline', 'cancel']), id: Id, revision: Revision }),
])
export type MeetingRequest = z.infer<typeof MeetingRequest>

export const MeetingPlan = z.object({
  id: Id,
  revision: Revision,
  ...time,
  place: z.string().nullable().describe('Null for a video call.'),
})
export type MeetingPlan = z.infer<typeof MeetingPlan>

/** What a message keeps: the step, and the meeting as that step left it. */
export const MeetingStep = MeetingPlan.extend({ action: z.enum(['propose', 'move', 'accept', 'decline', 'cancel']) })
export type MeetingStep = z.infer<typeof MeetingStep>

export const statusAfter = {
  propose: 'proposed',
  move: 'proposed',
  accept: 'agreed',
  decline: 'declined',
  cancel: 'cancelled',
} as const satisfies Record<MeetingStep['action'], MeetingStatus>

/** A meeting as one of its two learners sees it now. */
export const Meeting = MeetingPlan.extend({
  tandemId: Id,
  partnerName: z.string(),
  status: MeetingStatus,
  isOwnProposal: z.boolean(),
  isOver: z.boolean(),
  ownMinutes: z.number().nullable().describe('How long the learner said that it lasted. 0 if it did not take place.'),
  heldMinutes: z.number().nullable().describe('The shorter of the two answers, once both are given.'),
})
export type Meeting = z.infer<typeof Meeting>

export const endOfMeeting = ({ startsAt, minutes }: { startsAt: string | number; minutes: number }) =>
  new Date(startsAt).getTime() + minutes * MINUTE_MS
