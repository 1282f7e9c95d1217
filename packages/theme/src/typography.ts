/** One family a weight, since Android does not pick a bundled font by `fontWeight`. */
export const fonts = { regular: 'Nunito_600SemiBold', heavy: 'Nunito_800ExtraBold' } as const
export const ICON_FONT = 'FontAwesome6Solid'

const style = (weight: keyof typeof fonts, fontSize: number, lineHeight: number) => ({ weight, fontSize, lineHeight })

const playful = {
  display: style('heavy', 30, 36),
  title: style('heavy', 22, 28),
  heading: style('heavy', 18, 24),
  strong: style('heavy', 16, 22),
  body: style('regular', 16, 23),
  label: style('heavy', 14, 19),
  small: style('regular', 14, 20),
  caption: style('regular', 12, 16),
}
export type TextVariant = keyof typeof playful

const dense: typeof playful = {
  display: style('heavy', 26, 32),
  title: style('heavy', 20, 26),
  heading: style('heavy', 16, 22),
  strong: style('heavy', 15, 20),
  body: style('regular', 15, 21),
  label: style('heavy', 13, 18),
  small: style('regular', 13, 18),
  caption: style('regular', 12, 16),
}

export const typeScales = { playful, dense }
