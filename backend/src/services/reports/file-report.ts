import { Refusal } from '@tandem/domain/common/refusal'
import { searchable } from '@tandem/domain/common/search'
import { HOUR_MS } from '@tandem/domain/common/values'
import type { Message } from '@tandem/domain/conversations/message'
import { quoteOf } from '@tandem/domain/conversations/quote'
import type { MyReport, NewReport } from '@tandem/domain/reports/report'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { insertRows } from '../../lib/database/bulk-write'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { rateLimit } from '../../lib/rate-limit'
import { MessageRow } from '../../models/conversation'
import { ReportHandlingRow, ReportMessageRow, ReportRow } from '../../models/report'
import type { UserRow } from '../../models/user'
import { blockOtherAccounts } from '../blocks/blocks'
import { toMessage } from '../conversations/views'
import { keepMediaWithReport } from '../media/retention'
import { requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { dropUnansweredWishes } from '../proposals/recheck'
import { lockUsers } from '../users/users'
import { alertCoordinators, announceProposalWarnings, announceToCoordinators } from './handling'
import { toMyReports } from './my-reports'

const filings = rateLimit({
  name: 'reports',
  uses: 30,
  seconds: 3600,
  message: 'refusals.tooOften.reports',
})

/** Finds the same report from the last hour. Comparing content works after a reload, and lets an edited report through. */
async function findRepeated(reporterId: string, filed: NewReport): Promise<ReportRow | undefined> {
  const contentOf = ({ tandemId, reason, description, messageSeqs }: NewReport) =>
    JSON.stringify([tandemId, reason, description, messageSeqs])
  const recent = await ReportRow.findAll({ where: { reporterId, createdAt: { [Op.gt]: Date.now() - HOUR_MS } } })
  return recent.find((report) => contentOf(report) === contentOf(filed))
}

function cardOf(message: Message): string | null {
  const { meeting, attachment } = quoteOf(message)
  return meeting || attachment ? JSON.stringify({ meeting, attachment }) : null
}

async function copyMessages({ id: reportId, tandemId, reporterId, messageSeqs }: ReportRow): Promise<void> {
  const rows = await MessageRow.findAll({ where: { conversationId: tandemId, seq: messageSeqs }, raw: true })
  const messages = rows.map((row) => toMessage(row, 'tandem'))
  if (messages.length < messageSeqs.length) {
    throw new Refusal('invalid', 'refusals.reports.foreignMessages', { field: 'messageSeqs' })
  }
  // A correction or reply also quotes another message, which the reporter has not chosen to show.
  const copies = messages.map((stored) => ({
    reportId,
    seq: stored.seq,
    id: stored.id,
    author: stored.senderId === reporterId ? ('reporter' as const) : ('reported' as const),
    body: stored.body,
    correctionNote: stored.correction?.note || null,
    media: stored.media ? JSON.stringify(stored.media) : null,
    card: cardOf(stored),
    sentAt: Date.parse(stored.sentAt),
  }))
  await insertRows(ReportMessageRow, copies)
  await keepMediaWithReport(reportId, messages)
}

/** Nothing here may reach the reported learner, not even word that something has changed. */
async function store(reporter: Actor, reported: UserRow, filed: NewReport): Promise<ReportRow> {
  const report = await ReportRow.create({
    ...filed,
    reporterId: reporter.id,
    reportedId: reported.id,
    reportedName: reported.displayName,
    reportedEmail: reported.email,
    foldedText: searchable(`${reported.displayName} ${filed.description}`),
  })
  await copyMessages(report)
  await blockOtherAccounts(report)
  await dropUnansweredWishes(reporter.id, reported.id)
  const universityIds = [...new Set([reporter.universityId, reported.universityId])]
  const handlings = await ReportHandlingRow.bulkCreate(
    universityIds.map((universityId) => ({ reportId: report.id, universityId, createdAt: report.createdAt })),
  )
  for (const handling of handlings) {
    const kind = handling.universityId === reporter.universityId ? 'report_filed' : 'report_escalated'
    await alertCoordinators(handling, { kind, payload: { reportId: report.id } })
  }
  announceToCoordinators(handlings)
  await announceProposalWarnings(report)
  announceChange([userRoom(reporter.id)], 'reports')
  return report
}

export async function fileReport(reporter: Actor, input: NewReport): Promise<MyReport> {
  await filings.spend(reporter.id)
  const filed = { ...input, messageSeqs: [...input.messageSeqs].sort((a, b) => a - b) }
  const { partnerId } = tandemSeenBy(await requireOwnTandem(reporter.id, filed.tandemId), reporter.id)
  const report = await transaction(async () => {
    const reported = (await lockUsers([reporter.id, partnerId])).find(({ id }) => id === partnerId)!
    return (await findRepeated(reporter.id, filed)) ?? store(reporter, reported, filed)
  })
  const [mine] = await toMyReports(reporter.id, [report])
  return mine!
}
