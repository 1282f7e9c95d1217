import { mergeOrReplace, type Edit } from '@tandem/domain/common/edit'
import { Refusal } from '@tandem/domain/common/refusal'
import { EventFields, isAhead, type CommunityEvent } from '@tandem/domain/events/event'
import { describeStart, resolveStart } from '@tandem/domain/events/schedule'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { EventRow, RegistrationRow } from '../../models/event'
import { UserRow } from '../../models/user'
import { notifyEach } from '../notifications/notifier'
import { requireUniversity } from '../universities/universities'
import { requireOwnEvent } from './organised'
import { toEvent } from './views'

async function toColumns({ universityId }: Actor, fields: EventFields) {
  const { title, description, online, location, capacity } = fields
  const startsAt = resolveStart(fields, (await requireUniversity(universityId)).timeZone)
  return { universityId, title, description, startsAt, online, location: location || null, capacity }
}

async function toFields(event: EventRow) {
  const { title, description, online, location, capacity } = event
  const start = describeStart(event.startsAt, (await requireUniversity(event.universityId)).timeZone)
  return { title, description, occurrence: null, ...start, online, location: location ?? '', capacity }
}

async function lockRegistrants(eventId: string): Promise<string[]> {
  return (await RegistrationRow.findAll({ where: { eventId }, lock: true, raw: true })).map(({ userId }) => userId)
}

function requireAhead(event: EventRow): void {
  if (!isAhead(event))
    throw new Refusal('conflict', `refusals.events.closed.${event.status === 'cancelled' ? 'cancelled' : 'started'}`)
}

/** No edit may take away a place that someone has. */
async function requirePlacesFor(registrantIds: string[], { capacity, online, universityId }: EventRow): Promise<void> {
  if (capacity < registrantIds.length) {
    const facts = { registered: registrantIds.length }
    throw new Refusal('invalid', { key: 'refusals.events.placesTaken', facts }, { field: 'capacity' })
  }
  if (!online && (await UserRow.count({ where: { id: registrantIds, universityId: { [Op.ne]: universityId } } }))) {
    throw new Refusal('invalid', 'refusals.events.staysOnline', { field: 'online' })
  }
}

async function announce(event: EventRow, registrantIds: string[], kind?: 'event_changed' | 'event_cancelled') {
  const payload = { eventId: event.id, title: event.title }
  if (kind) await notifyEach(registrantIds.map((userId) => ({ userId, kind, payload })))
  announceChange([coordinatorsRoom(event.universityId), ...registrantIds.map(userRoom)], 'events')
}

export function createEvent(coordinator: Actor, fields: EventFields): Promise<CommunityEvent> {
  return transaction(async () => {
    const event = await EventRow.create(await toColumns(coordinator, fields))
    await announce(event, [])
    return toEvent(event)
  })
}

export function editEvent(coordinator: Actor, eventId: string, edit: Edit<EventFields>): Promise<CommunityEvent> {
  return transaction(async () => {
    const event = await requireOwnEvent(coordinator, eventId, { lock: true })
    requireAhead(event)
    const registrantIds = await lockRegistrants(eventId)
    const fields = mergeOrReplace(EventFields, await toFields(event), edit)
    event.set(await toColumns(coordinator, fields))
    await requirePlacesFor(registrantIds, event)
    const hasMoved = event.changed('startsAt') || event.changed('location') || event.changed('online')
    await event.save()
    await announce(event, registrantIds, hasMoved ? 'event_changed' : undefined)
    return toEvent(event)
  })
}

export function cancelEvent(coordinator: Actor, eventId: string): Promise<CommunityEvent> {
  return transaction(async () => {
    const event = await requireOwnEvent(coordinator, eventId, { lock: true })
    if (event.status === 'scheduled') {
      requireAhead(event)
      await event.update({ status: 'cancelled' })
      await announce(event, await lockRegistrants(eventId), 'event_cancelled')
    }
    return toEvent(event)
  })
}
