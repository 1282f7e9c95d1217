import type { Tone } from '@tandem/theme/colors'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { usePalette } from '@/hooks/useLook'

interface RoundButtonProps {
  label: string
  icon: IconName
  /** Fills the button. */
  tone?: Tone
  onPress: () => unknown
}

export function RoundButton({ label, icon, tone, onPress }: RoundButtonProps) {
  const palette = usePalette()
  const { solid, edge } = tone ? palette[tone] : { solid: palette.sunken, edge: palette.edge }
  return (
    <Tappable aria-label={label} className="w-24 items-center gap-1 rounded-2xl" onPress={() => void onPress()}>
      <View className="rounded-full pb-1" style={{ backgroundColor: edge }}>
        <View className="h-16 w-16 items-center justify-center rounded-full" style={{ backgroundColor: solid }}>
          <Icon name={icon} size={22} tone={tone ? 'onSolid' : 'ink'} />
        </View>
      </View>
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Tappable>
  )
}
