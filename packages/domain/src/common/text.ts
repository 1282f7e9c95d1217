import type { Sentences } from '@tandem/i18n/catalogue'
import { z } from 'zod'
import { fault } from './faults'

/** Lengths count Unicode code points, so that an emoji is one character on every side. */
export function countCharacters(value: string): number {
  return Array.from(value).length
}

/** Tells whether two texts are the same word. Accents count: schön is not schon. */
export function spellingOf(word: string): string {
  const visible = word.replace(/\p{Cf}/gu, '').replace(/[’ʼ´`]/g, "'")
  return visible.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
}

// NUL and half a surrogate pair do not survive a database round trip.
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value)

/** Trimmed text that may be empty. `field` chooses its messages in the catalogue. */
export function optionalText(field: keyof Sentences['rules']['tooLong'], max: number) {
  return z
    .string(fault('rules.values.notText'))
    .trim()
    .refine(isStorable, fault('rules.values.unstorable'))
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && countCharacters(value) <= max),
      fault({ key: `rules.tooLong.${field}`, facts: { max } }),
    )
    .meta({ maxLength: max })
}

// Not a space, a control or format character, a variation selector, or a filler that is drawn blank.
const VISIBLE = /[^\ufe00-\ufe0f\s\u034f\p{Cc}\u{e0100}-\u{e01ef}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]/u
export const isVisible = (text: string) => VISIBLE.test(text)

/** For input only: a reply must also carry what was stored under older rules. */
export function requiredText(field: keyof Sentences['rules']['empty'], max: number) {
  const empty = fault(`rules.empty.${field}`)
  return optionalText(field, max)
    .min(1, empty)
    .refine((value) => value === '' || isVisible(value), empty)
}

export const Search = optionalText('search', 100).optional()
