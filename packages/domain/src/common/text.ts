import { z } from 'zod'

/** Lengths count Unicode code points, so that an emoji is one character on every side. */
export function countCharacters(value: string): number {
  return Array.from(value).length
}

// Letters that carry their accent in themselves, so that Unicode decomposition leaves them alone.
const plainLetters: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
}

/** The form in which text is searched: no case, accents or repeated spaces. */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u0652]/g, '')
    .replace(/[ßøłđıæœς’]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim()
}

// NUL and half a surrogate pair do not survive a database round trip.
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value)

/** Trimmed text that may be empty. `label` starts the error messages: "Bio can have…". */
export function optionalText(label: string, max: number) {
  return z
    .string(`${label} must be text.`)
    .trim()
    .refine(isStorable, `${label} holds a character that cannot be stored.`)
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && countCharacters(value) <= max),
      `${label} can have at most ${max.toLocaleString('en')} characters.`,
    )
    .meta({ maxLength: max })
}

export function requiredText(label: string, max: number) {
  return optionalText(label, max).min(1, `${label} cannot be empty.`)
}

export const Search = optionalText('The search', 100).optional()
