import { Refusal } from '@tandem/domain/common/refusal'
import type { Conversation } from '@tandem/domain/conversations/message'
import type { Api } from '../api'
import { createRefresher } from '../refresher'
import type { Cache } from './cache'
import { fetchConversations } from './history'
import type { Replica } from './replica'
import type { Restores } from './restores'
import type { ConversationsStore } from './state'
import { withSnapshot } from './summary'
import { emptyTimeline } from './timeline'
import { KEPT_TIMELINES, type Timelines } from './timelines'

interface ListOptions {
  api: Api
  store: ConversationsStore
  cache: Cache
  replica: Replica
  restores: Restores
  timelines: Timelines
  retryMs: number
  isConnected: () => boolean
  onFetched: (snapshot: Conversation) => void
}

/** Keeps a learner's list of conversations, which also says which ones they may still read. */
export function createConversationList(options: ListOptions) {
  const { api, store, cache, replica, restores, timelines, retryMs, isConnected, onFetched } = options
  const merge = (snapshot: Conversation) =>
    replica.update(snapshot.id, ({ conversation }) => ({ conversation: withSnapshot(conversation, snapshot) }))

  function accept(listed: Conversation[], knownBefore: Conversation[]) {
    const byId = new Map(listed.map((snapshot) => [snapshot.id, snapshot]))
    for (const { id, readOnly } of knownBefore) {
      // It is missing after a suspension, and open again if a restore has undone the end of its tandem.
      const isOutdated = !byId.has(id) || (readOnly && !byId.get(id)?.readOnly)
      if (isOutdated) replica.forget(id, replica.get(id).timeline && emptyTimeline)
    }
    listed.forEach(merge)
    listed.forEach((snapshot) => onFetched(snapshot))
    listed.slice(0, KEPT_TIMELINES).forEach(({ id }) => timelines.keep(id))
    Object.keys(store.getState().timelines).forEach(timelines.catchUp)
    void cache.keepOnly([...byId.keys()])
  }

  const refresher = createRefresher(async () => {
    const known = store.getState().conversations
    try {
      const listed = await fetchConversations(api)
      for (const { id, lastSeq, lastMessage } of listed) {
        if (known[id] && known[id].lastSeq >= lastSeq) restores.doubt(known[id])
        await restores.check(id, lastMessage)
      }
      accept(listed, Object.values(known))
      return true
    } catch (error) {
      return !(error instanceof Refusal && error.isTemporary && isConnected())
    }
  }, retryMs)

  return {
    restore: async () => (await cache.readList()).forEach(merge),
    refresh: () => refresher.request(),
    stop: refresher.stop,
  }
}
