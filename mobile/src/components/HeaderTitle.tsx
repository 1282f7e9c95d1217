import type { TextVariant } from '@tandem/theme/typography'
import { View } from 'react-native'
import { useCramped, useShort } from '@/hooks/useLook'
import { Heading, Text } from './Text'

// A header has a fixed share of the screen, so its text grows less than the rest.
const headerText = { maxFontSizeMultiplier: 1.3, className: 'text-left' }

interface HeaderTitleProps {
  title?: string
  subtitle?: string
  variant: TextVariant
}

export function HeaderTitle({ title, subtitle, variant }: HeaderTitleProps) {
  const short = useShort()
  const lines = useCramped() && !short ? 2 : 1
  return (
    <View className="flex-1">
      <Heading level={1} variant={short ? 'strong' : variant} numberOfLines={subtitle ? lines : 2} {...headerText}>
        {title}
      </Heading>
      {!!subtitle && (
        <Text variant="small" tone="muted" numberOfLines={lines} {...headerText}>
          {subtitle}
        </Text>
      )}
    </View>
  )
}
