import { calendarDateAt } from '@tandem/domain/support/state'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { allUniversities, requireUniversity } from '../universities/universities'

export async function todayAt(universityId: string, now = Date.now()): Promise<string> {
  const university = await requireUniversity(universityId)
  return calendarDateAt(now, university.timeZone)
}

let lastLookedAt = Date.now()

/** Follow-ups fall due at each university's midnight, when nothing else would make an open inbox reload. */
export async function announceNewDays(now = Date.now()): Promise<void> {
  const universities = await allUniversities()
  const inNewDay = universities.filter(
    ({ timeZone }) => calendarDateAt(now, timeZone) !== calendarDateAt(lastLookedAt, timeZone),
  )
  lastLookedAt = now
  announceChange(
    inNewDay.map(({ id }) => coordinatorsRoom(id)),
    'support',
  )
}
