import { z } from 'zod'
import { optionalText, requiredText } from '../common/text'
import { Id, Instant } from '../common/values'
import { Media, MediaKind } from '../media/media'
import { MeetingStep } from '../meetings/meeting'

export const MESSAGE_LIMIT = 2000
export const MessageBody = requiredText('message', MESSAGE_LIMIT)
/** The body of a message with a voice note or photo. */
export const Caption = optionalText('message', MESSAGE_LIMIT)

export const ConversationKind = z.enum(['tandem', 'support'])
export type ConversationKind = z.infer<typeof ConversationKind>

/** In a tandem, learners A and B. In a support thread, the learner (a) and all their university's coordinators (b). */
export const Side = z.enum(['a', 'b'])
export type Side = z.infer<typeof Side>
export const otherSide = (side: Side): Side => (side === 'a' ? 'b' : 'a')

/** A message's place in its conversation: 1, 2, 3… with no gaps. */
export const Seq = z
  .number()
  .int()
  .min(0)
  .max(2 ** 31 - 1)

export const CorrectionRequest = z.object({ ofSeq: Seq, note: optionalText('note', 500).default('') })
export type CorrectionRequest = z.infer<typeof CorrectionRequest>

export const CardRequest = z.object({ kind: z.enum(['sheet', 'event']), id: Id })
export type CardRequest = z.infer<typeof CardRequest>

export const starterTopics = ['finding_partner', 'partner_silent', 'what_to_practise', 'my_level', 'other'] as const
export const StarterTopic = z.enum(starterTopics)
export type StarterTopic = z.infer<typeof StarterTopic>

/** What a reply keeps of its original: the start of its text, and what else it was. */
export const Quote = z.object({
  seq: Seq,
  senderId: Id,
  body: z.string(),
  media: z.object({ kind: MediaKind }).optional(),
  attachment: CardRequest.pick({ kind: true }).optional(),
  meeting: MeetingStep.pick({ action: true, startsAt: true }).optional(),
})
export type Quote = z.infer<typeof Quote>

export const MessageExtras = z.object({
  correction: CorrectionRequest.extend({ original: z.string() })
    .optional()
    .describe("Set when the body is a corrected copy of a partner's message."),
  attachment: CardRequest.extend({ title: z.string() }).optional(),
  topic: StarterTopic.optional().describe('The topic that a learner tapped to begin a support message.'),
  urgent: z.boolean().optional().describe('The learner said that this support message is urgent.'),
  bulk: z.boolean().optional().describe('A coordinator wrote this support message to many learners at once.'),
  media: Media.optional().describe('A voice note or photo, whose file is at /media/{id}. The body is its caption.'),
  replyTo: Quote.optional(),
  meeting: MeetingStep.optional(),
  senderName: z.string().optional().describe('The coordinator who wrote a support reply.'),
})
export type MessageExtras = z.infer<typeof MessageExtras>

export const Message = MessageExtras.extend({
  id: Id,
  conversationId: Id.describe("The tandem's id, or for a support thread the learner's."),
  seq: Seq,
  side: Side,
  senderId: Id,
  clientId: Id,
  body: z.string(),
  sentAt: Instant,
  tandemId: Id.optional(),
  learnerId: Id.optional(),
  coordinatorId: Id.nullable().optional(),
})
export type Message = z.infer<typeof Message>

/** A conversation from the viewer's side. */
export const Conversation = z.object({
  id: Id,
  kind: ConversationKind,
  side: Side,
  readOnly: z.boolean(),
  lastSeq: Seq,
  readSeq: Seq,
  otherReadSeq: Seq,
  unread: z.number(),
  lastMessage: Message.nullable(),
})
export type Conversation = z.infer<typeof Conversation>
