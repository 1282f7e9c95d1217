import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MyReport } from '@tandem/domain/reports/report'
import { statusForReporter } from '@tandem/domain/reports/status'
import { findPage, orderBy } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { ReportRow } from '../../models/report'
import { loadOwnBlocks, loadPartners } from '../partners/views'
import { handlingsOf } from './handling'

export async function toMyReports(reporterId: string, reports: ReportRow[]): Promise<MyReport[]> {
  const partnerIn = await loadPartners(reports.map(({ tandemId }) => tandemId))
  const blockOf = await loadOwnBlocks(reporterId)
  const handlings = await handlingsOf(reports.map(({ id }) => id))

  return reports.map(({ id, tandemId, reason, description, messageSeqs, createdAt }) => {
    // The name that the report keeps of a deleted account is for coordinators.
    const partner = partnerIn(tandemId, reporterId)
    return {
      id,
      tandemId,
      partnerName: partner.displayName,
      reason,
      description,
      messageCount: messageSeqs.length,
      status: statusForReporter(handlings.get(id)!),
      block: blockOf(partner),
      createdAt: toInstant(createdAt),
    }
  })
}

export async function listMyReports(reporterId: string, request: PageRequest): Promise<Page<MyReport>> {
  const page = await findPage(ReportRow, { where: { reporterId }, order: orderBy('DESC', 'createdAt', 'id') }, request)
  return { ...page, items: await toMyReports(reporterId, page.items) }
}
