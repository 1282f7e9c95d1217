import type { Wording } from '@tandem/domain/common/faults'
import type { Change } from '@tandem/domain/notebook/changes'
import type { NotebookItem } from '@tandem/domain/notebook/items'
import type { DeviceStorage } from '../storage'
import { createStoredQueue } from '../stored-queue'

/** A change that the server has not taken. */
export interface QueuedChange {
  key: string
  change: Change
  /** Why the server will not take it. It then waits for the learner to insist on it or discard it. */
  refusal?: Wording
  /** With a refusal, the item and a word's list as the device last knew them, from which they can be made again. */
  item?: NotebookItem
  list?: NotebookItem
}

export type ChangeQueue = ReturnType<typeof createChangeQueue>

/** The unsent changes on the device, those of other tabs included. */
export function createChangeQueue(storage: DeviceStorage) {
  const queue = createStoredQueue<QueuedChange>(storage, 'notebook:change:', ({ key }) => key)
  return {
    ...queue,
    add: (entry: Omit<QueuedChange, 'key'>) => queue.add(entry.change.id, ({ key }) => ({ key, ...entry })),
  }
}
