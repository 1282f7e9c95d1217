import { randomUUID } from 'node:crypto'
import type { ItemKind, StoredItem } from '@tandem/domain/notebook/items'
import { byId } from '../../lib/collections'
import { deleteByKeys, insertRows, selectByKeys } from '../../lib/database/by-key'
import { select } from '../../lib/database/sql'
import { NotebookItemRow } from '../../models/notebook'

export const toItem = ({ content }: { content: string }) => JSON.parse(content) as StoredItem

export async function latestRevision(userId: string): Promise<number> {
  return Number(await NotebookItemRow.max('revision', { where: { userId } })) || 0
}

export async function findItems(userId: string, ids: string[]): Promise<Map<string, StoredItem>> {
  const keys = [...new Set(ids)].map((id) => ({ userId, id }))
  return byId((await selectByKeys<{ content: string }>('SELECT content FROM notebookItems', keys)).map(toItem))
}

export async function findWordsOf(userId: string, listId: string): Promise<StoredItem[]> {
  const sql = "SELECT content FROM notebookItems WHERE userId = :userId AND kind = 'word' AND listId = :listId"
  return (await select<{ content: string }>(sql, { userId, listId })).map(toItem)
}

export const countItems = (userId: string, kind: ItemKind) => NotebookItemRow.count({ where: { userId, kind } })

/** Needs the learner's lock, which makes the order of revisions the order of commits. */
export async function writeItems(userId: string, items: StoredItem[]): Promise<void> {
  if (items.length === 0) return
  // Following the clock keeps new revisions above those that a restored backup has lost and a device has seen.
  const first = Math.max((await latestRevision(userId)) + 1, Date.now())
  await deleteByKeys(
    'notebookItems',
    items.map(({ id }) => ({ userId, id })),
  )
  await insertRows(
    'notebookItems',
    items.map((item, index) => ({
      userId,
      id: item.id,
      kind: item.kind,
      listId: item.kind === 'word' ? item.listId : null,
      revision: first + index,
      content: JSON.stringify(item),
    })),
  )
  await insertRows('notebookWrites', [{ userId, revision: first + items.length - 1, id: randomUUID() }])
}

/** They need no marks of their own: a device drops the words of a list that is deleted. */
export async function removeWordsOf(userId: string, listId: string): Promise<void> {
  await NotebookItemRow.destroy({ where: { userId, kind: 'word', listId } })
}
