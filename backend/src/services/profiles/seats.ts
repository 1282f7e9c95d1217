import { Refusal } from '@tandem/domain/common/refusal'
import type { Level, LevelSource } from '@tandem/domain/profiles/traits'
import { execute } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { SeatRow } from '../../models/profile'
import { recheckProposalsOf } from '../proposals/recheck'
import { lockUsers } from '../users/users'

/** Follows every change to learners' status, profiles or tandems: works out which seats are open, and tells the apps. */
export async function updateSeatsAndProposals(learners: { id: string; universityId: string }[]): Promise<void> {
  if (learners.length === 0) return
  const userIds = learners.map(({ id }) => id)
  await execute(
    `UPDATE seats SET waitingSince = CASE
       WHEN looking AND tandemId IS NULL AND (SELECT status FROM users WHERE users.id = seats.userId) = 'active'
       THEN COALESCE(waitingSince, :now) END
     WHERE userId IN (:userIds)`,
    { userIds, now: Date.now() },
  )
  await recheckProposalsOf(userIds)
  announceChange(userIds.map(userRoom), 'me', 'matching', 'support')
  announceChange(
    learners.map(({ universityId }) => coordinatorsRoom(universityId)),
    'learners',
    'matching',
    'support',
  )
}

export async function requireSeat(userId: string, language: string): Promise<SeatRow> {
  const seat = await SeatRow.findOne({ where: { userId, language } })
  if (!seat) throw new Refusal('not_found', { key: 'refusals.profile.notLearning', facts: { language } })
  return seat
}

interface Placement {
  level: Level
  levelSource: LevelSource
  testScore?: number
}

export function recordLevel(
  userId: string,
  language: string,
  { level, levelSource, testScore }: Placement,
): Promise<void> {
  return transaction(async () => {
    const learners = await lockUsers([userId])
    const seat = await requireSeat(userId, language)
    await seat.update({
      level,
      levelSource,
      testScore: testScore ?? null,
      testedAt: levelSource === 'tested' ? Date.now() : null,
    })
    await updateSeatsAndProposals(learners)
  })
}

export const chooseLevel = (userId: string, language: string, level: Level) =>
  recordLevel(userId, language, { level, levelSource: level === 'A0' ? 'beginner' : 'self_assessed' })

export function setLooking(userIds: string[], looking: boolean, language?: string): Promise<void> {
  return transaction(async () => {
    const learners = await lockUsers(userIds)
    await SeatRow.update(
      { looking, askToLookAgain: false },
      { where: { userId: userIds, ...(language && { language }) } },
    )
    await updateSeatsAndProposals(learners)
  })
}
