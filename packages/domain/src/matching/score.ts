import { z } from 'zod'
import { countBits } from '../common/bits'
import { sharedQuarters, SLOT_QUARTERS } from '../profiles/shared-time'
import { levels, SLOT_COUNT } from '../profiles/traits'
import type { Seat } from './seat'

/** The most that each part adds to a score. */
export const scoreWeights = { time: 0.5, interests: 0.3, level: 0.2 } as const

/** A run proposes no pair below this score. */
export const SCORE_THRESHOLD = 0.3

/** Scores are rounded to millionths, called points, so that sums and comparisons are exact. */
export const FULL_POINTS = 1_000_000
export const THRESHOLD_POINTS = Math.round(SCORE_THRESHOLD * FULL_POINTS)

const AMPLE_SLOTS = 3
const WIDEST_GAP = levels.length - 1

// A run scores millions of pairs. Looking parts up, and rounding without Math.round, avoids branches and is far faster.
const tabulate = (length: number, partOf: (index: number) => number) =>
  Float64Array.from({ length }, (_, index) => partOf(index))

const partByQuarters = tabulate(
  SLOT_COUNT * SLOT_QUARTERS + 1,
  (quarters) => scoreWeights.time * Math.min(quarters / SLOT_QUARTERS / AMPLE_SLOTS, 1),
)
const partByLevels = tabulate(
  2 * WIDEST_GAP + 1,
  (difference) => scoreWeights.level * (1 - Math.abs(difference - WIDEST_GAP) / WIDEST_GAP),
)

const timePart = (a: Seat, b: Seat) => partByQuarters[sharedQuarters(a, b)]!

const levelPart = (a: Seat, b: Seat) => partByLevels[a.levelRank - b.levelRank + WIDEST_GAP]!

/** `listed` counts both learners' interests, so a shared one counts twice. */
const partByInterests = (shared: number, listed: number) => scoreWeights.interests * (shared / (listed - shared || 1))

function interestsPart(a: Seat, b: Seat): number {
  let shared = countBits(a.interestBits & b.interestBits)
  if (a.otherInterests.length > 0) shared += countCommon(a.otherInterests, b.otherInterests)
  return partByInterests(shared, a.interestCount + b.interestCount)
}

function countCommon(a: readonly string[], b: readonly string[]): number {
  let count = 0
  for (const tag of a) if (b.includes(tag)) count++
  return count
}

const toPoints = (score: number) => (score * FULL_POINTS + 0.5) | 0

/** The pair's score in points, whether or not the rules allow the pair. It may be 0 for any score below `needed`. */
export function pointsOf(a: Seat, b: Seat, needed = 0): number {
  const withoutTime = interestsPart(a, b) + levelPart(a, b)
  if (toPoints(withoutTime + scoreWeights.time) < needed) return 0
  return toPoints(withoutTime + timePart(a, b))
}

/** The same score, for a caller that has already counted what the two share. */
export const pointsFrom = (quarters: number, sharedInterests: number, listedInterests: number, levelGap: number) =>
  toPoints(
    partByInterests(sharedInterests, listedInterests) +
      partByLevels[levelGap + WIDEST_GAP]! +
      partByQuarters[quarters]!,
  )

/** The pair's score, from 0 to 1. */
export const scoreOf = (a: Seat, b: Seat): number => pointsOf(a, b) / FULL_POINTS

export const reachesThreshold = (a: Seat, b: Seat): boolean => pointsOf(a, b) >= THRESHOLD_POINTS

export const ScoreParts = z
  .object({ time: z.number(), interests: z.number(), level: z.number() })
  .describe('What each part adds to the score: at most 0.5, 0.3 and 0.2.')
export type ScoreParts = z.infer<typeof ScoreParts>

export function scorePartsOf(a: Seat, b: Seat): ScoreParts {
  const rounded = (part: typeof timePart) => toPoints(part(a, b)) / FULL_POINTS
  return { time: rounded(timePart), interests: rounded(interestsPart), level: rounded(levelPart) }
}
