import type { Palette, Tone } from '@tandem/theme/colors'
import { fonts, typeScales, type TextVariant } from '@tandem/theme/typography'
import { createContext, use, useEffect, useRef, type Ref } from 'react'
import { Text as NativeText, Platform, type TextProps as NativeTextProps, type TextStyle } from 'react-native'
import { useDense, usePalette } from '@/hooks/useLook'
import { directionStyle } from '@/i18n/textDirection'
import { setWindowTitleFrom, focusHeading } from '@/services/focus'
import { noTranslateRef, safeToTranslate } from './pageTranslation'

export type InkTone = Tone | 'ink' | 'muted' | 'onSolid'

export function textColorOf(palette: Palette, tone: InkTone): string {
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
  return { ...size, ...fontStyle(weight), color: textColorOf(usePalette(), tone) }
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  tone?: InkTone
  /** Closed to a browser's translator, as is any text that names its language. */
  asWritten?: boolean
  ref?: Ref<NativeText>
}

export function Text({ variant, tone, style, asWritten, ref, children, ...props }: TextProps) {
  const isClosed = asWritten || props.accessibilityLanguage
  return (
    // eslint-disable-next-line react-hooks/refs -- The ref is only wrapped here, and set when React calls the wrapper.
    <NativeText ref={isClosed ? noTranslateRef(ref) : ref} style={[useTextStyle(variant, tone), style]} {...props}>
      {isClosed ? children : safeToTranslate(children)}
    </NativeText>
  )
}

/** False in a screen that is kept behind another. */
export const InViewContext = createContext(true)

function StartingText(props: TextProps) {
  const ref = useRef<NativeText>(null)
  const isInView = use(InViewContext)
  useEffect(() => (isInView && ref.current ? focusHeading(ref.current) : undefined), [isInView])
  useEffect(() => {
    if (isInView && ref.current) setWindowTitleFrom(ref.current)
  }, [isInView, props.children])
  return <Text ref={ref} {...Platform.select({ web: { tabIndex: -1 } })} {...props} />
}

interface HeadingProps extends TextProps {
  level?: 1 | 2 | 3
  /** The focus starts here when it comes into view. A screen's own heading does so unasked, and names the window. */
  takesFocus?: boolean
}

export function Heading({ level = 2, takesFocus = level === 1, ...props }: HeadingProps) {
  const Base = takesFocus ? StartingText : Text
  return <Base variant="heading" role="heading" aria-level={level} {...props} />
}

/** Tells a screen reader which language to speak: `lang` in a browser, the other on iOS. */
export const languageProps = (language: string | undefined) => ({ lang: language, accessibilityLanguage: language })

/** The language of each UserText inside, where it is known. */
export const TextLanguageContext = createContext<string | undefined>(undefined)

/** What a user wrote, in the direction of its first letter. Pass `text` when the children are not a plain string. */
export function UserText({ text, style, ...props }: TextProps & { text?: string }) {
  const written = text ?? (typeof props.children === 'string' ? props.children : '')
  // Without `dir`, react-native-web would take the direction from the language.
  const language = { ...languageProps(use(TextLanguageContext)), dir: 'auto' }
  return <Text asWritten style={[directionStyle(written), style]} {...language} {...props} />
}
