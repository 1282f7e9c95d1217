import { z } from 'zod'
import { sharedHours } from '../profiles/shared-time'
import type { Mode } from '../profiles/traits'
import type { Seat } from './seat'

/** Whether `speaker` is a native speaker of the language that `seat` is for. */
export const canTeach = (speaker: Seat, seat: Seat): boolean => speaker.teaches.includes(seat.language)

/** The rule of the second run and of pairs that are asked for: a fluent speaker also counts, if the learner accepts one. */
export const canTeachOrIsFluent: typeof canTeach = (speaker, seat) =>
  canTeach(speaker, seat) || (seat.acceptsFluent && speaker.fluentIn.includes(seat.language))

/** Two learners can meet in person when they have the same campus. */
export const campusOf = (seat: Seat): string | null => (seat.mode === 'online' ? null : seat.universityId)

const ALL_PARTNERS = Symbol('all partner universities')

/** Two learners can meet online when they have the same circle. */
export function onlineCircleOf(seat: Seat): string | symbol | null {
  if (seat.mode === 'in_person') return null
  return seat.atPartnerUniversity ? ALL_PARTNERS : seat.universityId
}

/** The ways of meeting that both allow, or null when there is none. */
export function tandemMode(a: Seat, b: Seat): Mode | null {
  const inPerson = campusOf(a) !== null && campusOf(a) === campusOf(b)
  const online = onlineCircleOf(a) !== null && onlineCircleOf(a) === onlineCircleOf(b)
  if (inPerson) return online ? 'both' : 'in_person'
  return online ? 'online' : null
}

export const ForbiddenReason = z.enum(['same_learner', 'languages', 'mode', 'blocked'])
export type ForbiddenReason = z.infer<typeof ForbiddenReason>

/** The first rule that the pair breaks, if any. These rules also bind a coordinator who pairs by hand. */
export function whyForbidden(a: Seat, b: Seat, isBlocked = false, teaches = canTeach): ForbiddenReason | null {
  if (a.learnerId === b.learnerId) return 'same_learner'
  if (!teaches(a, b) || !teaches(b, a)) return 'languages'
  if (!tandemMode(a, b)) return 'mode'
  return isBlocked ? 'blocked' : null
}

/** One report, as the reported learner's own university and as any other sees it. */
export const ReportWarning = z.enum(['open_report', 'other_university_decides'])
export type ReportWarning = z.infer<typeof ReportWarning>

export const PairWarning = z.enum([
  ...ReportWarning.options,
  'no_shared_time',
  'both_beginners',
  'level_not_set',
  'unseen',
  'kept_apart_before',
])
export type PairWarning = z.infer<typeof PairWarning>

/** What a coordinator should know before confirming a pair that the rules allow. */
export function warningsOf(a: Seat, b: Seat): PairWarning[] {
  const warnings: PairWarning[] = []
  if (sharedHours(a, b) === 0) warnings.push('no_shared_time')
  if (a.levelRank === 0 && b.levelRank === 0)
    warnings.push(a.isLevelSet && b.isLevelSet ? 'both_beginners' : 'level_not_set')
  return warnings
}
