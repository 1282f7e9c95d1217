import { createHash } from 'node:crypto'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'
import { fonts, ICON_FONT } from '@tandem/theme/typography'

const require = createRequire(resolve('mobile/package.json'))
const subsetFont = require('subset-font') as (font: Buffer, text: string, options: object) => Promise<Buffer>

const FOLDER = '/assets/fonts'
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons'

type Range = [first: number, last: number]

/** A browser fetches a part only when the page shows one of its characters. The first covers the interface languages. */
// prettier-ignore
const textParts: Record<string, Range[]> = {
  latin: [[0x20, 0xff], [0x152, 0x153], [0x2000, 0x206f], [0x20ac, 0x20ac]],
  extended: [[0x100, 0x151], [0x154, 0x36f], [0x1e00, 0x1eff]],
  cyrillic: [[0x400, 0x52f]],
}

const charactersIn = (ranges: Range[]) =>
  ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, index) => first + index))

/** The code points of the icons whose names stand in quotes in the app's source. */
function iconsNamedIn(sources: string[]): number[] {
  const glyphs = new Map(Object.entries<number>(require(`${ICONS}/glyphmaps/FontAwesome6Free.json`)))
  const words = sources.flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [])
  return [...new Set(words)].flatMap((word) => glyphs.get(word) ?? [])
}

/** Cuts the fonts down to WOFF2 files in the web build, and gives the rules that declare them. */
export async function buildFonts(output: string, sources: string[]): Promise<string> {
  mkdirSync(join(output, FOLDER), { recursive: true })
  async function face(family: string, part: string, file: string, codePoints: number[], rules: string) {
    const font = readFileSync(require.resolve(file))
    const subset = await subsetFont(font, String.fromCodePoint(...codePoints), { targetFormat: 'woff2' })
    const url = `${FOLDER}/${family}-${part}.${createHash('md5').update(subset).digest('hex')}.woff2`
    writeFileSync(join(output, url), subset)
    return `@font-face{font-family:${family};src:url(${url});${rules}}`
  }

  const iconFile = `${ICONS}/Fonts/FontAwesome6_Solid.ttf`
  const faces = [await face(ICON_FONT, 'icons', iconFile, iconsNamedIn(sources), 'font-display:block')]
  for (const [weight, family] of Object.entries(fonts)) {
    const file = `@expo-google-fonts/nunito/${family.replace('Nunito_', '')}/${family}.ttf`
    for (const [part, ranges] of Object.entries(textParts)) {
      const unicodeRange = ranges.map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`).join()
      const rules = `font-weight:${weight === 'heavy' ? 'bold' : 'normal'};font-display:swap;unicode-range:${unicodeRange}`
      faces.push(await face(family, part, file, charactersIn(ranges), rules))
    }
  }
  return faces.join('')
}
