import { z } from 'zod'
import { countBits } from '../common/bits'
import { sharedHours, SLOT_HOURS } from '../profiles/shared-time'
import { levels } from '../profiles/traits'
import type { Seat } from './seat'

/** The most that each part adds to a score. */
export const scoreWeights = { time: 0.5, interests: 0.3, level: 0.2 } as const

/** A run proposes no pair below this score. */
export const SCORE_THRESHOLD = 0.3

/** Scores are rounded to millionths, called points, so that sums and comparisons are exact. */
export const FULL_POINTS = 1_000_000
export const THRESHOLD_POINTS = Math.round(SCORE_THRESHOLD * FULL_POINTS)

const AMPLE_HOURS = 3 * SLOT_HOURS
const WIDEST_LEVEL_GAP = levels.length - 1

const timePart = (a: Seat, b: Seat) => scoreWeights.time * Math.min(sharedHours(a, b) / AMPLE_HOURS, 1)

function interestsPart(a: Seat, b: Seat): number {
  let shared = countBits(a.interestBits & b.interestBits)
  if (a.otherInterests.length > 0) shared += a.otherInterests.filter((tag) => b.otherInterests.includes(tag)).length
  return scoreWeights.interests * (shared / Math.max(a.interestCount + b.interestCount - shared, 1))
}

const levelPart = (a: Seat, b: Seat) =>
  scoreWeights.level * (1 - Math.abs(a.levelRank - b.levelRank) / WIDEST_LEVEL_GAP)

const toPoints = (score: number) => Math.round(score * FULL_POINTS)

/** The pair's score in points, whether or not the rules allow the pair. */
export function pointsOf(a: Seat, b: Seat): number {
  return toPoints(timePart(a, b) + interestsPart(a, b) + levelPart(a, b))
}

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
