import { fold } from '../common/text'
import type { Snippet } from './thread'

const SHOWN_BEFORE = 30
const SHOWN_AFTER = 90

const lettersOf = (text: string) => Array.from(text.replace(/\s+/g, ' '))
const startOf = (letters: string[], count: number) =>
  letters.slice(0, count).join('') + (letters.length > count ? '…' : '')

/** The start of a message, on one line. */
export const previewOf = (body: string) => startOf(lettersOf(body), SHOWN_BEFORE + SHOWN_AFTER)

/** Folding changes lengths, so a place in the folded text is found again by bisection. */
function lettersWithin(letters: string[], foldedLength: number): number {
  let [fits, tooMany] = [0, letters.length + 1]
  while (tooMany - fits > 1) {
    const count = (fits + tooMany) >> 1
    if (fold(letters.slice(0, count).join('')).length <= foldedLength) fits = count
    else tooMany = count
  }
  return fits
}

/** Marks the whole search where the body holds it, and otherwise its first word. */
export function snippetOf(body: string, search: string): Snippet {
  const folded = fold(body)
  const phrase = fold(search)
  const sought = folded.includes(phrase) ? phrase : phrase.split(' ')[0]!
  const at = Math.max(folded.indexOf(sought), 0)
  const letters = lettersOf(body)
  const start = lettersWithin(letters, at)
  let end = Math.max(lettersWithin(letters, at + sought.length), start + 1)
  if (letters[end - 1] === ' ') end--
  const lead = letters.slice(Math.max(start - SHOWN_BEFORE, 0), start).join('')
  return {
    before: start > SHOWN_BEFORE ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: letters.slice(start, end).join(''),
    after: startOf(letters.slice(end), SHOWN_AFTER),
  }
}
