import { DAY_MS } from '../common/values'
import { type FreeTime, freeTimeOf } from '../profiles/shared-time'
import { type Availability, interests, type Level, levels, type LevelSource, type Mode } from '../profiles/traits'
import { teachableBy } from './teachable'

/** A run serves seats that have waited this long before it looks at scores. */
export const LONG_WAIT_DAYS = 14
/** A learner who has not opened the app for this long is no long waiter, and their proposal carries a warning. */
export const UNSEEN_DAYS = 60

export interface MatchUniversity {
  id: string
  timeZone: string
  isPartner: boolean
}

/** What matching needs to know of a learner, whatever the language. */
export interface MatchLearner {
  id: string
  nativeLanguages: readonly string[]
  fluentLanguages?: readonly string[]
  acceptsFluent?: boolean
  /** Without repeats. */
  interests: readonly string[]
  availability: Availability
  mode: Mode
}

export interface MatchTarget {
  language: string
  level: Level
  /** Null while the learner has set no level, which then counts as A0. */
  levelSource?: LevelSource | null
  /** An ISO date or instant, or milliseconds since 1970. Without it the seat is no long waiter. */
  waitingSince?: string | number | null
}

/** One learner's one target language, packed so that scoring a pair takes a few machine operations. */
export interface Seat extends FreeTime {
  /** A0 is 0 and C2 is 6. */
  readonly levelRank: number
  readonly isLevelSet: boolean
  readonly isLongWaiter: boolean
  readonly interestCount: number
  /** Bit i is set for the app's interest i. */
  readonly interestBits: number
  /** Tags outside the app's list, which a cohort file may hold. */
  readonly otherInterests: readonly string[]
  readonly learnerId: string
  readonly language: string
  /** The native languages, under every code that they go by. */
  readonly teaches: readonly string[]
  /** The same for the fluent languages. */
  readonly fluentIn: readonly string[]
  readonly acceptsFluent: boolean
  readonly mode: Mode
  readonly universityId: string
  readonly atPartnerUniversity: boolean
}

const bitOfInterest = new Map<string, number>(interests.map((interest, index) => [interest, 1 << index]))
const NONE: readonly string[] = []

/** Unlike a native language, a fluent one may also be one that the learner learns. */
export const fluentlyTeachable = (languages: readonly string[] | undefined, learning: string) =>
  languages?.length
    ? teachableBy(
        languages.filter((language) => language !== learning),
        learning,
      )
    : NONE

export function hasWaitedLong(since: MatchTarget['waitingSince'], at: Date): boolean {
  if (since === undefined || since === null) return false
  return at.getTime() - new Date(since).getTime() >= LONG_WAIT_DAYS * DAY_MS
}

/** `at` is the moment of the run, which fixes the university's offset from UTC and the length of the wait. */
export function seatOf(learner: MatchLearner, target: MatchTarget, university: MatchUniversity, at: Date): Seat {
  const { freeSlots, utcOffset } = freeTimeOf(learner.availability, university.timeZone, at)
  let interestBits = 0
  let otherInterests = NONE
  for (const tag of learner.interests) {
    const bit = bitOfInterest.get(tag)
    if (bit) interestBits |= bit
    else otherInterests = [...otherInterests, tag]
  }
  return {
    freeSlots,
    utcOffset,
    levelRank: levels.indexOf(target.level),
    isLevelSet: target.levelSource !== null,
    isLongWaiter: hasWaitedLong(target.waitingSince, at),
    interestCount: learner.interests.length,
    interestBits,
    otherInterests,
    learnerId: learner.id,
    language: target.language,
    teaches: teachableBy(learner.nativeLanguages, target.language),
    fluentIn: fluentlyTeachable(learner.fluentLanguages, target.language),
    acceptsFluent: learner.acceptsFluent ?? false,
    mode: learner.mode,
    universityId: university.id,
    atPartnerUniversity: university.isPartner,
  }
}
