import type { Conversation } from '@tandem/domain/conversations/message'
import type { Cache } from './cache'
import { without, type ConversationsStore, type Timeline } from './state'
import { recounted } from './summary'

const SAVE_DELAY_MS = 250

interface Change {
  conversation?: Conversation
  timeline?: Timeline
}

const lastActivity = ({ lastMessage }: Conversation) => lastMessage?.sentAt ?? ''
const latestFirst = (a: Conversation, b: Conversation) => lastActivity(b).localeCompare(lastActivity(a))

export type Replica = ReturnType<typeof createReplica>

/** The device's copy of the conversations. Every change passes here, so that counts and the cache keep in step. */
export function createReplica(store: ConversationsStore, cache: Cache, isLearner: boolean) {
  const unsaved = new Set<string>()
  let saveTimer: ReturnType<typeof setTimeout> | undefined
  let lastSave: Promise<unknown> = Promise.resolve()
  let stopped = false

  function get(id: string): Change {
    const { conversations, timelines } = store.getState()
    return { conversation: conversations[id], timeline: timelines[id] }
  }

  function save() {
    clearTimeout(saveTimer)
    saveTimer = undefined
    if (unsaved.size === 0) return lastSave
    const writes = [...unsaved]
      .map(get)
      .map(({ conversation, timeline }) =>
        conversation && timeline?.loaded ? cache.saveTimeline(conversation, timeline.messages) : undefined,
      )
    unsaved.clear()
    writes.push(cache.saveList(Object.values(store.getState().conversations).sort(latestFirst)))
    lastSave = Promise.all(writes)
    return lastSave
  }

  function saveSoon(id: string) {
    // A coordinator's threads are other people's personal data, and stay off the disk.
    if (stopped || !isLearner) return
    unsaved.add(id)
    saveTimer ??= setTimeout(save, SAVE_DELAY_MS)
  }

  return {
    get,
    save,

    /** Applies the parts that `change` returns. */
    update(id: string, change: (current: Change) => Change) {
      const before = get(id)
      const changed = change(before)
      const timeline = changed.timeline ?? before.timeline
      const uncounted = changed.conversation ?? before.conversation
      const conversation = uncounted && recounted(uncounted, timeline?.messages ?? [])
      if (conversation === before.conversation && timeline === before.timeline) return
      store.setState(({ conversations, timelines }) => ({
        conversations: conversation ? { ...conversations, [id]: conversation } : conversations,
        timelines: timeline ? { ...timelines, [id]: timeline } : timelines,
      }))
      saveSoon(id)
    },

    /** Frees the memory, and leaves the cache. */
    unload(id: string) {
      void save()
      store.setState(({ conversations, timelines }) => ({
        conversations: isLearner ? conversations : without(conversations, id),
        timelines: without(timelines, id),
      }))
    },

    /** Removes every trace, and leaves `timeline` for a screen that still shows the conversation. */
    forget(id: string, timeline?: Timeline) {
      store.setState(({ conversations, timelines }) => ({
        conversations: without(conversations, id),
        timelines: timeline ? { ...timelines, [id]: timeline } : without(timelines, id),
      }))
      if (!stopped) void cache.removeTimeline(id)
      saveSoon(id)
    },

    /** Writes nothing more, since the account's storage may be wiped next. */
    stop() {
      stopped = true
      clearTimeout(saveTimer)
      unsaved.clear()
    },
  }
}
