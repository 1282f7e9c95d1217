import { z } from 'zod'
import { Language } from '../common/languages'
import type { Profile } from '../profiles/profile'
import { sharedQuarters } from '../profiles/shared-time'
import { dayParts, SLOT_COUNT, weekdays } from '../profiles/traits'
import { countLearners, mostCommon } from './counting'
import { canTeachOrIsFluent, tandemMode, whyForbidden } from './rules'
import { reachesThreshold } from './score'
import { fluentlyTeachable, type Seat } from './seat'
import { teachableBy } from './teachable'

const AddMode = z.object({ kind: z.literal('add_mode'), mode: z.enum(['online', 'in_person']) })
const AddSlot = z.object({ kind: z.literal('add_slot'), day: z.enum(weekdays), part: z.enum(dayParts) })
const AddLanguage = z.object({ kind: z.literal('add_native_language'), language: Language })
const AddFluentLanguage = z.object({ kind: z.literal('add_fluent_language'), language: Language })
const AcceptFluent = z.object({ kind: z.literal('accept_fluent') })

/** One edit of a profile. */
export const ProfileChange = z.discriminatedUnion('kind', [
  AddMode,
  AddSlot,
  AddLanguage,
  AddFluentLanguage,
  AcceptFluent,
])
export type ProfileChange = z.infer<typeof ProfileChange>

const candidates = z.number().describe('How many more open candidates it would bring.')

export const HelpfulChange = z.discriminatedUnion('kind', [
  AddMode.extend({ candidates }),
  AddSlot.extend({ candidates }),
])
export type HelpfulChange = z.infer<typeof HelpfulChange>

const MOST_CHANGES = 3

export const Suggestion = z.object({
  changes: z.array(ProfileChange).describe(`Up to ${MOST_CHANGES}, to be made together.`),
  candidates,
})
export type Suggestion = z.infer<typeof Suggestion>

const MOST_SUGGESTIONS = 2

const addMode = ({ mode }: Seat) => ({ kind: 'add_mode', mode: mode === 'online' ? 'in_person' : 'online' }) as const

/** By slot index. */
const addSlots = weekdays.flatMap((day) => dayParts.map((part) => ({ kind: 'add_slot', day, part }) as const))

const slotIndexOf = ({ day, part }: z.infer<typeof AddSlot>) =>
  weekdays.indexOf(day) * dayParts.length + dayParts.indexOf(part)

function withChange(seat: Seat, change: ProfileChange): Seat {
  if (change.kind === 'add_mode') return { ...seat, mode: 'both' }
  if (change.kind === 'add_slot') return { ...seat, freeSlots: seat.freeSlots | (1 << slotIndexOf(change)) }
  if (change.kind === 'accept_fluent') return { ...seat, acceptsFluent: true }
  if (change.kind === 'add_fluent_language')
    return { ...seat, fluentIn: [...seat.fluentIn, ...fluentlyTeachable([change.language], seat.language)] }
  return { ...seat, teaches: [...seat.teaches, ...teachableBy([change.language], seat.language)] }
}

/** In the ordinary run or in the second. */
export const isCandidate = (seat: Seat, other: Seat) =>
  !whyForbidden(seat, other, false, canTeachOrIsFluent) && reachesThreshold(seat, other)

function gainOf(seat: Seat, changes: ProfileChange[], missed: readonly Seat[]): number {
  const changed = changes.reduce(withChange, seat)
  return countLearners(missed.filter((other) => isCandidate(changed, other)))
}

/** The slot that would add the most time in common, if any adds some. */
function mostSharedSlot({ freeSlots, utcOffset }: Seat, other: Seat): ProfileChange | undefined {
  let [best, most] = [-1, 0]
  for (let slot = 0; slot < SLOT_COUNT; slot++) {
    const quarters = sharedQuarters({ freeSlots: (1 << slot) & ~freeSlots, utcOffset }, other)
    if (quarters > most) [best, most] = [slot, quarters]
  }
  return addSlots[best]
}

function changeForFirstBrokenRule(seat: Seat, other: Seat): ProfileChange | undefined {
  if (!canTeachOrIsFluent(seat, other))
    return { kind: other.acceptsFluent ? 'add_fluent_language' : 'add_native_language', language: other.language }
  if (!canTeachOrIsFluent(other, seat)) return { kind: 'accept_fluent' }
  return tandemMode(seat, other) ? mostSharedSlot(seat, other) : addMode(seat)
}

/** The fewest changes that make `other` a candidate. Shared time adds up slot by slot, so the best slot first is exact. */
function changesToReach(seat: Seat, other: Seat, most: number): ProfileChange[] | undefined {
  if (isCandidate(seat, other)) return []
  const change = most > 0 ? changeForFirstBrokenRule(seat, other) : undefined
  const rest = change && changesToReach(withChange(seat, change), other, most - 1)
  return rest && [change, ...rest]
}

