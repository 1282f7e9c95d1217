import { createStore } from 'zustand/vanilla'
import type { DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../tasks'
import { without } from './state'

const PREFIX = 'draft:'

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

    count: () => inTurn(async () => (await storage.listKeys(PREFIX)).length),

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
