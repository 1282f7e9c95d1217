import type { Profile, Target } from '@tandem/domain/profiles/profile'
import { groupBy } from '../../lib/collections'
import { toInstant } from '../../lib/time'
import { ProfileRow, SeatRow } from '../../models/profile'

function toTarget(seat: SeatRow): Target {
  const { userId, universityId, position, testedAt, waitingSince, ...target } = seat.get({ plain: true })
  return { ...target, testedAt: toInstant(testedAt), waitingSince: toInstant(waitingSince) }
}

/** By learner id. Coordinators and deleted accounts have none. */
export async function loadProfiles(userIds: string[]): Promise<Map<string, Profile>> {
  const where = { userId: userIds }
  const seats = groupBy(await SeatRow.findAll({ where, order: ['position'] }), (seat) => seat.userId)
  const profiles = (await ProfileRow.findAll({ where })).map((row) => row.get({ plain: true }))
  return new Map(
    profiles.map(({ userId, ...profile }) => [
      userId,
      { ...profile, targets: (seats.get(userId) ?? []).map(toTarget) },
    ]),
  )
}
