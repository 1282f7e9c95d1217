import { readJson, type DeviceStorage } from './storage'

const POSITION_DIGITS = 12

/** Where an entry stands. The position is a counter, because clocks can be set back. */
interface Place {
  position: number
  key: string
}

export const queueKey = (prefix: string, position: number, id: string) =>
  `${prefix}${String(position).padStart(POSITION_DIGITS, '0')}:${id}`

/**
 * Work that waits on the device for the server, in the order in which it was added. Each entry has a key of its own:
 * browser tabs share the storage, and would overwrite each other's changes to a single list.
 */
export function createStoredQueue<Entry>(storage: DeviceStorage, prefix: string, keyOf: (entry: Entry) => string) {
  const keys = async () => (await storage.listKeys(prefix)).sort()
  const put = (entry: Entry) => storage.setItem(keyOf(entry), JSON.stringify(entry))

  return {
    put,
    remove: (entry: Entry) => storage.removeItem(keyOf(entry)),
    /** The entry as it is stored now, since another tab may have changed or removed it. */
    reread: (entry: Entry) => readJson<Entry>(storage, keyOf(entry)),

    /** Every entry, other tabs' included. Those that are `known` are not read again. */
    async read(known: Entry[] = []): Promise<Entry[]> {
      const byKey = new Map(known.map((entry) => [keyOf(entry), entry]))
      const found = await Promise.all((await keys()).map((key) => byKey.get(key) ?? readJson<Entry>(storage, key)))
      return found.filter((entry) => entry !== null)
    },

    /** Resolves once the entry is on disk, after all the others. A caller that has just `read` them passes them. */
    async add(id: string, entryAt: (place: Place) => Entry, others?: Entry[]): Promise<Entry> {
      const lastKey = (others?.map(keyOf) ?? (await keys())).at(-1)
      const position = Number(lastKey?.slice(prefix.length, prefix.length + POSITION_DIGITS) ?? 0) + 1
      const entry = entryAt({ position, key: queueKey(prefix, position, id) })
      await put(entry)
      return entry
    },
  }
}
