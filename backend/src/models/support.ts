import type { ThreadState, UrgentMark } from '@tandem/domain/support/thread'
import type { FactFields, UniversityFact } from '@tandem/domain/support/university-facts'
import { DEFAULT_LOCALE, type Locale } from '@tandem/i18n/locales'
import { column, defineTable } from '../lib/database/table'

/** A thread gets its row, and so its place in the inbox, when someone first writes in it or acts on it. */
export const ThreadRow = defineTable('supportThreads', {
  learnerId: column.text().key(),
  universityId: column.text(),
  state: column.text<ThreadState>(),
  waitingSince: column.instant().nullable(),
  coordinatorId: column.text().nullable(),
  followUpOn: column.text().nullable(),
  resolvedFollowUpOn: column.text().nullable(),
  lastContactAt: column.instant().nullable(),
  urgentSince: column.instant().nullable(),
  urgentBy: column.text<UrgentMark['by']>().nullable(),
  urgentSeq: column.number(),
  /** From `placeInInbox`. */
  place: column.number(),
})
export type ThreadRow = InstanceType<typeof ThreadRow>

/** A learner's support message that has yet to be screened for alarming words. */
export const UnscreenedMessageRow = defineTable('unscreenedMessages', {
  learnerId: column.text().key(),
  seq: column.number().key(),
})

/** A reply that ended a learner's wait. */
export const FirstReplyRow = defineTable('firstReplies', {
  learnerId: column.text().key(),
  seq: column.number().key(),
  universityId: column.text(),
  sentAt: column.instant(),
  waitedMs: column.number(),
})

/** A support message's text, folded for search. */
export const SupportTextRow = defineTable('supportTexts', {
  universityId: column.text().key(),
  learnerId: column.text().key(),
  seq: column.number().key(),
  sentAt: column.instant(),
  folded: column.text(),
})

export const NoteRow = defineTable('supportNotes', {
  id: column.id(),
  learnerId: column.text(),
  authorId: column.text(),
  clientId: column.text(),
  body: column.text(),
  folded: column.text().nullable(),
  afterSeq: column.number(),
  createdAt: column.createdAt(),
})
export type NoteRow = InstanceType<typeof NoteRow>

export const SavedReplyRow = defineTable('savedReplies', {
  id: column.id(),
  universityId: column.text(),
  title: column.text(),
  body: column.text(),
  locale: column.text<Locale>().default(DEFAULT_LOCALE),
  foldedTitle: column.text(),
  foldedText: column.text(),
})

export const UniversityFactRow = defineTable('universityFacts', {
  universityId: column.text().key(),
  fact: column.text<UniversityFact>().key(),
  versions: column.json<Partial<FactFields>>(),
})

export const DismissalRow = defineTable('dismissals', {
  learnerId: column.text().key(),
  dismissedAt: column.instant(),
})

/** Tandems of which a coordinator said "they meet in person". */
export const InPersonTandemRow = defineTable('inPersonTandems', {
  tandemId: column.text().key(),
})
