import type { Sentences } from './catalogue'
import type { FormatInputs } from './formats'

type Entries<Tree, Path extends string = ''> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${Intl.LDMLPluralRule}`
      ? { key: `${Path}${Stem}`; text: `${Tree[Key]}{{count}}` }
      : { key: `${Path}${Key}`; text: Tree[Key] }
    : Entries<Tree[Key], `${Path}${Key}.`>
}[keyof Tree & string]

type Texts = { [Entry in Entries<Sentences> as Entry['key']]: Entry['text'] }

/** The keys that begin with a prefix, such as `PhraseKey<'advice.'>`. */
export type PhraseKey<Prefix extends string = ''> = Extract<keyof Texts, `${Prefix}${string}`>

type Placeholders<Text> = Text extends `${string}{{${infer Inside}}}${infer Rest}` ? Inside | Placeholders<Rest> : never
type BeforeComma<Text> = Text extends `${infer First},${string}` ? First : Text

type FactFor<Placeholder> = Placeholder extends `${string}, ${infer Formats}`
  ? | FormatInputs[BeforeComma<Formats> & keyof FormatInputs]
    | (Formats extends 'list' | 'or' ? readonly AnyPhrase[] : never)
  : Placeholder extends 'count'
    ? number
    : string | number | AnyPhrase

/** What a sentence's placeholders need. Its dates and times are shown in `timeZone`, or else in the machine's zone. */
export type Facts<Key extends PhraseKey> = {
  [Placeholder in Placeholders<Texts[Key]> as BeforeComma<Placeholder>]: FactFor<Placeholder>
} & { timeZone?: string }

type PhraseOf<Key> = Key extends PhraseKey
  ? [Placeholders<Texts[Key]>] extends [never]
    ? { key: Key; facts?: undefined }
    : { key: Key; facts: Facts<Key> }
  : never

/** Something to say, in no language yet: a key with the facts that its sentence needs. It is plain JSON. */
export type Phrase<Prefix extends string = ''> = PhraseOf<PhraseKey<Prefix>>

/** A phrase whose facts were checked where it was made. */
export interface AnyPhrase {
  key: PhraseKey
  facts?: object
}
