import { toBookmark } from '@tandem/domain/common/bookmark'
import { PAGE_BYTES } from '@tandem/domain/common/bytes'
import type { MessageRange } from '@tandem/domain/conversations/contract'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import type { Api } from '../api'
import { endOf } from './timeline'

export const PAGE_SIZE = 50
const LARGEST_PAGE = 200
/** After a longer absence the conversation opens at its end, and the rest loads upward like any history. */
const CATCH_UP_LIMIT = 1000

export interface MessagePage {
  conversation: Conversation
  messages: Message[]
}

export const bookmarkOf = ({ seq, id }: Message) => toBookmark({ position: seq, id })

export const fetchPage = (api: Api, range: MessageRange) => api.listMessages({ ...range, maxBytes: PAGE_BYTES })

async function fetchToEnd(api: Api, conversationId: string, start: MessagePage): Promise<MessagePage> {
  let { conversation, messages } = start
  const target = conversation.lastSeq
  while (endOf({ messages }) < target) {
    const page = await fetchPage(api, { conversationId, afterSeq: endOf({ messages }), limit: LARGEST_PAGE })
    if (page.messages.length === 0) break
    conversation = page.conversation
    messages = [...messages, ...page.messages]
  }
  return { conversation, messages }
}

/** The last page, reaching back to the first unread message if that is near enough. */
async function fetchEnd(api: Api, conversationId: string): Promise<MessagePage> {
  const last = await fetchPage(api, { conversationId, limit: PAGE_SIZE })
  const { readSeq, lastSeq, unread } = last.conversation
  const unreadBefore = unread > 0 && readSeq + 1 < (last.messages[0]?.seq ?? 0)
  if (!unreadBefore || lastSeq - readSeq > CATCH_UP_LIMIT) return last
  const afterSeq = Math.max(0, readSeq - 10)
  return fetchToEnd(api, conversationId, await fetchPage(api, { conversationId, afterSeq, limit: LARGEST_PAGE }))
}

/** The last message that the device holds, and whatever follows it. Rejects if the server has lost that message. */
export async function fetchLatest(api: Api, conversationId: string, lastHeld?: Message): Promise<MessagePage> {
  if (!lastHeld) return fetchEnd(api, conversationId)
  const bookmark = bookmarkOf(lastHeld)
  const first = await fetchPage(api, { conversationId, afterSeq: lastHeld.seq - 1, bookmark, limit: LARGEST_PAGE })
  const farBehind = first.conversation.lastSeq - lastHeld.seq > CATCH_UP_LIMIT
  return farBehind ? fetchEnd(api, conversationId) : fetchToEnd(api, conversationId, first)
}

/** Those of the held messages that the server does not have. */
export async function findLost(api: Api, conversationId: string, held: Message[]): Promise<Message[]> {
  if (!held[0]) return []
  const { messages } = await fetchPage(api, { conversationId, afterSeq: held[0].seq - 1, limit: LARGEST_PAGE })
  if (messages.length === 0) return held
  const lost = held.slice(0, messages.length).filter(({ id }, index) => id !== messages[index]!.id)
  return [...lost, ...(await findLost(api, conversationId, held.slice(messages.length)))]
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
