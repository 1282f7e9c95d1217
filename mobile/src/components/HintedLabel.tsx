import { View } from 'react-native'
import { Text } from './Text'

export function HintedLabel({ label, hint, className }: { label: string; hint?: string; className?: string }) {
  return (
    <View className={className}>
      <Text variant="strong" className="text-left">
        {label}
      </Text>
      {!!hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
