import type { PageRequest } from '@tandem/domain/common/paging'
import { Refusal } from '@tandem/domain/common/refusal'
import { verdicts, type SheetDecision, type SheetStatus } from '@tandem/domain/sheets/sheet'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { SheetRow } from '../../models/sheet'
import { notify } from '../notifications/notifier'
import { findSheets, sheetNotFound } from './browse'
import { announceSheets } from './write'

export function listSheetsToModerate(
  { universityId }: Actor,
  { status, ...request }: PageRequest & { status: SheetStatus },
) {
  return findSheets({ universityId, status }, request, status === 'pending' ? 'ASC' : 'DESC')
}

export async function countSheets({ universityId }: Actor) {
  return { pending: await SheetRow.count({ where: { universityId, status: 'pending' } }) }
}

export function decideOnSheet({ universityId }: Actor, decision: SheetDecision): Promise<void> {
  const { sheetId, revision, verdict, reason } = decision
  const { from, to } = verdicts[verdict]
  return transaction(async () => {
    const sheet = await SheetRow.findByPk(sheetId, { lock: true })
    if (sheet?.universityId !== universityId) throw sheetNotFound()
    if (sheet.revision !== revision) throw new Refusal('conflict', 'refusals.sheets.changedByAuthor')
    if (sheet.status !== from) throw new Refusal('conflict', `refusals.sheets.already.${sheet.status}`)
    const approved = to === 'approved'
    await sheet.update({ status: to, reason: approved ? null : reason })
    await notify(sheet.authorId, 'sheet_decided', { sheetId, title: sheet.title, approved })
    announceSheets({ id: sheet.authorId, universityId })
  })
}
