import { z } from 'zod'
import { fault } from '../common/faults'

export const levels = ['A0', 'A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const
export const Level = z.enum(levels)
export type Level = z.infer<typeof Level>

export const LevelSource = z.enum(['beginner', 'self_assessed', 'tested'])
export type LevelSource = z.infer<typeof LevelSource>

export const skills = ['speaking', 'writing', 'listening', 'reading'] as const
export const Skill = z.enum(skills)
export type Skill = z.infer<typeof Skill>

export const modes = ['in_person', 'online', 'both'] as const
export const Mode = z.enum(modes)
export type Mode = z.infer<typeof Mode>

// prettier-ignore
export const interests = [
  'music', 'travel', 'films', 'cooking', 'sport', 'reading', 'games', 'hiking', 'art', 'photography',
  'history', 'science', 'politics', 'dance', 'fashion', 'animals', 'theatre', 'volunteering', 'coding', 'cycling',
] as const
export const Interest = z.enum(interests)
export type Interest = z.infer<typeof Interest>

export const weekdays = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const
export const dayParts = ['morning', 'afternoon', 'evening'] as const
export const SLOT_COUNT = weekdays.length * dayParts.length

export const Availability = z
  .array(z.literal([0, 1]))
  .length(SLOT_COUNT, fault({ key: 'rules.values.slots', facts: { slots: SLOT_COUNT } }))
  .describe('Index = day × 3 + part, with Monday 0. Parts are 07–12, 12–17 and 17–22 at the university.')
export type Availability = z.infer<typeof Availability>

/** Whether this engine knows the zone. Hermes on iOS does not know some real ones. */
export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}

export const TimeZone = z.string().trim().refine(isTimeZone, fault('rules.values.timeZone'))
