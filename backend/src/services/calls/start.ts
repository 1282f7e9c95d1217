import { LOST_AFTER_MS, type LiveCall } from '@tandem/domain/calls/call'
import type { CallDevice } from '@tandem/domain/calls/contract'
import { Refusal } from '@tandem/domain/common/refusal'
import { transaction } from '../../lib/database/transaction'
import { rateLimit } from '../../lib/rate-limit'
import { settings } from '../../lib/settings'
import { CallPartyRow, CallRow } from '../../models/call'
import { requireOwnTandem, tandemSeenBy } from '../partners/find-tandems'
import { lockUsers } from '../users/users'
import { settleIfOverdue } from './finish'
import { changeOwnCall, findCurrentCall, noSuchCall } from './own-calls'
import { announceCall, loadLiveCallView } from './views'

/** A device, and the socket that it has now. */
export type CallEndpoint = CallDevice & { socketId: string }

const rings = rateLimit({ name: 'rings', uses: 20, seconds: 600, message: 'refusals.tooOften.rings' })

async function answer(call: CallRow, endpoint: CallEndpoint): Promise<void> {
  const answeredAt = Date.now()
  await call.update({ status: 'connected', answeredAt })
  await CallPartyRow.update(endpoint, { where: { userId: call.calleeId } })
  await CallPartyRow.update({ deadline: answeredAt + LOST_AFTER_MS }, { where: { callId: call.id } })
  await announceCall(call, 'call:accept')
}

async function ring(tandemId: string, callerId: string, calleeId: string, endpoint: CallEndpoint): Promise<CallRow> {
  if (await CallPartyRow.findByPk(calleeId)) throw new Refusal('conflict', 'refusals.calls.partnerBusy')
  const call = await CallRow.create({ tandemId, callerId, calleeId })
  const shared = { callId: call.id, deadline: call.startedAt + settings.CALL_RING_SECONDS * 1000 }
  await CallPartyRow.bulkCreate([
    { ...shared, userId: callerId, ...endpoint },
    { ...shared, userId: calleeId },
  ])
  await announceCall(call, 'call:ring')
  return call
}

export async function startCall(learnerId: string, tandemId: string, endpoint: CallEndpoint): Promise<LiveCall> {
  await rings.spend(learnerId)
  return transaction(async () => {
    const tandem = await requireOwnTandem(learnerId, tandemId)
    const { partnerId } = tandemSeenBy(tandem, learnerId)
    await lockUsers([learnerId, partnerId])
    if ((await tandem.reload()).status !== 'active') throw new Refusal('tandem_ended', 'refusals.tandems.ended')

    const current = await findCurrentCall(learnerId)
    const bothCall = current?.status === 'ringing' && current.callerId === partnerId
    if (bothCall) await answer(current, endpoint)
    else if (current) throw new Refusal('conflict', 'refusals.calls.alreadyInCall')
    const call = current ?? (await ring(tandemId, learnerId, partnerId, endpoint))
    return (await loadLiveCallView(call))(learnerId)
  })
}

export function acceptCall(learnerId: string, callId: string, endpoint: CallEndpoint): Promise<LiveCall> {
  return changeOwnCall(learnerId, callId, async (call) => {
    if (call.calleeId !== learnerId) throw noSuchCall()
    await settleIfOverdue(call, Date.now())
    if (call.status === 'ringing') await answer(call, endpoint)
  })
}
