import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useScheme } from '@/hooks/useLook'
import { formatDay } from '@/i18n/format'
import { fromDateValue, toDateValue, type DateInputProps } from './dateValue'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

/** Android has a dialog. On iOS the picker unfolds under the field, which also works inside a dialog. */
export function DateInput({ label, mode, value, onChange, min, max }: DateInputProps) {
  const { t } = useTranslation()
  const scheme = useScheme()
  const [unfolded, setUnfolded] = useState(false)
  const picker = {
    mode,
    value: value ? fromDateValue(value, mode) : min ? fromDateValue(min) : new Date(),
    minimumDate: min ? fromDateValue(min) : undefined,
    maximumDate: max ? fromDateValue(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toDateValue(date, mode)),
  }
  const shown = !value ? t(`common.choose.${mode}`) : mode === 'date' ? formatDay(picker.value) : value

  function open() {
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({ ...picker, is24Hour: true })
    // iOS reports only changes, so what it shows first could otherwise not be chosen.
    if (!value) onChange(toDateValue(picker.value, mode))
    setUnfolded(!unfolded)
  }

  return (
    <>
      <Tappable
        aria-label={t('common.labelled', { label, value: shown })}
        aria-expanded={unfolded}
        onPress={open}
        className="min-h-11 grow flex-row items-center justify-between gap-3 px-3.5"
      >
        <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-day' : 'clock'} />
      </Tappable>
      {unfolded && (
        <DateTimePicker {...picker} display={mode === 'date' ? 'inline' : 'spinner'} themeVariant={scheme} />
      )}
    </>
  )
}
