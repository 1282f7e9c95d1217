import type { Locale as DateLocale } from 'date-fns'
import type * as app from './en'
import type * as server from './en/server'

/** English is the source: the types of keys, facts and translations all come from it. */
export type AppSentences = Omit<typeof app, 'grammar'>
export type Sentences = AppSentences & typeof server

type Translated<Source> = Source extends string
  ? string
  : { [Key in keyof Source]?: Translated<Source[Key]> } & {
      [Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_${Intl.LDMLPluralRule}` : never]?: string
    }

/** A feature's sentences in another language, which may have plural forms that English lacks. */
export type Translation<Feature extends keyof Sentences> = Translated<Sentences[Feature]>

export type DatePattern = 'time' | 'month' | 'date' | 'dateWithYear' | 'day' | 'dayWithYear' | 'longDay'

/** What a language does to the facts in its sentences. */
export interface Grammar {
  dateLocale: DateLocale
  /** In the notation of date-fns. */
  datePatterns: Record<DatePattern, string>
  /** By ISO 639-1 code, as written inside a sentence. */
  languageNames: Record<string, string>
  /** The word before a list's last item, which can depend on that item. */
  and: (last: string) => string
  or: (last: string) => string
  /** Whether a noun keeps its capital inside a sentence. */
  capitalisesNouns: boolean
  /** Formats of this language alone, for articles, elision and case. Their names are in lower case. */
  forms?: Record<string, (words: string) => string>
}
