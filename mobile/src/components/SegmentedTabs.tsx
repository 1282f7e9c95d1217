import { View } from 'react-native'
import { useDense } from '@/hooks/useLook'
import type { Option } from './Chips'
import { Badge, useCountedLabel } from './Tag'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface SegmentedTabsProps<Value> {
  label: string
  options: readonly (Option<Value> & { count?: number })[]
  value: Value
  onChange: (value: Value) => void
}

function Segment({
  label,
  count,
  selected,
  onPress,
}: {
  label: string
  count?: number
  selected: boolean
  onPress: () => void
}) {
  const shape = useDense() ? 'min-h-9 rounded-lg' : 'min-h-11 rounded-full'
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={useCountedLabel(label, count)}
      hitSlop={4}
      onPress={onPress}
      className={`shrink grow flex-row items-center justify-center gap-1.5 px-2.5 ${shape} ${selected ? 'bg-info' : 'bg-transparent'}`}
    >
      <Text variant="label" tone={selected ? 'onSolid' : 'neutral'} className="shrink text-center">
        {label}
      </Text>
      <Badge count={count} />
    </Tappable>
  )
}

export function SegmentedTabs<Value>({ label, options, value, onChange }: SegmentedTabsProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row bg-sunken p-1 ${useDense() ? 'flex-wrap rounded-xl' : 'rounded-full'}`}
    >
      {options.map((option) => (
        <Segment
          key={String(option.value)}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
