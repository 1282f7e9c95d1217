import {
  findSentences,
  findWords,
  findWordsByDictionary,
  hasDictionary,
  isUnspaced,
  spansAt,
  textOf,
  toggleWord,
  wordsAt,
  type Excerpt,
  type Span,
} from '@tandem/domain/notebook/words'
import { useMemo, useState } from 'react'
import { useRead } from '@/hooks/useApi'

/** With no dictionary on the device and no server in reach, text without spaces is split into characters. */
function useWordsOf(text: string): Span[] {
  const asksServer = isUnspaced(text) && !hasDictionary()
  const fromServer = useRead('splitWords', { text }, { enabled: asksServer, staleTime: Infinity }).data?.words
  return useMemo(() => fromServer ?? (hasDictionary() ? findWordsByDictionary : findWords)(text), [fromServer, text])
}

function startingPoint(sentences: Span[], place: Span | undefined): { index: number; place?: Span } {
  const sentence = place && spansAt(sentences, place)[0]
  if (!sentence) return { index: 0 }
  const inSentence = { start: place.start - sentence.start, end: place.end - sentence.start }
  return { index: sentences.indexOf(sentence), place: inSentence }
}

export type WordChoice = ReturnType<typeof useWordChoice>

/** Which sentence of a message is shown, and which of its words are chosen. */
export function useWordChoice(excerpt: Excerpt) {
  const [sentences] = useState(() => findSentences(excerpt.text))
  const [{ index, place }, setPosition] = useState(() => startingPoint(sentences, excerpt.place))
  const sentence = sentences[index] ? textOf(excerpt.text, sentences[index]) : ''
  const words = useWordsOf(sentence)
  const chosen = place && wordsAt(words, place)

  return {
    sentence,
    index,
    sentenceCount: sentences.length,
    words,
    term: chosen ? textOf(sentence, chosen).replace(/[\u00ad\u2060]/g, '') : '',
    isChosen: ({ start, end }: Span) => !!chosen && start >= chosen.start && end <= chosen.end,
    toggle: (word: Span) => setPosition({ index, place: toggleWord(words, chosen, word) }),
    showSentence: (next: number) => setPosition({ index: next }),
  }
}
