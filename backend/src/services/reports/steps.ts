import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { stepSeenBy, type ReportAction, type ReportStep } from '@tandem/domain/reports/steps'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { findPage } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { ReportStepRow } from '../../models/report'
import { UserRow } from '../../models/user'
import { loadUniversityNames } from './parties'
import { requireReport } from './shares'

/** The caller holds the lock on the report's two learners. */
export async function recordStep(coordinator: Actor, reportId: string, action: ReportAction, text = ''): Promise<void> {
  const seq = (await ReportStepRow.count({ where: { reportId } })) + 1
  const { id: coordinatorId, universityId } = coordinator
  await ReportStepRow.create({ reportId, seq, coordinatorId, universityId, action, text })
}

export async function listSteps(coordinator: Actor, reportId: string, request: PageRequest): Promise<Page<ReportStep>> {
  await requireReport(coordinator, reportId)
  const page = await findPage(ReportStepRow, { where: { reportId }, order: [['seq', 'DESC']] }, request)
  const where = { id: page.items.map(({ coordinatorId }) => coordinatorId) }
  const authors = byId(await UserRow.findAll({ where, raw: true }))
  const universityNameOf = await loadUniversityNames(page.items)
  const items = page.items.map((step) => ({
    ...stepSeenBy(coordinator.universityId, step.get()),
    seq: step.seq,
    coordinatorName: authors.get(step.coordinatorId)!.displayName,
    universityName: universityNameOf(step),
    createdAt: toInstant(step.createdAt),
  }))
  return { ...page, items }
}
