import { calendarDateAt } from '@tandem/domain/support/state'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { UniversityRow } from '../../models/university'

export async function todayAt(universityId: string, now = Date.now()): Promise<string> {
  const university = await UniversityRow.findByPk(universityId, { attributes: ['timeZone'], rejectOnEmpty: true })
  return calendarDateAt(now, university.timeZone)
}

let lastLookedAt = Date.now()

/** Follow-ups fall due at each university's midnight, when nothing else would make an open inbox reload. */
export async function announceNewDays(now = Date.now()): Promise<void> {
  const universities = await UniversityRow.findAll({ attributes: ['id', 'timeZone'] })
  const inNewDay = universities.filter(
    ({ timeZone }) => calendarDateAt(now, timeZone) !== calendarDateAt(lastLookedAt, timeZone),
  )
  lastLookedAt = now
  announceChange(
    inNewDay.map(({ id }) => coordinatorsRoom(id)),
    'support',
  )
}
