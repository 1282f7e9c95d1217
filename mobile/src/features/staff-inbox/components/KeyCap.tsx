import { View } from 'react-native'
import { Text } from '@/components/Text'

export function KeyCap({ name }: { name: string }) {
  return (
    <View className="min-w-6 items-center rounded-md border border-b-2 border-edge bg-surface px-1.5">
      <Text variant="label" tone="muted">
        {name}
      </Text>
    </View>
  )
}
