import { fold } from '../../common/search'

export function wordsOf(text: string): string[] {
  // "Prüfung", "Pruefung" and "Prufung" become one word, and so do "cancelled" and "canceled".
  const evened = fold(text)
    .replace(/([aou])e/g, '$1')
    .replace(/(\p{L})\1+/gu, '$1')
  return evened.match(/[\p{L}\p{N}]+/gu) ?? []
}

/** Finds listed words and phrases in a text. One that ends in * is a stem, and matches any ending. */
export class PhraseList<Value> {
  private readonly byStart = new Map<string, { phrase: string; value: Value }[]>()

  add(listed: string, value: Value): void {
    const phrase = wordsOf(listed).join(' ') + (listed.endsWith('*') ? '' : ' ')
    const start = phrase.slice(0, 2)
    if (!this.byStart.has(start)) this.byStart.set(start, [])
    this.byStart.get(start)!.push({ phrase, value })
  }

  /** In the text's order. Where several begin at one word, the longest counts. */
  find(words: string[]): Value[] {
    const text = `${words.join(' ')} `
    const found: Value[] = []
    for (let at = 0; at < text.length; at = text.indexOf(' ', at) + 1) {
      const matches = this.byStart.get(text.slice(at, at + 2))?.filter(({ phrase }) => text.startsWith(phrase, at))
      const longest = matches?.sort((a, b) => b.phrase.length - a.phrase.length)[0]
      if (longest) found.push(longest.value)
    }
    return found
  }
}

/** A shorter word is one letter away from too many others. */
const SHORTEST_MENDED = 5
const LONGEST_MENDED = 30

/** The word, and each way to drop one letter but its first. Words that are one typo apart share one of these. */
function variantsOf(word: string): string[] {
  if (word.length < SHORTEST_MENDED || word.length > LONGEST_MENDED) return []
  return Array.from(word, (_, at) => (at === 0 ? word : word.slice(0, at) + word.slice(at + 1)))
}

/** Reads an unknown word as a known one that is a single typo away. */
export class Spelling {
  private readonly wordsByVariant = new Map<string, string>()

  add(word: string): void {
    if (this.wordsByVariant.get(word) === word) return
    for (const variant of variantsOf(word)) {
      if (variant === word || !this.wordsByVariant.has(variant)) this.wordsByVariant.set(variant, word)
    }
  }

  mend(word: string): string {
    return variantsOf(word).flatMap((variant) => this.wordsByVariant.get(variant) ?? [])[0] ?? word
  }
}
