import { diffCorrection, LETTERS, UNSPACED } from '../conversations/diff'
import { splitLinks } from '../conversations/links'
import { EXAMPLE_LIMIT } from './items'

/** A stretch of a text, in UTF-16 code units. */
export interface Span {
  start: number
  end: number
}

// Apostrophes, hyphens, the Catalan dot and the Persian half space join letters: l'école, peut-être, col·legi.
const SPACED_WORD = String.raw`${LETTERS}(?:['’ʼ´\u05f3\u05f4\-‐‑·\u200c\u200d]${LETTERS})*`
const KATAKANA_WORD = String.raw`[\u30a1-\u30fa][\u30a1-\u30fa\u30fc]*`
const WORD = new RegExp(String.raw`${SPACED_WORD}|${KATAKANA_WORD}|[\p{L}\p{N}]\p{M}*`, 'gu')
const UNSPACED_LETTER = new RegExp(String.raw`(?=\p{L})[${UNSPACED}]`, 'u')
// French sets a closing guillemet off with a space. A full stop before a small letter ends an abbreviation.
// Marks that end nothing are captured, so that a long row of them is passed once.
const SENTENCE_END = /\n|[。！？]+[」』”）]*|(?:[!?؟।]+|[.…]+(?!\s+\p{Ll}))(?:["”’)]|\s?»)*(?=\s|$)|([!?؟।]+|[.…]+)/gu

export const textOf = (text: string, { start, end }: Span) => text.slice(start, end)

/** Whether it takes a dictionary to tell where this text's words end. */
export const isUnspaced = (text: string) => UNSPACED_LETTER.test(text)

/** A text's words, without their punctuation, and no part of a link. In a script without spaces, its characters. */
export function findWords(text: string): Span[] {
  const withoutLinks = splitLinks(text).map((part) => (part.href ? ' '.repeat(part.text.length) : part.text))
  return Array.from(withoutLinks.join('').matchAll(WORD), ({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }))
}

/** Hermes has no Intl.Segmenter, so a phone asks the server. */
export const hasDictionary = () => typeof Intl.Segmenter === 'function'

/** As `findWords`, with the characters of scripts without spaces joined into words. Needs `hasDictionary`. */
export function findWordsByDictionary(text: string): Span[] {
  const starts = new Set(
    Array.from(new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text), ({ index }) => index),
  )
  const words: Span[] = []
  for (const piece of findWords(text)) {
    const last = words.at(-1)
    if (last?.end === piece.start && !starts.has(piece.start)) last.end = piece.end
    else words.push(piece)
  }
  return words
}

function trimmed(text: string, span: Span): Span {
  const part = textOf(text, span)
  return { start: span.end - part.trimStart().length, end: span.start + part.trimEnd().length }
}

/** Cuts a sentence that is too long for an example between two words. */
function inExampleLengths(text: string, { start, end }: Span): Span[] {
  if (end - start <= EXAMPLE_LIMIT) return [{ start, end }]
  const words = findWords(text.slice(start, end)).filter((word) => word.start <= EXAMPLE_LIMIT)
  const splitsPair = /[\udc00-\udfff]/.test(text.charAt(start + EXAMPLE_LIMIT))
  const cut = start + (words.at(-1)?.start || EXAMPLE_LIMIT - Number(splitsPair))
  return [trimmed(text, { start, end: cut }), ...inExampleLengths(text, { start: cut, end })]
}

/** The sentences that have a word in them, each short enough to be an example. */
export function findSentences(text: string): Span[] {
  const marks = Array.from(text.matchAll(SENTENCE_END)).filter(({ 1: endsNothing }) => !endsNothing)
  const ends = [...marks.map(({ 0: mark, index }) => index + mark.length), text.length]
  return ends
    .flatMap((end, index) => inExampleLengths(text, trimmed(text, { start: ends[index - 1] ?? 0, end })))
    .filter((sentence) => findWords(textOf(text, sentence)).length > 0)
}

/** Of spans in reading order, those that overlap `place`, or else the nearest one. */
export function spansAt(spans: Span[], place: Span): Span[] {
  const overlapping = spans.filter(({ start, end }) => start < place.end && end > place.start)
  if (overlapping.length > 0) return overlapping
  const distanceOf = ({ start, end }: Span) => Math.max(start - place.end, place.start - end)
  return [...spans].sort((a, b) => distanceOf(a) - distanceOf(b)).slice(0, 1)
}

/** The whole words at a place, as one span. */
export function wordsAt(words: Span[], place: Span): Span | undefined {
  const found = spansAt(words, place)
  return found[0] && { start: found[0].start, end: found.at(-1)!.end }
}

/** A tap beside the chosen words extends them, one on their first or last takes it off, and any other starts afresh. */
export function toggleWord(words: Span[], chosen: Span | undefined, tapped: Span): Span | undefined {
  if (!chosen) return tapped
  const index = words.indexOf(tapped)
  const [before, after] = [words[index - 1], words[index + 1]]
  if (before?.end === chosen.end) return { start: chosen.start, end: tapped.end }
  if (after?.start === chosen.start) return { start: tapped.start, end: chosen.end }
  const [isFirst, isLast] = [tapped.start === chosen.start, tapped.end === chosen.end]
  if (isFirst && isLast) return undefined
  if (isFirst && after) return { start: after.start, end: chosen.end }
  if (isLast && before) return { start: chosen.start, end: before.end }
  return tapped
}

/** A text, and where in it the learner pointed, if they did. */
export interface Excerpt {
  text: string
  place?: Span
}

/** A corrected text, pointing at what became of the place `pressed` in the original, or else at the first change. */
export function excerptOfCorrection(original: string, corrected: string, pressed?: Span): Excerpt {
  const text = corrected.normalize('NFC')
  const parts = diffCorrection(original, corrected)
  const pointAt = (start: number, length = 1) => ({ text, place: { start, end: start + length } })
  let [inOriginal, inCorrected] = [0, 0]
  for (const [index, { change, text: part }] of parts.entries()) {
    const within = (pressed?.start ?? 0) - inOriginal
    if (pressed ? change !== 'added' && within < part.length : change !== 'kept') {
      if (change === 'kept') return pointAt(inCorrected + within)
      return pointAt(inCorrected, parts.slice(index, index + 2).find((near) => near.change === 'added')?.text.length)
    }
    if (change !== 'added') inOriginal += part.length
    if (change !== 'removed') inCorrected += part.length
  }
  return { text }
}
