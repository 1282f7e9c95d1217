import { readJson, type DeviceStorage } from '../storage'
import { createSerialQueue, ignore } from '../tasks'
import type { ConversationsStore, UnsentMessage } from './state'

const PREFIX = 'outbox:'

// One key a message: browser tabs share the storage, and would overwrite each other's changes to a single list.
const keyOf = ({ position, clientId }: UnsentMessage) => `${PREFIX}${String(position).padStart(12, '0')}:${clientId}`

export type Outbox = ReturnType<typeof createOutbox>

/** The unsent messages on the device. The store's copy follows the disk, never the other way round. */
export function createOutbox(storage: DeviceStorage, store: ConversationsStore) {
  const inTurn = createSerialQueue()
  const entries = () => store.getState().outbox

  function replace(clientId: string, next: UnsentMessage | null) {
    store.setState({ outbox: entries().flatMap((entry) => (entry.clientId === clientId ? (next ?? []) : entry)) })
  }

  async function readAll(): Promise<UnsentMessage[]> {
    const known = new Map(entries().map((entry) => [keyOf(entry), entry]))
    const keys = (await storage.listKeys(PREFIX)).sort()
    const found = await Promise.all(keys.map((key) => known.get(key) ?? readJson<UnsentMessage>(storage, key)))
    return found.filter((entry) => entry !== null)
  }

  return {
    /** Picks up what an earlier run or another tab left. */
    reload: () => inTurn(async () => store.setState({ outbox: await readAll() })).catch(ignore),

    /** Resolves once the message is on disk, and rejects if the device would not store it. */
    add: (message: Omit<UnsentMessage, 'position'>) =>
      inTurn(async () => {
        const before = await readAll()
        const entry = { ...message, position: (before.at(-1)?.position ?? 0) + 1 }
        await storage.setItem(keyOf(entry), JSON.stringify(entry))
        store.setState({ outbox: [...before, entry] })
      }),

    /** The conversation's oldest message that can still be sent. */
    next: (conversationId: string) =>
      inTurn(async () => {
        for (const entry of entries()) {
          if (entry.to.id !== conversationId || entry.failure) continue
          // Another tab may have sent, failed or discarded it.
          const stored = await readJson<UnsentMessage>(storage, keyOf(entry))
          if (stored && !stored.failure) return entry
          replace(entry.clientId, stored)
        }
        return undefined
      }),

    fail: (entry: UnsentMessage, failure: string) =>
      inTurn(async () => {
        if (!entries().some(({ clientId }) => clientId === entry.clientId)) return
        const failed = { ...entry, failure }
        // If this is not stored, the next run sends the message again and is told the same.
        await storage.setItem(keyOf(failed), JSON.stringify(failed)).catch(ignore)
        replace(entry.clientId, failed)
      }),

    remove: (clientId: string) =>
      inTurn(async () => {
        const entry = entries().find((each) => each.clientId === clientId)
        if (!entry) return
        await storage.removeItem(keyOf(entry)).catch(ignore)
        replace(clientId, null)
      }),
  }
}
