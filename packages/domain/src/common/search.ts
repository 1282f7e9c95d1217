// The one rule of every search, on the server and in the app. The server stores what `searchable` gives, so a change
// to it or to `fold` needs a migration that folds the stored text again.

/** Hyphens, apostrophes and quotation marks. Text loses them and a search splits at them, so any spelling is found. */
const JOINERS = /[\p{Pd}\p{Pi}\p{Pf}'"`´′″ʹʻʼʾʿ‚„−׳״「」『』・]/gu
const INVISIBLE = /\p{Cf}|[\u115f-\u1160]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu
/** Accents, Hebrew points, Arabic and Syriac vowels, the tatweel and the nukta. Indic and Thai vowels are spelling. */
const OPTIONAL_MARKS =
  /(?=\p{M})[\u0300-\u074a]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|\u0640|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c/gu
const KATAKANA = /[\u30a1-\u30f6]/g
const OTHER_DIGITS = /(?=\p{Nd})[\u0660-\u17e9]/gu

// prettier-ignore
const plainLetters: Record<string, string> = {
  ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'e', æ: 'ae', œ: 'oe', ς: 'σ',
  // Hebrew final letters
  '\u05da': '\u05db', '\u05dd': '\u05de', '\u05df': '\u05e0', '\u05e3': '\u05e4', '\u05e5': '\u05e6',
  // Alef, yeh, kaf and heh, which differ between Arabic, Persian and Urdu keyboards
  '\u0671': '\u0627', '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643',
  '\u0629': '\u0647', '\u06c1': '\u0647', '\u06d5': '\u0647',
  // Hindi's two nasal marks
  '\u0901': '\u0902',
}
const VARIED_LETTERS = new RegExp(Object.keys(plainLetters).join('|'), 'g')

const toHiragana = (katakana: string) => String.fromCharCode(katakana.charCodeAt(0) - 0x60)

function toPlainDigit(digit: string): string {
  const code = digit.charCodeAt(0)
  const isIndic = code >= 0x966 && code <= 0xdef
  return String((code % 16) - (isIndic ? 6 : 0))
}

/** A text without what keyboards vary: case, accents, letter forms, hyphens, quotation marks and spacing. */
export function fold(text: string): string {
  return (
    text
      // Decomposed, this stand-in for an apostrophe would leave a space.
      .replaceAll('´', '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(JOINERS, '')
      .replace(INVISIBLE, '')
      .replace(OPTIONAL_MARKS, '')
      .replace(VARIED_LETTERS, (letter) => plainLetters[letter]!)
      .replace(KATAKANA, toHiragana)
      .replace(OTHER_DIGITS, toPlainDigit)
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  )
}

const twoLetters: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj' }

/** As `fold`, for those who type Jörg as Joerg. */
export function foldSpelledOut(text: string): string {
  const lower = text.normalize('NFC').toLowerCase()
  return fold(lower.replace(/[äöüøåđ]/g, (letter) => twoLetters[letter]!))
}

/** What a search looks through: the folded text, then the second spelling of each word that has one. */
export function searchable(text: string): string {
  const folded = fold(text)
  if (!/[äöüøåđ]|\u0308|\u030a/i.test(text)) return folded
  const words = new Set(folded.split(' '))
  const spelledOut = new Set(foldSpelledOut(text).split(' '))
  return [folded, ...[...spelledOut].filter((word) => !words.has(word))].join('\n')
}

/** One word of a search, in each of its spellings. */
export type SearchTerm = string[]

const SENTENCE_MARKS = String.raw`.,;:!?¡¿…()[\]،؛؟।`
const WITHOUT_SENTENCE_MARKS = new RegExp(`[^${SENTENCE_MARKS}](?:.*[^${SENTENCE_MARKS}])?`)

/** A text matches when it holds every term. Punctuation round a word is dropped, unless nothing else was typed. */
export function searchTerms(search: string): SearchTerm[] {
  const typed = search.replace(JOINERS, ' ').split(/[\s。、，！？：；（）]+/)
  const words = typed.flatMap((word) => WITHOUT_SENTENCE_MARKS.exec(word) ?? [])
  return [...new Set(words.length > 0 ? words : typed)]
    .map((word) => [...new Set([fold(word), foldSpelledOut(word)])])
    .filter(([spelling]) => spelling !== '')
}

/** Tests what `searchable` gave. An empty search finds everything. */
export function searchFor(search: string): (searchableText: string) => boolean {
  const terms = searchTerms(search)
  return (text) => terms.every((spellings) => spellings.some((spelling) => text.includes(spelling)))
}
