import { findWords, textOf, type Excerpt, type Span as Place } from '@tandem/domain/notebook/words'
import { use } from 'react'
import { Text as Span } from 'react-native'
import { WordTouchContext, onTouchBegin, type LongPressWords } from '../longPress'

/** A phone cannot say which letter is at a point, so each word, with what follows it, is a span that knows its place. */
export function useLongPressWords(
  text: string,
  excerptAt = (place?: Place): Excerpt => ({ text, place }),
): LongPressWords {
  const note = use(WordTouchContext)

  function draw(part: string, offset: number) {
    const words = note ? findWords(part) : []
    if (!note || words.length === 0) return part
    return words.map((word, index) => {
      const place = { start: offset + word.start, end: offset + word.end }
      return (
        <Span key={place.start} {...onTouchBegin(() => note(() => excerptAt(place)))}>
          {textOf(part, { start: index === 0 ? 0 : word.start, end: words[index + 1]?.start ?? part.length })}
        </Span>
      )
    })
  }

  return { textProps: {}, draw }
}
