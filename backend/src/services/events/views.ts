import { offsetTextAt } from '@tandem/domain/common/zones'
import type { CommunityEvent, LearnerEvent } from '@tandem/domain/events/event'
import { toInstant } from '../../lib/time'
import { RegistrationRow, type EventRow } from '../../models/event'
import { loadUniversities } from '../universities/universities'

export async function toEvents(rows: EventRow[]): Promise<CommunityEvent[]> {
  if (rows.length === 0) return []
  const counts = await RegistrationRow.count({ where: { eventId: rows.map(({ id }) => id) }, group: ['eventId'] })
  const placesTaken = new Map(counts.map(({ eventId, count }) => [eventId, count]))
  const organisers = await loadUniversities(rows.map(({ universityId }) => universityId))
  return rows.map((row) => {
    const { universityId, startsAt, ...fields } = row.get({ plain: true })
    const { id, name, timeZone } = organisers.get(universityId)!
    return {
      ...fields,
      startsAt: toInstant(startsAt),
      placesTaken: placesTaken.get(row.id) ?? 0,
      organiser: { id, name, timeZone, utcOffset: offsetTextAt(startsAt, timeZone) },
    }
  })
}

export async function toLearnerEvents(learnerId: string, rows: EventRow[]): Promise<LearnerEvent[]> {
  const own = await RegistrationRow.findAll({
    where: { userId: learnerId, eventId: rows.map(({ id }) => id) },
    raw: true,
  })
  const registeredFor = new Set(own.map(({ eventId }) => eventId))
  return (await toEvents(rows)).map((event) => {
    const registered = registeredFor.has(event.id)
    // A link that anyone could read would make the capacity meaningless.
    return { ...event, registered, location: event.online && !registered ? null : event.location }
  })
}

export const toEvent = async (row: EventRow) => (await toEvents([row]))[0]!
export const toLearnerEvent = async (learnerId: string, row: EventRow) => (await toLearnerEvents(learnerId, [row]))[0]!
