import { tandemMode, warningsOf } from '@tandem/domain/matching/rules'
import type { Fit, Member, SeatHolder } from '@tandem/domain/matching/schemas'
import { scoreOf, scorePartsOf } from '@tandem/domain/matching/score'
import { sharedHours, sharedSlots } from '@tandem/domain/profiles/shared-time'
import type { Actor } from '../../lib/actor'
import { toInstant } from '../../lib/time'
import { matchingMoment, type SeatId, type SeatState } from '../proposals/seat-states'
import { requireUniversity } from '../universities/universities'
import { loadUnseenIds, unseenSince } from '../users/last-seen'
import { loadNames } from '../users/users'
import { loadReportedLearners, reportedIdsSql } from './reported-learners'

/** A condition: a proposal that shows no warning, and so may be confirmed along with all the others. */
export function hasNoWarningSql(): string {
  const isClear = (learnerId: string) =>
    `${learnerId} NOT IN (${reportedIdsSql}) AND (SELECT lastSeenAt FROM users WHERE users.id = ${learnerId}) > ${unseenSince()}`
  return `(NOT hasWarning AND NOT wasKeptApart AND ${isClear('learnerAId')} AND ${isClear('learnerBId')})`
}

export const ownFirst = <One extends Member>(learners: One[]) => learners.sort((a, b) => +b.isOwn - +a.isOwn)

/** Shows these learners, and pairs of them, as one coordinator may see them. */
export async function loadMatchingViews(coordinator: Actor, learnerIds: string[]) {
  const names = await loadNames(learnerIds)
  const { timeZone } = await requireUniversity(coordinator.universityId)
  const reported = await loadReportedLearners(coordinator)
  const unseenIds = await loadUnseenIds(learnerIds)
  const at = matchingMoment()

  function member({ userId, language }: SeatId): Member {
    const { universityId, ...named } = names.get(userId)!
    return { ...named, language, isOwn: universityId === coordinator.universityId }
  }

  const holder = (state: SeatState): SeatHolder => ({
    ...member(state),
    level: state.target.level,
    isLevelSet: state.seat.isLevelSet,
    nativeLanguages: [...state.learner.nativeLanguages],
    fluentLanguages: [...(state.learner.fluentLanguages ?? [])],
    waitingSince: toInstant(state.waitingSince),
    isUnseen: unseenIds.has(state.userId),
  })

  /** For a pair that the rules allow. */
  const fit = (a: SeatState, b: SeatState): Fit => ({
    score: scoreOf(a.seat, b.seat),
    parts: scorePartsOf(a.seat, b.seat),
    mode: tandemMode(a.seat, b.seat)!,
    sharedInterests: a.learner.interests.filter((interest) => b.learner.interests.includes(interest)),
    sharedHours: sharedHours(a.seat, b.seat),
    sharedSlots: sharedSlots(a.seat, b.seat, timeZone, at),
    warnings: [
      ...reported.warningsOf([a, b]),
      ...warningsOf(a.seat, b.seat),
      ...([a, b].some(({ userId }) => unseenIds.has(userId)) ? ['unseen' as const] : []),
    ],
    reportedIds: reported.ownIn([a, b]),
  })

  return { member, holder, fit }
}
