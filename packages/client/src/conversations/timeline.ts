import type { Message } from '@tandem/domain/conversations/message'
import type { Timeline } from './state'

export const emptyTimeline: Timeline = { messages: [], early: [], loaded: false, older: 'idle' }

export const endOf = ({ messages }: Pick<Timeline, 'messages'>) => messages.at(-1)?.seq ?? 0

export const hasOlder = ({ messages }: Pick<Timeline, 'messages'>) => (messages[0]?.seq ?? 1) > 1

/** Adds messages that may be repeats or out of turn. Those beyond a gap are set aside until it closes. */
export function withNewer(timeline: Timeline, arrived: Message[]): Timeline {
  let end = endOf(timeline)
  const fresh = arrived.filter(({ seq }) => seq > end)
  if (fresh.length === 0 && timeline.early.length === 0) return timeline

  const bySeq = new Map([...fresh, ...timeline.early].map((message) => [message.seq, message]))
  const joined: Message[] = []
  while (bySeq.has(end + 1)) joined.push(bySeq.get(++end)!)
  return {
    ...timeline,
    messages: joined.length > 0 ? [...timeline.messages, ...joined] : timeline.messages,
    early: [...bySeq.values()].filter(({ seq }) => seq > end).sort((a, b) => a.seq - b.seq),
  }
}

/** Adds a page from the server. One that does not touch what is held takes its place. */
export function withPage(timeline: Timeline, page: Message[]): Timeline {
  const touches = timeline.messages.length > 0 && (page[0]?.seq ?? 0) <= endOf(timeline) + 1
  return touches ? withNewer(timeline, page) : withNewer({ ...timeline, messages: page }, [])
}

/** Adds an earlier page, if it still ends where the timeline starts. */
export function withOlder(timeline: Timeline, page: Message[]): Timeline {
  const fits = page.length > 0 && timeline.messages[0]?.seq === endOf({ messages: page }) + 1
  return fits ? { ...timeline, messages: [...page, ...timeline.messages] } : timeline
}
