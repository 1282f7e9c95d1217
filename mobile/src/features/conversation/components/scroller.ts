import type { ReactElement, Ref } from 'react'
import type { Row } from '../rows'

export interface ScrollerHandle {
  jumpToLatest(): void
}

/**
 * A list that starts at its end. It follows new rows only while the reader is there, and otherwise keeps their place
 * whatever is added above or below.
 */
export interface ScrollerProps {
  ref: Ref<ScrollerHandle>
  label: string
  rows: Row[]
  renderRow: (row: Row) => ReactElement
  header: ReactElement
  footer: ReactElement
  /** Following stops at this row, rather than carry it out of sight. */
  stopAtKey: string | undefined
  onNearStart: (() => void) | undefined
  /** The rows stop short of the conversation's end, so the list never follows them. */
  hasNewer: boolean
  onNearEnd: (() => void) | undefined
  /** The last row's key while the reader is at the end, else null. */
  onSeen: (key: string | null) => void
  /** The key of the lowest row that is on screen down to its end. */
  onReach: (key: string | undefined) => void
}
