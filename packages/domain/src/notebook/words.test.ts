import fc from 'fast-check'
import { expect, test } from 'vitest'
import { EXAMPLE_LIMIT, WordFields } from './items'
import {
  excerptOfCorrection,
  findSentences,
  findWords,
  findWordsByDictionary,
  textOf,
  toggleWord,
  wordsAt,
  type Span,
} from './words'

const split = (text: string, find: (text: string) => Span[]) => find(text).map((span) => textOf(text, span))

test.each([
  ["Je vais à l'école.", ['Je', 'vais', 'à', "l'école"]],
  ['« Peut-être », aujourd’hui - non', ['Peut-être', 'aujourd’hui', 'non']],
  ["¿Qué? 'Sí' 😀", ['Qué', 'Sí']],
  ['cafe\u0301 https://cafe.example/menu ici', ['cafe\u0301', 'ici']],
  ['Das Wör\u00adter\u00adbuch hier', ['Das', 'Wör\u00adter\u00adbuch', 'hier']],
  ['צ׳יפס aujourd´hui', ['צ׳יפס', 'aujourd´hui']],
  ['نلتقي في Room 12 غدًا!', ['نلتقي', 'في', 'Room', '12', 'غدًا']],
  ['मैं हिन्दी सीखता हूँ।', ['मैं', 'हिन्दी', 'सीखता', 'हूँ']],
])('the words of %s are found with and without a dictionary', (text, words) => {
  expect(split(text, findWords)).toEqual(words)
  expect(split(text, findWordsByDictionary)).toEqual(words)
})

test('a script without spaces falls into words by dictionary, and into characters without one', () => {
  expect(split('我喜欢学习中文。', findWordsByDictionary)).toEqual(['我', '喜欢', '学习', '中文'])
  expect(split('ฉันชอบกาแฟ', findWordsByDictionary)).toEqual(['ฉัน', 'ชอบ', 'กาแฟ'])
  expect(split('我喜欢tea、コーヒー', findWords)).toEqual(['我', '喜', '欢', 'tea', 'コーヒー'])
})

test('a press on punctuation means the nearest word', () => {
  const text = 'Hola. ¿Qué?'
  for (const start of [6, 7, 10]) expect(textOf(text, wordsAt(findWords(text), { start, end: start + 1 }))).toBe('Qué')
})

test('sentences end at their marks, but not inside a number, a link or after an abbreviation', () => {
  const sentences = ['Ça coûte 3.50, etc. chez https://a.example/x.html !', '« Vraiment ? »', 'Oui', '好。', '你呢？']
  const text = `${sentences[0]} ${sentences[1]} Oui\n😀\n好。你呢？`
  expect(split(text, findSentences)).toEqual(sentences)
})

test('every word of any text is in one sentence, which can be saved as an example', () => {
  const piece = fc.constantFrom(
    'mot ',
    "l'école",
    '. ',
    '\n',
    '学',
    '😀'.repeat(130),
    '! ',
    ' très long'.repeat(30) + ' ',
  )
  const check = (pieces: string[]) => {
    const text = pieces.join('')
    const sentences = split(text, findSentences)
    expect(sentences.flatMap((sentence) => split(sentence, findWords))).toEqual(split(text, findWords))
    for (const sentence of sentences) expect(WordFields.shape.example.parse(sentence)).toBe(sentence)
    expect(Math.max(0, ...sentences.map(({ length }) => length))).toBeLessThanOrEqual(EXAMPLE_LIMIT)
  }
  fc.assert(fc.property(fc.array(piece, { maxLength: 12 }), check), { seed: 7 })
})

test('taps build a phrase from neighbours, shorten it from its ends, and start afresh elsewhere', () => {
  const text = '我喜欢学习'
  const words = findWords(text)
  let chosen: Span | undefined
  const seen = [2, 1, 3, 1, 3, 2, 0, 4].map((index) => {
    chosen = toggleWord(words, chosen, words[index])
    return chosen && textOf(text, chosen)
  })
  expect(seen).toEqual(['欢', '喜欢', '喜欢学', '欢学', '欢', undefined, '我', '习'])
})

test('a correction points at what it added', () => {
  const { text, place } = excerptOfCorrection('Hier je vais à le parc', 'Hier je vais au parc')
  expect(textOf(text, place)).toBe('au')
})

test.each([
  ['vais', 'suis allé'],
  ['à le', 'au'],
  ['parc', 'parc'],
  ['donc', 'parc'],
])('a press on "%s" in the corrected message points at "%s"', (pressed, expected) => {
  const original = 'Hier je vais avec Léa à le parc donc'
  const start = original.indexOf(pressed)
  const { text, place } = excerptOfCorrection(original, 'Hier je suis allé avec Léa au parc', { start, end: start + 1 })
  expect(textOf(text, wordsAt(findWords(text), place))).toBe(expected)
})
