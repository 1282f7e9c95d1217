import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json'
import type { Tone } from '@tandem/theme/colors'
import { ICON_FONT } from '@tandem/theme/typography'
import { Text, View } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { textColorOf, type InkTone } from './Text'

export type IconName = keyof typeof glyphs

const upright = { fontWeight: 'normal', fontStyle: 'normal' } as const

interface IconProps {
  name: IconName
  size?: number
  tone?: InkTone
  color?: string
}

/** Hidden from screen readers: the control around it has the accessible name. */
export function Icon({ name, size = 16, tone = 'muted', color }: IconProps) {
  const palette = usePalette()
  const style = { fontFamily: ICON_FONT, fontSize: size, color: color ?? textColorOf(palette, tone) }
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[style, upright]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  )
}

export function IconTile({ name, tone = 'info', size }: { name: IconName; tone?: Tone; size?: number }) {
  const usualSize = useDense() ? 36 : 44
  const side = size ?? usualSize
  const backgroundColor = usePalette()[tone].soft
  return (
    <View
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius: side * 0.32, backgroundColor }}
    >
      <Icon name={name} size={side * 0.42} tone={tone} />
    </View>
  )
}
