import { MINUTE_MS } from '../common/values'

const GROUP_GAP_MS = 5 * MINUTE_MS

export interface ListItemOrigin {
  /** An ISO instant. */
  at: string
  /** Missing on what is not a message, which never joins a group. */
  senderId?: string
}

/** By the viewer's own clock. */
export const onSameDay = (a: ListItemOrigin, b: ListItemOrigin) =>
  new Date(a.at).toDateString() === new Date(b.at).toDateString()

/** Whether two neighbours read as one turn: the same sender, minutes apart. */
export function inSameGroup(a: ListItemOrigin, b: ListItemOrigin): boolean {
  const isClose = Math.abs(Date.parse(b.at) - Date.parse(a.at)) <= GROUP_GAP_MS
  return a.senderId !== undefined && a.senderId === b.senderId && isClose && onSameDay(a, b)
}

/** Puts dated extras among the messages. The messages keep their order, whatever their clocks say. */
export function interleave<Item extends ListItemOrigin>(messages: Item[], extras: Item[]): Item[] {
  const waiting = [...extras].sort((a, b) => b.at.localeCompare(a.at))
  const merged: Item[] = []
  for (const message of messages) {
    while (waiting.length > 0 && waiting.at(-1)!.at < message.at) merged.push(waiting.pop()!)
    merged.push(message)
  }
  return [...merged, ...waiting.reverse()]
}
