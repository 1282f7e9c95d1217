/** What a text has, and how much each counts before its rarity is known. */
export type Features = Map<string, number>

const weights = { letters: 1, word: 1.3, wordPair: 1, meaning: 3.5, meaningPair: 1 }
const SHORTEST_RUN = 3
const LONGEST_RUN = 4
/** A meaning is paired with this many before it. */
const MEANING_REACH = 4

/** Words, their meanings, pairs of either, and runs of letters. The runs survive endings and German compounds. */
export function featuresOf(words: string[], meanings: string[]): Features {
  const features: Features = new Map()
  words.forEach((word, at) => {
    features.set(`=${word}`, weights.word)
    if (at > 0) features.set(`${words[at - 1]}+${word}`, weights.wordPair)
    const padded = ` ${word} `
    for (let length = SHORTEST_RUN; length <= LONGEST_RUN; length++) {
      for (let end = length; end <= padded.length; end++) features.set(padded.slice(end - length, end), weights.letters)
    }
  })
  meanings.forEach((meaning, at) => {
    features.set(`#${meaning}`, weights.meaning)
    for (const earlier of meanings.slice(Math.max(at - MEANING_REACH, 0), at)) {
      features.set(`${earlier}#${meaning}`, weights.meaningPair)
    }
  })
  return features
}
