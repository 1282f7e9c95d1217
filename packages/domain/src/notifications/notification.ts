import { z } from 'zod'
import { Id, Instant } from '../common/values'
import { NotifiedAction } from '../reports/steps'

const AboutTandem = z.object({ tandemId: Id })
const AboutMeeting = AboutTandem.extend({ meetingId: Id, startsAt: Instant })
const AboutEvent = z.object({ eventId: Id, title: z.string() })
const AboutReport = z.object({ reportId: Id })

// Payloads hold no names and no message text, so that deleting an account leaves nothing behind in them.
const notificationPayloads = {
  new_message: AboutTandem,
  missed_call: AboutTandem,
  tandem_started: AboutTandem,
  tandem_ended: AboutTandem,
  partner_request: z.object({}),
  meeting_reminder: AboutMeeting,
  meeting_question: AboutMeeting,
  support_reply: z.object({}),
  support_urgent: z.object({ learnerId: Id }),
  application_decided: z.object({
    status: z.enum(['active', 'rejected', 'suspended']),
    reinstated: z.boolean().optional().describe('A suspension was lifted.'),
  }),
  event_cancelled: AboutEvent,
  event_changed: AboutEvent,
  sheet_decided: z.object({ sheetId: Id, title: z.string(), approved: z.boolean() }),
  report_filed: AboutReport,
  report_escalated: AboutReport,
  report_step: AboutReport.extend({ action: NotifiedAction }),
  report_closed: AboutReport,
}
export type NotificationKind = keyof typeof notificationPayloads
export type NotificationPayload<Kind extends NotificationKind> = z.infer<(typeof notificationPayloads)[Kind]>
export const NotificationKind = z.enum(Object.keys(notificationPayloads) as [NotificationKind])

const NotificationBase = z.object({ id: Id, createdAt: Instant, read: z.boolean() })

export type Notification = {
  [Kind in NotificationKind]: z.infer<typeof NotificationBase> & { kind: Kind; payload: NotificationPayload<Kind> }
}[NotificationKind]

export const Notification = z.union(
  Object.entries(notificationPayloads).map(([kind, payload]) =>
    NotificationBase.extend({ kind: z.literal(kind), payload }),
  ),
) as unknown as z.ZodType<Notification>
