import { z } from 'zod'
import { clientEvent, route, serverEvent } from '../api/declare'
import { Bookmark } from '../common/bookmark'
import { fault } from '../common/faults'
import { PageRequest, pageOf } from '../common/paging'
import { isVisible, Search } from '../common/text'
import { Done, Id } from '../common/values'
import { MeetingRequest } from '../meetings/meeting'
import {
  Caption,
  CardRequest,
  Conversation,
  CorrectionRequest,
  Message,
  MessageBody,
  Seq,
  Side,
  StarterTopic,
} from './message'

const QuerySeq = z.coerce.number<number>().pipe(Seq)

export const MessageRange = z.object({
  conversationId: Id,
  afterSeq: QuerySeq.optional().describe('The first messages after this one. Without it, the latest.'),
  beforeSeq: QuerySeq.optional(),
  limit: PageRequest.shape.limit,
  maxBytes: z.coerce
    .number<number>()
    .int()
    .min(1)
    .optional()
    .describe('Gives fewer messages where they would pass this size.'),
  bookmark: Bookmark.optional().describe(
    '`seq:id` of a message. If the server has lost it, the refusal is `restored`.',
  ),
})
export type MessageRange = z.infer<typeof MessageRange>

export const ReadMark = z.object({ conversationId: Id, side: Side, readSeq: Seq, unread: z.number().optional() })
export type ReadMark = z.infer<typeof ReadMark>

export const ChatSearch = PageRequest.extend({ tandemId: Id, search: Search.unwrap() })
export type ChatSearch = z.infer<typeof ChatSearch>

/** A message that was found, with the words around the match. */
export const ChatHit = Message.pick({ seq: true, senderId: true, sentAt: true }).extend({
  before: z.string(),
  match: z.string(),
  after: z.string(),
})
export type ChatHit = z.infer<typeof ChatHit>

/** What a chat message may hold beside its text. */
export const ChatRequest = z.object({
  correction: CorrectionRequest.optional(),
  replyTo: z.object({ seq: Seq }).optional(),
  attachment: CardRequest.optional().describe('A published activity sheet.'),
  mediaId: Id.optional().describe("The sender's upload to this tandem."),
  meeting: MeetingRequest.optional().describe(
    'For `propose` and `move`, the body is the place: empty for a video call.',
  ),
})
export type ChatRequest = z.infer<typeof ChatRequest>

const ChatMessageRequest = z
  .object({
    tandemId: Id,
    clientId: Id,
    body: Caption.describe('It may be empty only with a sheet, an upload or a meeting.'),
    ...ChatRequest.shape,
  })
  .refine(({ body, attachment, mediaId, meeting }) => isVisible(body) || attachment || mediaId || meeting, {
    path: ['body'],
    error: fault('rules.empty.message'),
  })

export const conversationRoutes = {
  listConversations: route({
    summary: "The learner's support thread and, while active, their tandem chats; latest first",
    method: 'get',
    path: '/conversations',
    access: 'anyLearner',
    topics: ['conversations'],
    input: PageRequest,
    output: pageOf(Conversation),
  }),
  listMessages: route({
    summary: 'A stretch of a conversation, oldest first, with its present state',
    method: 'get',
    path: '/conversations/:conversationId/messages',
    access: 'signedIn',
    topics: [],
    input: MessageRange,
    output: z.object({ conversation: Conversation, messages: z.array(Message) }),
  }),
  searchChat: route({
    summary: "The messages of a tandem's chat that hold every word of the search, latest first",
    method: 'get',
    path: '/me/tandems/:tandemId/search',
    access: 'activeLearner',
    topics: [],
    input: ChatSearch,
    output: pageOf(ChatHit),
  }),
}

export const conversationClientEvents = {
  'message:send': clientEvent({
    summary: 'Send to a tandem partner. Acknowledged once on disk; a repeated clientId gets the stored message back.',
    access: 'activeLearner',
    input: ChatMessageRequest,
    output: Message,
  }),
  'support:send': clientEvent({
    summary: 'Send in a support thread, as with message:send. A coordinator names the learner.',
    access: 'signedIn',
    input: z.object({
      learnerId: Id.optional(),
      clientId: Id,
      body: MessageBody,
      attachment: CardRequest.optional(),
      topic: StarterTopic.optional(),
      urgent: z.boolean().optional().describe('From a learner, marks the thread urgent and alerts the coordinators.'),
      afterSeq: Seq.optional().describe("A coordinator's reply is refused if someone else has written since this one."),
    }),
    output: Message,
  }),
  'conversation:read': clientEvent({
    summary: 'Mark everything up to seq as read. A mark never moves back.',
    access: 'signedIn',
    input: z.object({ conversationId: Id, seq: Seq, bookmark: Bookmark.optional() }),
    output: ReadMark,
  }),
  'conversation:typing': clientEvent({
    summary: 'Say that the user is typing',
    access: 'signedIn',
    input: z.object({ conversationId: Id }),
    output: Done,
  }),
}

export const conversationServerEvents = {
  'message:new': serverEvent({ summary: 'A tandem message, to every socket but the sending one', payload: Message }),
  'support:new': serverEvent({ summary: 'A support message, to every socket but the sending one', payload: Message }),
  'conversation:read': serverEvent({
    summary: 'A side has read on; its own sockets also get `unread`',
    payload: ReadMark,
  }),
  'conversation:typing': serverEvent({
    summary: 'Someone is typing',
    payload: z.object({ conversationId: Id, side: Side, userId: Id, displayName: z.string() }),
  }),
}
