import { Refusal } from '@tandem/domain/common/refusal'
import { phaseOf, type LearnerEvent } from '@tandem/domain/events/event'
import type { Actor } from '../../lib/actor'
import { select, whereAnyKey } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { announceChange, coordinatorsRoom, userRoom } from '../../lib/live'
import { EventRow, RegistrationRow } from '../../models/event'
import { lockActiveLearner } from '../users/users'
import { toLearnerEvent } from './views'
import { getEvent, requireVisibleEvent } from './visible'

const announceTo = (learner: Actor, organiserId: string) =>
  announceChange([userRoom(learner.id), coordinatorsRoom(organiserId)], 'events')

export function registerForEvent(learner: Actor, eventId: string): Promise<LearnerEvent> {
  return transaction(async () => {
    await lockActiveLearner(learner.id, 'refusals.events.activeOnly')
    await EventRow.findByPk(eventId, { attributes: ['id'], lock: true })
    const event = await getEvent(learner, eventId)
    const phase = phaseOf(event)
    if (event.registered && phase !== 'cancelled') return event
    if (phase !== 'open') throw new Refusal('conflict', `refusals.events.closed.${phase}`)
    await RegistrationRow.create({ eventId, userId: learner.id })
    announceTo(learner, event.organiser.id)
    return getEvent(learner, eventId)
  })
}

export function cancelRegistration(learner: Actor, eventId: string): Promise<LearnerEvent> {
  return transaction(async () => {
    const event = await requireVisibleEvent(learner, eventId)
    if (await RegistrationRow.destroy({ where: { eventId, userId: learner.id } }))
      announceTo(learner, event.universityId)
    return toLearnerEvent(learner.id, event)
  })
}

/** Removes these learners from the events that start after `from`. The caller holds their locks. */
export async function freePlacesOf(userIds: string[], { from = Date.now() } = {}): Promise<void> {
  if (userIds.length === 0) return
  const places = await select<{ eventId: string; userId: string; universityId: string }>(
    `SELECT eventId, userId, universityId FROM registrations JOIN events ON events.id = eventId
     WHERE userId IN (:userIds) AND startsAt > :from`,
    { userIds, from },
  )
  const keys = places.map(({ eventId, userId }) => ({ eventId, userId }))
  for (const where of whereAnyKey(keys)) await RegistrationRow.destroy({ where })
  announceChange([...new Set(places.map(({ universityId }) => coordinatorsRoom(universityId)))], 'events')
}
