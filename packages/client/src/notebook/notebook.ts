import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import { Change } from '@tandem/domain/notebook/changes'
import { requireRoom, type NotebookItem } from '@tandem/domain/notebook/items'
import { createStore } from 'zustand/vanilla'
import type { Api } from '../api'
import type { Realtime } from '../realtime'
import { createRefresher } from '../refresher'
import type { DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../tasks'
import { createCopy } from './copy'
import { exchange } from './exchange'
import { createQueue, type QueuedChange } from './queue'
import { viewOf, type NotebookView } from './view'

export interface NotebookOptions {
  api: Api
  realtime: Realtime
  storage: DeviceStorage
  /** A random UUID. */
  newId: () => string
  retryMs?: number
}

export interface NotebookState extends NotebookView {
  /** False until this device has heard from the server once, so that "nothing yet" is not said too early. */
  isKnown: boolean
  /** Why the last sync failed. */
  error: Error | null
}

export type Notebook = ReturnType<typeof createNotebook>
type NewItem<Item = NotebookItem> = Item extends NotebookItem ? Omit<Item, 'id' | 'createdAt'> : never

const viewNames = { list: 'lists', word: 'words', journal: 'journal' } as const

const deviceFull = () =>
  new Refusal('too_large', 'This device has no room to save that. Free some space, then try again.')

/** One learner's vocabulary and journal on one device. A change is saved there first, and synced when it can be. */
export function createNotebook({ api, realtime, storage, newId, retryMs = 5000 }: NotebookOptions) {
  const copy = createCopy(storage)
  const queue = createQueue(storage)
  const inTurn = createSerialQueue()
  const store = createStore<NotebookState>(() => ({ ...viewOf(copy.items, []), isKnown: false, error: null }))
  let queued: QueuedChange[] = []
  let refresher: ReturnType<typeof createRefresher> | undefined
  const sync = () => refresher?.request()

  function show(changes: QueuedChange[], status?: Partial<NotebookState>) {
    queued = changes
    store.setState({ ...viewOf(copy.items, queued), ...status })
  }

  const restore = async () => {
    const isKnown = await copy.restore()
    show(await queue.read(), { isKnown })
  }
  const ready = inTurn(restore).catch(ignore)

  /** Adds what other tabs queued. What they sent stays, since this tab's copy may not have it yet. */
  async function showOtherTabs(error: Error) {
    const known = new Set(queued.map(({ key }) => key))
    show([...queued, ...(await queue.read()).filter(({ key }) => !known.has(key))], { error })
  }

  async function syncOnce(isRunning: () => boolean): Promise<boolean> {
    try {
      await ready
      const hasMore = await exchange({ api, copy, queue, isRunning })
      await inTurn(async () => show(await queue.read(), { isKnown: true, error: null }))
      if (hasMore) sync()
      return true
    } catch (error) {
      if (isRunning()) await inTurn(() => showOtherTabs(error as Error)).catch(ignore)
      // A new connection starts a sync by itself.
      return !realtime.connected || (error instanceof Refusal && !error.isTemporary)
    }
  }

  /** Resolves once the change is on the device's disk. Rejects with a Refusal, and then nothing was saved. */
  async function record(input: object): Promise<void> {
    const change = parseOrRefuse(Change, { id: newId(), ...input })
    await inTurn(async () => {
      const added = await queue.add(change).catch(async () => {
        await copy.evict()
        return queue.add(change).catch(() => Promise.reject(deviceFull()))
      })
      show([...queued, added])
    })
    sync()
  }

  return {
    store,
    /** Resolves once the device's storage has been read. */
    ready,
    sync,

    /** Follows the server, until the function that it returns is called. */
    start() {
      const own: ReturnType<typeof createRefresher> = createRefresher(() => syncOnce(() => refresher === own), retryMs)
      refresher = own
      const stops = [
        realtime.on('data:changed', ({ topics }) => topics.includes('notebook') && sync()),
        realtime.onConnectionChange((connected) => connected && sync()),
        own.stop,
      ]
      sync()
      return () => {
        stops.forEach((stop) => stop())
        refresher = undefined
      }
    },

    /** Gives the new item's id. */
    async create(fields: NewItem): Promise<string> {
      requireRoom(fields.kind, store.getState()[viewNames[fields.kind]].length)
      const item = { ...fields, id: newId(), createdAt: new Date().toISOString() }
      await record({ action: 'create', item })
      return item.id
    },

    /** `seen` is the item as it was when the learner began to edit. Only what differs from it is changed. */
    async edit<Item extends NotebookItem>(seen: Item, values: Partial<Item>): Promise<void> {
      const changed = Object.entries(values).filter(
        ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(seen[name as keyof Item]),
      )
      if (changed.length === 0) return
      const fields = Object.fromEntries(changed)
      const baseBody = seen.kind === 'journal' && 'body' in fields ? seen.body : undefined
      await record({ action: 'edit', kind: seen.kind, itemId: seen.id, fields, baseBody })
    },

    /** A list takes its words with it. */
    remove: (itemId: string) => record({ action: 'delete', itemId }),

    discard: (refused: QueuedChange) =>
      inTurn(async () => {
        await queue.remove(refused)
        show(queued.filter(({ key }) => key !== refused.key))
      }),

    /** The changes that exist only on this device, other tabs' included. */
    countUnsent: () => inTurn(async () => (await queue.read()).length),
  }
}
