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

const timePart = (quarters: number) => partByQuarters[quarters]!

const levelPart = (difference: number) => partByLevels[difference + WIDEST_GAP]!

/** `listed` counts both learners' interests, so a shared one counts twice. */
const interestsPart = (shared: number, listed: number) => scoreWeights.interests * (shared / (listed - shared || 1))

function sharedInterests(a: Seat, b: Seat): number {
  const ofApp = countBits(a.interestBits & b.interestBits)
  return a.otherInterests.length === 0 ? ofApp : ofApp + countCommon(a.otherInterests, b.otherInterests)
}

function countCommon(a: readonly string[], b: readonly string[]): number {
  let count = 0
  for (const tag of a) if (b.includes(tag)) count++
  return count
}

const toPoints = (score: number) => (score * FULL_POINTS + 0.5) | 0

/** A score in points, for a caller that has already counted what the two share. */
export const pointsFrom = (quarters: number, shared: number, listed: number, levelDifference: number): number =>
  toPoints(interestsPart(shared, listed) + levelPart(levelDifference) + timePart(quarters))

/** The pair's score in points, whether or not the rules allow the pair. */
export const pointsOf = (a: Seat, b: Seat): number =>
  pointsFrom(sharedQuarters(a, b), sharedInterests(a, b), a.interestCount + b.interestCount, a.levelRank - b.levelRank)

/** The pair's score, from 0 to 1. */
export const scoreOf = (a: Seat, b: Seat): number => pointsOf(a, b) / FULL_POINTS

export const reachesThreshold = (a: Seat, b: Seat): boolean => pointsOf(a, b) >= THRESHOLD_POINTS

export const ScoreParts = z
  .object({ time: z.number(), interests: z.number(), level: z.number() })
  .describe('What each part adds to the score: at most 0.5, 0.3 and 0.2.')
export type ScoreParts = z.infer<typeof ScoreParts>

export function scorePartsOf(a: Seat, b: Seat): ScoreParts {
  const rounded = (part: number) => toPoints(part) / FULL_POINTS
  return {
    time: rounded(timePart(sharedQuarters(a, b))),
    interests: rounded(interestsPart(sharedInterests(a, b), a.interestCount + b.interestCount)),
    level: rounded(levelPart(a.levelRank - b.levelRank)),
  }
}
