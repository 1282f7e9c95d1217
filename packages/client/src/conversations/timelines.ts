import { isRestore } from '@tandem/domain/common/bookmark'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import { unreachable, type Api } from '../api'
import { createRefresher } from '../refresher'
import { CACHE_LIMITS, type Cache } from './cache'
import { fetchLatest, fetchPage, PAGE_SIZE } from './history'
import type { Replica } from './replica'
import type { Restores } from './restores'
import type { Timeline } from './state'
import { withSnapshot } from './summary'
import { emptyTimeline, endOf, hasOlder, withOlder, withPage } from './timeline'

/** How many conversations stay in memory, and current, while no screen shows them. */
export const KEPT_TIMELINES = 10

interface TimelinesOptions {
  api: Api
  cache: Cache
  replica: Replica
  restores: Restores
  retryMs: number
  isConnected: () => boolean
  onFetched: (snapshot: Conversation, messages: Message[]) => void
}

export type Timelines = ReturnType<typeof createTimelines>

/** Loads the conversations that are open or were lately, and keeps them up to date. */
export function createTimelines({ api, cache, replica, restores, retryMs, isConnected, onFetched }: TimelinesOptions) {
  /** How many screens show each; least recently opened first. */
  const viewers = new Map<string, number>()
  const refresher = createRefresher(refresh, retryMs)

  function change(id: string, next: (timeline: Timeline) => Timeline) {
    replica.update(id, ({ timeline }) => ({ timeline: timeline && next(timeline) }))
  }

  function apply(id: string, snapshot: Conversation, messages: Message[]) {
    if (!viewers.has(id)) return
    replica.update(id, ({ conversation, timeline = emptyTimeline }) => ({
      conversation: withSnapshot(conversation, snapshot),
      timeline: { ...withPage(timeline, messages), loaded: true, error: undefined },
    }))
  }

  async function fetchNew(id: string, saved: Message[] | undefined) {
    await restores.check(id)
    const { timeline } = replica.get(id)
    // Check the saved messages alone: ones that came live since would hide a restore.
    const lastHeld = (timeline?.loaded ? saved?.at(-1) : undefined) ?? timeline?.messages.at(-1)
    try {
      return await fetchLatest(api, id, lastHeld)
    } catch (error) {
      if (!isRestore(error)) throw error
      await restores.recover(id)
      return fetchLatest(api, id)
    }
  }

  async function refresh(id: string): Promise<boolean> {
    if (!viewers.has(id)) return true
    const saved = replica.get(id).timeline?.loaded ? null : await cache.readTimeline(id)
    if (saved) apply(id, saved.conversation, saved.messages)
    try {
      const { conversation, messages } = await fetchNew(id, saved?.messages)
      apply(id, conversation, messages)
      onFetched(conversation, messages)
      return !isBehind(id)
    } catch (caught) {
      const error = caught instanceof Refusal ? caught : unreachable()
      const isClosedToUser = error.code === 'forbidden' || error.code === 'not_found'
      if (isClosedToUser) replica.forget(id, viewers.has(id) ? { ...emptyTimeline, error } : undefined)
      else change(id, (timeline) => ({ ...timeline, error }))
      // While offline, the next attempt waits for the connection.
      return !error.isTemporary || !isConnected()
    }
  }

  function isBehind(id: string) {
    const { conversation, timeline } = replica.get(id)
    return timeline !== undefined && (!timeline.loaded || endOf(timeline) < (conversation?.lastSeq ?? 0))
  }

  /** Lets go of all but the cached length and the unread messages. The rest can be loaded again. */
  function shorten(id: string) {
    const { conversation, timeline } = replica.get(id)
    if (!conversation || !timeline) return
    const kept = CACHE_LIMITS.messages + Math.min(conversation.lastSeq - conversation.readSeq, 1000)
    if (timeline.messages.length > kept) change(id, (each) => ({ ...each, messages: each.messages.slice(-kept) }))
  }

  function trimIfClosed(id: string) {
    if (viewers.get(id) === 0) shorten(id)
  }

  function hold(id: string, addedViewers: number) {
    const count = (viewers.get(id) ?? 0) + addedViewers
    viewers.delete(id)
    viewers.set(id, count)
    replica.update(id, ({ timeline }) => ({ timeline: timeline ?? emptyTimeline }))
    const unwatched = [...viewers.keys()].filter((each) => viewers.get(each) === 0)
    for (const each of unwatched.slice(0, -KEPT_TIMELINES)) {
      viewers.delete(each)
      replica.unload(each)
    }
  }

  return {
    shorten,
    trimIfClosed,
    refresh: refresher.request,
    refreshAll: () => [...viewers.keys()].forEach((id) => refresher.request(id)),
    stop: refresher.stop,

    catchUp(id: string) {
      if (isBehind(id)) refresher.request(id)
    },

    /** Has the conversation ready for reading offline. */
    keep(id: string) {
      if (!viewers.has(id)) hold(id, 0)
    },

    /** Returns the function that closes it again. */
    open(id: string) {
      hold(id, 1)
      refresher.request(id)
      return () => {
        hold(id, -1)
        trimIfClosed(id)
      }
    },

    async loadOlder(id: string) {
      const { timeline } = replica.get(id)
      if (!timeline || !hasOlder(timeline) || timeline.older === 'loading') return
      change(id, (each) => ({ ...each, older: 'loading' }))
      try {
        const beforeSeq = timeline.messages[0]!.seq
        const { messages } = await fetchPage(api, { conversationId: id, beforeSeq, limit: PAGE_SIZE })
        change(id, (each) => ({ ...withOlder(each, messages), older: 'idle' }))
      } catch {
        change(id, (each) => ({ ...each, older: 'failed' }))
      }
    },
  }
}
