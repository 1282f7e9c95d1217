import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fold } from '../common/search'
import { fillPlaceholders, findGaps } from './placeholders'
import { usualReplyMs } from './reply-time'
import { previewOf, snippetOf } from './snippet'
import { calendarDateAt, isFollowUpDue } from './state'

test('known placeholders are filled however they are typed, and other braces are left alone', () => {
  const filled = fillPlaceholders('{{learner}} {{ Shared time }} {{partner}} {{name}} {{constructor}}', {
    learner: '$& Ana',
    shared_time: 'Monday',
  })
  expect(filled).toBe('$& Ana Monday {{partner}} {{name}} {{constructor}}')
  expect(findGaps(`${filled} {{PARTNER}}`)).toEqual(['partner'])
})

test('the usual reply time is a median of at least five replies', () => {
  expect(usualReplyMs([1, 2, 3, 4])).toBeNull()
  expect(usualReplyMs([900, 1, 20, 3, 100])).toBe(20)
  expect(usualReplyMs([900, 1, 20, 3, 100, 40])).toBe(30)
})

test("a follow-up falls due at the university's midnight", () => {
  const at = Date.parse('2027-03-01T15:00:00Z')
  expect(isFollowUpDue('2027-03-02', calendarDateAt(at - 1, 'Asia/Tokyo'))).toBe(false)
  expect(isFollowUpDue('2027-03-02', calendarDateAt(at, 'Asia/Tokyo'))).toBe(true)
  expect(isFollowUpDue('2027-03-02', calendarDateAt(at, 'America/Los_Angeles'))).toBe(false)
})

test.each([
  ['Die Straße zum Café ist lang', 'CAFE', 'Café'],
  ['Die Straße zum Café ist lang', 'strasse  zum', 'Straße zum'],
  ['Die Straße zum Café ist lang', 'lang die', 'lang'],
  ['😀 cafe\u0301\n\nnoir', 'café', 'cafe\u0301'],
  ['Grüße an Jörg!', 'joerg', 'Jörg'],
  ['Das „Visum“ ist da', 'ana "visum"', 'Visum'],
  ['Ask Marie-Claire today', 'marie-claire', 'Marie-Claire'],
  ['זה מִטְבָּח גדול', 'מטבח', 'מִטְבָּח'],
  ['我喜欢学习中文', '学习', '学习'],
])('in %j, a search for %j marks %j', (body, search, match) => {
  expect(snippetOf(body, search).match).toBe(match)
})

test('a long message is cut around the match', () => {
  const { before, after } = snippetOf(`${'one two '.repeat(50)}visa ${'three '.repeat(50)}`, 'visa')
  expect(before).toMatch(/^…(one |two ){5,8}$/)
  expect(after).toMatch(/^ three.{80,90}…$/)
  expect(previewOf('😀'.repeat(500))).toBe(`${'😀'.repeat(120)}…`)
})

test('a snippet marks the word that was searched for, wherever it stands', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abÉéßøİ中😀'), minLength: 1, maxLength: 6 })
  const words = fc.array(word, { minLength: 1, maxLength: 40 })
  fc.assert(
    fc.property(words, fc.nat(), (all, index) => {
      const search = all[index % all.length]
      expect(fold(snippetOf(all.join(' '), search).match)).toContain(fold(search))
    }),
    { seed: 3, numRuns: 300 },
  )
})
