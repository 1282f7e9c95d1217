import { dayParts, weekdays, type Availability } from '@tandem/domain/profiles/traits'

export const slots = weekdays.flatMap((day, dayIndex) =>
  dayParts.map((part, partIndex) => ({ day, part, index: dayIndex * dayParts.length + partIndex })),
)
export type Slot = (typeof slots)[number]

export const isWeekend = ({ day }: Slot) => day === 'saturday' || day === 'sunday'

export const allFree = (week: Availability, inGroup: (slot: Slot) => boolean) =>
  slots.every((slot) => !inGroup(slot) || week[slot.index] === 1)

/** Fills a group of slots, or empties it if it was full. */
export function toggleSlots(week: Availability, inGroup: (slot: Slot) => boolean): Availability {
  const value = allFree(week, inGroup) ? 0 : 1
  return slots.map((slot) => (inGroup(slot) ? value : (week[slot.index] ?? 0)))
}

/** A week's headings grow with the system's text size only as far as their cells hold them. */
export const GRID_TEXT_SCALE = 1.2
