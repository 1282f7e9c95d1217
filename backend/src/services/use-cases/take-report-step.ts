import { randomUUID } from 'node:crypto'
import type { Reason } from '@tandem/domain/common/faults'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Party } from '@tandem/domain/reports/report'
import { statusForReporter } from '@tandem/domain/reports/status'
import type { NewStep, ReportAction } from '@tandem/domain/reports/steps'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, userRoom } from '../../lib/live'
import { appendMessages } from '../conversations/append'
import { notify } from '../notifications/notifier'
import { loadStepOptions } from '../reports/browse'
import { announceProposalWarnings, requireReport, type HandledReport } from '../reports/handling'
import { recordStep } from '../reports/steps'
import { supportThreadRules } from '../support/messages'
import { endTandems } from '../tandems/end'
import { lockUsers } from '../users/users'
import { decideOnLearners } from './decide-on-learners'

type Step = HandledReport & Awaited<ReturnType<typeof loadStepOptions>> & { coordinator: Actor; text: string }

const obstacles: Partial<Record<ReportAction, Reason>> = {
  review: 'refusals.reports.inReview',
  contact_reporter: 'refusals.reports.noAccount',
  contact_reported: 'refusals.reports.noAccount',
  end_tandem: 'refusals.reports.cannotEnd',
  suspend: 'refusals.reports.cannotSuspend',
  escalate: 'refusals.reports.cannotEscalate',
  resolve: 'refusals.reports.resolved',
  reopen: 'refusals.reports.open',
}

const accountIdOf = (party: Party) => party.own!.account!.id

async function writeTo(party: Party, { coordinator: sender, text: body }: Step): Promise<void> {
  const conversationId = accountIdOf(party)
  const [sent] = await appendMessages([
    { rules: supportThreadRules, conversationId, sender, body, clientId: randomUUID() },
  ])
  if (sent instanceof Refusal) throw sent
}

const effects: Partial<Record<ReportAction, (step: Step) => Promise<unknown>>> = {
  contact_reporter: (step) => writeTo(step.reporter, step),
  contact_reported: (step) => writeTo(step.reported, step),
  end_tandem: ({ tandems, coordinator }) => endTandems(tandems, { reason: 'report', byId: coordinator.id }),
  suspend: ({ coordinator, reported, text }) =>
    decideOnLearners(coordinator, { learnerIds: [accountIdOf(reported)], decision: 'suspend', reason: text }),
  // Escalating asks the other university to look again, even if it had resolved the report.
  escalate: ({ other }) => other!.update({ isResolved: false }),
  resolve: ({ own }) => own.update({ isResolved: true }),
  reopen: ({ own }) => own.update({ isResolved: false }),
}

async function carryOut(action: ReportAction, step: Step): Promise<void> {
  await effects[action]?.(step)
  // A message is kept in the support thread alone, so that it goes when the learner deletes their account.
  const isMessage = action === 'contact_reporter' || action === 'contact_reported'
  await recordStep(step.coordinator, step, action, isMessage ? '' : step.text)
}

export function takeStep(coordinator: Actor, { reportId, action, text, endTandem }: NewStep): Promise<void> {
  return transaction(async () => {
    const { reporterId, reportedId } = (await requireReport(coordinator, reportId)).report
    const reporter = (await lockUsers([reporterId, reportedId])).find(({ id }) => id === reporterId)!
    // Read again, since a colleague may have acted before the lock was free.
    const handled = await requireReport(coordinator, reportId)
    const step = { ...handled, ...(await loadStepOptions(coordinator, handled)), coordinator, text }
    if (!step.actions.includes(action)) throw new Refusal('conflict', obstacles[action]!)

    const statusBefore = statusForReporter(handled.handlings)
    const endsTandemToo = action === 'resolve' && endTandem && step.actions.includes('end_tandem')
    if (endsTandemToo) await carryOut('end_tandem', { ...step, text: '' })
    await carryOut(action, step)
    await handled.own.update({ isReviewed: true })

    const status = statusForReporter(handled.handlings)
    if (status === statusBefore) return
    announceChange([userRoom(reporterId)], 'reports')
    await announceProposalWarnings(handled.report)
    if (status === 'resolved' && reporter.status !== 'deleted') await notify(reporterId, 'report_closed', { reportId })
  })
}
