import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { Heading, Text, type InkTone } from '@/components/Text'

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 border-t border-line pt-3">
      <Heading variant="strong">{title}</Heading>
      {children}
    </View>
  )
}

export function Fact({ label, value, tone }: { label: string; value: string; tone?: InkTone }) {
  return (
    <View className="flex-row gap-2">
      <Text variant="small" tone="muted" className="w-20">
        {label}
      </Text>
      <Text variant="small" tone={tone} className="flex-1">
        {value}
      </Text>
    </View>
  )
}
