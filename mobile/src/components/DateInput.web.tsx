import { useScheme } from '@/hooks/useLook'
import type { DateInputProps } from './dateValue'
import { useTextStyle } from './Text'

export function DateInput({ label, mode, value, onChange, min, max, invalid }: DateInputProps) {
  const { fontFamily, color } = useTextStyle()
  const colorScheme = useScheme()
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      className="min-w-0 grow rounded-[inherit] border-0 bg-transparent px-3.5"
      style={{ fontFamily, fontSize: 16, color: String(color), colorScheme }}
    />
  )
}
