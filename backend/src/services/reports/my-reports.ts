import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MyReport } from '@tandem/domain/reports/report'
import { statusForReporter } from '@tandem/domain/reports/status'
import { byId } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { ReportRow } from '../../models/report'
import { BlockRow } from '../../models/tandem'
import { UserRow } from '../../models/user'
import { sharesOf } from './shares'

export async function toMyReports(reporterId: string, reports: ReportRow[]): Promise<MyReport[]> {
  const partnerIds = reports.map(({ reportedId }) => reportedId)
  const partners = byId(await UserRow.findAll({ where: { id: partnerIds }, raw: true }))
  const blocks = await BlockRow.findAll({ where: { blockerId: reporterId, blockedId: partnerIds }, raw: true })
  const blockedIds = new Set(blocks.map(({ blockedId }) => blockedId))
  const shares = await sharesOf(reports.map(({ id }) => id))

  return reports.map(({ id, tandemId, reportedId, reason, description, messageSeqs, createdAt }) => {
    // The name that the report keeps of a deleted account is for coordinators.
    const { displayName, status } = partners.get(reportedId)!
    return {
      id,
      tandemId,
      partnerName: displayName,
      reason,
      description,
      messageCount: messageSeqs.length,
      status: statusForReporter(shares.get(id)!),
      block: status === 'deleted' ? 'needless' : blockedIds.has(reportedId) ? 'made' : 'possible',
      createdAt: toInstant(createdAt),
    }
  })
}

export async function listMyReports(reporterId: string, request: PageRequest): Promise<Page<MyReport>> {
  const page = await findPage(ReportRow, { where: { reporterId }, order: orderBy('DESC', 'createdAt', 'id') }, request)
  return { ...page, items: await toMyReports(reporterId, page.items) }
}
