import { localeCodes } from '@tandem/i18n/locales'
import { z } from 'zod'
import { route } from '../api/declare'
import { editOf } from '../common/edit'
import { Language } from '../common/languages'
import { PageRequest, pageOf } from '../common/paging'
import { Search } from '../common/text'
import { Done, Id, Instant, Nothing } from '../common/values'
import { Seq, StarterTopic } from '../conversations/message'
import { AttentionEntry, Draft, Situation } from './advice'
import { LearnerContext, OwnContext } from './context'
import { PlaceholderValues } from './placeholders'
import {
  FollowUpDate,
  InboxEntry,
  InboxFilter,
  Note,
  NoteBody,
  Person,
  SavedReply,
  SavedReplyFields,
  Thread,
} from './thread'
import { FactFields, UniversityFact, UniversityFacts } from './university-facts'

const OneLearner = z.object({ learnerId: Id })
const ReplyTime = z.number().nullable().describe('The median of recent first replies. Null while there are too few.')
const forCoordinators = { access: 'coordinator', topics: ['support'] } as const
const forSavedReplies = { access: 'coordinator', topics: ['savedReplies'] } as const
const forDrafts = { access: 'coordinator', topics: ['support', 'savedReplies'] } as const

export const InboxRequest = PageRequest.extend({
  filter: InboxFilter.default('waiting'),
  search: Search.describe(
    'Looks through all names, support messages and notes, whatever the filter. Names come first.',
  ),
})
export type InboxRequest = z.infer<typeof InboxRequest>

export const SupportFigures = z.object({
  counts: z.record(InboxFilter, z.number()).describe('The threads under each filter. `mine` leaves out resolved ones.'),
  longestWaitingSince: Instant.nullable(),
  medianFirstReplyMs: ReplyTime,
})
export type SupportFigures = z.infer<typeof SupportFigures>

export const ThreadDetail = z.object({
  thread: Thread,
  context: LearnerContext,
  situations: z.array(Situation).describe('Most pressing first.'),
  question: z.array(z.string()).describe("The learner's latest unanswered messages, oldest first."),
  drafts: z.array(Draft).describe('At most three, best first. The draft of `attention` is the first.'),
  urgentDrafts: z.array(Draft).describe('Those for safety and wellbeing, whatever was asked.'),
  attention: AttentionEntry.nullable().describe('Set while the learner is under Needs attention.'),
  placeholderValues: PlaceholderValues.describe('For the first language with a tandem, or else the first.'),
  placeholdersByLanguage: z.array(
    z.object({
      language: Language,
      values: PlaceholderValues.describe('In English.'),
      valuesIn: z.record(z.enum(localeCodes), PlaceholderValues).describe("By a saved reply's `locale`."),
    }),
  ),
  today: FollowUpDate,
})
export type ThreadDetail = z.infer<typeof ThreadDetail>

export const DraftSearch = PageRequest.extend({
  ...OneLearner.shape,
  limit: PageRequest.shape.limit.unwrap().default(10),
  search: Search.describe("Looks through the drafts' titles and related words, and the saved replies' text."),
})
export type DraftSearch = z.infer<typeof DraftSearch>

export const MySupport = z.object({
  coordinatorName: z.string().nullable(),
  usualReplyMs: ReplyTime,
  topics: z.array(StarterTopic).describe('All of them, the most fitting first.'),
  context: OwnContext,
})
export type MySupport = z.infer<typeof MySupport>

export const Dismissal = OneLearner.extend({
  meetInPersonTandemId: Id.optional().describe('Dismisses both learners of this tandem for good, not for two weeks.'),
})
export type Dismissal = z.infer<typeof Dismissal>

const inboxRoutes = {
  listInbox: route({
    summary: "The university's support threads: the longest wait first, then the latest",
    method: 'get',
    path: '/support/threads',
    ...forCoordinators,
    input: InboxRequest,
    output: pageOf(InboxEntry),
  }),
  getSupportFigures: route({
    summary: 'The counts of the inbox filters, and the figures of the Dashboard',
    method: 'get',
    path: '/support/figures',
    ...forCoordinators,
    input: Nothing,
    output: SupportFigures,
  }),
  listNeedsAttention: route({
    summary: 'Learners who have not written but should hear from someone; the oldest seat or tandem first',
    method: 'get',
    path: '/support/attention',
    ...forCoordinators,
    input: PageRequest.extend({ limit: PageRequest.shape.limit.unwrap().default(20) }),
    output: pageOf(AttentionEntry),
  }),
  dismissAttention: route({
    summary: 'Take a learner off Needs attention',
    method: 'put',
    path: '/support/attention/:learnerId/dismissal',
    ...forCoordinators,
    input: Dismissal,
    output: Done,
  }),
  undoAttentionDismissal: route({
    summary: 'Take back a dismissal',
    method: 'delete',
    path: '/support/attention/:learnerId/dismissal',
    ...forCoordinators,
    input: Dismissal,
    output: Done,
  }),
  listColleagues: route({
    summary: "The university's coordinators, the caller included, by name",
    method: 'get',
    path: '/support/colleagues',
    ...forCoordinators,
    input: PageRequest,
    output: pageOf(Person),
  }),
}

