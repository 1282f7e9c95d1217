import { isRestore } from '@tandem/domain/common/bookmark'
import type { Conversation, Message } from '@tandem/domain/conversations/message'
import type { Api } from '../api'
import { createSerialQueue } from '../serial-queue'
import type { Cache } from './cache'
import { bookmarkOf, findLost } from './history'
import type { Outbox } from './outbox'
import type { Replica } from './replica'
import { originalSeqOf, type ConversationsStore } from './state'
import { emptyTimeline } from './timeline'

interface RestoresOptions {
  accountId: string
  api: Api
  store: ConversationsStore
  cache: Cache
  replica: Replica
  outbox: Outbox
  /** The device has dropped its copy of the conversation, which must be fetched again. */
  onForgotten: (id: string) => void
}

export type Restores = ReturnType<typeof createRestores>

/** Finds the conversations whose end the server has lost to a restore, before their read marks are trusted. */
export function createRestores({ accountId, api, store, cache, replica, outbox, onForgotten }: RestoresOptions) {
  /** By conversation, the bookmarks that the server has yet to confirm. Newer messages say nothing about them. */
  const doubts = new Map<string, Set<string>>()
  const inTurn = createSerialQueue()
  const isInDoubt = (id: string) => Boolean(doubts.get(id)?.size)

  function doubt({ id, lastMessage }: Conversation) {
    if (lastMessage) doubts.set(id, (doubts.get(id) ?? new Set<string>()).add(bookmarkOf(lastMessage)))
  }

  /** They are not sent again unasked: without the answers between them they would make no sense. */
  async function keepAsUnsent(id: string, lost: Message[]) {
    for (const entry of store.getState().outbox) {
      const refersToLost = entry.to.id === id && lost.some(({ seq }) => seq === originalSeqOf(entry))
      if (refersToLost && !entry.failure) await outbox.fail(entry, { key: 'rules.device.originalLost' })
    }
    await outbox.reload()
    const kept = new Set(store.getState().outbox.map(({ clientId }) => clientId))
    for (const {
      senderId,
      tandemId,
      clientId,
      sentAt,
      body,
      correction,
      attachment,
      media,
      replyTo,
      meeting,
    } of lost) {
      if (senderId !== accountId || kept.has(clientId)) continue
      const to = { kind: tandemId ? 'tandem' : 'support', id } as const
      await outbox.add({
        to,
        clientId,
        writtenAt: sentAt,
        body,
        correction,
        attachment,
        media,
        replyTo,
        meeting,
        failure: { key: 'rules.device.messageLost' },
      })
    }
  }

  async function recover(id: string) {
    const { timeline } = replica.get(id)
    const held = (timeline?.loaded ? timeline : await cache.readTimeline(id))?.messages ?? []
    await keepAsUnsent(id, await findLost(api, id, held))
    doubts.delete(id)
    replica.forget(id, replica.get(id).timeline && emptyTimeline)
    onForgotten(id)
  }

  async function askServer(id: string) {
    for (const bookmark of [...(doubts.get(id) ?? [])]) {
      try {
        await api.listMessages({ conversationId: id, bookmark, beforeSeq: 1 })
        doubts.get(id)?.delete(bookmark)
      } catch (error) {
        if (!isRestore(error)) throw error
        return recover(id)
      }
    }
  }

  return {
    doubt,
    isInDoubt,
    doubtAll: () => Object.values(store.getState().conversations).forEach(doubt),
    recover: (id: string) => inTurn(() => recover(id)),

    /** Whether the device holds another message in this one's place, as when a dump is loaded under a running server. */
    contradicts({ conversationId, seq, id }: Message): boolean {
      const { conversation, timeline: { messages } = emptyTimeline } = replica.get(conversationId)
      const held = seq === conversation?.lastSeq ? conversation.lastMessage : messages[seq - (messages[0]?.seq ?? 0)]
      return Boolean(held && held.id !== id)
    },

    /** Asks the server whether it still has what the device holds of a conversation. The server's `lastMessage`, if just fetched, can spare the request. */
    async check(id: string, lastMessage?: Message | null): Promise<void> {
      if (lastMessage) doubts.get(id)?.delete(bookmarkOf(lastMessage))
      if (isInDoubt(id)) await inTurn(() => askServer(id))
    },
  }
}
