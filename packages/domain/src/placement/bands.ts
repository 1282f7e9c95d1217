import { Level } from '../profiles/traits'

export const Band = Level.exclude(['A0'])
export const bands = Band.options
export type Band = (typeof bands)[number]

/** The languages that have an item bank. The items themselves stay on the server. */
export const testedLanguages = ['en', 'fr', 'de', 'es'] as const
export type TestedLanguage = (typeof testedLanguages)[number]

export const hasPlacementTest = (language: string): language is TestedLanguage =>
  (testedLanguages as readonly string[]).includes(language)

/** Stands for the missing words in a question. */
export const GAP = '___'
