import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, test } from 'vitest'
import { localeCodes, locales } from '../src/locales'
import { formatsOf } from '../src/server'

// "speakers_want_other" is the name of a cause.
const PLURAL = /(?<!speakers_want)_(zero|one|two|few|many|other)$/
const PLACEHOLDER = /{{(.*?)}}/g
const SOURCES = ['backend/src', 'mobile/src', 'packages/client/src', 'packages/domain/src']

const flatten = (tree, path = ''): [string, string][] =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  )

/** Each key's texts by plural form. One without a plural has the form "". */
async function read(locale) {
  const { grammar, scriptMark, ...sentences } = {
    ...(await locales[locale].load()),
    ...(await import(`../src/${locale}/server/index.ts`)),
  }
  const texts: Record<string, Record<string, string>> = {}
  for (const [key, text] of flatten(sentences))
    (texts[key.replace(PLURAL, '')] ??= {})[PLURAL.exec(key)?.[1] ?? ''] = text
  return { texts, ownFormats: Object.keys(grammar.forms ?? {}) }
}

/** Each as its name and then its formats. */
const placeholdersOf = (forms) =>
  [...Object.values(forms).join().matchAll(PLACEHOLDER)].map(([, inside]) =>
    inside.split(',').map((part) => part.trim()),
  )

const { texts: english } = await read('en')

test('every key is used', () => {
  const files = SOURCES.flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  const source = files
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join()
  const literals = new Set(source.match(/(?<=')\w+\.[\w.-]+(?=')/g))
  // What a template ends in is one step of a key, so that `${kind}` does not stand for a whole feature.
  const templates = source
    .match(/(?<=`)\w+\.[^`\n]*\$\{[^`\n]*(?=`)/g)
    .map((template) => template.split(/\$\{.*?\}/).map((part) => part.replace(/\W/g, '\\$&')))
    .map((parts) => new RegExp(`^${parts.slice(0, -1).join('.*')}${parts.at(-1) ? `.*${parts.at(-1)}` : '[^.]*'}$`))
  const isUsed = (key) => literals.has(key) || templates.some((template) => template.test(key))
  expect(Object.keys(english).filter((key) => !isUsed(key))).toEqual([])
})

describe.each(localeCodes)('%s', async (locale) => {
  const { texts, ownFormats } = await read(locale)
  const sharedKeys = Object.keys(texts).filter((key) => key in english)
  const differing = (expected, actual) =>
    sharedKeys
      .map((key) => ({
        key,
        expected: [...new Set(expected(english[key]))].sort().join(' '),
        actual: [...new Set(actual(texts[key]))].sort().join(' '),
      }))
      .filter((each) => each.expected !== each.actual)

  test('has the keys of English', () => {
    const missing = Object.keys(english).filter((key) => !(key in texts))
    const extra = Object.keys(texts).filter((key) => !(key in english))
    expect({ missing, extra }).toEqual({ missing: [], extra: [] })
  })

  test('has the plural forms that it needs', () => {
    const rules = new Intl.PluralRules(locale)
    const needed = Array.from({ length: 200 }, (_, count) => rules.select(count))
    const expected = (forms) =>
      'other' in forms ? [...needed, ...Object.keys(forms).filter((form) => form !== 'one')] : Object.keys(forms)
    expect(differing(expected, Object.keys)).toEqual([])
  })

  test('has the placeholders of English, each read as the same kind of fact', () => {
    const inflections = ['capital', 'noun', 'number', ...ownFormats]
    const kindOf = (format) => (['day', 'longday'].includes(format) ? 'date' : format)
    const facts = (forms) =>
      placeholdersOf(forms).map(([name, ...formats]) =>
        [name, ...formats.filter((format) => !inflections.includes(format)).map(kindOf)].join(),
      )
    expect(differing(facts, facts)).toEqual([])
  })

  test('uses only formats that exist', () => {
    const known = ['number', ...Object.keys(formatsOf(locale))]
    const used = Object.values(texts)
      .flatMap(placeholdersOf)
      .flatMap(([, ...formats]) => formats)
    expect(used.filter((format) => !known.includes(format))).toEqual([])
  })

  // A single word, such as "Chat", is often the same.
  test.runIf(locale !== 'en')('leaves no sentence in English', () => {
    const isSentence = (text) => /\p{L}{2}.* .*\p{L}{2}/u.test(text.replace(PLACEHOLDER, ''))
    const isLeft = (key) =>
      Object.entries(texts[key]).some(([form, text]) => text === english[key][form] && isSentence(text))
    expect(sharedKeys.filter(isLeft)).toEqual([])
  })
})
