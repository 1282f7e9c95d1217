import { z } from 'zod'
import { countBits } from '../common/bits'
import { MINUTE_MS } from '../common/values'
import { utcOffsetAt } from '../common/zones'
import { type Availability, dayParts, SLOT_COUNT, weekdays } from './traits'

export const SLOT_HOURS = 5

// Time is counted in quarters of an hour from Monday 00:00, since every zone's offset is a whole number of them.
const HOUR = 4
const DAY = 24 * HOUR
const WEEK = 7 * DAY
export const SLOT_QUARTERS = SLOT_HOURS * HOUR
const MORNING = 7 * HOUR

const slotIndexes = Array.from({ length: SLOT_COUNT }, (_, slot) => slot)
const startOfSlot = (slot: number) =>
  Math.floor(slot / dayParts.length) * DAY + MORNING + (slot % dayParts.length) * SLOT_QUARTERS
const withinWeek = (quarter: number) => ((quarter % WEEK) + WEEK) % WEEK

/** A week grid, pinned to real time. */
export interface FreeTime {
  /** Bit i is set when slot i is free. */
  readonly freeSlots: number
  /** Quarters of an hour ahead of UTC. */
  readonly utcOffset: number
}

// Asking Intl is slow, and a whole cohort asks about the same moment.
const lastOffsets = new Map<string, { time: number; offset: number }>()

function utcOffsetOf(timeZone: string, at: Date): number {
  const last = lastOffsets.get(timeZone)
  if (last?.time === at.getTime()) return last.offset
  const offset = Math.round(utcOffsetAt(at.getTime(), timeZone) / (15 * MINUTE_MS)) | 0
  lastOffsets.set(timeZone, { time: at.getTime(), offset })
  return offset
}

export function freeTimeOf(availability: Availability, timeZone: string, at: Date): FreeTime {
  let freeSlots = 0
  for (let slot = 0; slot < SLOT_COUNT; slot++) freeSlots |= availability[slot]! << slot
  return { freeSlots, utcOffset: utcOffsetOf(timeZone, at) }
}

export function isFreeAt(availability: Availability, timeZone: string, at: Date): boolean {
  // 1 January 1970 was a Thursday.
  const quarter = withinWeek(at.getTime() / (15 * MINUTE_MS) + 3 * DAY + utcOffsetOf(timeZone, at))
  return availability.some((free, slot) => free && withinWeek(quarter - startOfSlot(slot)) < SLOT_QUARTERS)
}

/** Each of `slots` in one grid overlaps the slot `turn` places later in the other grid by `quarters`. */
interface Overlap {
  slots: number
  turn: number
  quarters: number
}

/** How two grids overlap when the second one's clock is `lead` quarters ahead. There are at most four ways. */
function findOverlaps(lead: number): Overlap[] {
  const overlaps: Overlap[] = []
  for (const own of slotIndexes) {
    for (const other of slotIndexes) {
      const apart = withinWeek(startOfSlot(other) - lead - startOfSlot(own))
      const quarters = SLOT_QUARTERS - Math.min(apart, WEEK - apart)
      if (quarters <= 0) continue
      const turn = (other - own + SLOT_COUNT) % SLOT_COUNT
      const known = overlaps.find((overlap) => overlap.turn === turn && overlap.quarters === quarters)
      if (known) known.slots |= 1 << own
      else overlaps.push({ slots: 1 << own, turn, quarters })
    }
  }
  return overlaps
}

const overlapsByLead = Array.from<Overlap[] | undefined>({ length: WEEK })

/** Quarters of an hour a week in which both are free. A matching run calls this millions of times. */
export function sharedQuarters(a: FreeTime, b: FreeTime): number {
  const lead = b.utcOffset - a.utcOffset
  if (lead === 0) return countBits(a.freeSlots & b.freeSlots) * SLOT_QUARTERS
  const overlaps = (overlapsByLead[lead + WEEK / 2] ??= findOverlaps(lead))
  let shared = 0
  for (let i = 0; i < overlaps.length; i++) {
    const { slots, turn, quarters } = overlaps[i]!
    const turned = (b.freeSlots >> turn) | (b.freeSlots << (SLOT_COUNT - turn))
    shared += quarters * countBits(a.freeSlots & slots & turned)
  }
  return shared
}

/** Real hours a week in which both are free. */
export const sharedHours = (a: FreeTime, b: FreeTime): number => sharedQuarters(a, b) / HOUR

/** For each quarter of the viewer's week, 1 if both are free. */
function sharedWeek(a: FreeTime, b: FreeTime, viewerZone: string, at: Date): Uint8Array {
  const viewerOffset = utcOffsetOf(viewerZone, at)
  const freePeople = new Uint8Array(WEEK)
  for (const { freeSlots, utcOffset } of [a, b]) {
    for (const slot of slotIndexes.filter((slot) => freeSlots & (1 << slot))) {
      const start = startOfSlot(slot) - utcOffset + viewerOffset
      for (let quarter = start; quarter < start + SLOT_QUARTERS; quarter++) freePeople[withinWeek(quarter)]!++
    }
  }
  return freePeople.map((count) => Number(count === 2))
}

/** The slots of the viewer's week grid that hold any shared time. The viewer's night is in no slot. */
export function sharedSlots(a: FreeTime, b: FreeTime, viewerZone: string, at: Date): Availability {
  const shared = sharedWeek(a, b, viewerZone, at)
  return slotIndexes
    .map(startOfSlot)
    .map((start) => (shared.subarray(start, start + SLOT_QUARTERS).includes(1) ? 1 : 0))
}

export const TimeRange = z.object({
  day: z.enum(weekdays).describe('The day on which the range starts. It may end after midnight.'),
  from: z.string().describe('Such as 17:00.'),
  to: z.string(),
})
export type TimeRange = z.infer<typeof TimeRange>

const twoDigits = (value: number) => String(value).padStart(2, '0')
const clockTime = (quarter: number) =>
  `${twoDigits(Math.floor((quarter % DAY) / HOUR))}:${twoDigits((quarter % HOUR) * 15)}`

/** The shared time on the viewer's clock, from Monday on, with neighbouring slots joined. */
export function sharedRanges(a: FreeTime, b: FreeTime, viewerZone: string, at: Date): TimeRange[] {
  const shared = sharedWeek(a, b, viewerZone, at)
  const ranges: TimeRange[] = []
  for (let start = 0; start < WEEK; start++) {
    if (!shared[start] || shared[withinWeek(start - 1)]) continue
    let end = start
    while (shared[withinWeek(end)]) end++
    ranges.push({ day: weekdays[Math.floor(start / DAY)]!, from: clockTime(start), to: clockTime(end) })
  }
  return ranges
}
