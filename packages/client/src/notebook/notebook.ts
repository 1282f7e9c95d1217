import { parseOrRefuse, Refusal } from '@tandem/domain/common/refusal'
import { Change, editFrom } from '@tandem/domain/notebook/changes'
import { IDS_PER_REQUEST } from '@tandem/domain/notebook/contract'
import { requireBelowLimit, type NotebookItem } from '@tandem/domain/notebook/items'
import { createStore } from 'zustand/vanilla'
import type { Api } from '../api'
import type { Realtime } from '../realtime'
import { createRefresher } from '../refresher'
import type { DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../serial-queue'
import { createServerCopy } from './server-copy'
import { createSync, type Sync } from './sync'
import { createChangeQueue, type QueuedChange } from './queue'
import { deletionOf, overrideRefusal } from './refused'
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
  /** More items are on their way. */
  isLoading: boolean
  /** Why the last sync failed. */
  error: Error | null
}

export type Notebook = ReturnType<typeof createNotebook>
type NewItem<Item = NotebookItem> = Item extends NotebookItem ? Omit<Item, 'id' | 'createdAt'> : never

const viewNames = { list: 'lists', word: 'words', journal: 'journal' } as const

/** One learner's vocabulary and journal on one device. A change is saved there first, and synced when it can be. */
export function createNotebook({ api, realtime, storage, newId, retryMs = 5000 }: NotebookOptions) {
  const copy = createServerCopy(storage)
  const queue = createChangeQueue(storage)
  const inTurn = createSerialQueue()
  const store = createStore<NotebookState>(() => ({
    ...viewOf(copy, []),
    isKnown: false,
    isLoading: false,
    error: null,
  }))
  const wanted = new Set<string>()
  let queued: QueuedChange[] = []
  let refresher: ReturnType<typeof createRefresher> | undefined
  const sync = () => refresher?.request()

  function show(changes: QueuedChange[], status?: Partial<NotebookState>) {
    queued = changes
    store.setState({ ...viewOf(copy, queued), ...status })
  }

  const load = async () => {
    const isKnown = await copy.load()
    show(await queue.read(), { isKnown })
  }
  const ready = inTurn(load).catch(ignore)

  /** Adds what other tabs queued. What they sent stays, since this tab's copy may not have it yet. */
  async function showOtherTabs(error: Error) {
    const known = new Set(queued.map(({ key }) => key))
    show([...queued, ...(await queue.read()).filter(({ key }) => !known.has(key))], { error, isLoading: false })
  }

  async function syncOnce(exchange: Sync, isRunning: () => boolean): Promise<boolean> {
    try {
      await ready
      const hasMore = await exchange(wanted)
      await inTurn(async () => show(await queue.read(), { isKnown: true, isLoading: false, error: null }))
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
      const added = await queue.add({ change })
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
      const isRunning = (): boolean => refresher === own
      const onProgress = () => show(queued, { isLoading: true, error: null })
      const exchange = createSync({ api, copy, queue, newId, isRunning, onProgress })
      const own = createRefresher(() => syncOnce(exchange, isRunning), retryMs)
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
      requireBelowLimit(fields.kind, store.getState()[viewNames[fields.kind]].length)
      const item = { ...fields, id: newId(), createdAt: new Date().toISOString() }
      await record({ action: 'create', item })
      return item.id
    },

    /** `seen` is the item as it was when the learner began to edit. Only what differs from it is changed. */
    async edit<Item extends NotebookItem>(seen: Item, values: Partial<Item>): Promise<void> {
      const edit = editFrom(seen, values, newId())
      if (edit) await record(edit)
    },

    /** A list takes its words with it. */
    remove: (itemId: string) => record(deletionOf(itemId, store.getState(), newId())),

    /** Fetches journal entries that the device had no room for: these, or else the latest. */
    loadEntries(ids = store.getState().notLoaded.slice(0, IDS_PER_REQUEST)) {
      ids.forEach((id) => wanted.add(id))
      store.setState({ isLoading: true })
      sync()
    },

    /** False where the device knows too little of a deleted item to make it again. */
    canInsist: (refused: QueuedChange) => overrideRefusal(refused, store.getState(), () => '') !== undefined,

    /** Carries out a refused change after all. Its replacement is on disk before it leaves. */
    async insist(refused: QueuedChange): Promise<void> {
      await inTurn(async () => {
        const plan = (await queue.reread(refused)) && overrideRefusal(refused, store.getState(), newId)
        try {
          for (const change of plan?.changes ?? []) await queue.add({ change })
          for (const settled of plan?.settled ?? []) await queue.remove(settled)
        } finally {
          show(await queue.read())
        }
      })
      sync()
    },

    discard: (refused: QueuedChange) =>
      inTurn(async () => {
        await queue.remove(refused)
        show(queued.filter(({ key }) => key !== refused.key))
      }),

    /** The changes that exist only on this device, other tabs' included. */
    countUnsent: () => inTurn(async () => (await queue.read()).length),
  }
}
