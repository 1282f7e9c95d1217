import type { Refusal } from '@tandem/domain/common/refusal'
import type { ConversationKind, MessageExtras, Side } from '@tandem/domain/conversations/message'
import type { Actor } from '../../lib/actor'
import type { ConversationRow, StoredMessage } from '../../models/conversation'
import type { Notice } from '../notifications/notifier'
import type { Participants } from './participants'

/** A message on its way to the database. `Request` is what its kind of conversation takes beside the text. */
export type Outgoing<Request = unknown> = NoInfer<Request> & {
  rules: ConversationRules<Request>
  conversationId: string
  sender: Actor
  clientId: string
  body: string
  /** The socket that sent it, which gets the ack in place of the event. */
  socketId?: string
}

/** What is particular to one kind of conversation. The functions run in the commit, with the conversation locked. */
export interface ConversationRules<Request = unknown> {
  kind: ConversationKind
  newMessageEvent: 'message:new' | 'support:new'
  /** Why the conversation takes no more messages, if so. */
  whyClosed?(conversation: Pick<ConversationRow, 'readOnly'>): Refusal | undefined
  /** False spares a plain message the cost of `resolveExtras`. */
  hasExtras(outgoing: Outgoing<Request>): boolean
  /**
   * Checks the message, and fills in what it refers to, from the database and never from the sender.
   * `unsaved` are the messages ahead of it in its own commit.
   */
  resolveExtras(outgoing: Outgoing<Request>, side: Side, unsaved: StoredMessage[]): Promise<MessageExtras | Refusal>
  /** Follows one conversation's new messages, once they are inserted. */
  afterStoring?(conversation: Participants, messages: StoredMessage[]): Promise<void>
  /** Tells a learner of their first unread message. */
  noticeFor(userId: string, conversationId: string): Notice
  /** Follows a read mark that has moved. */
  afterReading?(reader: Actor): void
}
