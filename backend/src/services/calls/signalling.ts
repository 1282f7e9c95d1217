import { LOST_AFTER_MS, type LiveCall, type Signal } from '@tandem/domain/calls/call'
import { Op } from 'sequelize'
import { announceChange, coordinatorsRoom, emitTo } from '../../lib/live'
import { CallPartyRow, type CallRow } from '../../models/call'
import { ConversationRow } from '../../models/conversation'
import { TandemRow } from '../../models/tandem'
import { learnersOf } from '../partners/find-tandems'
import { changeOwnCall, noSuchCall } from './own-calls'

interface FromDevice {
  callId: string
  deviceId: string
}

/** Only a call that carried picture or sound is activity in its tandem. */
async function recordMedia(call: CallRow): Promise<void> {
  await call.update({ carriedMedia: true })
  const now = Date.now()
  await ConversationRow.update(
    { lastActivityAt: now },
    { where: { id: call.tandemId, lastActivityAt: { [Op.lt]: now } } },
  )
  const tandem = await TandemRow.findByPk(call.tandemId, { rejectOnEmpty: true })
  announceChange(
    learnersOf(tandem).map(({ universityId }) => coordinatorsRoom(universityId)),
    'support',
  )
}

export function keepAlive(
  userId: string,
  { callId, deviceId, mediaArrives }: FromDevice & { mediaArrives: boolean },
  socketId: string,
): Promise<LiveCall> {
  return changeOwnCall(userId, callId, async (call) => {
    const party = await CallPartyRow.findOne({ where: { userId, callId, deviceId } })
    if (!party) return
    const isConnected = call.status === 'connected'
    await party.update({ socketId, deadline: isConnected ? Date.now() + LOST_AFTER_MS : party.deadline })
    if (isConnected && mediaArrives && !call.carriedMedia) await recordMedia(call)
  })
}

export async function relaySignal(
  userId: string,
  { callId, deviceId, signal }: FromDevice & { signal: Signal },
): Promise<void> {
  const parties = await CallPartyRow.findAll({ where: { callId }, raw: true })
  const isInCall = parties.some((party) => party.userId === userId && party.deviceId === deviceId)
  const partnerSocketId = parties.find((party) => party.userId !== userId)?.socketId
  if (!isInCall || !partnerSocketId) throw noSuchCall()
  // Each socket has a room of its own, on whichever server it is.
  emitTo([partnerSocketId], 'call:signal', { callId, signal })
}
