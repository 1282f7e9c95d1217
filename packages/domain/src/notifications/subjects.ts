import { z } from 'zod'
import type { NotificationKind } from './notification'

/** What a learner can choose not to be notified of. */
export const NotificationSubject = z.enum(['messages', 'calls', 'support', 'events', 'sheets'])
export type NotificationSubject = z.infer<typeof NotificationSubject>

/** The other kinds change a learner's standing, save them a wasted trip or need a coordinator, so they always arrive. */
export const subjectOf: Partial<Record<NotificationKind, NotificationSubject>> = {
  new_message: 'messages',
  missed_call: 'calls',
  support_reply: 'support',
  event_changed: 'events',
  sheet_decided: 'sheets',
}
