import { isVisible, optionalText } from '@tandem/domain/common/text'
import { DAY_MS } from '@tandem/domain/common/values'
import { Start } from '@tandem/domain/events/event'
import { meetingLimits, Minutes, type MeetingPlan } from '@tandem/domain/meetings/meeting'
import type { MyTandem } from '@tandem/domain/tandems/contract'
import { z } from 'zod'
import { toDateValue } from '@/components/dateValue'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { i18n } from '@/i18n'
import { newId } from '@/services/ids'
import { useSendStep } from './hooks'

const MeetingFields = Start.pick({ date: true, time: true }).extend({
  minutes: Minutes,
  isVideoCall: z.boolean(),
  place: optionalText('place', meetingLimits.place),
})

/** On the device's clock. It is invalid while a field is empty. */
export const momentOf = ({ date, time }: Start) => new Date(`${date}T${time}:00`)
export const toStart = (moment: Date): Start => ({ date: toDateValue(moment), time: toDateValue(moment, 'time') })

function faultIn(start: Start): ['date' | 'time', string] | undefined {
  const moment = momentOf(start)
  const days = meetingLimits.daysAhead
  if (toStart(moment).time !== start.time) return ['time', i18n.t('meetings.form.skipped')]
  if (moment.getTime() <= Date.now()) return ['time', i18n.t('meetings.form.passed')]
  if (moment.getTime() > Date.now() + days * DAY_MS) return ['date', i18n.t('meetings.form.tooFar', { days })]
  return undefined
}

/** The form of a new meeting, or of another time or place for the one that is `moved`. */
export function useMeetingForm(tandem: MyTandem, moved: MeetingPlan | undefined, onSent: () => void) {
  const sendStep = useSendStep(tandem.id)
  const form = useSchemaForm(MeetingFields, {
    ...(moved ? toStart(new Date(moved.startsAt)) : { date: '', time: '' }),
    minutes: moved?.minutes ?? 60,
    isVideoCall: moved ? moved.place === null : tandem.mode === 'online',
    place: moved?.place ?? '',
  })

  const send = form.handleSubmit(async ({ minutes, isVideoCall, place: typed, ...start }) => {
    const [field, message] = faultIn(start) ?? []
    if (field) return form.setError(field, { message })
    if (!isVideoCall && !isVisible(typed))
      return form.setError('place', { message: i18n.t('meetings.form.noPlace') }, { shouldFocus: true })
    const [startsAt, place] = [momentOf(start).toISOString(), isVideoCall ? null : typed]
    if (moved?.startsAt === startsAt && moved.minutes === minutes && moved.place === place)
      return form.setError('root', { message: i18n.t('corrections.unchanged') })
    const plan = { ...(moved ?? { id: newId(), revision: 1 }), startsAt, minutes, place }
    await sendStep(moved ? 'move' : 'propose', plan).then(onSent, form.showRefusal)
  })
  return { form, send }
}