/** Of the smallest sets of changes that reach anyone, the one that most of the missed seats call for. */
function smallestSuggestion(seat: Seat, missed: readonly Seat[]): Suggestion[] {
  let smallest: ProfileChange[][] = []
  for (const other of missed) {
    const most = smallest[0]?.length ?? MOST_CHANGES
    const changes = changesToReach(seat, other, most)
    if (changes && changes.length < most) smallest = [changes]
    else if (changes) smallest.push(changes)
  }
  const [changes] = mostCommon(smallest, JSON.stringify)
  return changes ? [{ changes, candidates: gainOf(seat, changes, missed) }] : []
}

/** The one change of mode or time that brings the most. A tie goes to the mode, then to the earliest slot. */
export function bestSingleChange(seat: Seat, missed: readonly Seat[]): HelpfulChange | null {
  const best = [addMode(seat), ...addSlots]
    .map((change) => ({ ...change, candidates: gainOf(seat, [change], missed) }))
    .reduce((best, change) => (change.candidates > best.candidates ? change : best))
  return best.candidates > 0 ? best : null
}

/** Changes of mode and time. `missed` are open seats whose languages fit, and `single` is their `bestSingleChange`. */
export function suggestModeAndTimes(seat: Seat, missed: readonly Seat[], single: HelpfulChange | null): Suggestion[] {
  if (!single) return smallestSuggestion(seat, missed)
  const { candidates, ...change } = single
  return [{ changes: [change], candidates }]
}

/** What reaches someone in the second run, without a further language. `missed` are open seats that no ordinary run pairs with this one. */
export function suggestFluentPair(seat: Seat, missed: readonly Seat[]): Suggestion[] {
  return smallestSuggestion(
    seat,
    missed.filter((other) => canTeachOrIsFluent(seat, other)),
  )
}

/** Further languages, as fluent where that is enough, each with whatever else it takes. `missed` are open seats for other languages. */
export function suggestLanguages(
  seat: Seat,
  missed: readonly Seat[],
  mayAdd: (language: string) => boolean,
): Suggestion[] {
  const suggestions: Suggestion[] = []
  for (const language of mostCommon(missed.map((other) => other.language)).filter(mayAdd)) {
    const learners = missed.filter((other) => other.language === language)
    const alone = (['add_fluent_language', 'add_native_language'] as const).map((kind) => [{ kind, language }])
    const changes =
      alone.find((one) => gainOf(seat, one, learners) > 0) ?? smallestSuggestion(seat, learners)[0]?.changes
    if (changes) suggestions.push({ changes, candidates: gainOf(seat, changes, missed) })
    if (suggestions.length === MOST_SUGGESTIONS) break
  }
  return suggestions
}

/** Keeps the first few that differ and have no needless change, and counts what each brings among all the `missed`. */
export function shortlist(seat: Seat, suggestions: Suggestion[], missed: readonly Seat[]): Suggestion[] {
  const isNeeded = (change: ProfileChange, _index: number, changes: ProfileChange[]) =>
    gainOf(
      seat,
      changes.filter((other) => other !== change),
      missed,
    ) === 0
  const distinct = new Map(
    suggestions.map(({ changes }) => [
      changes
        .map((one) => JSON.stringify(one))
        .sort()
        .join(),
      changes,
    ]),
  )
  return [...distinct.values()]
    .filter((changes) => changes.length === 1 || changes.every(isNeeded))
    .slice(0, MOST_SUGGESTIONS)
    .map((changes) => ({ changes, candidates: gainOf(seat, changes, missed) }))
}

type Changeable = Pick<Profile, 'nativeLanguages' | 'fluentLanguages' | 'acceptsFluent' | 'availability' | 'mode'>

/** The input for `editProfile` that makes these changes, with only the fields that they touch. */
export function profileEditFor(profile: Changeable, changes: readonly ProfileChange[]): Partial<Changeable> {
  const edit: Partial<Changeable> = {}
  for (const change of changes) {
    const { nativeLanguages, fluentLanguages = [], availability } = { ...profile, ...edit }
    if (change.kind === 'add_mode') edit.mode = 'both'
    else if (change.kind === 'add_native_language') edit.nativeLanguages = [...nativeLanguages, change.language]
    else if (change.kind === 'add_fluent_language') edit.fluentLanguages = [...fluentLanguages, change.language]
    else if (change.kind === 'accept_fluent') edit.acceptsFluent = true
    else edit.availability = availability.map((free, slot) => (slot === slotIndexOf(change) ? 1 : free))
  }
  return edit
}
