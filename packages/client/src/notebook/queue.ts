import type { Change } from '@tandem/domain/notebook/changes'
import { readJson, type DeviceStorage } from '../storage'

/** A change that the server has not taken. */
export interface QueuedChange {
  key: string
  change: Change
  /** Why the server will not take it. It then waits for the learner to discard it. */
  refusal?: string
}

// One key a change: browser tabs share the storage, and would overwrite each other's additions to a single list.
const PREFIX = 'notebook:change:'
const POSITION_DIGITS = 12

export type Queue = ReturnType<typeof createQueue>

/** The unsent changes on the device, those of other tabs included. */
export function createQueue(storage: DeviceStorage) {
  const keys = async () => (await storage.listKeys(PREFIX)).sort()
  const put = (queued: QueuedChange) => storage.setItem(queued.key, JSON.stringify(queued))

  return {
    put,
    remove: ({ key }: QueuedChange) => storage.removeItem(key),

    async read(): Promise<QueuedChange[]> {
      const found = await Promise.all((await keys()).map((key) => readJson<QueuedChange>(storage, key)))
      return found.filter((queued) => queued !== null)
    },

    /** Resolves once the change is on disk, after every change that is there already. */
    async add(change: Change): Promise<QueuedChange> {
      const last = Number((await keys()).at(-1)?.slice(PREFIX.length, PREFIX.length + POSITION_DIGITS) ?? 0)
      const queued = { key: `${PREFIX}${String(last + 1).padStart(POSITION_DIGITS, '0')}:${change.id}`, change }
      await put(queued)
      return queued
    },
  }
}
