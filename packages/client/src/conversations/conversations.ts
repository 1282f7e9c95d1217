import type { Account } from '@tandem/domain/accounts/account'
import { isRestore } from '@tandem/domain/common/bookmark'
import { parseOrRefuse } from '@tandem/domain/common/refusal'
import type { ReadMark } from '@tandem/domain/conversations/contract'
import {
  Caption,
  CorrectionRequest,
  MessageBody,
  type Conversation,
  type Message,
} from '@tandem/domain/conversations/message'
import type { Realtime } from '../realtime'
import type { DeviceStorage } from '../storage'
import { createCache } from './cache'
import { createDelivery } from './delivery'
import { createDrafts } from './drafts'
import { bookmarkOf } from './history'
import { createConversationList } from './list'
import { createOutbox } from './outbox'
import { createReplica } from './replica'
import { createRestores } from './restores'
import { createConversationsStore, type ConversationRef, type OutgoingMessage } from './state'
import { withMessage, withReadMark } from './summary'
import { endOf, withNewer } from './timeline'
import { createTimelines } from './timelines'
import { createTyping } from './typing'
import { createUploads, type UploadOptions } from './uploads'

export interface ConversationsOptions extends UploadOptions {
  account: Pick<Account, 'id' | 'role'>
  realtime: Realtime
  storage: DeviceStorage
  /** A random UUID. */
  newId: () => string
  retryMs?: number
}

export type Conversations = ReturnType<typeof createConversations>

