import type { Excerpt, Span } from '@tandem/domain/notebook/words'
import { use } from 'react'
import { WordTouchContext, onTouchBegin, type LongPressWords } from '../longPress'

const draw = (part: string) => part

/** The letter of the element that is nearest to a point of the window. */
function letterNear(element: Element, x: number, y: number): Span | undefined {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT)
  const range = document.createRange()
  let nearest: (Span & { distance: number }) | undefined
  let start = 0
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (let index = 0; index < node.nodeValue!.length; index++, start++) {
      range.setStart(node, index)
      range.setEnd(node, index + 1)
      const { left, right, top, bottom } = range.getBoundingClientRect()
      const distance = Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom))
      if (!nearest || distance < nearest.distance) nearest = { start, end: start + 1, distance }
    }
  }
  return nearest
}

/** A browser can say where each letter is, so the text stays in one piece and costs nothing more to draw. */
export function useLongPressWords(
  text: string,
  excerptAt = (place?: Span): Excerpt => ({ text, place }),
): LongPressWords {
  const note = use(WordTouchContext)
  if (!note) return { textProps: {}, draw }

  const textProps = onTouchBegin(({ currentTarget, target, nativeEvent }) => {
    const [x, y] = [nativeEvent.pageX - window.scrollX, nativeEvent.pageY - window.scrollY]
    const isLink = (target as unknown as Element).closest('a') !== null
    note(() => (isLink ? undefined : excerptAt(letterNear(currentTarget as unknown as Element, x, y))))
  })
  return { textProps, draw }
}
