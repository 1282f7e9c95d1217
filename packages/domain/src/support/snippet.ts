import { fold, foldSpelledOut, searchTerms } from '../common/search'
import type { Snippet } from './thread'

const SHOWN_BEFORE = 30
const SHOWN_AFTER = 90

const lettersOf = (text: string) => Array.from(text.replace(/\s+/g, ' '))
const startOf = (letters: string[], count: number) =>
  letters.slice(0, count).join('') + (letters.length > count ? '…' : '')

/** The start of a message, on one line. */
export const previewOf = (body: string) => startOf(lettersOf(body), SHOWN_BEFORE + SHOWN_AFTER)

/** Folding changes lengths, so a place in the folded text is found again by bisection. */
function lettersWithin(letters: string[], foldedLength: number, spell: typeof fold): number {
  let [fits, tooMany] = [0, letters.length + 1]
  while (tooMany - fits > 1) {
    const count = (fits + tooMany) >> 1
    if (spell(letters.slice(0, count).join('')).length <= foldedLength) fits = count
    else tooMany = count
  }
  return fits
}

/** The whole search where the body holds it, and otherwise the first of its words that is there. */
function locate(body: string, search: string) {
  const spellings = [fold, foldSpelledOut].map((spell) => ({ spell, text: spell(body) }))
  for (const sought of [fold(search), ...searchTerms(search).flat()]) {
    const found = spellings.find(({ text }) => text.includes(sought))
    if (found) return { spell: found.spell, at: found.text.indexOf(sought), length: sought.length }
  }
  return { spell: fold, at: 0, length: 0 }
}

export function snippetOf(body: string, search: string): Snippet {
  const { spell, at, length } = locate(body, search)
  const letters = lettersOf(body)
  const start = lettersWithin(letters, at, spell)
  let end = Math.max(lettersWithin(letters, at + length, spell), start + 1)
  // A space or quotation mark that follows folds to nothing, and is no part of the match.
  while (end > start + 1 && /[ \p{P}]/u.test(letters[end - 1]!) && !fold(letters[end - 1]!)) end--
  const lead = letters.slice(Math.max(start - SHOWN_BEFORE, 0), start).join('')
  return {
    before: start > SHOWN_BEFORE ? `…${lead.replace(/^\S* /, '')}` : lead,
    match: letters.slice(start, end).join(''),
    after: startOf(letters.slice(end), SHOWN_AFTER),
  }
}
