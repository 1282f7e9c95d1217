import type { Conversation, Message } from '@tandem/domain/conversations/message'
import type { Api } from '../api'
import { endOf } from './timeline'

export const PAGE_SIZE = 50
const LARGEST_PAGE = 200
/** After a longer absence the conversation opens at its end, and the rest loads upward like any history. */
const CATCH_UP_LIMIT = 1000

export interface Stretch {
  conversation: Conversation
  messages: Message[]
  /** The server no longer has what the device holds, as after a restore from backup. */
  diverged?: boolean
}

async function fetchToEnd(api: Api, conversationId: string, start: Stretch): Promise<Stretch> {
  let { conversation, messages } = start
  const target = conversation.lastSeq
  while (endOf({ messages }) < target) {
    const page = await api.listMessages({ conversationId, afterSeq: endOf({ messages }), limit: LARGEST_PAGE })
    if (page.messages.length === 0) break
    conversation = page.conversation
    messages = [...messages, ...page.messages]
  }
  return { conversation, messages }
}

/** The last page, reaching back to the first unread message if that is near enough. */
async function fetchEnd(api: Api, conversationId: string): Promise<Stretch> {
  const last = await api.listMessages({ conversationId, limit: PAGE_SIZE })
  const { readSeq, lastSeq, unread } = last.conversation
  const unreadBefore = unread > 0 && readSeq + 1 < (last.messages[0]?.seq ?? 0)
  if (!unreadBefore || lastSeq - readSeq > CATCH_UP_LIMIT) return last
  const afterSeq = Math.max(0, readSeq - 10)
  return fetchToEnd(api, conversationId, await api.listMessages({ conversationId, afterSeq, limit: LARGEST_PAGE }))
}

/** Whatever follows the last message that the device holds. */
export async function fetchLatest(api: Api, conversationId: string, lastHeld?: Message): Promise<Stretch> {
  if (!lastHeld) return fetchEnd(api, conversationId)
  // Asking for the held message too shows whether both still agree on it.
  const first = await api.listMessages({ conversationId, afterSeq: lastHeld.seq - 1, limit: LARGEST_PAGE })
  if (first.messages[0]?.id !== lastHeld.id) return { ...(await fetchEnd(api, conversationId)), diverged: true }
  const farBehind = first.conversation.lastSeq - lastHeld.seq > CATCH_UP_LIMIT
  return farBehind ? fetchEnd(api, conversationId) : fetchToEnd(api, conversationId, first)
}

export async function fetchConversations(api: Api): Promise<Conversation[]> {
  const all: Conversation[] = []
  let cursor: string | undefined
  do {
    const page = await api.listConversations({ cursor, limit: LARGEST_PAGE })
    all.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return all
}