const threadRoutes = {
  getMySupport: route({
    summary: "The learner's coordinator, the usual reply time, and what the coordinator sees",
    method: 'get',
    path: '/me/support',
    access: 'anyLearner',
    topics: ['support'],
    input: Nothing,
    output: MySupport,
  }),
  getSupportThread: route({
    summary: "A thread with its learner's context and advice. Its messages are those of the conversation.",
    method: 'get',
    path: '/support/threads/:learnerId',
    ...forDrafts,
    input: OneLearner,
    output: ThreadDetail,
  }),
  resolveThread: route({
    summary: 'Resolve a thread. A follow-up date that is still ahead stays.',
    method: 'post',
    path: '/support/threads/:learnerId/resolve',
    ...forCoordinators,
    input: OneLearner.extend({
      seenSeq: Seq.optional().describe('The last message on screen. Refused if the learner has written since.'),
    }),
    output: Thread,
  }),
  reopenThread: route({
    summary: 'Put a resolved thread back as it was',
    method: 'post',
    path: '/support/threads/:learnerId/reopen',
    ...forCoordinators,
    input: OneLearner,
    output: Thread,
  }),
  handOverThread: route({
    summary: "Make a colleague the learner's own coordinator, or with null nobody",
    method: 'put',
    path: '/support/threads/:learnerId/coordinator',
    ...forCoordinators,
    input: OneLearner.extend({ coordinatorId: Id.nullable() }),
    output: Thread,
  }),
  setFollowUp: route({
    summary: 'Set or clear the date on which a thread comes back. Replying or resolving clears a date that is due.',
    method: 'put',
    path: '/support/threads/:learnerId/follow-up',
    ...forCoordinators,
    input: OneLearner.extend({ date: FollowUpDate.nullable() }),
    output: Thread,
  }),
}

const noteRoutes = {
  listSupportNotes: route({
    summary: "A thread's private notes, latest first",
    method: 'get',
    path: '/support/threads/:learnerId/notes',
    ...forCoordinators,
    input: PageRequest.extend(OneLearner.shape),
    output: pageOf(Note),
  }),
  addSupportNote: route({
    summary: 'Add a private note. A repeated clientId gets the stored note back.',
    method: 'post',
    path: '/support/threads/:learnerId/notes',
    ...forCoordinators,
    input: OneLearner.extend({ body: NoteBody, clientId: Id.optional() }),
    output: Note,
  }),
  deleteSupportNote: route({
    summary: "Delete one of the coordinator's own notes",
    method: 'delete',
    path: '/support/threads/:learnerId/notes/:noteId',
    ...forCoordinators,
    input: OneLearner.extend({ noteId: Id }),
    output: Done,
  }),
}

const savedReplyRoutes = {
  listSavedReplies: route({
    summary: "The university's saved replies, by title",
    method: 'get',
    path: '/support/saved-replies',
    ...forSavedReplies,
    input: PageRequest.extend({ search: Search }),
    output: pageOf(SavedReply),
  }),
  addSavedReply: route({
    summary: 'Save a reply for all coordinators of the university',
    method: 'post',
    path: '/support/saved-replies',
    ...forSavedReplies,
    input: SavedReplyFields,
    output: SavedReply,
  }),
  editSavedReply: route({
    summary: 'Change a saved reply',
    method: 'put',
    path: '/support/saved-replies/:replyId',
    ...forSavedReplies,
    input: editOf(SavedReplyFields).extend({ replyId: Id }),
    output: SavedReply,
  }),
  deleteSavedReply: route({
    summary: 'Delete a saved reply',
    method: 'delete',
    path: '/support/saved-replies/:replyId',
    ...forSavedReplies,
    input: z.object({ replyId: Id }),
    output: Done,
  }),
}

const draftRoutes = {
  listDrafts: route({
    summary: 'Every draft and saved reply for a learner, best first',
    method: 'get',
    path: '/support/threads/:learnerId/drafts',
    ...forDrafts,
    input: DraftSearch,
    output: pageOf(Draft),
  }),
  getUniversityFacts: route({
    summary: 'What drafts say of the university. A fact that has not been entered is empty.',
    method: 'get',
    path: '/support/facts',
    ...forSavedReplies,
    input: Nothing,
    output: UniversityFacts,
  }),
  editUniversityFact: route({
    summary: "Enter, change or empty one of the university's facts",
    method: 'patch',
    path: '/support/facts/:fact',
    ...forSavedReplies,
    input: editOf(FactFields).extend({ fact: UniversityFact }),
    output: UniversityFacts,
  }),
}

export const supportRoutes = { ...inboxRoutes, ...threadRoutes, ...noteRoutes, ...draftRoutes, ...savedReplyRoutes }
