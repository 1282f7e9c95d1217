import { z } from 'zod'
import { fault } from '../common/faults'
import { optionalText, requiredText } from '../common/text'
import { HOUR_MS, Id, Instant } from '../common/values'

export const eventLimits = { title: 80, location: 300, description: 1000, capacity: 2000 }

/** An event has no end. It stays listed this long for those registered, who may be late and need the way in. */
export const LISTED_AFTER_START_MS = 2 * HOUR_MS

export const EventStatus = z.enum(['scheduled', 'cancelled'])
export type EventStatus = z.infer<typeof EventStatus>

export const ClockOccurrence = z.enum(['first', 'second'])
export type ClockOccurrence = z.infer<typeof ClockOccurrence>

const CAPACITY_RULE = fault({ key: 'rules.events.capacity', facts: { max: eventLimits.capacity } })

/** On the clock of the organising university. */
export const Start = z.object({
  date: z.iso.date(fault('rules.choose.day')),
  time: z.iso.time({ precision: -1, error: fault('rules.choose.time') }),
  occurrence: ClockOccurrence.nullish().describe('Needed for a time that comes twice, when the clocks go back.'),
})
export type Start = z.infer<typeof Start>

export const EventFields = z
  .object({
    title: requiredText('title', eventLimits.title),
    description: optionalText('description', eventLimits.description).default(''),
    ...Start.shape,
    online: z.boolean(),
    location: optionalText('place', eventLimits.location).default('').describe('If online, how to join.'),
    capacity: z.coerce
      .number<number | string>(CAPACITY_RULE)
      .int(CAPACITY_RULE)
      .min(1, CAPACITY_RULE)
      .max(eventLimits.capacity, CAPACITY_RULE),
  })
  .refine(({ online, location }) => online || location !== '', {
    path: ['location'],
    message: fault('rules.events.placeMissing'),
  })
export type EventFields = z.infer<typeof EventFields>

export const CommunityEvent = z.object({
  id: Id,
  title: z.string(),
  description: z.string(),
  startsAt: Instant,
  online: z.boolean(),
  location: z
    .string()
    .nullable()
    .describe('How to join an online event is only for its organisers and those registered.'),
  capacity: z.number(),
  placesTaken: z.number(),
  status: EventStatus,
  // Hermes on iOS refuses some zone names, such as Asia/Kolkata, so the app formats with the offset.
  organiser: z.object({
    id: Id,
    name: z.string(),
    timeZone: z.string(),
    utcOffset: z.string().describe("At the event's start, such as +02:00."),
  }),
})
export type CommunityEvent = z.infer<typeof CommunityEvent>

export const OrganisedEvent = CommunityEvent.extend({ start: Start })
export type OrganisedEvent = z.infer<typeof OrganisedEvent>

export const LearnerEvent = CommunityEvent.extend({ registered: z.boolean() })
export type LearnerEvent = z.infer<typeof LearnerEvent>

export const Registrant = z.object({
  id: Id,
  displayName: z.string(),
  universityName: z.string(),
  email: z.string().nullable().describe('Null for a learner of another university.'),
  registeredAt: Instant,
})
export type Registrant = z.infer<typeof Registrant>

export type EventPhase = 'cancelled' | 'started' | 'full' | 'open'

type Timing = { status: EventStatus; startsAt: string | number }

/** Only then can it be changed or joined. */
export const isAhead = ({ status, startsAt }: Timing) =>
  status === 'scheduled' && new Date(startsAt).getTime() > Date.now()

export function phaseOf(event: Timing & Pick<CommunityEvent, 'capacity' | 'placesTaken'>): EventPhase {
  if (!isAhead(event)) return event.status === 'cancelled' ? 'cancelled' : 'started'
  return event.placesTaken >= event.capacity ? 'full' : 'open'
}
