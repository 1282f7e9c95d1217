import { DAY_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import { insertRows } from '../../lib/database/bulk-write'
import { whereAnyKey } from '../../lib/database/sql'
import { NotebookReceiptRow } from '../../models/notebook'

// After this, a repeated change still duplicates and restores nothing, but a repeated edit is applied again.
const KEPT_MS = 180 * DAY_MS

/** Those of the changes that were applied before. */
export async function findReceipts(userId: string, changeIds: string[]): Promise<Set<string>> {
  const keys = [...new Set(changeIds)].map((changeId) => ({ userId, changeId }))
  const rows = await Promise.all(whereAnyKey(keys).map((where) => NotebookReceiptRow.findAll({ where })))
  return new Set(rows.flat().map(({ changeId }) => changeId))
}

export function addReceipts(userId: string, changeIds: string[]): Promise<void> {
  const rows = changeIds.map((changeId) => ({ userId, changeId, createdAt: Date.now() }))
  return insertRows(NotebookReceiptRow, rows)
}

export async function deleteOldNotebookReceipts(): Promise<void> {
  await NotebookReceiptRow.destroy({ where: { createdAt: { [Op.lt]: Date.now() - KEPT_MS } } })
}
