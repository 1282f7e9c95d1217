import { z } from 'zod'
import { Status } from '../accounts/account'
import { fault } from '../common/faults'
import { requiredText } from '../common/text'
import { Id, Instant, setOf } from '../common/values'
import { Quote, Seq } from '../conversations/message'
import { Media } from '../media/media'
import { ReportStatus } from './status'
import { ReportAction } from './steps'

export const DESCRIPTION_LIMIT = 1000
const ATTACHED_LIMIT = 100

export const ReportReason = z.enum(
  ['harassment', 'inappropriate_content', 'no_show', 'other'],
  fault('rules.choose.reason'),
)
export type ReportReason = z.infer<typeof ReportReason>

/** While a report for one of these is open, the reported learner is not paired unseen. */
export const misconductReasons: ReportReason[] = ['harassment', 'inappropriate_content']

export const NewReport = z.object({
  tandemId: Id,
  reason: ReportReason,
  description: requiredText('description', DESCRIPTION_LIMIT),
  messageSeqs: setOf(Seq)
    .max(ATTACHED_LIMIT, fault({ key: 'rules.reports.tooManyMessages', facts: { max: ATTACHED_LIMIT } }))
    .default([])
    .describe("The `seq` of each message to attach, in this tandem's chat."),
})
export type NewReport = z.infer<typeof NewReport>

const ReportBasics = z.object({ id: Id, reason: ReportReason, status: ReportStatus, createdAt: Instant })

/** A report as its reporter sees it: nothing of what coordinators wrote or did. */
export const MyReport = ReportBasics.extend({
  tandemId: Id,
  partnerName: z.string(),
  description: z.string(),
  messageCount: z.number(),
  block: z.enum(['possible', 'made', 'needless']).describe('Needless once the partner has deleted their account.'),
})
export type MyReport = z.infer<typeof MyReport>

export const Party = z.object({
  displayName: z.string(),
  universityName: z.string(),
  own: z
    .object({
      email: z.string().nullable(),
      account: z.object({ id: Id, status: Status }).nullable().describe('The account that has this address now.'),
    })
    .nullable()
    .describe("Null for another university's learner."),
})
export type Party = z.infer<typeof Party>

/** A report as the coordinators of one of its universities see it. `status` is where it stands for them. */
export const ListedReport = ReportBasics.extend({ reporter: Party, reported: Party })
export type ListedReport = z.infer<typeof ListedReport>

export const AttachedMessage = z.object({
  id: Id,
  seq: Seq,
  author: z.enum(['reporter', 'reported']),
  body: z.string(),
  correctionNote: z.string().nullable(),
  media: Media.optional(),
  card: Quote.pick({ meeting: true, attachment: true }).optional().describe('Set for a step of a meeting, or a sheet.'),
  sentAt: Instant,
})
export type AttachedMessage = z.infer<typeof AttachedMessage>

export const Report = ListedReport.extend({
  description: z.string(),
  messages: z.array(AttachedMessage),
  isTandemActive: z.boolean(),
  isBlocked: z.boolean().describe('The reporter has blocked the reported learner.'),
  otherUniversity: z
    .object({
      name: z.string(),
      contactEmail: z.string(),
      hasCoordinator: z.boolean().describe('Without one, nobody there is notified.'),
      hasResolved: z.boolean(),
    })
    .nullable(),
  otherTandems: z
    .array(z.object({ id: Id, partnerName: z.string(), universityName: z.string(), startedAt: Instant }))
    .describe("The reported learner's active tandems with others. Empty unless they are the university's own."),
  actions: z.array(ReportAction).describe('What this university can do now.'),
})
export type Report = z.infer<typeof Report>
