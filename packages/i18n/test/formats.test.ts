import { expect, test } from 'vitest'
import { chooseLocale } from '../src/locales'
import { say } from '../src/server'

/** i18next takes a key that it does not know as the sentence. */
const fill = (locale, sentence, facts) => say(locale, { key: sentence, facts })

test.each([
  [['fr-CA', 'de'], 'fr'],
  [['pt-BR', 'ES-419', 'en'], 'es'],
  [['de_CH'], 'de'],
  [['fry', 'ja'], 'en'],
  [[], 'en'],
])('a device that lists %j gets %s', (tags, locale) => {
  expect(chooseLocale(tags)).toBe(locale)
})

test.each([
  ['en', '{{x, language, list}}', ['fr', 'de', 'ar'], 'French, German and Arabic'],
  [
    'fr',
    '{{x, language, le, list, capital}}',
    ['en', 'fr', 'hu', 'he'],
    'L’anglais, le français, le hongrois et l’hébreu',
  ],
  ['es', '{{x, language, list}}', ['fr', 'en'], 'francés e inglés'],
  ['de', '{{x, weekday, or}}', ['monday', 'sunday'], 'Montag oder Sonntag'],
  ['de', 'seit {{x, elapsed, dativ}}', 3.9 * 86_400_000, 'seit 3 Tagen'],
  ['de', '{{x, number}}', 2000.5, '2.000,5'],
  ['en', '{{x, interest}}', 'reading', 'books'],
  ['en', '{{x, or}}', [{ key: 'common.today' }, { key: 'common.yesterday' }], 'Today or Yesterday'],
])('%s fills %s', (locale, sentence, x, expected) => {
  expect(fill(locale, sentence, { x })).toBe(expected)
})

test('a moment is shown in the zone that comes with it', () => {
  const facts = { at: '2027-03-27T22:30:00Z', timeZone: 'Asia/Tokyo' }
  expect(fill('fr', '{{at, longday}} {{at, time}}', facts)).toBe('dimanche 28 mars 07:30')
})

test('French counts none as one, and a million as many', () => {
  const words = (count) => say('fr', { key: 'vocabulary.list.words', facts: { count } }).split(/\s/).at(-1)
  expect([0, 1, 2, 1_000_000].map(words)).toEqual(['mot', 'mot', 'mots', 'mots'])
})

test("a user's text stays text", () => {
  const name = '<b> $t(common.today) {{name}} $&'
  expect(say('en', { key: 'home.greeting', facts: { name } })).toBe(`Hi, ${name}`)
})
