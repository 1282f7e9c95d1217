import type { Route } from '@tandem/domain/api/declare'
import { routes, type RouteName } from '@tandem/domain/api/routes'
import { HOUR_MS } from '@tandem/domain/common/values'
import { readJson, type DeviceStorage } from './storage'

const PREFIX = 'unanswered:'
// After this long, the same request counts as a new one and not as a retry.
const RETRY_WITHIN_MS = HOUR_MS

interface Unanswered {
  input: string
  key: string
  sentAt: number
}

const routeOf = (name: string): Route | undefined => routes[name as RouteName]
const shareTopic = (one: string, other: string) =>
  routeOf(one)?.topics.some((topic) => routeOf(other)?.topics.includes(topic))

// A full or locked device must not stop a write. Its key then lasts only until the app closes.
const ignore = () => undefined

/** Gives each write its idempotency key: a new one, or that of the same request if it got no answer. */
export function createWriteKeys(newId: () => string, storage?: DeviceStorage) {
  const unanswered = new Map<string, Unanswered>()

  async function restoreFrom(device: DeviceStorage) {
    for (const storageKey of await device.listKeys(PREFIX)) {
      const saved = await readJson<Unanswered>(device, storageKey)
      if (saved) unanswered.set(storageKey.slice(PREFIX.length), saved)
    }
  }
  const restored = storage && restoreFrom(storage).catch(ignore)

  async function forget(name: string) {
    unanswered.delete(name)
    await storage?.removeItem(PREFIX + name).catch(ignore)
  }

  return {
    async keyFor(name: string, fields: object): Promise<string> {
      await restored
      const input = JSON.stringify(fields)
      const sentAt = Date.now()
      const isRecent = (write: Unanswered) => sentAt - write.sentAt < RETRY_WITHIN_MS
      // This write may undo another, which would then have to act again.
      for (const [other, write] of unanswered) {
        if (other !== name && (shareTopic(name, other) || !isRecent(write))) void forget(other)
      }
      const last = unanswered.get(name)
      const write = last?.input === input && isRecent(last) ? last : { input, key: newId(), sentAt }
      unanswered.set(name, write)
      if (!('password' in fields)) await storage?.setItem(PREFIX + name, JSON.stringify(write)).catch(ignore)
      return write.key
    },

    async markAnswered(name: string, key: string): Promise<void> {
      if (unanswered.get(name)?.key === key) await forget(name)
    },
  }
}
export type WriteKeys = ReturnType<typeof createWriteKeys>
