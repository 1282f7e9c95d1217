import type { Media } from '@tandem/domain/media/media'
import type { AttachedMessage, ReportReason } from '@tandem/domain/reports/report'
import type { ReportAction } from '@tandem/domain/reports/steps'
import { column, defineTable } from '../lib/database/table'

/** A report outlives both accounts, so it has its own copy of the reported learner's name and address. */
export const ReportRow = defineTable('reports', {
  id: column.id(),
  tandemId: column.text(),
  reporterId: column.text(),
  reportedId: column.text(),
  reportedName: column.text(),
  /** Null when the account had been deleted before the report was filed. */
  reportedEmail: column.text().nullable(),
  reason: column.text<ReportReason>(),
  description: column.text(),
  /** The reported learner's name and the description, for search. */
  foldedText: column.text(),
  /** In ascending order. */
  messageSeqs: column.json<number[]>(),
  createdAt: column.createdAt(),
})
export type ReportRow = InstanceType<typeof ReportRow>

/** A copy of an attached message. Coordinators read these, and never the chat. */
export const ReportMessageRow = defineTable('reportMessages', {
  reportId: column.text().key(),
  seq: column.number().key(),
  id: column.text(),
  author: column.text<AttachedMessage['author']>(),
  body: column.text(),
  correctionNote: column.text().nullable(),
  media: column.json<Media>().nullable(),
  card: column.json<NonNullable<AttachedMessage['card']>>().nullable(),
  sentAt: column.instant(),
})

/** Where a report stands at one of its universities. */
export const ReportHandlingRow = defineTable('reportShares', {
  reportId: column.text().key(),
  universityId: column.text().key(),
  isReviewed: column.flag().default(false),
  isResolved: column.flag().default(false),
  /** The report's, so that one index orders a university's list. */
  createdAt: column.instant(),
})
export type ReportHandlingRow = InstanceType<typeof ReportHandlingRow>

export const ReportStepRow = defineTable('reportSteps', {
  reportId: column.text().key(),
  seq: column.number().key(),
  coordinatorId: column.text(),
  /** Kept when the coordinator is removed, so that the history says who acted. */
  coordinatorName: column.text(),
  universityId: column.text(),
  action: column.text<ReportAction>(),
  text: column.text(),
  createdAt: column.createdAt(),
})
