import { z } from 'zod'
import { Id } from '../common/values'
import { countLearners, mostCommon } from './counting'
import { canTeach, tandemMode } from './rules'
import { reachesThreshold } from './score'
import type { Seat } from './seat'
import {
  bestSingleChange,
  HelpfulChange,
  isCandidate,
  shortlist,
  Suggestion,
  suggestFluentPair,
  suggestLanguages,
  suggestModeAndTimes,
} from './suggestions'

/** In the order of the rules: each cause means that someone got past the one before. */
export const unmatchedCauses = [
  'no_speakers',
  'speakers_want_other',
  'mode',
  'low_score',
  'paired_elsewhere',
  'awaiting_run',
] as const
export const UnmatchedCause = z.enum(unmatchedCauses)
export type UnmatchedCause = z.infer<typeof UnmatchedCause>

const WANTED_LANGUAGES_SHOWN = 3

/** Why an open seat has no partner. It holds counts of learners and no names, so the learner may see it. */
export const Diagnosis = z.object({
  cause: UnmatchedCause,
  speakers: z.number().describe('Native speakers of the language, at this university or a partner of it.'),
  reciprocal: z.number().describe('Of those, who learn a language that this learner speaks.'),
  reachable: z.number().describe('Of those, who allow a way of meeting that this learner allows.'),
  candidates: z.number().describe('Of those, who score high enough.'),
  openCandidates: z.number().describe('Of those, who are free to be paired.'),
  fluentCandidates: z
    .number()
    .optional()
    .describe('While no candidate is open: those whom the second run could propose, if there are any.'),
  speakersWant: z
    .array(z.string())
    .describe('Codes of the languages that the speakers learn instead, most wanted first.'),
  bestChange: HelpfulChange.nullable().describe('The one change of mode or time that brings the most.'),
  suggestions: z
    .array(Suggestion)
    .describe('While no candidate is open: the smallest sets of changes that bring one. Each works by itself.'),
})
export type Diagnosis = z.infer<typeof Diagnosis>

export const PrivateCause = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('awaiting_approval'),
    applicant: z.object({ id: Id, displayName: z.string() }),
    wouldBeCandidate: z.boolean().describe('Approval alone would make them an open candidate.'),
  }),
  z.object({ kind: z.enum(['rejected', 'ended', 'blocked']) }),
])
export type PrivateCause = z.infer<typeof PrivateCause>

/** What only the learner's coordinators may know of a wait. */
export const PrivateFindings = z.object({
  privateCause: PrivateCause.nullable().describe(
    'Set when a speaker whom the counts leave out would get further through the rules than anyone in them.',
  ),
  canPairByHand: z.boolean().describe('The list of candidates is not empty.'),
})
export type PrivateFindings = z.infer<typeof PrivateFindings>

export interface OtherSeat {
  seat: Seat
  /** False when the seat has a tandem or a proposal, or is not looking. */
  isOpen: boolean
}

const couldEverMeet = (a: Seat, b: Seat) =>
  a.universityId === b.universityId || (a.atPartnerUniversity && b.atPartnerUniversity)

/** What an open candidate passes. */
export const ALL_STAGES = unmatchedCauses.length - 1

/** How far `other` gets through the rules. The furthest that anyone gets is the index of the seat's cause. */
export function stagesPassed(seat: Seat, { seat: other, isOpen }: OtherSeat, excluded: ReadonlySet<string>): number {
  if (!canTeach(other, seat) || !couldEverMeet(seat, other)) return 0
  if (other.learnerId === seat.learnerId || excluded.has(other.learnerId)) return 0
  if (!canTeach(seat, other)) return 1
  if (!tandemMode(seat, other)) return 2
  if (!reachesThreshold(seat, other)) return 3
  return isOpen ? 5 : 4
}

/**
 * `others` needs every seat of the active native speakers of the seat's language, and the open seats of its fluent
 * speakers. Any further seats are ignored, and so are the learners with whom this one is never proposed: no count may
 * give a block away. `mayAddLanguage` tells which further spoken languages the learner's profile would accept.
 */
export function diagnoseSeat(
  seat: Seat,
  others: readonly OtherSeat[],
  excludedLearnerIds: ReadonlySet<string> = new Set(),
  mayAddLanguage: (language: string) => boolean = () => false,
): Diagnosis {
  const stages = others.map((other) => stagesPassed(seat, other, excludedLearnerIds))
  const seatsWhere = (isWanted: (stage: number, isOpen: boolean) => boolean) =>
    others.filter(({ isOpen }, index) => isWanted(stages[index]!, isOpen)).map((other) => other.seat)
  const passing = (count: number) => countLearners(seatsWhere((stage) => stage >= count))
  const cause = unmatchedCauses[stages.reduce((a, b) => Math.max(a, b), 0)]!
  const missed = seatsWhere((stage, isOpen) => isOpen && stage >= 2)
  const counted = new Set(seatsWhere((stage) => stage === ALL_STAGES).map(({ learnerId }) => learnerId))
  const bestChange = bestSingleChange(
    seat,
    missed.filter(({ learnerId }) => !counted.has(learnerId)),
  )

  const wantOther = seatsWhere((stage, isOpen) => isOpen && stage === 1)
  const onlyFluent = seatsWhere((stage, isOpen) => isOpen && stage === 0).filter(
    ({ fluentIn, learnerId }) =>
      fluentIn.includes(seat.language) && learnerId !== seat.learnerId && !excludedLearnerIds.has(learnerId),
  )
  const forSecondRun = cause === 'awaiting_run' ? [] : [...wantOther, ...onlyFluent]
  const fluentIds = new Set(forSecondRun.filter((other) => isCandidate(seat, other)).map(({ learnerId }) => learnerId))

  function suggest(): Suggestion[] {
    if (cause === 'awaiting_run' || fluentIds.size > 0) return []
    const anyoneCanFollow = [...suggestModeAndTimes(seat, missed, bestChange), ...suggestFluentPair(seat, forSecondRun)]
    const found = anyoneCanFollow.length > 0 ? anyoneCanFollow : suggestLanguages(seat, wantOther, mayAddLanguage)
    return shortlist(seat, found, [...missed, ...forSecondRun])
  }

  const wanted = seatsWhere((stage) => stage === 1).map(({ language }) => language)
  return {
    cause,
    speakers: passing(1),
    reciprocal: passing(2),
    reachable: passing(3),
    candidates: passing(4),
    openCandidates: counted.size,
    ...(fluentIds.size > 0 && { fluentCandidates: fluentIds.size }),
    speakersWant: mostCommon(wanted).slice(0, WANTED_LANGUAGES_SHOWN),
    bestChange,
    suggestions: suggest(),
  }
}
