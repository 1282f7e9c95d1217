import type { Excerpt } from '@tandem/domain/notebook/words'
import { createContext, type ReactNode } from 'react'
import type { GestureResponderEvent, TextProps } from 'react-native'

/** Finds what is under the finger. That is worked out only if the touch becomes a long press. */
export type FindExcerpt = () => Excerpt | undefined

/** Provided around a conversation whose words can be long-pressed, and told as a finger lands on one. */
export const WordTouchContext = createContext<((find: FindExcerpt) => void) | null>(null)

export interface LongPressWords {
  /** For the one Text that shows the whole text. */
  textProps: TextProps
  /** Draws the part of the text that begins at `offset`. */
  draw: (part: string, offset: number) => ReactNode
}

/** Props for a Text, nested or not, that hears a touch begin and leaves the touch to others. */
export function onTouchBegin(listener: (event: GestureResponderEvent) => void): TextProps {
  function onStartShouldSetResponder(event: GestureResponderEvent) {
    listener(event)
    return false
  }
  // Text takes this prop, though its types omit it. Without a role, a screen reader would then call the text a link.
  return { onStartShouldSetResponder, role: 'none' } as TextProps
}

/** Tells each of a text's consecutive parts where it begins. */
export function withOffsets<Part extends { text: string }>(parts: Part[]): (Part & { offset: number })[] {
  let end = 0
  return parts.map((part) => ({ ...part, offset: (end += part.text.length) - part.text.length }))
}
