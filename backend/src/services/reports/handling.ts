import { Refusal } from '@tandem/domain/common/refusal'
import type { NotificationPayload } from '@tandem/domain/notifications/notification'
import { misconductReasons } from '@tandem/domain/reports/report'
import type { Actor } from '../../lib/actor'
import { groupBy } from '../../lib/collections'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { ReportHandlingRow, ReportRow } from '../../models/report'
import { notifyEach } from '../notifications/notifier'
import { openProposalsOf } from '../proposals/proposals'
import { coordinatorIdsOf } from '../users/users'

/** By report id. */
export async function handlingsOf(reportIds: string[]): Promise<Map<string, ReportHandlingRow[]>> {
  return groupBy(await ReportHandlingRow.findAll({ where: { reportId: reportIds } }), ({ reportId }) => reportId)
}

/** A report that concerns none of the university's learners is refused just like one that does not exist. */
export async function requireReport({ universityId }: Actor, reportId: string) {
  const handlings = await ReportHandlingRow.findAll({ where: { reportId } })
  const own = handlings.find((handling) => handling.universityId === universityId)
  if (!own) throw new Refusal('not_found', 'refusals.reports.notFound')
  const report = await ReportRow.findByPk(reportId, { rejectOnEmpty: true })
  return { report, handlings, own, other: handlings.find((handling) => handling !== own) }
}
export type HandledReport = Awaited<ReturnType<typeof requireReport>>

export type ReportNotice =
  | { kind: 'report_filed' | 'report_escalated'; payload: NotificationPayload<'report_filed'> }
  | { kind: 'report_step'; payload: NotificationPayload<'report_step'> }

export async function alertCoordinators({ universityId }: ReportHandlingRow, notice: ReportNotice): Promise<void> {
  await notifyEach((await coordinatorIdsOf(universityId)).map((userId) => ({ userId, ...notice })))
}

export function announceToCoordinators(universities: { universityId: string }[]): void {
  const rooms = universities.map(({ universityId }) => coordinatorsRoom(universityId))
  announceChange(rooms, 'reports', 'learners')
}

/** For a report that has opened or closed. Only coordinators hear of it: the learners must notice nothing. */
export async function announceProposalWarnings({ reason, reportedId }: ReportRow): Promise<void> {
  if (!misconductReasons.includes(reason)) return
  const proposals = await openProposalsOf([reportedId])
  const universityIds = proposals.flatMap(({ universityAId, universityBId }) => [universityAId, universityBId])
  announceChange(universityIds.map(coordinatorsRoom), 'matching')
}
