import type { Role } from '@tandem/domain/accounts/account'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Message } from '@tandem/domain/conversations/message'
import type { Realtime } from '../realtime'
import type { Outbox } from './outbox'
import type { Restores } from './restores'
import { originalSeqOf, type ConversationsStore, type UnsentMessage } from './state'
import type { Uploads } from './uploads'

interface DeliveryOptions {
  store: ConversationsStore
  outbox: Outbox
  realtime: Realtime
  restores: Restores
  uploads: Uploads
  role: Role
  retryMs: number
  onStored: (message: Message) => void
}

// An expired session does not fail the message: it goes after the next sign-in.
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && !error.isTemporary && error.code !== 'unauthenticated'

/**
 * Empties the outbox. Each conversation sends one message at a time and waits for its ack, which is what keeps the
 * order through lost acks, rate limits and a second tab sending the same queue.
 */
export function createDelivery({
  store,
  outbox,
  realtime,
  restores,
  uploads,
  role,
  retryMs,
  onStored,
}: DeliveryOptions) {
  const draining = new Set<string>()
  const pauses = new Map<string, ReturnType<typeof setTimeout>>()
  /** The client ids of messages that went out and have no final answer. The server may have them. */
  const unanswered = new Set<string>()
  let stopped = false

  function transmit({
    to,
    clientId,
    body,
    correction,
    replyTo,
    meeting,
    attachment,
    media,
    topic,
    urgent,
    afterSeq,
  }: UnsentMessage) {
    return to.kind === 'tandem'
      ? realtime.send('message:send', {
          tandemId: to.id,
          clientId,
          body,
          correction: correction && { ofSeq: correction.ofSeq, note: correction.note },
          replyTo: replyTo && { seq: replyTo.seq },
          attachment,
          meeting,
          mediaId: media?.id,
        })
      : realtime.send('support:send', {
          learnerId: role === 'coordinator' ? to.id : undefined,
          clientId,
          body,
          attachment: attachment && { kind: attachment.kind, id: attachment.id },
          topic,
          urgent,
          afterSeq,
        })
  }

  function pause(conversationId: string, ms: number) {
    const resume = () => {
      pauses.delete(conversationId)
      flush()
    }
    if (!stopped) pauses.set(conversationId, setTimeout(resume, ms))
  }

  async function sendNext(conversationId: string) {
    const entry = await outbox.next(conversationId)
    if (!entry || stopped) return
    try {
      // A correction or reply names its original by position, which a restore may have given to another message.
      if (originalSeqOf(entry) && restores.isInDoubt(conversationId)) return await restores.check(conversationId)
      if (entry.media) await uploads.upload(conversationId, entry.media)
      unanswered.add(entry.clientId)
      onStored(await transmit(entry))
      await outbox.remove(entry.clientId)
      unanswered.delete(entry.clientId)
    } catch (error) {
      if (isFinal(error)) await outbox.fail(entry, error.wording)
      else pause(conversationId, (error instanceof Refusal && error.details.retryAfterMs) || retryMs)
    }
  }

  function flush() {
    if (stopped || !realtime.connected) return
    for (const { to, failure } of store.getState().outbox) {
      if (failure || draining.has(to.id) || pauses.has(to.id)) continue
      draining.add(to.id)
      void sendNext(to.id).finally(() => {
        draining.delete(to.id)
        flush()
      })
    }
  }

  function clearPauses() {
    pauses.forEach((timer) => clearTimeout(timer))
    pauses.clear()
  }

  return {
    flush,
    /** Takes a message out of the queue. False if it had already gone out, and so may still arrive. */
    async cancel(clientId: string): Promise<boolean> {
      await outbox.reload()
      const wasQueued = store.getState().outbox.some((entry) => entry.clientId === clientId)
      await outbox.remove(clientId)
      return !unanswered.delete(clientId) && wasQueued
    },
    /** For a new connection: waits no longer, and includes what other tabs queued. */
    async restart() {
      await outbox.reload()
      clearPauses()
      flush()
    },
    stop() {
      stopped = true
      clearPauses()
    },
  }
}
