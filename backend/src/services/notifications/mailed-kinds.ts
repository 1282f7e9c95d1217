import { zoneName } from '@tandem/domain/common/zones'
import type { MailCategory } from '@tandem/domain/mail/contract'
import type { NotificationKind, NotificationPayload } from '@tandem/domain/notifications/notification'
import type { Phrase, PhraseKey } from '@tandem/i18n/phrase'
import { EventRow } from '../../models/event'
import { MeetingRow } from '../../models/meeting'
import type { UserRow } from '../../models/user'

/** What is true when the mail goes, which may be hours after its cause. */
export interface MailContext {
  reader: UserRow
  timeZone: string
  /** The reader's language in a tandem. An ended one has no partner, so that nothing crosses a block. */
  tandem(tandemId: string): Promise<{ language: string; partnerName?: string }>
}

export interface NoticeMail {
  subject: Phrase
  text: Phrase
  button: PhraseKey<'mail.open.'>
  /** The screen that the button opens. */
  path: string
}

export interface MailedKind<Payload> {
  category: MailCategory
  /** Goes ahead of other mail in the queue. */
  isUrgent?: boolean
  /** Limits the mail to some notices of the kind. */
  appliesTo?(payload: Payload): boolean
  /** Gives nothing if the mail would no longer be true. */
  write(payload: Payload, context: MailContext): Promise<NoticeMail | undefined> | NoticeMail | undefined
}

const reportMail = (about: 'filed' | 'escalated' | 'note'): MailedKind<{ reportId: string }> => ({
  category: 'reports',
  isUrgent: true,
  write: ({ reportId }) => ({
    subject: { key: `mail.report.${about}` },
    text: { key: 'mail.report.text' },
    button: 'mail.open.report',
    path: `/coordinator/reports?report=${reportId}`,
  }),
})

const eventMail = (about: 'changed' | 'cancelled'): MailedKind<{ eventId: string }> => ({
  category: 'events',
  async write({ eventId }) {
    const event = await EventRow.findByPk(eventId)
    if (!event || (about === 'changed' && event.status === 'cancelled')) return
    return {
      subject: { key: `mail.event.${about}.subject`, facts: { title: event.title } },
      text: { key: `mail.event.${about}.text` },
      button: 'mail.open.event',
      path: `/events/${eventId}`,
    }
  },
})

/** The notifications that are also mailed at once. Those about a conversation are gathered, in `mail/unread`. */
const mailedKinds: { [Kind in NotificationKind]?: MailedKind<NotificationPayload<Kind>> } = {
  application_decided: {
    category: 'application',
    write({ status, reinstated }, { reader }) {
      if (reader.status !== status) return
      const decision = reinstated ? 'reinstated' : status
      return {
        subject: { key: `mail.application.${decision}.subject` },
        text: { key: `mail.application.${decision}.text` },
        button: 'mail.open.app',
        path: '/',
      }
    },
  },
  tandem_started: {
    category: 'tandems',
    async write({ tandemId }, { tandem }) {
      const { language, partnerName: name } = await tandem(tandemId)
      if (name === undefined) return
      return {
        subject: { key: 'mail.tandemStarted.subject', facts: { name } },
        text: { key: 'mail.tandemStarted.text', facts: { name, language } },
        button: 'mail.open.chat',
        path: `/chat/${tandemId}`,
      }
    },
  },
  // Every ending gets the same mail, so that none can be told to be a block.
  tandem_ended: {
    category: 'tandems',
    write: async ({ tandemId }, { tandem }) => ({
      subject: { key: 'mail.tandemEnded.subject', facts: { language: (await tandem(tandemId)).language } },
      text: { key: 'mail.tandemEnded.text' },
      button: 'mail.open.app',
      path: '/',
    }),
  },
  // The place is a partner's text, so it stays in the app.
  meeting_reminder: {
    category: 'meetings',
    async write({ tandemId, meetingId, startsAt: at }, { tandem, timeZone }) {
      const { partnerName: name } = await tandem(tandemId)
      const startsAt = Date.parse(at)
      const stillHolds =
        startsAt > Date.now() && (await MeetingRow.count({ where: { id: meetingId, status: 'agreed', startsAt } }))
      if (name === undefined || !stillHolds) return
      return {
        subject: { key: 'meetingMail.subject', facts: { name } },
        text: { key: 'meetingMail.text', facts: { at, timeZone, zone: zoneName(timeZone) } },
        button: 'mail.open.chat',
        path: `/chat/${tandemId}?show=meetings`,
      }
    },
  },
  event_changed: eventMail('changed'),
  event_cancelled: eventMail('cancelled'),
  support_urgent: {
    category: 'urgent',
    isUrgent: true,
    write: ({ learnerId }) => ({
      subject: { key: 'mail.urgent.subject' },
      text: { key: 'mail.urgent.text' },
      button: 'mail.open.support',
      path: `/coordinator/support?learner=${learnerId}`,
    }),
  },
  report_filed: reportMail('filed'),
  report_escalated: reportMail('escalated'),
  report_step: { ...reportMail('note'), appliesTo: ({ action }) => action === 'note' },
}

export const mailedKindOf = (kind: NotificationKind) => mailedKinds[kind] as MailedKind<object> | undefined
