import type { Tone } from '@tandem/theme/colors'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useDense } from '@/hooks/useLook'
import { IconTile, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName
  title: string
  /** What to do next. */
  message?: string
  tone?: Tone
}

/** Children, such as a button, go under the message. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  const dense = useDense()
  return (
    <View
      className={`items-center gap-3 border-dashed border-edge px-6 py-8 ${dense ? 'rounded-xl border' : 'rounded-[22px] border-2'}`}
    >
      <IconTile name={icon} tone={tone} size={dense ? 44 : 60} />
      <View className="max-w-sm gap-1">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        {!!message && (
          <Text variant="small" tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  )
}
