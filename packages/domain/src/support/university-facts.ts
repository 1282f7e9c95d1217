import { localeCodes, type Locale } from '@tandem/i18n/locales'
import { z } from 'zod'
import { optionalText } from '../common/text'

/** What only a university can say. A draft never invents one: it leaves a placeholder of the same name. */
export const universityFacts = ['credit', 'meeting_places', 'counselling_contact', 'emergency_contact'] as const
export const UniversityFact = z.enum(universityFacts)
export type UniversityFact = z.infer<typeof UniversityFact>

export const isUniversityFact = (name: string): name is UniversityFact => universityFacts.some((fact) => fact === name)

/** The longest draft still fits in a message with two of them. */
export const FACT_LIMIT = 500

export const forEachLocale = <Value>(valueOf: (locale: Locale) => Value) =>
  Object.fromEntries(localeCodes.map((locale) => [locale, valueOf(locale)])) as Record<Locale, Value>

const versionsOf = <Text extends z.ZodType<string>>(text: Text) =>
  z.object({ text: text.describe('For every language that has no version of its own.'), ...forEachLocale(() => text) })

export const FactFields = versionsOf(optionalText('text', FACT_LIMIT))
export type FactFields = z.infer<typeof FactFields>

export const noFact: FactFields = { text: '', ...forEachLocale(() => '') }

export const UniversityFacts = z.record(UniversityFact, versionsOf(z.string()))
export type UniversityFacts = z.infer<typeof UniversityFacts>

/** The facts that have been entered. One in another language is better than none. */
export function factsIn(facts: UniversityFacts, locale: Locale): Partial<Record<UniversityFact, string>> {
  return Object.fromEntries(
    universityFacts.flatMap((name) => {
      const versions = facts[name]
      const text = [versions[locale], versions.text, ...Object.values(versions)].find(Boolean)
      return text ? [[name, text]] : []
    }),
  )
}
