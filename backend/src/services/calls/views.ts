import type { CallSession, LiveCall } from '@tandem/domain/calls/call'
import { announceChange, emitTo, userRoom } from '../../lib/live'
import { settings } from '../../lib/settings'
import { toInstant } from '../../lib/time'
import { CallPartyRow, type CallRow } from '../../models/call'
import { loadPartners } from '../partners/views'
import { iceServersFor } from './ice-servers'

export const learnerIdsOf = ({ callerId, calleeId }: CallRow) => [callerId, calleeId]

/** Gives the function that shows any of these calls from one learner's side. */
export async function loadCallView(calls: CallRow[]) {
  const partnerIn = await loadPartners(calls.map(({ tandemId }) => tandemId))
  return (call: CallRow, learnerId: string): CallSession => {
    const { id, tandemId, callerId, status, durationSec, endReason, carriedMedia } = call
    const isCaller = learnerId === callerId
    return {
      id,
      tandemId,
      partnerName: partnerIn(tandemId, learnerId).displayName,
      direction: isCaller ? 'outgoing' : 'incoming',
      status,
      startedAt: toInstant(call.startedAt),
      durationSec,
      endReason,
      carriedMedia,
    }
  }
}

type LiveView = (learnerId: string) => LiveCall

export async function loadLiveCallView(call: CallRow): Promise<LiveView> {
  const toCall = await loadCallView([call])
  const parties = await CallPartyRow.findAll({ where: { callId: call.id }, raw: true })
  const ringsUntil = call.status === 'ringing' ? parties[0]?.deadline : undefined
  return (learnerId) => ({
    ...toCall(call, learnerId),
    deviceId: parties.find(({ userId }) => userId === learnerId)?.deviceId ?? null,
    partnerTransport: parties.find(({ userId }) => userId !== learnerId)?.transport ?? null,
    ringsForMs: Math.min(Math.max((ringsUntil ?? 0) - Date.now(), 0), settings.CALL_RING_SECONDS * 1000),
    iceServers: call.status === 'connected' ? iceServersFor(call.id) : [],
  })
}

/** Tells every device of both learners. */
export async function announceCall(
  call: CallRow,
  event: `call:${'ring' | 'accept' | 'decline' | 'end' | 'missed'}`,
): Promise<void> {
  const seenBy = await loadLiveCallView(call)
  for (const id of learnerIdsOf(call)) emitTo([userRoom(id)], event, seenBy(id))
  announceChange(learnerIdsOf(call).map(userRoom), 'calls')
}
