import type { Tone } from '@tandem/theme/colors'
import { View } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, tone = 'primary' }: { value: number; label: string; tone?: Tone }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100)
  const backgroundColor = usePalette()[tone].solid
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden rounded-full bg-line ${useDense() ? 'h-2' : 'h-3.5'}`}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  )
}
