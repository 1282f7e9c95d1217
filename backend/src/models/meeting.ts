import type { MeetingStatus } from '@tandem/domain/meetings/meeting'
import { column, defineTable } from '../lib/database/table'

export const MeetingRow = defineTable('meetings', {
  id: column.text().key(),
  tandemId: column.text(),
  status: column.text<MeetingStatus>(),
  startsAt: column.instant(),
  minutes: column.number(),
  /** Null for a video call. */
  place: column.text().nullable(),
  /** Who proposed the present time and place. */
  proposerId: column.text(),
  revision: column.number(),
  /** The revision that set the present time and place. */
  planRevision: column.number(),
  /** For an agreed meeting: when to remind the two, and after that when to ask whether it took place. */
  noticeDueAt: column.instant().nullable(),
  /** Null until that learner has said how long it lasted. 0 if it did not take place. */
  minutesSaidByA: column.number().nullable(),
  minutesSaidByB: column.number().nullable(),
})
export type MeetingRow = InstanceType<typeof MeetingRow>
