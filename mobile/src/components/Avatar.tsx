import { View } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { isRightToLeft } from '@/i18n/textDirection'
import { Text } from './Text'

const avatarTones = ['info', 'primary', 'warning', 'accent'] as const

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
  // Arabic initials would join up into a word.
  const gap = isRightToLeft(name) ? '\u200c' : ''
  return [letters[0], letters.slice(1).at(-1)].join(gap).toUpperCase()
}

/** Initials, on a tint that the name picks. */
export function Avatar({ name, size }: { name: string; size?: number }) {
  const usualSize = useDense() ? 36 : 48
  const side = size ?? usualSize
  const tone = avatarTones[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % avatarTones.length]!
  const backgroundColor = usePalette()[tone].soft
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: side, height: side, backgroundColor }}
    >
      <Text
        variant="strong"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: side * 0.38, lineHeight: side * 0.52 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  )
}
