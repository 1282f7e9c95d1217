import { DAY_MS } from '@tandem/domain/common/values'
import { Op } from 'sequelize'
import { insertRows, selectByKeys } from '../../lib/database/by-key'
import { NotebookReceiptRow } from '../../models/notebook'

// A repeat that comes later still creates nothing twice and brings nothing back, but it counts as a new edit.
const KEPT_MS = 180 * DAY_MS

/** Those of the changes that were applied before. */
export async function findReceipts(userId: string, changeIds: string[]): Promise<Set<string>> {
  const keys = [...new Set(changeIds)].map((changeId) => ({ userId, changeId }))
  const rows = await selectByKeys<{ changeId: string }>('SELECT changeId FROM notebookReceipts', keys)
  return new Set(rows.map(({ changeId }) => changeId))
}

export function addReceipts(userId: string, changeIds: string[]): Promise<void> {
  const rows = changeIds.map((changeId) => ({ userId, changeId, createdAt: Date.now() }))
  return insertRows('notebookReceipts', rows)
}

export async function removeOldReceipts(): Promise<void> {
  await NotebookReceiptRow.destroy({ where: { createdAt: { [Op.lt]: Date.now() - KEPT_MS } } })
}
