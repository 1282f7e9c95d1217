import type { Reason } from '../common/faults'
import { Refusal } from '../common/refusal'
import { DAY_MS } from '../common/values'
import { momentsOf, wallTimeAt, zoneName } from '../common/zones'
import type { Start } from './event'

/** Further off than this, the year is likely mistyped. */
const FURTHEST_MS = 2 * 366 * DAY_MS

const refuse = (field: keyof Start, reason: Reason) => new Refusal('invalid', reason, { field })

/** The moment that a coordinator means. One that is unclear is refused, never guessed. */
export function resolveStart(start: Start, timeZone: string, now = Date.now()): number {
  const today = wallTimeAt(now, timeZone).date
  if (start.date < today) throw refuse('date', 'refusals.events.dayPassed')
  if (Date.parse(start.date) > now + FURTHEST_MS) throw refuse('date', 'refusals.events.tooFarAhead')
  const [first, second] = momentsOf(start, timeZone)
  const facts = { time: start.time, place: zoneName(timeZone) }
  if (first === undefined) throw refuse('time', { key: 'refusals.events.timeSkipped', facts })
  if (second !== undefined && !start.occurrence)
    throw refuse('occurrence', { key: 'refusals.events.timeRepeated', facts })
  const startsAt = start.occurrence === 'second' ? (second ?? first) : first
  if (startsAt <= now) throw refuse('time', 'refusals.events.timePassed')
  return startsAt
}

/** What to enter to get this moment again. */
export function describeStart(startsAt: number, timeZone: string): Start {
  const wallTime = wallTimeAt(startsAt, timeZone)
  const [first, second] = momentsOf(wallTime, timeZone)
  return second === undefined ? wallTime : { ...wallTime, occurrence: startsAt === first ? 'first' : 'second' }
}
