import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { Status } from '../accounts/account'
import { Language } from '../common/languages'
import { Id, Instant } from '../common/values'
import { FullDiagnosis, SeatDiagnosis } from '../matching/schemas'
import { Profile, Target } from '../profiles/profile'
import { TimeRange } from '../profiles/shared-time'
import { Interest, Level, Mode } from '../profiles/traits'
import { EndReason } from '../tandems/contract'

/** Messages, calls and meetings are counted over this many days. */
export const RECENT_DAYS = 14

/** The context lists this many of the latest ended tandems. */
export const EARLIER_TANDEMS_SHOWN = 20

export const LAST_MEETINGS_SHOWN = 3

export const TargetContext = Target.extend({
  daysWaiting: z.number().nullable().describe('Whole days for which the seat has been open.'),
  diagnosis: SeatDiagnosis.nullable().describe('Why the seat has no partner, while it is open.'),
})
export type TargetContext = z.infer<typeof TargetContext>

const TandemBasics = z.object({
  id: Id,
  partner: z.object({ displayName: z.string(), universityName: z.string().nullable() }),
  learning: Language,
  teaching: Language,
  mode: Mode,
  startedAt: Instant,
})

/** Counts and times only, never what was said. */
export const Activity = z.object({
  lastActivityAt: Instant.nullable().describe('Null when the tandem has not started.'),
  learnerLastActiveAt: Instant.nullable(),
  partnerLastActiveAt: Instant.nullable(),
  sent: z.number().describe(`Messages from the learner in the last ${RECENT_DAYS} days.`),
  received: z.number().describe(`Messages from the partner in the last ${RECENT_DAYS} days.`),
  calls: z.number().describe(`Calls that carried picture or sound in the last ${RECENT_DAYS} days.`),
  meetings: z
    .number()
    .optional()
    .describe(`Agreed meetings in the last ${RECENT_DAYS} days, unless they did not take place.`),
  nextMeetingAt: Instant.optional().describe('The next one that both have agreed to.'),
})
export type Activity = z.infer<typeof Activity>

export const TandemContext = TandemBasics.extend({
  ...Activity.shape,
  ageDays: z.number(),
  level: Level.describe("The learner's, in the language that they learn."),
  partnerLevel: Level.describe("The partner's, in the language that they learn."),
  isPartnerLevelSet: z.boolean().describe('False until the partner gives a level. `partnerLevel` is A0 meanwhile.'),
  sharedHours: z.number().describe('Hours a week in which both are free.'),
  sharedTimes: z.array(TimeRange).describe("On the clock of the learner's university."),
  sharedInterests: z.array(Interest),
  hours: z
    .object({
      minutes: z.number(),
      lastMeetings: z
        .array(z.object({ startsAt: Instant, minutes: z.number() }))
        .describe('Confirmed by both. Latest first.'),
    })
    .optional()
    .describe('Their time in calls and meetings, once there is any.'),
  meetsInPerson: z.boolean().describe('A coordinator has noted that the two meet, so a quiet chat means nothing.'),
})
export type TandemContext = z.infer<typeof TandemContext>

export const EarlierTandem = TandemBasics.extend({ endedAt: Instant })
export type EarlierTandem = z.infer<typeof EarlierTandem>

export const Ending = z.object({
  reason: EndReason.or(z.literal('other_university')).describe(
    'What another university did about its own learner is not told apart.',
  ),
  by: z.enum(['learner', 'partner', 'own_university', 'other_university']).nullable(),
  note: z.string().nullable().describe('Shown only at the university of the person who wrote it.'),
})
export type Ending = z.infer<typeof Ending>

/** What a learner may see of their own context. What a draft says to them is written from this alone. */
export const OwnContext = Profile.omit({ targets: true, bio: true }).extend({
  displayName: z.string(),
  greetingName: z.string().describe('What the learner asked to be called, or else their whole name.'),
  locale: z.enum(localeCodes).describe("The learner's interface language."),
  universityName: z.string(),
  status: Status,
  statusReason: z.string().nullable(),
  joinedAt: Instant,
  daysWaiting: z
    .number()
    .nullable()
    .describe('For approval while pending, else for a partner in the longest open seat.'),
  targets: z.array(TargetContext),
  tandems: z.array(TandemContext),
  earlierTandems: z.array(EarlierTandem).describe('Latest first.'),
})
export type OwnContext = z.infer<typeof OwnContext>

export const LearnerContext = OwnContext.extend({
  email: z.string(),
  targets: z.array(TargetContext.extend({ diagnosis: FullDiagnosis.nullable() })),
  earlierTandems: z.array(EarlierTandem.extend({ ending: Ending })).describe('Latest first.'),
})
export type LearnerContext = z.infer<typeof LearnerContext>
