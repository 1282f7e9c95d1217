import { wallTimeAt, zoneName } from '@tandem/domain/common/zones'
import { LISTED_AFTER_START_MS, phaseOf, type CommunityEvent } from '@tandem/domain/events/event'
import type { Tone } from '@tandem/theme/colors'
import { fromDateValue, toDateValue } from '@/components/dateValue'
import { i18n } from '@/i18n'
import { formatDateTime, formatTime, formatWeekday } from '@/i18n/format'

/** The start on the viewer's clock, and on the organiser's where that shows something else. */
export function describeTime({ startsAt, organiser }: CommunityEvent): { own: string; organisers?: string } {
  const start = new Date(startsAt)
  const there = wallTimeAt(start.getTime(), organiser.utcOffset)
  const sameDay = there.date === toDateValue(start)
  if (sameDay && there.time === formatTime(start)) return { own: formatDateTime(start) }
  const time = sameDay ? there.time : `${formatWeekday(fromDateValue(there.date))} ${there.time}`
  return {
    own: i18n.t('events.ownTime', { time: formatDateTime(start) }),
    organisers: i18n.t('events.organiserTime', { time, place: zoneName(organiser.timeZone) }),
  }
}

export const describePlace = ({ online, location }: CommunityEvent) =>
  online ? i18n.t('events.online') : (location ?? '')

const tones = { registered: 'primary', full: 'warning', cancelled: 'danger', started: 'info', over: 'neutral' } as const

function tagNameOf(event: CommunityEvent & { registered?: boolean }): keyof typeof tones | undefined {
  const phase = phaseOf(event)
  if (phase === 'started') return Date.now() - Date.parse(event.startsAt) < LISTED_AFTER_START_MS ? phase : 'over'
  if (phase !== 'cancelled' && event.registered) return 'registered'
  return phase === 'open' ? undefined : phase
}

/** The event's tag. One that is simply open has none. */
export function eventTagOf(event: Parameters<typeof tagNameOf>[0]): { label: string; tone: Tone } | undefined {
  const name = tagNameOf(event)
  return name && { label: i18n.t(`events.tag.${name}`), tone: tones[name] }
}
