import { z } from 'zod'
import { Language } from '../common/languages'
import { Id, Instant } from '../common/values'
import { Availability, Interest, Level, Mode } from '../profiles/traits'
import { Diagnosis, PrivateFindings, UnmatchedCause } from './diagnosis'
import { ForbiddenReason, PairWarning, ReportWarning } from './rules'
import { ScoreParts } from './score'
import { UNSEEN_DAYS } from './seat'

export const SeatDiagnosis = Diagnosis.extend({
  language: Language,
  isProposed: z.boolean().describe('A partner has been proposed, and a coordinator has yet to confirm.'),
})
export type SeatDiagnosis = z.infer<typeof SeatDiagnosis>

/** For the learner's coordinators only. */
export const FullDiagnosis = SeatDiagnosis.extend(PrivateFindings.shape)

/** All that a coordinator learns of a learner who may be another university's. */
export const Member = z.object({
  id: Id,
  displayName: z.string(),
  universityName: z.string(),
  isOwn: z.boolean().describe("Of the coordinator's university."),
  language: Language.describe('The language being learned.'),
})
export type Member = z.infer<typeof Member>

export const SeatHolder = Member.extend({
  level: Level,
  isLevelSet: z.boolean().describe('Until it is, the level counts as A0.'),
  nativeLanguages: z.array(Language),
  fluentLanguages: z.array(Language),
  waitingSince: Instant.nullable().describe('Null unless the learner is in the queue for this language.'),
  isUnseen: z.boolean().describe(`Has not opened the app for ${UNSEEN_DAYS} days.`),
})
export type SeatHolder = z.infer<typeof SeatHolder>

/** Why two seats suit each other, and how well. */
export const Fit = z.object({
  score: z.number(),
  parts: ScoreParts,
  mode: Mode,
  sharedInterests: z.array(Interest),
  sharedHours: z.number().describe('A week.'),
  sharedSlots: Availability.describe("The time in common, on the clock of the coordinator's university."),
  warnings: z.array(PairWarning),
  reportedIds: z.array(Id).describe("Those of the university's own learners whom `open_report` is about."),
})
export type Fit = z.infer<typeof Fit>

export const Proposal = Fit.extend({
  id: Id,
  status: z.literal('proposed'),
  learners: z.array(SeatHolder).length(2).describe("The coordinator's own learner comes first."),
  isAskedFor: z.boolean().describe('The two learners have chosen each other. No run replaces the proposal.'),
  fluentIds: z
    .array(Id)
    .describe('Those who are fluent in the language that they would teach, and no native speakers of it.'),
  proposedAt: Instant,
  lapsesAt: Instant,
})
export type Proposal = z.infer<typeof Proposal>

/** Why a pair cannot be made, or why a proposal is no longer open. */
export const Obstacle = z.enum([
  ...ForbiddenReason.options,
  ...ReportWarning.options,
  'inactive',
  'has_tandem',
  'not_looking',
  'low_score',
  'ended',
  'rejected',
  'expired',
  'replaced',
  'own_partner',
  'withdrawn',
  'confirmed',
])
export type Obstacle = z.infer<typeof Obstacle>

export const DecisionResult = z.object({
  done: z.number().describe('How many proposals the decision applied to.'),
  refused: z.array(z.object({ proposalId: Id, names: z.array(z.string()), reason: Obstacle, message: z.string() })),
})
export type DecisionResult = z.infer<typeof DecisionResult>

export const ReplacedProposal = z
  .object({
    score: z.number(),
    partnerName: z.string().nullable().describe("Null when neither learner is of the coordinator's university."),
  })
  .describe('The proposal that would lapse if this seat were paired with someone else.')
export type ReplacedProposal = z.infer<typeof ReplacedProposal>

export const Candidate = Fit.extend({
  partner: SeatHolder,
  isProposed: z.boolean().describe('This very pair is a proposal.'),
  givesUp: ReplacedProposal.nullable(),
  history: z.enum(['rejected', 'ended']).nullable().describe('Why a run would not propose this pair.'),
})
export type Candidate = z.infer<typeof Candidate>

export const SeatDetail = z.object({
  learner: SeatHolder,
  isActive: z.boolean(),
  hasTandem: z.boolean(),
  diagnosis: FullDiagnosis.nullable().describe('Null unless the learner is waiting for a partner.'),
  givesUp: ReplacedProposal.nullable(),
})
export type SeatDetail = z.infer<typeof SeatDetail>

export const UnmatchedSeat = PrivateFindings.extend({
  learner: SeatHolder,
  waitingSince: Instant,
  cause: UnmatchedCause,
})
export type UnmatchedSeat = z.infer<typeof UnmatchedSeat>

export const MatchingCounts = z.object({
  proposals: z.number(),
  withoutWarning: z.number(),
  askedFor: z.number().optional().describe('The proposals that come from no run, if there are any.'),
  lastProposedAt: Instant.nullable(),
  unmatched: z.number().describe('Open seats that are in no proposal. A learner has a seat for each language.'),
  unmatchedLearners: z.number().describe('The learners who have those seats.'),
  waitingLearners: z.number().describe('Learners with an open seat, whether or not it is in a proposal.'),
})
export type MatchingCounts = z.infer<typeof MatchingCounts>

export const ActiveTandem = z.object({
  id: Id,
  learners: z.array(Member).length(2),
  mode: Mode,
  startedAt: Instant,
  messageCount: z.number(),
  callCount: z.number().describe('Calls that carried picture or sound.'),
  lastActivityAt: Instant.describe('The start, while there is no message or call.'),
})
export type ActiveTandem = z.infer<typeof ActiveTandem>

export const LanguageBalance = z.object({
  language: Language,
  learners: z.number().describe("The university's learners who are waiting for a partner in it."),
  ownSpeakers: z.number().describe('Waiting native speakers here with whom one of these learners could be paired.'),
  partnerSpeakers: z.number().describe('The same, at partner universities.'),
  shortage: z.number().describe('How many more speakers it would take, at the least.'),
  offered: z
    .array(Language)
    .describe('What the learners left over can teach, or all of them if none is. Most common first.'),
})
export type LanguageBalance = z.infer<typeof LanguageBalance>

export const RunSummary = z.object({
  pairs: z.number(),
  withPartner: z.number().describe("The university's waiting learners who are in a proposal."),
  left: z.number().describe('Those who are in none.'),
  partly: z.number().optional().describe('Those in a proposal who have none in another language, if there are any.'),
})
export type RunSummary = z.infer<typeof RunSummary>

export const Run = z.object({
  id: Id,
  status: z.enum(['queued', 'running', 'done', 'failed']),
  progress: z.number().describe('From 0 to 1.'),
  summary: RunSummary.nullable(),
  startedAt: Instant,
  finishedAt: Instant.nullable(),
})
export type Run = z.infer<typeof Run>
