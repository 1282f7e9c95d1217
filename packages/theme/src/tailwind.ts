import { palettes, type Palette } from './colors'
import { fonts } from './typography'

/** `page`, `on-solid`, `info`, `info-soft`… with their values. */
function flatten(palette: Palette): [name: string, color: string][] {
  return Object.entries(palette).flatMap(([name, value]: [string, Palette[keyof Palette]]): [string, string][] =>
    typeof value === 'string'
      ? [[name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`), value]]
      : Object.entries(value).map(([shade, color]) => [shade === 'solid' ? name : `${name}-${shade}`, color]),
  )
}

const variables = (palette: Palette) => ({
  ':root': Object.fromEntries(flatten(palette).map(([name, color]) => [`--color-${name}`, color])),
})

/** Classes name a variable, so that they follow the system's light or dark mode with no `dark:` prefix. */
export const tailwindColors = {
  transparent: 'transparent',
  ...Object.fromEntries(flatten(palettes.light).map(([name]) => [name, `var(--color-${name})`])),
}

export const tailwindBase = {
  ...variables(palettes.light),
  '@media (prefers-color-scheme: dark)': variables(palettes.dark),
}

export const tailwindFonts = { regular: [fonts.regular], heavy: [fonts.heavy] }
