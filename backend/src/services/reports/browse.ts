import type { Page } from '@tandem/domain/common/paging'
import type { ReportFilter } from '@tandem/domain/reports/contract'
import type { ListedReport, Party, Report } from '@tandem/domain/reports/report'
import { statusForUniversity } from '@tandem/domain/reports/status'
import { actionsIn } from '@tandem/domain/reports/steps'
import { literal, Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { holdsEveryTerm } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { ReportHandlingRow, ReportMessageRow, ReportRow } from '../../models/report'
import { BlockRow } from '../../models/tandem'
import { reportsInvolving } from '../learners/conduct-flags'
import { requireOwnLearner } from '../learners/directory'
import { activeTandemsBetween, activeTandemsOf, tandemSeenBy } from '../partners/find-tandems'
import { requireUniversity } from '../universities/universities'
import { coordinatorIdsOf, loadNames } from '../users/users'
import { handlingsOf, requireReport, type HandledReport } from './handling'
import { loadParties } from './parties'

export const countOpenReports = ({ universityId }: Actor) =>
  ReportHandlingRow.count({ where: { universityId, isResolved: false } })

function basicsOf({ report: { id, reason, createdAt }, own, handlings }: Omit<HandledReport, 'other'>) {
  return { id, reason, status: statusForUniversity(own, handlings), createdAt: toInstant(createdAt) }
}

async function reportIdsOf(coordinator: Actor, learnerId: string): Promise<string[]> {
  await requireOwnLearner(coordinator, learnerId)
  return (await reportsInvolving([learnerId])).map(({ reportId }) => reportId)
}

const mentioning = (search: string) =>
  literal(`EXISTS (SELECT 1 FROM reports JOIN users reporter ON reporter.id = reporterId
    WHERE reports.id = reportShares.reportId AND ${holdsEveryTerm(['foldedText', 'reporter.foldedName'], search)})`)

export async function listReports(coordinator: Actor, filter: ReportFilter): Promise<Page<ListedReport>> {
  const { resolved, learnerId, search } = filter
  const chosen = {
    ...(learnerId && { reportId: await reportIdsOf(coordinator, learnerId) }),
    ...(search && { [Op.and]: mentioning(search) }),
    ...(!learnerId && !search && { isResolved: resolved }),
  }
  const direction = resolved || learnerId || search ? 'DESC' : 'ASC'
  const page = await findPage(
    ReportHandlingRow,
    {
      where: { universityId: coordinator.universityId, ...chosen },
      order: orderBy(direction, 'createdAt', 'reportId'),
    },
    filter,
  )
  const ids = page.items.map(({ reportId }) => reportId)
  const reports = byId(await ReportRow.findAll({ where: { id: ids } }))
  const handlings = await handlingsOf(ids)
  const partiesOf = await loadParties(coordinator, [...reports.values()])
  const items = page.items.map((own) => {
    const report = reports.get(own.reportId)!
    return { ...basicsOf({ report, own, handlings: handlings.get(report.id)! }), ...partiesOf(report) }
  })
  return { ...page, items }
}

/** Who and what a step would act on, and so which steps are possible. */
export async function loadStepOptions(coordinator: Actor, { report, own, other }: HandledReport) {
  const { reporter, reported } = (await loadParties(coordinator, [report]))(report)
  const tandems = await activeTandemsBetween(report.reporterId, report.reportedId)
  const actions = actionsIn({
    isReviewed: own.isReviewed,
    isResolved: own.isResolved,
    isShared: !!other,
    isTandemActive: tandems.length > 0,
    reporter: reporter.own?.account?.status,
    reported: reported.own?.account?.status,
  })
  return { reporter, reported, tandems, actions }
}

async function describeUniversity({ universityId, isResolved }: ReportHandlingRow): Promise<Report['otherUniversity']> {
  const { name, contactEmail } = await requireUniversity(universityId)
  const hasCoordinator = (await coordinatorIdsOf(universityId)).length > 0
  return { name, contactEmail, hasCoordinator, hasResolved: isResolved }
}

async function otherTandemsOf(reported: Party, reporterId: string): Promise<Report['otherTandems']> {
  const learnerId = reported.own?.account?.id
  if (!learnerId) return []
  const tandems = (await activeTandemsOf([learnerId]))
    .map((tandem) => ({ tandem, ...tandemSeenBy(tandem, learnerId) }))
    .filter(({ partnerId }) => partnerId !== reporterId)
  const names = await loadNames(tandems.map(({ partnerId }) => partnerId))
  return tandems.map(({ tandem, partnerId }) => {
    const { displayName: partnerName, universityName } = names.get(partnerId)!
    return { id: tandem.id, partnerName, universityName, startedAt: toInstant(tandem.createdAt) }
  })
}

export async function getReport(coordinator: Actor, reportId: string): Promise<Report> {
  const handled = await requireReport(coordinator, reportId)
  const { report, other } = handled
  const { reporter, reported, tandems, actions } = await loadStepOptions(coordinator, handled)
  const messages = await ReportMessageRow.findAll({ where: { reportId }, order: ['seq'] })
  const block = await BlockRow.findOne({ where: { blockerId: report.reporterId, blockedId: report.reportedId } })
  return {
    ...basicsOf(handled),
    reporter,
    reported,
    description: report.description,
    messages: messages.map((message) => ({
      ...message.get(),
      media: message.media ?? undefined,
      card: message.card ?? undefined,
      sentAt: toInstant(message.sentAt),
    })),
    isTandemActive: tandems.length > 0,
    isBlocked: block !== null,
    otherUniversity: other ? await describeUniversity(other) : null,
    otherTandems: await otherTandemsOf(reported, report.reporterId),
    actions,
  }
}
