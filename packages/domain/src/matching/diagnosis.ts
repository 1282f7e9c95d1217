import { z } from 'zod'
import { dayParts, weekdays } from '../profiles/traits'
import { canTeach, tandemMode } from './rules'
import { reachesThreshold } from './score'
import type { Seat } from './seat'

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

const candidates = z.number().describe('How many more open candidates the change would bring.')

export const HelpfulChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('add_mode'), mode: z.enum(['online', 'in_person']), candidates }),
  z.object({ kind: z.literal('add_slot'), day: z.enum(weekdays), part: z.enum(dayParts), candidates }),
])
export type HelpfulChange = z.infer<typeof HelpfulChange>

const WANTED_LANGUAGES_SHOWN = 3

/** Why an open seat has no partner. It holds counts of learners and no names, so the learner may see it. */
export const Diagnosis = z.object({
  cause: UnmatchedCause,
  speakers: z.number().describe('Native speakers of the language, at this university or a partner of it.'),
  reciprocal: z.number().describe('Of those, who learn a language that this learner speaks.'),
  reachable: z.number().describe('Of those, who allow a way of meeting that this learner allows.'),
  candidates: z.number().describe('Of those, who score high enough.'),
  openCandidates: z.number().describe('Of those, who are free to be paired.'),
  speakersWant: z
    .array(z.string())
    .describe('Codes of the languages that the speakers learn instead, most wanted first.'),
  bestChange: HelpfulChange.nullable(),
})
export type Diagnosis = z.infer<typeof Diagnosis>

export interface OtherSeat {
  seat: Seat
  /** False when the seat has a tandem or a proposal, or is not looking. */
  isOpen: boolean
}

const countLearners = (others: readonly OtherSeat[]) => new Set(others.map(({ seat }) => seat.learnerId)).size
const inEitherMode = (seat: Seat): Seat => ({ ...seat, mode: 'both' })

const couldEverMeet = (a: Seat, b: Seat) =>
  a.universityId === b.universityId || (a.atPartnerUniversity && b.atPartnerUniversity)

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
 * `others` needs every seat of the active native speakers of the seat's language. Any further seats are ignored, and
 * so are the learners with whom this one is never proposed: no count may give a block away.
 */
export function diagnoseSeat(
  seat: Seat,
  others: readonly OtherSeat[],
  excludedLearnerIds: ReadonlySet<string> = new Set(),
): Diagnosis {
  const stages = others.map((other) => stagesPassed(seat, other, excludedLearnerIds))
  const passing = (count: number) => others.filter((_, index) => stages[index]! >= count)
  const [speakers, reciprocal, reachable, fitting, open] = [passing(1), passing(2), passing(3), passing(4), passing(5)]
  return {
    cause: unmatchedCauses[stages.reduce((a, b) => Math.max(a, b), 0)]!,
    speakers: countLearners(speakers),
    reciprocal: countLearners(reciprocal),
    reachable: countLearners(reachable),
    candidates: countLearners(fitting),
    openCandidates: countLearners(open),
    speakersWant: mostWanted(others.filter((_, index) => stages[index] === 1)),
    bestChange: bestChange(seat, reciprocal, open),
  }
}

function mostWanted(others: readonly OtherSeat[]): string[] {
  const counts = new Map<string, number>()
  for (const { seat } of others) counts.set(seat.language, (counts.get(seat.language) ?? 0) + 1)
  return [...counts]
    .sort(([a, countA], [b, countB]) => countB - countA || a.localeCompare(b))
    .slice(0, WANTED_LANGUAGES_SHOWN)
    .map(([language]) => language)
}

/** Tries the rules on the seat as each change would leave it. A tie goes to the mode, then to the earliest slot. */
function bestChange(seat: Seat, reciprocal: OtherSeat[], openCandidates: OtherSeat[]): HelpfulChange | null {
  const counted = new Set(openCandidates.map((other) => other.seat.learnerId))
  const missed = reciprocal.filter((other) => other.isOpen && !counted.has(other.seat.learnerId))
  const gainOf = (changed: Seat) =>
    countLearners(missed.filter((other) => tandemMode(changed, other.seat) && reachesThreshold(changed, other.seat)))

  const changes: HelpfulChange[] = [
    { kind: 'add_mode', mode: seat.mode === 'online' ? 'in_person' : 'online', candidates: gainOf(inEitherMode(seat)) },
    ...weekdays.flatMap((day, dayIndex) =>
      dayParts.map((part, partIndex): HelpfulChange => {
        const freeSlots = seat.freeSlots | (1 << (dayIndex * dayParts.length + partIndex))
        return { kind: 'add_slot', day, part, candidates: gainOf({ ...seat, freeSlots }) }
      }),
    ),
  ]
  const best = changes.reduce((best, change) => (change.candidates > best.candidates ? change : best))
  return best.candidates > 0 ? best : null
}
