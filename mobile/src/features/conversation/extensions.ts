import type { ComponentType, ReactNode } from 'react'
import type { IconName } from '@/components/Icon'
import type { ShownMessage } from './rows'

// What a chat or a support thread hands to the message list, which knows neither.

/** How a message that is more than its text is shown. Whatever is left out comes from the message's body. */
export interface MessageContent {
  /** Drawn in the bubble, above the text. */
  card?: ReactNode
  /** The bubble's text. An empty one leaves only the card. */
  text?: string
  /** The sender's bubble is outlined, not filled, for a card whose colours need a plain ground. */
  outlined?: boolean
  /** The card's width, at which the text wraps too. */
  width?: number
  /** What Copy puts on the clipboard. */
  copiedText?: string
  /** What a screen reader says when the message arrives. */
  announcement?: (author: string) => string
}

/** Gives nothing for a plain message. */
export type ContentOf = (message: ShownMessage) => MessageContent | undefined

export interface ActionFormProps {
  message: ShownMessage
  /** While there are changes, closing the dialog asks first. */
  onDirtyChange: (dirty: boolean) => void
  onDone: () => void
}

/** A row of a message's dialog. It acts at once, or turns the dialog into a form. */
export type MessageAction = { label: string; icon: IconName; destructive?: boolean } & (
  { run: () => unknown } | { Form: ComponentType<ActionFormProps> }
)
