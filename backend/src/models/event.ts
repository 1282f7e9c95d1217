import type { EventStatus } from '@tandem/domain/events/event'
import { column, defineTable } from '../lib/database/table'

export const EventRow = defineTable('events', {
  id: column.id(),
  universityId: column.text(),
  title: column.text(),
  description: column.text(),
  startsAt: column.instant(),
  online: column.flag(),
  location: column.text().nullable(),
  capacity: column.number(),
  status: column.text<EventStatus>().default('scheduled'),
})
export type EventRow = InstanceType<typeof EventRow>

/** One is added only under its event's row lock, which is what keeps their number within the capacity. */
export const RegistrationRow = defineTable('registrations', {
  eventId: column.text().key(),
  userId: column.text().key(),
  createdAt: column.createdAt(),
})
