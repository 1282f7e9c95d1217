import type { Change } from '@tandem/domain/notebook/changes'
import type { DeviceStorage } from '../storage'
import { createStoredQueue } from '../stored-queue'

/** A change that the server has not taken. */
export interface QueuedChange {
  key: string
  change: Change
  /** Why the server will not take it. It then waits for the learner to discard it. */
  refusal?: string
}

export type Queue = ReturnType<typeof createQueue>

/** The unsent changes on the device, those of other tabs included. */
export function createQueue(storage: DeviceStorage) {
  const queue = createStoredQueue<QueuedChange>(storage, 'notebook:change:', ({ key }) => key)
  return { ...queue, add: (change: Change) => queue.add(change.id, ({ key }) => ({ key, change })) }
}
