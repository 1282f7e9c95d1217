import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { Status } from '../accounts/account'
import { fault } from '../common/faults'
import { requiredText } from '../common/text'
import { Id, Instant } from '../common/values'
import { MESSAGE_LIMIT, Seq, Side } from '../conversations/message'
import { unknownPlaceholderMessage } from './placeholders'

export const ThreadState = z
  .enum(['empty', 'waiting', 'answered', 'resolved'])
  .describe('A thread is empty until its first message.')
export type ThreadState = z.infer<typeof ThreadState>

export const inboxFilters = ['waiting', 'mine', 'follow_up', 'resolved', 'all'] as const
export const InboxFilter = z.enum(inboxFilters)
export type InboxFilter = z.infer<typeof InboxFilter>

export const Person = z.object({ id: Id, displayName: z.string() })
export type Person = z.infer<typeof Person>

export const FollowUpDate = z.iso
  .date(fault('rules.values.date'))
  .describe("A calendar date in the university's time zone.")

export const UrgentMark = z.object({
  since: Instant,
  by: z.enum(['learner', 'wording']),
  seq: Seq.describe('The last message that marked the thread.'),
})
export type UrgentMark = z.infer<typeof UrgentMark>

/** A thread as coordinators see it. Its id, and its conversation's, is the learner's. */
export const Thread = z.object({
  learner: Person.extend({ status: Status }),
  state: ThreadState,
  waitingSince: Instant.nullable(),
  urgent: UrgentMark.nullable().describe('Null does not mean that the messages are harmless.'),
  coordinator: Person.nullable().describe("The learner's own coordinator."),
  followUpOn: FollowUpDate.nullable(),
  followUpDue: z.boolean(),
  unread: z.number(),
  lastSeq: Seq,
  lastMessage: z.object({ side: Side, preview: z.string(), sentAt: Instant }).nullable(),
})
export type Thread = z.infer<typeof Thread>

export const Snippet = z
  .object({ before: z.string(), match: z.string(), after: z.string() })
  .describe('The text around the first match, as it was typed.')
export type Snippet = z.infer<typeof Snippet>

export const InboxEntry = Thread.extend({
  found: Snippet.extend({
    seq: Seq.describe('For a note, that of the message before it.'),
    sentAt: Instant,
    noteId: Id.nullable(),
  })
    .nullable()
    .describe('In a search, the latest message or note that matches. Null when the name does.'),
})
export type InboxEntry = z.infer<typeof InboxEntry>

export const NoteBody = requiredText('staffNote', MESSAGE_LIMIT)

/** For coordinators only. */
export const Note = z.object({
  id: Id,
  author: Person,
  body: z.string(),
  afterSeq: Seq.describe('The last message at the time of writing, which places the note among the messages.'),
  createdAt: Instant,
})
export type Note = z.infer<typeof Note>

const ReplyLocale = z
  .enum(localeCodes)
  .describe('The language in which it is written, and its placeholders are filled.')

export const textWithPlaceholders = (field: 'reply' | 'message') =>
  requiredText(field, MESSAGE_LIMIT).superRefine((body, context) => {
    const unknown = unknownPlaceholderMessage(body)
    if (unknown) context.addIssue({ code: 'custom', message: fault(unknown) })
  })

export const SavedReplyFields = z.object({
  title: requiredText('title', 80),
  body: textWithPlaceholders('reply'),
  locale: ReplyLocale.optional(),
})
export type SavedReplyFields = z.infer<typeof SavedReplyFields>

export const SavedReply = z.object({ id: Id, title: z.string(), body: z.string(), locale: ReplyLocale })
export type SavedReply = z.infer<typeof SavedReply>
