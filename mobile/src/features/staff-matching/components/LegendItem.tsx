import { View } from 'react-native'
import { Text } from '@/components/Text'

/** One entry of a chart's legend. `fill` is a background class. */
export function LegendItem({ fill, label }: { fill: string; label: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className={`h-2.5 w-2.5 rounded-sm ${fill}`} />
      <Text variant="small" tone="muted" className="shrink">
        {label}
      </Text>
    </View>
  )
}
