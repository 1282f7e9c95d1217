import { Refusal } from '@tandem/domain/common/refusal'
import type { Conversation } from '@tandem/domain/conversations/message'
import type { Api } from '../api'
import { createRefresher } from '../refresher'
import type { Cache } from './cache'
import { fetchConversations } from './history'
import type { Replica } from './replica'
import type { ConversationsStore } from './state'
import { withSnapshot } from './summary'
import { emptyTimeline } from './timeline'
import { KEPT_TIMELINES, type Timelines } from './timelines'

interface ListOptions {
  api: Api
  store: ConversationsStore
  cache: Cache
  replica: Replica
  timelines: Timelines
  retryMs: number
  isConnected: () => boolean
  onFetched: (snapshot: Conversation) => void
}

/** Keeps a learner's list of conversations, which also says which ones they may still read. */
export function createList({ api, store, cache, replica, timelines, retryMs, isConnected, onFetched }: ListOptions) {
  const merge = (snapshot: Conversation) =>
    replica.update(snapshot.id, ({ conversation }) => ({ conversation: withSnapshot(conversation, snapshot) }))

  function accept(listed: Conversation[], knownBefore: Conversation[]) {
    const lastSeqs = new Map(listed.map(({ id, lastSeq }) => [id, lastSeq]))
    for (const { id, lastSeq } of knownBefore) {
      // Missing after a suspension; shorter after a restore from backup.
      if ((lastSeqs.get(id) ?? -1) < lastSeq) replica.forget(id, replica.get(id).timeline && emptyTimeline)
    }
    listed.forEach(merge)
    listed.forEach((snapshot) => onFetched(snapshot))
    listed.slice(0, KEPT_TIMELINES).forEach(({ id }) => timelines.keep(id))
    Object.keys(store.getState().timelines).forEach(timelines.catchUp)
    void cache.keepOnly([...lastSeqs.keys()])
  }

  const refresher = createRefresher(async () => {
    const knownBefore = Object.values(store.getState().conversations)
    try {
      accept(await fetchConversations(api), knownBefore)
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
