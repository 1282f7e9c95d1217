import type { Draft } from '@tandem/domain/support/advice'
import { View } from 'react-native'
import { IconTile } from '@/components/Icon'
import { Text } from '@/components/Text'
import { situationLooks } from '../situationLooks'

/** A draft's title, and why it is offered. */
export function DraftHeading({ draft: { kind, title, reason }, lines }: { draft: Draft; lines?: number }) {
  const { icon, tone } = situationLooks[kind]
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <IconTile name={icon} tone={tone} size={28} />
      <View className="flex-1">
        <Text variant="label" className="text-left">
          {title}
        </Text>
        {!!reason && (
          <Text variant="caption" tone="muted" numberOfLines={lines} className="text-left">
            {reason}
          </Text>
        )}
      </View>
    </View>
  )
}
