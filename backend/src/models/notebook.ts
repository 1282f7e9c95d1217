import type { StoredItem } from '@tandem/domain/notebook/items'
import { column, defineTable } from '../lib/database/table'

/** A vocabulary list, a word, a journal entry, or the mark that one was deleted. */
export const NotebookItemRow = defineTable('notebookItems', {
  userId: column.text().key(),
  id: column.text().key(),
  kind: column.text<StoredItem['kind']>(),
  /** Set on a word. */
  listId: column.text().nullable(),
  /** Grows with each of the learner's changes. */
  revision: column.number(),
  content: column.json<StoredItem>(),
})

/** A change that has been applied, so that its repeat cannot undo a later one. */
export const NotebookReceiptRow = defineTable('notebookReceipts', {
  userId: column.text().key(),
  changeId: column.text().key(),
  createdAt: column.createdAt(),
})

/** The notebook's history, without its content: what a device's bookmark points at. */
export const NotebookWriteRow = defineTable('notebookWrites', {
  userId: column.text().key(),
  /** The highest that the write gave out. */
  revision: column.number().key(),
  id: column.text(),
})
