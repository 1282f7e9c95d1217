import type { FileReply } from '@tandem/domain/api/files'
import { endOfMeeting, type Meeting } from '@tandem/domain/meetings/meeting'
import type { Locale } from '@tandem/i18n/locales'
import { say } from '@tandem/i18n/server'
import { createEvent } from 'ics'
import { nameIn } from '../../lib/wording'

const statuses = { proposed: 'TENTATIVE', agreed: 'CONFIRMED', declined: 'CANCELLED', cancelled: 'CANCELLED' } as const

/** A calendar replaces the entry that has the same UID and a lower SEQUENCE. Times are in UTC, which no change of the clocks moves. */
export function calendarFileOf(meeting: Meeting, locale: Locale): FileReply {
  const { error, value } = createEvent({
    productId: '-//Tandem Language Exchange//EN',
    uid: meeting.id,
    sequence: meeting.revision,
    status: statuses[meeting.status],
    start: Date.parse(meeting.startsAt),
    end: endOfMeeting(meeting),
    startInputType: 'utc',
    endInputType: 'utc',
    title: say(locale, { key: 'calendarEntry.title', facts: { name: nameIn(locale, meeting.partnerName) } }),
    location: meeting.place ?? say(locale, { key: 'calendarEntry.videoCall' }),
  })
  if (!value) throw error
  return { type: 'text/calendar; charset=utf-8', bytes: Buffer.from(value) }
}
