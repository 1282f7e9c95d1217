import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz'
import { DAY_MS } from './values'

// Asking Intl is slow, and every list of events asks about the same moments.
const knownOffsets = new Map<string, string>()
const MOST_KNOWN = 10_000

/** Such as "+02:00". It can stand for the zone in all of these functions, which then need no Intl. */
export function offsetTextAt(at: number, timeZone: string): string {
  const key = `${at} ${timeZone}`
  if (knownOffsets.size === MOST_KNOWN) knownOffsets.clear()
  if (!knownOffsets.has(key)) knownOffsets.set(key, formatInTimeZone(at, timeZone, 'xxx'))
  return knownOffsets.get(key)!
}

/** Milliseconds by which a zone's clocks are ahead of UTC at that moment. */
export function utcOffsetAt(at: number, timeZone: string): number {
  // Given a zone's name, getTimezoneOffset reads the date as wall time, which is wrong around a clock change.
  return getTimezoneOffset(offsetTextAt(at, timeZone))
}

/** What a calendar and a clock show: "2027-03-28" and "18:00". */
export interface WallTime {
  date: string
  time: string
}

/** Formatting in the zone directly would be an hour out where the device's own clocks skip that time. */
export function wallTimeAt(at: number, timeZone: string): WallTime {
  const shown = new Date(at + utcOffsetAt(at, timeZone)).toISOString()
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) }
}

/** The moments at which a zone's clocks show this time, earliest first: none when they skip it, two when they go back. */
export function momentsOf({ date, time }: WallTime, timeZone: string): number[] {
  const asIfUtc = Date.parse(`${date}T${time}:00Z`)
  if (Number.isNaN(asIfUtc)) return []
  const offsets = new Set([asIfUtc - DAY_MS, asIfUtc + DAY_MS].map((at) => utcOffsetAt(at, timeZone)))
  return [...offsets].filter((offset) => utcOffsetAt(asIfUtc - offset, timeZone) === offset).map((it) => asIfUtc - it)
}

/** "Buenos Aires", for America/Argentina/Buenos_Aires. */
export const zoneName = (timeZone: string) => timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
