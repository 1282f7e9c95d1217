// The search rule as migration 014 applies it. It is a copy, because the domain's rule may change and this may not.

const JOINERS = /[\p{Pd}\p{Pi}\p{Pf}'"`´′″ʹʻʼʾʿ‚„−׳״「」『』・]/gu
const INVISIBLE = /\p{Cf}|[\u115f-\u1160]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu
const OPTIONAL_MARKS =
  /(?=\p{M})[\u0300-\u074a]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|\u0640|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c/gu
const KATAKANA = /[\u30a1-\u30f6]/g
const OTHER_DIGITS = /(?=\p{Nd})[\u0660-\u17e9]/gu

// prettier-ignore
const plainLetters: Record<string, string> = {
  ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'e', æ: 'ae', œ: 'oe', ς: 'σ',
  '\u05da': '\u05db', '\u05dd': '\u05de', '\u05df': '\u05e0', '\u05e3': '\u05e4', '\u05e5': '\u05e6',
  '\u0671': '\u0627', '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643',
  '\u0629': '\u0647', '\u06c1': '\u0647', '\u06d5': '\u0647',
  '\u0901': '\u0902',
}
const VARIED_LETTERS = new RegExp(Object.keys(plainLetters).join('|'), 'g')

const toHiragana = (katakana: string) => String.fromCharCode(katakana.charCodeAt(0) - 0x60)

function toPlainDigit(digit: string): string {
  const code = digit.charCodeAt(0)
  const isIndic = code >= 0x966 && code <= 0xdef
  return String((code % 16) - (isIndic ? 6 : 0))
}

export function fold(text: string): string {
  return text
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
}

const twoLetters: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa', đ: 'dj' }

function foldSpelledOut(text: string): string {
  const lower = text.normalize('NFC').toLowerCase()
  return fold(lower.replace(/[äöüøåđ]/g, (letter) => twoLetters[letter]!))
}

export function searchable(text: string): string {
  const folded = fold(text)
  if (!/[äöüøåđ]|\u0308|\u030a/i.test(text)) return folded
  const words = new Set(folded.split(' '))
  const spelledOut = new Set(foldSpelledOut(text).split(' '))
  return [folded, ...[...spelledOut].filter((word) => !words.has(word))].join('\n')
}
