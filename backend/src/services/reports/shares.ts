import { Refusal } from '@tandem/domain/common/refusal'
import type { NotificationPayload } from '@tandem/domain/notifications/notification'
import { misconductReasons } from '@tandem/domain/reports/report'
import type { Actor } from '../../lib/actor'
import { groupBy } from '../../lib/collections'
import { announceChange, coordinatorsRoom } from '../../lib/live'
import { ReportRow, ReportShareRow } from '../../models/report'
import { notifyEach } from '../notifications/notifier'
import { openProposalsOf } from '../proposals/proposals'
import { coordinatorIdsOf } from '../users/users'

/** By report id. */
export async function sharesOf(reportIds: string[]): Promise<Map<string, ReportShareRow[]>> {
  return groupBy(await ReportShareRow.findAll({ where: { reportId: reportIds } }), ({ reportId }) => reportId)
}

/** A report that concerns none of the university's learners is refused just like one that does not exist. */
export async function requireReport({ universityId }: Actor, reportId: string) {
  const shares = await ReportShareRow.findAll({ where: { reportId } })
  const own = shares.find((share) => share.universityId === universityId)
  if (!own) throw new Refusal('not_found', 'This report was not found.')
  const report = await ReportRow.findByPk(reportId, { rejectOnEmpty: true })
  return { report, shares, own, other: shares.find((share) => share !== own) }
}
export type SharedReport = Awaited<ReturnType<typeof requireReport>>

export type ReportNotice =
  | { kind: 'report_filed' | 'report_escalated'; payload: NotificationPayload<'report_filed'> }
  | { kind: 'report_step'; payload: NotificationPayload<'report_step'> }

export async function alertCoordinators({ universityId }: ReportShareRow, notice: ReportNotice): Promise<void> {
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
