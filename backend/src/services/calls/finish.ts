import { isOver, LOST_AFTER_MS, type CallEndReason, type LiveCall } from '@tandem/domain/calls/call'
import { clockSteadySince } from '../../lib/clock-steps'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { settings } from '../../lib/settings'
import { CallPartyRow, CallRow } from '../../models/call'
import { notify } from '../notifications/notifier'
import { changeOwnCall, lockCall } from './own-calls'
import { announceCall } from './views'

const events = {
  hung_up: 'call:end',
  declined: 'call:decline',
  unanswered: 'call:missed',
  lost: 'call:end',
  tandem_ended: 'call:end',
} as const

async function finish(call: CallRow, endReason: CallEndReason, endedAt = Date.now()): Promise<void> {
  const isMissed = endReason === 'unanswered'
  const durationSec = call.answeredAt === null ? 0 : Math.max(Math.round((endedAt - call.answeredAt) / 1000), 1)
  await call.update({ status: isMissed ? 'missed' : 'ended', endReason, durationSec })
  await CallPartyRow.destroy({ where: { callId: call.id } })
  await announceCall(call, events[endReason])
  if (isMissed) await notify(call.calleeId, 'missed_call', { tandemId: call.tandemId })
}

const stopRinging = (call: CallRow, learnerId: string) =>
  finish(call, learnerId === call.callerId ? 'unanswered' : 'declined')

export function declineCall(learnerId: string, callId: string): Promise<LiveCall> {
  return changeOwnCall(learnerId, callId, async (call) => call.status === 'ringing' && stopRinging(call, learnerId))
}

export function hangUp(learnerId: string, callId: string): Promise<LiveCall> {
  return changeOwnCall(learnerId, callId, async (call) => {
    if (call.status === 'ringing') await stopRinging(call, learnerId)
    else if (call.status === 'connected') await finish(call, 'hung_up')
  })
}

/** For tandems that have just ended, whose learners are locked. */
export async function endCallsOf(tandemIds: string[]): Promise<void> {
  const live = await select<{ id: string }>(
    `SELECT p.callId AS id FROM tandems t JOIN callParties p ON p.userId = t.learnerAId WHERE t.id IN (:tandemIds)`,
    { tandemIds },
  )
  if (live.length === 0) return
  const calls = await CallRow.findAll({ where: { id: live.map(({ id }) => id), tandemId: tandemIds } })
  for (const call of calls) await finish(call, 'tandem_ended')
}

/** No deadline is later than this unless the clock went back. It leaves room for servers whose clocks differ. */
const latestDeadline = (now: number) => now + Math.max(settings.CALL_RING_SECONDS * 1000, LOST_AFTER_MS) + LOST_AFTER_MS

/** Moves a call's times back with the clock, so that it can still be lost, and keeps its duration. */
async function followClockBack(call: CallRow, deadline: number, now: number): Promise<void> {
  const renewed = now + LOST_AFTER_MS
  await CallPartyRow.update({ deadline: renewed }, { where: { callId: call.id } })
  if (call.answeredAt !== null) await call.update({ answeredAt: call.answeredAt - (deadline - renewed) })
}

/** For a locked call. A lost one lasted until its silent device was last heard from. */
export async function settleIfOverdue(call: CallRow, now: number, steadySince = clockSteadySince()): Promise<void> {
  if (isOver(call)) return
  const parties = await CallPartyRow.findAll({ where: { callId: call.id }, raw: true })
  const deadlines = parties.map(({ deadline }) => deadline)
  const [first, last] = [Math.min(...deadlines), Math.max(...deadlines)]
  if (last > latestDeadline(now)) return followClockBack(call, last, now)
  if (first > now) return
  if (call.status === 'ringing') await finish(call, 'unanswered')
  // Devices cannot report while the server is down, or in time that its clock skips. They get the usual time afresh.
  else if (now >= steadySince + LOST_AFTER_MS) await finish(call, 'lost', first - LOST_AFTER_MS)
}

export async function settleOverdueCalls(now = Date.now()): Promise<void> {
  const steadySince = clockSteadySince()
  const overdue = await select<{ callId: string }>(
    'SELECT callId FROM callParties WHERE deadline <= :now OR deadline > :latest',
    { now, latest: latestDeadline(now) },
  )
  for (const callId of new Set(overdue.map((party) => party.callId))) {
    await transaction(async () =>
      settleIfOverdue(await lockCall(await CallRow.findByPk(callId, { rejectOnEmpty: true })), now, steadySince),
    )
  }
}
