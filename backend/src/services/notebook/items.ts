import { randomUUID } from 'node:crypto'
import type { ItemKind, StoredItem } from '@tandem/domain/notebook/items'
import { byId } from '../../lib/collections'
import { insertRows } from '../../lib/database/bulk-write'
import { select, whereAnyKey } from '../../lib/database/sql'
import { NotebookItemRow, NotebookWriteRow } from '../../models/notebook'

export const toItem = ({ content }: { content: string }) => JSON.parse(content) as StoredItem

export async function latestRevision(userId: string): Promise<number> {
  return Number(await NotebookItemRow.max('revision', { where: { userId } })) || 0
}

export async function findItems(userId: string, ids: string[]): Promise<Map<string, StoredItem>> {
  const keys = [...new Set(ids)].map((id) => ({ userId, id }))
  const rows = await Promise.all(whereAnyKey(keys).map((where) => NotebookItemRow.findAll({ where })))
  return byId(rows.flat().map(({ content }) => content))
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
  for (const where of whereAnyKey(items.map(({ id }) => ({ userId, id })))) await NotebookItemRow.destroy({ where })
  await insertRows(
    NotebookItemRow,
    items.map((item, index) => ({
      userId,
      id: item.id,
      kind: item.kind,
      listId: item.kind === 'word' ? item.listId : null,
      revision: first + index,
      content: JSON.stringify(item),
    })),
  )
  await insertRows(NotebookWriteRow, [{ userId, revision: first + items.length - 1, id: randomUUID() }])
}

/** The words' deletions are not recorded: a device drops the words of a list that is deleted. */
export async function deleteWordsOf(userId: string, listId: string): Promise<void> {
  await NotebookItemRow.destroy({ where: { userId, kind: 'word', listId } })
}
