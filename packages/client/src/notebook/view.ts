import { applyChange, targetOf } from '@tandem/domain/notebook/changes'
import type { JournalEntry, NotebookItem, VocabEntry, VocabList } from '@tandem/domain/notebook/items'
import type { ServerCopy } from './server-copy'
import type { QueuedChange } from './queue'

export interface NotebookView {
  /** Newest first, as are the words. */
  lists: VocabList[]
  words: VocabEntry[]
  /** The latest day first. */
  journal: JournalEntry[]
  /** The ids of the entries that the device had no room for, the latest day first. */
  notLoaded: string[]
  /** The ids of the items that have a change on this device only. */
  unsynced: ReadonlySet<string>
  refused: QueuedChange[]
}

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0)
const newestFirst = (a: { id: string; createdAt: string }, b: typeof a) =>
  descending(a.createdAt, b.createdAt) || descending(a.id, b.id)

/** What the learner sees: the server's items, with the device's own changes laid over them. */
export function viewOf(copy: ServerCopy, queue: QueuedChange[]): NotebookView {
  const waiting = queue.filter(({ refusal }) => !refusal).map(({ change }) => change)
  const items = new Map(copy.items)
  for (const change of waiting) {
    for (const item of applyChange(items.get(targetOf(change)), change)) items.set(item.id, item)
  }
  const all = [...items.values()].filter((item) => item.kind !== 'deleted').sort(newestFirst)
  return {
    lists: all.filter((item) => item.kind === 'list'),
    words: all.filter((item) => item.kind === 'word').filter(({ listId }) => items.get(listId)?.kind === 'list'),
    journal: all.filter((item) => item.kind === 'journal').sort((a, b) => descending(a.date, b.date)),
    notLoaded: [...copy.leftOut].sort(([, a], [, b]) => descending(a, b)).map(([id]) => id),
    unsynced: new Set(waiting.map(targetOf)),
    refused: queue.filter(({ refusal }) => refusal),
  }
}

export const findItem = ({ lists, words, journal }: NotebookView, id: string): NotebookItem | undefined =>
  [...lists, ...words, ...journal].find((item) => item.id === id)
