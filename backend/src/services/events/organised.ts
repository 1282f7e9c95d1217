import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { EventPeriod } from '@tandem/domain/events/contract'
import {
  LISTED_AFTER_START_MS,
  type CommunityEvent,
  type OrganisedEvent,
  type Registrant,
} from '@tandem/domain/events/event'
import { describeStart } from '@tandem/domain/events/schedule'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { EventRow, RegistrationRow } from '../../models/event'
import { toEvent, toEvents } from './views'
import { eventNotFound } from './visible'

export async function requireOwnEvent({ universityId }: Actor, id: string, { lock = false } = {}): Promise<EventRow> {
  const event = await EventRow.findOne({ where: { id, universityId }, lock })
  if (!event) throw eventNotFound()
  return event
}

export async function getOrganisedEvent(coordinator: Actor, id: string): Promise<OrganisedEvent> {
  const row = await requireOwnEvent(coordinator, id)
  const event = await toEvent(row)
  return { ...event, start: describeStart(row.startsAt, event.organiser.timeZone) }
}

export async function listOrganisedEvents(
  { universityId }: Actor,
  request: PageRequest & { period: EventPeriod },
): Promise<Page<CommunityEvent>> {
  const [side, direction] = request.period === 'upcoming' ? ([Op.gt, 'ASC'] as const) : ([Op.lte, 'DESC'] as const)
  const page = await findPage(
    EventRow,
    {
      where: { universityId, startsAt: { [side]: Date.now() - LISTED_AFTER_START_MS } },
      order: orderBy(direction, 'startsAt', 'id'),
    },
    request,
  )
  return { ...page, items: await toEvents(page.items) }
}

export async function listRegistrants(
  coordinator: Actor,
  { eventId, ...request }: PageRequest & { eventId: string },
): Promise<Page<Registrant>> {
  await requireOwnEvent(coordinator, eventId)
  const page = await findPage(
    RegistrationRow,
    { where: { eventId }, order: orderBy('ASC', 'createdAt', 'userId') },
    request,
  )
  if (page.items.length === 0) return { ...page, items: [] }
  const people = byId(
    await select<Omit<Registrant, 'registeredAt'>>(
      `SELECT users.id, displayName, name AS universityName, CASE WHEN universityId = :own THEN email END AS email
       FROM users JOIN universities ON universities.id = universityId WHERE users.id IN (:ids)`,
      { own: coordinator.universityId, ids: page.items.map(({ userId }) => userId) },
    ),
  )
  const items = page.items.map(({ userId, createdAt }) => ({
    ...people.get(userId)!,
    registeredAt: toInstant(createdAt),
  }))
  return { ...page, items }
}
