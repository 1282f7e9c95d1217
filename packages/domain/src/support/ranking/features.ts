import { fold } from '../../common/search'
import meanings from './examples/meanings.json'

/** What a text has, and how much each counts before its rarity is known. */
export type Features = Map<string, number>

export const weights = { letters: 1, word: 2, wordPair: 1.5, meaning: 4, meaningPair: 1.5 }
const SHORTEST_RUN = 3
const LONGEST_RUN = 4
/** A meaning is paired with this many before it. */
const MEANING_REACH = 4

function wordsOf(text: string): string[] {
  // "Prüfung", "Pruefung" and "Prufung" become one word, and so do "cancelled" and "canceled".
  const evened = fold(text)
    .replace(/([aou])e/g, '$1')
    .replace(/(\p{L})\1+/gu, '$1')
  return evened.match(/[\p{L}\p{N}]+/gu) ?? []
}

let meaningsByWord: Map<string, string> | undefined

/** What a word shares with its synonyms in all four languages. A listed word that ends in * is a stem. */
function meaningOf(word: string): string | undefined {
  meaningsByWord ??= new Map(
    Object.entries(meanings).flatMap(([meaning, words]) =>
      words.split(' ').map((listed) => [wordsOf(listed)[0] + (listed.endsWith('*') ? '*' : ''), meaning] as const),
    ),
  )
  let meaning = meaningsByWord.get(word)
  for (let end = word.length; !meaning && end > 0; end--) meaning = meaningsByWord.get(`${word.slice(0, end)}*`)
  return meaning
}

/** Words, meanings, pairs of either, and runs of letters. The runs survive typos, endings and German compounds. */
export function featuresOf(text: string): Features {
  const features: Features = new Map()
  const words = wordsOf(text)
  words.forEach((word, at) => {
    features.set(`=${word}`, weights.word)
    if (at > 0) features.set(`${words[at - 1]}+${word}`, weights.wordPair)
    const padded = ` ${word} `
    for (let length = SHORTEST_RUN; length <= LONGEST_RUN; length++) {
      for (let end = length; end <= padded.length; end++) features.set(padded.slice(end - length, end), weights.letters)
    }
  })
  words
    .flatMap((word) => meaningOf(word) ?? [])
    .forEach((meaning, at, all) => {
      features.set(`#${meaning}`, weights.meaning)
      for (const earlier of all.slice(Math.max(at - MEANING_REACH, 0), at)) {
        // Word order differs between the languages, so a pair has none.
        features.set(earlier < meaning ? `${earlier}#${meaning}` : `${meaning}#${earlier}`, weights.meaningPair)
      }
    })
  return features
}
