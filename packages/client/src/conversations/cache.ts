import { lastThatFit } from '@tandem/domain/common/bytes'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import { readJson, type DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../serial-queue'

const LIST_KEY = 'conversations'
const PREFIX = 'timeline:'

/** Together about 1 MB at worst, a fifth of what a browser allows. */
export const CACHE_LIMITS = { conversations: 20, messages: 100, bytesEach: 48_000 }

interface SavedTimeline {
  conversation: Conversation
  messages: Message[]
  savedAt: number
}

const tailThatFits = (messages: Message[]) =>
  lastThatFit(messages.slice(-CACHE_LIMITS.messages), CACHE_LIMITS.bytesEach)

export type Cache = ReturnType<typeof createCache>

/** The end of recent conversations, for reading offline. All of it can be fetched again, so a failed write is no error. */
export function createCache(storage: DeviceStorage) {
  const inTurn = createSerialQueue()
  const write = (task: () => Promise<unknown>) => inTurn(task).then(ignore, ignore)

  async function removeWhere(choose: (keys: string[]) => string[] | Promise<string[]>) {
    const keys = await choose(await storage.listKeys(PREFIX))
    await Promise.all(keys.map((key) => storage.removeItem(key)))
  }

  async function leastRecent(keys: string[]) {
    if (keys.length <= CACHE_LIMITS.conversations) return []
    const dated = await Promise.all(
      keys.map(async (key) => ({ key, savedAt: (await readJson<SavedTimeline>(storage, key))?.savedAt ?? 0 })),
    )
    dated.sort((a, b) => b.savedAt - a.savedAt)
    return dated.slice(CACHE_LIMITS.conversations).map(({ key }) => key)
  }

  return {
    readList: async () => (await readJson<Conversation[]>(storage, LIST_KEY)) ?? [],
    saveList: (conversations: Conversation[]) =>
      write(() => storage.setItem(LIST_KEY, JSON.stringify(conversations.slice(0, 2 * CACHE_LIMITS.conversations)))),

    readTimeline: (id: string) => inTurn(() => readJson<SavedTimeline>(storage, PREFIX + id)),
    saveTimeline: (conversation: Conversation, messages: Message[]) =>
      write(async () => {
        const saved: SavedTimeline = { conversation, messages: tailThatFits(messages), savedAt: Date.now() }
        await storage.setItem(PREFIX + conversation.id, JSON.stringify(saved))
        await removeWhere(leastRecent)
      }),
    removeTimeline: (id: string) => write(() => storage.removeItem(PREFIX + id)),
    keepOnly: (ids: string[]) =>
      write(() => removeWhere((keys) => keys.filter((key) => !ids.includes(key.slice(PREFIX.length))))),
  }
}
