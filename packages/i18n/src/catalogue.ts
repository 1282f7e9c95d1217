import type * as app from './en'
import type * as server from './en/server'

/** English is the source: the types of keys, facts and translations all come from it. */
export type AppSentences = Omit<typeof app, 'grammar' | 'scriptMark'>
export type Sentences = AppSentences & typeof server

type Translated<Source> = Source extends string
  ? string
  : { [Key in Exclude<keyof Source, `${string}_one`>]: Translated<Source[Key]> } & {
      [Key in keyof Source as Key extends `${infer Stem}_other` ? `${Stem}_${Intl.LDMLPluralRule}` : never]?: string
    }

/** A feature's sentences in another language, which may have plural forms that English lacks. */
export type Translation<Feature extends keyof Sentences> = Translated<Sentences[Feature]>
