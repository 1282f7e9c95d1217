import { z } from 'zod'
import { fault } from '../common/faults'
import { Language } from '../common/languages'
import { Refusal } from '../common/refusal'
import { optionalText, requiredText } from '../common/text'
import { Id, Instant, setOf } from '../common/values'
import { Skill } from '../profiles/traits'

// A learner's notebook holds their vocabulary and their journal, which one sync serves.

const TERM_LIMIT = 200
export const EXAMPLE_LIMIT = 500
export const JOURNAL_LIMIT = 10_000

export const ListFields = z.object({ name: requiredText('name', 80), language: Language })
export type ListFields = z.infer<typeof ListFields>

export const WordFields = z.object({
  term: requiredText('word', TERM_LIMIT),
  translation: optionalText('translation', TERM_LIMIT),
  example: optionalText('example', EXAMPLE_LIMIT),
  mastered: z.boolean(),
})
export type WordFields = z.infer<typeof WordFields>

export const moods = [1, 2, 3, 4, 5] as const

export const JournalFields = z.object({
  date: z.iso.date(fault('rules.choose.day')).describe('A day of the calendar, the same in every time zone.'),
  body: requiredText('entry', JOURNAL_LIMIT).describe('Markdown.'),
  skills: setOf(Skill),
  mood: z.literal(moods, fault('rules.choose.mood')),
  callSessionId: Id.nullable(),
  meetingId: Id.nullish(),
})
export type JournalFields = z.infer<typeof JournalFields>

// An instant may have any number of decimals, and this one is stored as it comes.
const origin = { id: Id.describe('Chosen by the device.'), createdAt: Instant.max(30) }

export const VocabList = ListFields.extend({ ...origin, kind: z.literal('list') })
export type VocabList = z.infer<typeof VocabList>

export const VocabEntry = WordFields.extend({ ...origin, kind: z.literal('word'), listId: Id })
export type VocabEntry = z.infer<typeof VocabEntry>

export const JournalEntry = JournalFields.extend({
  ...origin,
  kind: z.literal('journal'),
  isOtherVersion: z.boolean().optional().describe('Holds the text that an edit on another device would have replaced.'),
})
export type JournalEntry = z.infer<typeof JournalEntry>

export const NotebookItem = z.discriminatedUnion('kind', [VocabList, VocabEntry, JournalEntry])
export type NotebookItem = z.infer<typeof NotebookItem>
export type ItemKind = NotebookItem['kind']

/** All that stays of a deleted item. A list's also stands for its words. */
const DeletedItem = z.object({ id: Id, kind: z.literal('deleted') })
export const StoredItem = z.discriminatedUnion('kind', [
  VocabList.extend({ name: z.string() }),
  VocabEntry.extend({ term: z.string() }),
  JournalEntry.extend({ body: z.string().describe('Markdown.') }),
  DeletedItem,
])
export type StoredItem = z.infer<typeof StoredItem>

export const itemLimits: Record<ItemKind, number> = { list: 200, word: 10_000, journal: 2000 }

export function requireBelowLimit(kind: ItemKind, count: number): void {
  if (count < itemLimits[kind]) return
  throw new Refusal('too_large', { key: `rules.notebook.full.${kind}`, facts: { max: itemLimits[kind] } })
}
