import { Refusal } from '../common/refusal'
import { DAY_MS } from '../common/values'
import { momentsOf, wallTimeAt, zoneName } from '../common/zones'
import type { Start } from './event'

/** Further off than this, the year is likely mistyped. */
const FURTHEST_MS = 2 * 366 * DAY_MS

const refuse = (field: keyof Start, message: string) => new Refusal('invalid', message, { field })

/** The moment that a coordinator means. One that is unclear is refused, never guessed. */
export function resolveStart(start: Start, timeZone: string, now = Date.now()): number {
  const today = wallTimeAt(now, timeZone).date
  if (start.date < today) throw refuse('date', 'This day has passed.')
  if (Date.parse(start.date) > now + FURTHEST_MS) throw refuse('date', 'Choose a day within the next two years.')
  const [first, second] = momentsOf(start, timeZone)
  const place = zoneName(timeZone)
  if (first === undefined)
    throw refuse('time', `${start.time} does not exist in ${place} on that day, because the clocks go forward.`)
  if (second !== undefined && !start.occurrence)
    throw refuse('occurrence', `${start.time} comes twice in ${place} on that day. Choose the first or the second.`)
  const startsAt = start.occurrence === 'second' ? (second ?? first) : first
  if (startsAt <= now) throw refuse('time', 'This time has passed.')
  return startsAt
}

/** What to enter to get this moment again. */
export function describeStart(startsAt: number, timeZone: string): Start {
  const wallTime = wallTimeAt(startsAt, timeZone)
  const [first, second] = momentsOf(wallTime, timeZone)
  return second === undefined ? wallTime : { ...wallTime, occurrence: startsAt === first ? 'first' : 'second' }
}
