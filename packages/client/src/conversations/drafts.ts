import { createStore } from 'zustand/vanilla'
import type { DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../serial-queue'
import { without } from './state'

const PREFIX = 'draft:'

/** The key, beside a reply's draft, of the last message that its writer knew of. */
export const begunAfterKey = (conversationId: string) => `begunAfter:${conversationId}`
/** The key, beside a draft, of the message that it replies to. */
export const quoteKey = (conversationId: string) => `quote:${conversationId}`
/** The key, beside a support message's draft, of the topic that was tapped to begin it. */
export const topicKey = (conversationId: string) => `topic:${conversationId}`
const isText = (storageKey: string) =>
  ![begunAfterKey, quoteKey, topicKey].some((keyOf) => storageKey.startsWith(PREFIX + keyOf('')))

/** Text not yet sent, by any key. A store of its own, so that a keystroke wakes nothing but the composer. */
export function createDrafts(storage: DeviceStorage) {
  const store = createStore<Record<string, string>>(() => ({}))
  const inTurn = createSerialQueue()
  const get = (key: string) => store.getState()[key] ?? ''

  return {
    store,
    get,

    set(key: string, text: string) {
      store.setState((drafts) => (text ? { ...drafts, [key]: text } : without(drafts, key)), true)
      // On a full device the text stays in memory, and sending it reports the problem.
      inTurn(() => (text.trim() ? storage.setItem(PREFIX + key, text) : storage.removeItem(PREFIX + key))).catch(ignore)
    },

    begunAfter(conversationId: string) {
      const seq = get(begunAfterKey(conversationId))
      return seq ? Number(seq) : undefined
    },

    count: () => inTurn(async () => (await storage.listKeys(PREFIX)).filter(isText).length),

    restore: () =>
      inTurn(async () => {
        const keys = await storage.listKeys(PREFIX)
        const saved = await Promise.all(
          keys.map(async (key) => [key.slice(PREFIX.length), (await storage.getItem(key)) ?? ''] as const),
        )
        store.setState((typedMeanwhile) => ({ ...Object.fromEntries(saved), ...typedMeanwhile }))
      }).catch(ignore),
  }
}
