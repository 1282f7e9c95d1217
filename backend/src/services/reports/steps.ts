import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { actionSeenElsewhere, stepSeenBy, type ReportAction, type ReportStep } from '@tandem/domain/reports/steps'
import type { Actor } from '../../lib/actor'
import { findPage } from '../../lib/database/paging'
import { toInstant } from '../../lib/time'
import { ReportStepRow } from '../../models/report'
import { loadUniversities } from '../universities/universities'
import {
  alertCoordinators,
  announceToCoordinators,
  requireReport,
  type HandledReport,
  type ReportNotice,
} from './handling'

const noticeOf = (reportId: string, action: ReturnType<typeof actionSeenElsewhere>): ReportNotice =>
  action === 'escalate'
    ? { kind: 'report_escalated', payload: { reportId } }
    : { kind: 'report_step', payload: { reportId, action } }

/** Adds a step to the history, and tells the other university of it. The caller holds the lock on the report's two learners. */
export async function recordStep(
  coordinator: Actor,
  { report: { id: reportId }, handlings, other }: HandledReport,
  action: ReportAction,
  text = '',
): Promise<void> {
  const seq = (await ReportStepRow.count({ where: { reportId } })) + 1
  const { id: coordinatorId, displayName: coordinatorName, universityId } = coordinator
  await ReportStepRow.create({ reportId, seq, coordinatorId, coordinatorName, universityId, action, text })
  if (other) await alertCoordinators(other, noticeOf(reportId, actionSeenElsewhere(action)))
  announceToCoordinators(handlings)
}

export async function listSteps(coordinator: Actor, reportId: string, request: PageRequest): Promise<Page<ReportStep>> {
  await requireReport(coordinator, reportId)
  const page = await findPage(ReportStepRow, { where: { reportId }, order: [['seq', 'DESC']] }, request)
  const universities = await loadUniversities(page.items.map(({ universityId }) => universityId))
  const items = page.items.map((step) => ({
    ...stepSeenBy(coordinator.universityId, step.get()),
    seq: step.seq,
    coordinatorName: step.coordinatorName,
    universityName: universities.get(step.universityId)!.name,
    createdAt: toInstant(step.createdAt),
  }))
  return { ...page, items }
}
