import type { Wording } from '@tandem/domain/common/faults'
import type { Refusal } from '@tandem/domain/common/refusal'
import type { Conversation, ConversationKind, Message, MessageExtras, Side } from '@tandem/domain/conversations/message'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** A tandem's chat by the tandem's id, or a support thread by the learner's. */
export interface ConversationRef {
  kind: ConversationKind
  id: string
}

export type OutgoingMessage = { body: string } & Pick<
  MessageExtras,
  'correction' | 'replyTo' | 'meeting' | 'attachment' | 'media' | 'topic' | 'urgent'
>

/** A message that the server has not acknowledged. */
export interface UnsentMessage extends OutgoingMessage {
  to: ConversationRef
  clientId: string
  /** Its place in this device's outbox. A counter, because clocks can be set back. */
  position: number
  writtenAt: string
  /** For a coordinator's reply, the last message that the device knew of when it was queued. */
  afterSeq?: number
  /** Why the server refused it for good. */
  failure?: Wording
}

/** The position of the message that this one corrects or quotes. */
export const originalSeqOf = ({ correction, replyTo }: OutgoingMessage) => correction?.ofSeq ?? replyTo?.seq

export interface Timeline {
  /** Consecutive messages, oldest first. */
  messages: Message[]
  /** Messages that arrived beyond a gap, and wait for it to be filled. */
  early: Message[]
  /** False until the device's copy or the server's has been read. */
  loaded: boolean
  /** Why the latest messages could not be fetched. */
  error?: Refusal
  older: 'idle' | 'loading' | 'failed'
}

export interface Typist {
  userId: string
  displayName: string
  side: Side
}

export interface ConversationsState {
  /** A learner's conversations, or the threads that a coordinator opened lately. */
  conversations: Record<string, Conversation>
  timelines: Record<string, Timeline>
  /** In the order of sending. */
  outbox: UnsentMessage[]
  /** By media id, how much of each file under way has been sent, from 0 to 1. */
  uploads: Record<string, number>
  typists: Record<string, Typist[]>
}

export type ConversationsStore = StoreApi<ConversationsState>

export function createConversationsStore(): ConversationsStore {
  return createStore<ConversationsState>(() => ({
    conversations: {},
    timelines: {},
    outbox: [],
    uploads: {},
    typists: {},
  }))
}

export function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _removed, ...rest } = record
  return rest
}

export function countUnread(conversations: ConversationsState['conversations'], kind: ConversationKind): number {
  return Object.values(conversations).reduce((sum, each) => sum + (each.kind === kind ? each.unread : 0), 0)
}
