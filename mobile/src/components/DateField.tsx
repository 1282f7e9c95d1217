import { View } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { DateInput } from './DateInput'
import type { DateInputProps } from './dateValue'
import { Field, type FieldProps } from './Field'

type DateFieldProps = Omit<DateInputProps, 'mode' | 'invalid'> & FieldProps & { mode?: DateInputProps['mode'] }

/** A day ("2027-03-28") or a time ("18:00") from the platform's own picker. Neither has a time zone. */
export function DateField({ hint, error, mode = 'date', ...input }: DateFieldProps) {
  const palette = usePalette()
  const shape = useDense() ? 'min-h-11 rounded-[10px] border' : 'min-h-[52px] rounded-2xl border-2'
  return (
    <Field label={input.label} hint={hint} error={error}>
      <View className={`bg-surface ${shape}`} style={{ borderColor: error ? palette.danger.ink : palette.outline }}>
        <DateInput mode={mode} invalid={!!error} {...input} />
      </View>
    </Field>
  )
}
