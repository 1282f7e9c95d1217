import { fold, foldSpelledOut, searchTerms } from '../common/search'
import { countCharacters } from '../common/text'
import type { Snippet } from './thread'

const SHOWN_BEFORE = 30
const SHOWN_AFTER = 90

const lettersOf = (text: string) => Array.from(text.replace(/\s+/g, ' '))
const startOf = (letters: string[], count: number) =>
  letters.slice(0, count).join('') + (letters.length > count ? '…' : '')

/** The start of a message, on one line. */
export const previewOf = (body: string) => startOf(lettersOf(body), SHOWN_BEFORE + SHOWN_AFTER)

/** A letter with the marks, Hangul vowels or kana voicing that fold together with it. */
const CLUSTER = /.(?:\p{M}|[\u1160-\u11ff\uff9e\uff9f]){0,8}/gu

/** The folded text, and for each of its code units the letters that it came from. */
function foldWithPlaces(text: string, spell: typeof fold) {
  const known = new Map([[' ', ' ']])
  const places: { start: number; end: number }[] = []
  let [folded, last, end] = ['', '', 0]
  for (const cluster of text.match(CLUSTER) ?? []) {
    const piece = known.get(cluster) ?? spell(cluster)
    known.set(cluster, piece)
    const place = { start: end, end: (end += countCharacters(cluster)) }
    if (piece === '' || (piece === ' ' && last === ' ')) continue
    folded += last = piece
    while (places.length < folded.length) places.push(place)
  }
  return { folded, places }
}

/** The whole search where the text holds it, and otherwise the first of its words that is there. */
function locate(text: string, search: string) {
  for (const spell of [fold, foldSpelledOut]) {
    const { folded, places } = foldWithPlaces(text, spell)
    for (const sought of [fold(search), ...searchTerms(search).flat()]) {
      const at = sought ? folded.indexOf(sought) : -1
      if (at >= 0) return { start: places[at]!.start, end: places[at + sought.length - 1]!.end }
    }
  }
  return { start: 0, end: 0 }
}

export function snippetOf(body: string, search: string): Snippet {
  const letters = lettersOf(body)
  const { start, end } = locate(letters.join(''), search)
  const lead = letters.slice(Math.max(start - SHOWN_BEFORE, 0), start).join('')
  return {
    before: start > SHOWN_BEFORE ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: letters.slice(start, end).join(''),
    after: startOf(letters.slice(end), SHOWN_AFTER),
  }
}
