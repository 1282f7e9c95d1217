import { zoneName } from '@tandem/domain/common/zones'
import { ClockOccurrence } from '@tandem/domain/events/event'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '@/components/Chips'
import { DateField } from '@/components/DateField'
import { toDateValue } from '@/components/dateValue'
import { useWide } from '@/hooks/useLook'
import { useAccount } from '@/hooks/useSession'
import type { EventForm } from '../useEventForm'

/** The server knows the zone's rules. When it answers that a time comes twice, a choice between the two appears. */
export function StartInputs({ form: { control } }: { form: EventForm }) {
  const { t } = useTranslation()
  const wide = useWide()
  const { timeZone } = useAccount().university
  const date = useController({ control, name: 'date' })
  const time = useController({ control, name: 'time' })
  const occurrence = useController({ control, name: 'occurrence' })

  const propsOf = ({ field, fieldState }: typeof date | typeof time) => ({
    label: t(`staffEvents.form.${field.name}`),
    value: field.value,
    error: fieldState.error?.message,
    onChange(value: string) {
      field.onChange(value)
      occurrence.field.onChange(null)
    },
  })

  return (
    <>
      {/* On iOS a picker unfolds under its field, and needs a phone's whole width. */}
      <View className={`gap-4 ${wide ? 'flex-row' : ''}`}>
        <View className={wide ? 'flex-1' : ''}>
          <DateField {...propsOf(date)} min={toDateValue(new Date())} />
        </View>
        <View className={wide ? 'flex-1' : ''}>
          <DateField {...propsOf(time)} mode="time" hint={t('staffEvents.form.zone', { place: zoneName(timeZone) })} />
        </View>
      </View>
      {!!(occurrence.field.value ?? occurrence.fieldState.error) && (
        <ChoiceChips
          label={t('staffEvents.form.occurrence.label', { time: time.field.value })}
          options={ClockOccurrence.options.map((value) => ({
            value,
            label: t(`staffEvents.form.occurrence.${value}`),
          }))}
          value={occurrence.field.value ?? undefined}
          error={occurrence.fieldState.error?.message}
          onChange={occurrence.field.onChange}
        />
      )}
    </>
  )
}