/** One account's tandem chats and support threads on one device. Screens read `store` and `drafts.store`. */
export function createConversations(options: ConversationsOptions) {
  const { account, api, realtime, storage, newId, retryMs = 2000 } = options
  const isLearner = account.role === 'learner'
  const store = createConversationsStore()
  const cache = createCache(storage)
  const drafts = createDrafts(storage)
  const outbox = createOutbox(storage, store)
  const replica = createReplica(store, cache, isLearner)
  const typing = createTyping(store, realtime)
  const restores = createRestores({ accountId: account.id, api, store, cache, replica, outbox, onForgotten: reload })
  const uploads = createUploads(store, options)
  const delivery = createDelivery({
    store,
    outbox,
    realtime,
    restores,
    uploads,
    role: account.role,
    retryMs,
    onStored: receive,
  })
  const fetching = {
    api,
    cache,
    replica,
    restores,
    retryMs,
    isConnected: () => realtime.connected,
    onFetched: reconcile,
  }
  const timelines = createTimelines(fetching)
  const list = isLearner ? createConversationList({ ...fetching, store, timelines }) : undefined

  function settle(messages: Message[]) {
    const unsent = new Set(store.getState().outbox.map(({ clientId }) => clientId))
    for (const { senderId, clientId } of messages) {
      if (senderId === account.id && unsent.has(clientId)) void outbox.remove(clientId)
    }
  }

  function receive(message: Message) {
    const id = message.conversationId
    const known = replica.get(id).conversation
    if (known && restores.contradicts(message)) recheck(known)
    replica.update(id, ({ conversation, timeline }) => ({
      conversation: conversation && withMessage(conversation, message),
      timeline: timeline && withNewer(timeline, [message]),
    }))
    typing.hide(id, message.senderId)
    settle([message])
    timelines.trimIfClosed(id)
    timelines.catchUp(id)
    if (!known || message.seq > known.lastSeq + 1) list?.refresh()
  }

  function receiveMark(mark: ReadMark) {
    replica.update(mark.conversationId, ({ conversation }) => ({
      conversation: conversation && withReadMark(conversation, mark),
    }))
  }

  function sendMark(conversationId: string, seq: number) {
    const { conversation } = replica.get(conversationId)
    if (!conversation?.lastMessage || restores.isInDoubt(conversationId)) return
    const mark = { conversationId, seq, bookmark: bookmarkOf(conversation.lastMessage) }
    realtime.send('conversation:read', mark).catch((error: unknown) => isRestore(error) && recheck(conversation))
  }

  /** A read mark needs no queue: whenever the server turns out to be behind the device, it is told again. */
  function reconcile(snapshot: Conversation, messages: Message[] = []) {
    const readSeq = replica.get(snapshot.id).conversation?.readSeq ?? 0
    if (readSeq > snapshot.readSeq) sendMark(snapshot.id, readSeq)
    settle(messages)
  }

  function reload(id: string): void {
    list?.refresh()
    timelines.refresh(id)
  }

  function recheck(conversation: Conversation): void {
    restores.doubt(conversation)
    reload(conversation.id)
  }

  function refresh() {
    list?.refresh()
    timelines.refreshAll()
  }

  /** A learner's list shows which timelines are behind. A coordinator has none. */
  const catchUp = () => (list ? list.refresh() : timelines.refreshAll())

  const sendListeners = new Set<(to: ConversationRef) => void>()
  const ready = Promise.all([outbox.reload(), drafts.restore(), list?.restore()]).then(restores.doubtAll)

  function resume() {
    restores.doubtAll()
    void ready.then(delivery.restart).then(refresh)
  }

  function start() {
    const stops = [
      realtime.on('message:new', receive),
      realtime.on('support:new', receive),
      realtime.on('conversation:read', receiveMark),
      realtime.on('conversation:typing', ({ conversationId, ...typist }) => {
        if (typist.userId !== account.id) typing.show(conversationId, typist)
      }),
      realtime.on('data:changed', ({ topics }) => topics.includes('conversations') && catchUp()),
      realtime.onConnectionChange((connected) => (connected ? resume() : uploads.stop())),
    ]
    if (realtime.connected) resume()
    return () => {
      stops.forEach((stop) => stop())
      for (const part of [delivery, uploads, timelines, typing, replica, list]) part?.stop()
    }
  }

  return {
    accountId: account.id,
    store,
    drafts,
    /** Resolves once the outbox, the drafts and the list have been read from the device. */
    ready,
    /** Follows the server, until the returned function is called. */
    start,
    open: timelines.open,
    reload: timelines.refresh,
    loadOlder: timelines.loadOlder,
    shorten: timelines.shorten,
    announceTyping: typing.announce,
    cancel: delivery.cancel,
    discard: outbox.remove,
    /** For when the app comes to the front: another tab may have queued or discarded something. */
    wake: () => void ready.then(delivery.restart),
    /** For when the app leaves the front, and may not run again. */
    save: replica.save,

    /** The messages and drafts that exist only on this device, other tabs' included. */
    async countUnsent() {
      await outbox.reload()
      return store.getState().outbox.length + (await drafts.count())
    },

    onSend(listener: (to: ConversationRef) => void) {
      sendListeners.add(listener)
      return () => void sendListeners.delete(listener)
    },

    /**
     * Resolves once the message is on the device's disk. Rejects with a Refusal, and then nothing was queued.
     * The file of its `media` must be in `files` already.
     */
    async send(
      to: ConversationRef,
      { body, correction, ...extras }: OutgoingMessage,
      begunAfterSeq?: number,
    ): Promise<void> {
      const entry = {
        // A failed message that is sent again must not bring its id or its failure along.
        ...extras,
        failure: undefined,
        to,
        clientId: newId(),
        writtenAt: new Date().toISOString(),
        body: parseOrRefuse(
          extras.media || extras.meeting || (isLearner && extras.attachment) ? Caption : MessageBody,
          body,
        ),
        correction: correction && { ...correction, ...parseOrRefuse(CorrectionRequest, correction) },
        afterSeq: isLearner ? undefined : (begunAfterSeq ?? replica.get(to.id).conversation?.lastSeq),
      }
      await outbox.add(entry)
      typing.rearm()
      sendListeners.forEach((listener) => listener(to))
      delivery.flush()
    },

    /** Marks as read all that the device can show of the conversation, or that part of it. */
    markRead(id: string, upToSeq = Infinity) {
      const { conversation, timeline } = replica.get(id)
      const readSeq = timeline ? Math.min(endOf(timeline), upToSeq) : 0
      if (!conversation?.unread || readSeq <= conversation.readSeq) return
      receiveMark({ conversationId: id, side: conversation.side, readSeq })
      sendMark(id, readSeq)
    },
  }
}
