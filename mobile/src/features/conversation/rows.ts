import type { Timeline, UnsentMessage } from '@tandem/client/conversations/state'
import { hasOlder } from '@tandem/client/conversations/timeline'
import { inSameGroup, interleave, onSameDay, type ListItemOrigin } from '@tandem/domain/conversations/grouping'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import type { ReactNode } from 'react'

export type ShownMessage = Message | UnsentMessage
export const isStored = (message: ShownMessage): message is Message => 'seq' in message

export type Delivery = 'queued' | 'failed' | 'sent' | 'read'

/** Something dated that is not a message, such as a private note. */
export interface ExtraItem {
  key: string
  /** An ISO instant. */
  at: string
  content: ReactNode
}

interface Entry extends ListItemOrigin {
  key: string
  message?: ShownMessage
  /** Set on the messages of the viewer's side. */
  delivery?: Delivery
  content?: ReactNode
}

/** Flat, so that a row whose message and neighbours are unchanged is not drawn again. */
export interface Row extends Entry {
  startsDay: boolean
  startsUnread: boolean
  startsGroup: boolean
  endsGroup: boolean
}

interface RowSources
  extends Pick<Timeline, 'messages' | 'early'>, Partial<Pick<Conversation, 'side' | 'otherReadSeq'>> {
  accountId: string
  unsent: UnsentMessage[]
  extras: ExtraItem[]
  /** The "new messages" line goes above the other side's first message after this one. */
  unreadAfterSeq: number | undefined
}

// A message keeps its key when the server acknowledges it, so its bubble stays the same one.
const keyOf = (senderId: string, { clientId }: ShownMessage) => `${senderId}:${clientId}`

function entriesOf({ accountId, side, otherReadSeq = 0, messages, early, unsent, extras }: RowSources): Entry[] {
  const stored = [...messages, ...early.filter(({ senderId }) => senderId === accountId)].map((message): Entry => {
    const isOwnSide = message.side === side || message.senderId === accountId
    const isRead = message.seq <= otherReadSeq
    const delivery = isOwnSide ? (isRead ? 'read' : 'sent') : undefined
    return { key: keyOf(message.senderId, message), at: message.sentAt, senderId: message.senderId, message, delivery }
  })
  const storedKeys = new Set(stored.map(({ key }) => key))
  const waiting = unsent
    .map((message): Entry => {
      const delivery = message.failure ? 'failed' : 'queued'
      return { key: keyOf(accountId, message), at: message.writtenAt, senderId: accountId, message, delivery }
    })
    .filter(({ key }) => !storedKeys.has(key))
  // Extras from before the loaded history would move down as more of it arrives.
  const since = hasOlder({ messages }) ? stored[0]!.at : ''
  return [
    ...interleave<Entry>(
      stored,
      extras.filter(({ at }) => at >= since),
    ),
    ...waiting,
  ]
}

export function buildRows(sources: RowSources): Row[] {
  const { messages, side, unreadAfterSeq } = sources
  const firstUnread = messages.find((message) => message.seq > (unreadAfterSeq ?? Infinity) && message.side !== side)
  const isUnreadStartLoaded = (messages[0]?.seq ?? 0) <= (unreadAfterSeq ?? 0) + 1
  const startsUnread = ({ message }: Entry) => isUnreadStartLoaded && message !== undefined && message === firstUnread

  const entries = entriesOf(sources)
  const continues = entries.map((entry, index) => {
    const previous = entries[index - 1]
    return previous !== undefined && inSameGroup(previous, entry) && !startsUnread(entry)
  })
  return entries.map((entry, index) => {
    const previous = entries[index - 1]
    return {
      ...entry,
      startsDay: previous ? !continues[index] && !onSameDay(previous, entry) : !hasOlder({ messages }),
      startsUnread: startsUnread(entry),
      startsGroup: !continues[index],
      endsGroup: !continues[index + 1],
    }
  })
}
