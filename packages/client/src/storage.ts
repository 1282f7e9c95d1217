import { Refusal } from '@tandem/domain/common/refusal'
import { createSerialQueue } from './serial-queue'

/** The device's storage, already narrowed to one account. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  /** The keys that start with the prefix. */
  listKeys(prefix: string): Promise<string[]>
}

/** A value that is missing or damaged reads as null, so that one bad entry never stops the app. */
export async function readJson<Value>(storage: DeviceStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null
  } catch {
    return null
  }
}

/** The keys of what can be fetched again, in the order in which it gives way. Whatever has another key is never removed. */
const CACHE_KEYS = [/^reads$/, /^timeline:/, /^notebook:copy:/, /^conversations$/, /^notifications-known-until$/]

export const accountPrefix = (accountId: string) => `account:${accountId}:`
const ownerOf = (key: string) => /^account:[^:]+:/.exec(key)?.[0] ?? ''
const copyRankOf = (key: string) => CACHE_KEYS.findIndex((pattern) => pattern.test(key.slice(ownerOf(key).length)))
export const isCacheKey = (key: string) => copyRankOf(key) >= 0

// As browsers, Android's SQLite and iOS's file system put it.
const isFull = (error: unknown) => /quota|disk is full|Code=640|No space left/i.test(String(error))

/**
 * Wraps the storage of the whole device. When a write finds it full, copies give way one at a time, other accounts'
 * first. A copy displaces only those of other accounts. A write that still fails rejects with a Refusal.
 */
export function withCacheEviction(storage: DeviceStorage): DeviceStorage {
  const inTurn = createSerialQueue()

  const fits = (key: string, value: string) =>
    storage.setItem(key, value).then(
      () => true,
      (error: unknown) => {
        if (isFull(error)) return false
        throw new Refusal('invalid', 'rules.device.notSaved')
      },
    )

  async function displaceCopies(key: string, value: string) {
    const isOwn = (other: string) => ownerOf(other) === ownerOf(key)
    const copies = (await storage.listKeys(''))
      .filter((other) => isCacheKey(other) && !(isCacheKey(key) && isOwn(other)))
      .sort((a, b) => Number(isOwn(a)) - Number(isOwn(b)) || copyRankOf(a) - copyRankOf(b))
    while (!(await fits(key, value))) {
      const next = copies.shift()
      if (!next) throw new Refusal('too_large', 'rules.device.full')
      await storage.removeItem(next)
    }
  }

  return {
    ...storage,
    async setItem(key, value) {
      if (!(await fits(key, value))) await inTurn(() => displaceCopies(key, value))
    },
  }
}
