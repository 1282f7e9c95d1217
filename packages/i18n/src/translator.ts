import { createInstance, type InterpolationOptions } from 'i18next'
import { createFormats, type Formats, type Grammar } from './formats'
import { DEFAULT_LOCALE, type Locale } from './locales'
import type { AnyPhrase } from './phrase'

type Format = (value: never, timeZone?: string) => string

const isPhrase = (fact: unknown): fact is AnyPhrase => typeof fact === 'object' && fact !== null && 'key' in fact

/** French and Spanish have a plural form for exact millions. A sentence that lacks it uses its ordinary plural. */
function withMillions(sentences: object): object {
  const entries = Object.entries(sentences)
  return Object.fromEntries([
    ...entries.filter(([key]) => key.endsWith('_other')).map(([key, text]) => [key.replace(/other$/, 'many'), text]),
    ...entries.map(([key, value]) => [key, typeof value === 'string' ? value : withMillions(value)]),
  ])
}

/** An i18next instance with the catalogue's formats, and as yet no language. */
export function createTranslator(interpolation: InterpolationOptions) {
  const i18n = createInstance()
  void i18n.init({ lng: DEFAULT_LOCALE, fallbackLng: DEFAULT_LOCALE, resources: {}, initAsync: false, interpolation })
  const translate = i18n.t as (key: string, options: object) => string
  const formats: Record<string, Formats & Record<string, Format>> = {}

  function addLocale(
    lng: Locale,
    { grammar, scriptMark, ...sentences }: { grammar: Grammar; scriptMark: string },
  ): void {
    i18n.addResourceBundle(lng, 'translation', withMillions(sentences))
    const interestLabel = (interest: string) => translate(`names.interest.${interest}`, { lng })
    formats[lng] = { ...createFormats(grammar, interestLabel), ...grammar.forms }
    for (const name of Object.keys(formats[lng])) {
      i18n.services.formatter!.add(name, (value, locale, { timeZone }) => {
        const apply = (input: unknown) => formats[locale!]![name]!(input as never, timeZone)
        const isForEach = Array.isArray(value) && name !== 'list' && name !== 'or'
        // The next format of the chain joins the items.
        return (isForEach ? value.map(apply) : apply(value)) as string
      })
    }
  }

  /** A fact may itself be a phrase, such as the label of a field, or a list of phrases. */
  function say(locale: Locale, { key, facts = {} }: AnyPhrase): string {
    const inWords = (fact: unknown): unknown =>
      Array.isArray(fact) ? fact.map(inWords) : isPhrase(fact) ? say(locale, fact) : fact
    const replace = Object.fromEntries(Object.entries(facts).map(([name, fact]) => [name, inWords(fact)]))
    // A nested `$t(key)` gets only `replace` as its options, so the language goes there too.
    return translate(key, { lng: locale, count: replace.count, replace: { ...replace, lng: locale } })
  }

  return { i18n, addLocale, say, formatsOf: (locale: Locale): Formats => formats[locale]! }
}
