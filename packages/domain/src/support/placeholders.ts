import type { Phrase } from '@tandem/i18n/phrase'
import { z } from 'zod'
import { universityFacts } from './university-facts'

/** What a saved reply or a draft may leave open. */
export const placeholders = [
  'learner',
  'partner',
  'language',
  'level',
  'native_language',
  'goals',
  'interests',
  'shared_time',
  'days_waiting',
  'university',
  'coordinator',
  ...universityFacts,
] as const
export const Placeholder = z.enum(placeholders)
export type Placeholder = z.infer<typeof Placeholder>

export const PlaceholderValues = z.partialRecord(Placeholder, z.string())
export type PlaceholderValues = z.infer<typeof PlaceholderValues>

/** "{{partner}}" */
export const placeholderToken = (placeholder: Placeholder) => `{{${placeholder}}}`

// People also type {{ Shared time }}.
const tokens = new RegExp(`\\{\\{\\s*(${placeholders.join('|').replace(/_/g, '[_ ]')})\\s*\\}\\}`, 'gi')
const placeholderOf = (typed: string) => typed.toLowerCase().replace(/ /g, '_') as Placeholder

/** A placeholder that has no value stays in the text, as a gap. */
export function fillPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(tokens, (token, typed: string) => values[placeholderOf(typed)] ?? token)
}

/** The placeholders that are still in the text, each once. */
export function findGaps(text: string): Placeholder[] {
  return [...new Set(Array.from(text.matchAll(tokens), ([, typed]) => placeholderOf(typed!)))]
}

/** Why a coordinator cannot send this text yet, if so. */
export function gapMessage(text: string): Phrase<'rules.support.'> | undefined {
  const gaps = findGaps(text)
  return gaps.length > 0
    ? { key: 'rules.support.gaps', facts: { gaps: gaps.map(placeholderToken).join(', ') } }
    : undefined
}

// A name in braces, of which at least one side is double. Other uses of braces, such as a cloze, are just text.
const likeToken = /\{\{[\p{L}\p{N}_ .-]{1,40}\}\}?|\{[\p{L}\p{N}_ .-]{1,40}\}\}/u

/** Why this text cannot be a saved reply, if so: it has what looks like a placeholder, which nothing would fill. */
export function unknownPlaceholderMessage(text: string): Phrase<'rules.support.'> | undefined {
  const unknown = likeToken.exec(text.replace(tokens, ''))?.[0]
  return unknown
    ? { key: 'rules.support.unknownPlaceholder', facts: { unknown, example: placeholderToken('learner') } }
    : undefined
}
