import type { Palette, Tone } from '@tandem/theme/colors'
import { fonts, typeScales, type TextVariant } from '@tandem/theme/typography'
import { Text as NativeText, Platform, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { directionStyle } from './textDirection'

export type InkTone = Tone | 'ink' | 'muted' | 'onSolid'

export function inkOf(palette: Palette, tone: InkTone): string {
  const color = palette[tone]
  return typeof color === 'string' ? color : color.ink
}

/** Nunito has no Arabic or Chinese, and a browser would fall back to a serif face of normal weight. */
export function fontStyle(weight: keyof typeof fonts): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily: fonts[weight] }
  return { fontFamily: `${fonts[weight]}, system-ui, sans-serif`, fontWeight: weight === 'heavy' ? 'bold' : 'normal' }
}

/** The font, size and colour of a variant, for text that `Text` cannot draw, such as an input's. */
export function useTextStyle(variant: TextVariant = 'body', tone: InkTone = 'ink'): TextStyle {
  const { weight, ...size } = typeScales[useDense() ? 'dense' : 'playful'][variant]
  return { ...size, ...fontStyle(weight), color: inkOf(usePalette(), tone) }
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: InkTone
}

export function Text({ variant, tone, style, ...props }: TextProps) {
  return <NativeText style={[useTextStyle(variant, tone), style]} {...props} />
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />
}

/** What a user wrote, in the direction of its first letter. Pass `text` when the children are not a plain string. */
export function UserText({ text, style, ...props }: TextProps & { text?: string }) {
  const written = text ?? (typeof props.children === 'string' ? props.children : '')
  return <Text style={[directionStyle(written), style]} {...props} />
}
