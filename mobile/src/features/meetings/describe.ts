import { wallTimeAt } from '@tandem/domain/common/zones'
import { endOfMeeting, type MeetingPlan } from '@tandem/domain/meetings/meeting'
import { isTimeZone } from '@tandem/domain/profiles/traits'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { fromDateValue, toDateValue } from '@/components/dateValue'
import { currentFormats, i18n } from '@/i18n'
import { formatWeekday } from '@/i18n/format'

export const meetingsHref = (tandemId: string) => `/chat/${tandemId}?show=meetings` as const

/** "Tue 12 Jan, 18:00–19:00", on the viewer's clock. In an older message, "Today" would be read as that day. */
export const formatMeetingTime = (plan: MeetingPlan) =>
  i18n.t('meetings.when', { day: currentFormats().day(plan.startsAt), from: plan.startsAt, to: endOfMeeting(plan) })

export const placeOf = ({ place }: MeetingPlan) => place ?? i18n.t('calls.title')

/** "45 min", "2 h" or "1 h 30 min" */
export function formatLength(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60]
  return i18n.t(`meetings.length.${hours === 0 ? 'minutes' : minutes === 0 ? 'hours' : 'both'}`, { hours, minutes })
}

/** "Wed, 02:00 for Ben", by the clock of the partner's university. Nothing where that is the viewer's own. */
export function partnerTimeAt(
  moment: Date,
  { displayName: name, university }: MyTandem['partner'],
): string | undefined {
  if (!university || !isTimeZone(university.timeZone)) return undefined
  const { date, time } = wallTimeAt(moment.getTime(), university.timeZone)
  const isSameDay = date === toDateValue(moment)
  if (isSameDay && time === toDateValue(moment, 'time')) return undefined
  const day = formatWeekday(fromDateValue(date))
  return i18n.t('meetings.partnerTime', { name, time: isSameDay ? time : i18n.t('common.dayAndTime', { day, time }) })
}

/** The usual lengths and the planned one, to choose from. */
export const lengthOptions = (usual: number[], planned?: MeetingPlan) =>
  [...new Set(usual.concat(planned?.minutes ?? []))]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: formatLength(value) }))
