import type { Wording } from '@tandem/domain/common/faults'
import type { DeviceStorage } from '../storage'
import { createStoredQueue, queueKey } from '../stored-queue'
import { createSerialQueue, ignore } from '../serial-queue'
import type { ConversationsStore, UnsentMessage } from './state'

const PREFIX = 'outbox:'
const keyOf = ({ position, clientId }: UnsentMessage) => queueKey(PREFIX, position, clientId)

export type Outbox = ReturnType<typeof createOutbox>

/** The unsent messages on the device. The store's copy follows the disk, never the other way round. */
export function createOutbox(storage: DeviceStorage, store: ConversationsStore) {
  const queue = createStoredQueue(storage, PREFIX, keyOf)
  const inTurn = createSerialQueue()
  const entries = () => store.getState().outbox

  function replace(clientId: string, next: UnsentMessage | null) {
    store.setState({ outbox: entries().flatMap((entry) => (entry.clientId === clientId ? (next ?? []) : entry)) })
  }

  return {
    /** Picks up what an earlier run or another tab left. */
    reload: () => inTurn(async () => store.setState({ outbox: await queue.read(entries()) })).catch(ignore),

    /** Resolves once the message is on disk, and rejects if the device would not store it. */
    add: (message: Omit<UnsentMessage, 'position'>) =>
      inTurn(async () => {
        const before = await queue.read(entries())
        const entry = await queue.add(message.clientId, ({ position }) => ({ ...message, position }), before)
        store.setState({ outbox: [...before, entry] })
      }),

    /** The conversation's oldest message that can still be sent. */
    next: (conversationId: string) =>
      inTurn(async () => {
        for (const entry of entries()) {
          if (entry.to.id !== conversationId || entry.failure) continue
          // Another tab may have sent, failed or discarded it.
          const stored = await queue.reread(entry)
          if (stored && !stored.failure) return entry
          replace(entry.clientId, stored)
        }
        return undefined
      }),

    fail: (entry: UnsentMessage, failure: Wording) =>
      inTurn(async () => {
        if (!entries().some(({ clientId }) => clientId === entry.clientId)) return
        const failed = { ...entry, failure }
        // If this is not stored, the next run sends the message again and is told the same.
        await queue.put(failed).catch(ignore)
        replace(entry.clientId, failed)
      }),

    remove: (clientId: string) =>
      inTurn(async () => {
        const entry = entries().find((each) => each.clientId === clientId)
        if (!entry) return
        await queue.remove(entry).catch(ignore)
        replace(clientId, null)
      }),
  }
}
