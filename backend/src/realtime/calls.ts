import type { callClientEvents } from '@tandem/domain/calls/contract'
import type { EventHandlers } from '../lib/dispatch'
import { declineCall, hangUp } from '../services/calls/finish'
import { keepAlive, relaySignal } from '../services/calls/signalling'
import { acceptCall, startCall } from '../services/calls/start'

export const callEventHandlers: EventHandlers<typeof callClientEvents> = {
  'call:ring': ({ actor, socketId, input: { tandemId, ...device } }) =>
    startCall(actor.id, tandemId, { ...device, socketId }),
  'call:accept': ({ actor, socketId, input: { callId, ...device } }) =>
    acceptCall(actor.id, callId, { ...device, socketId }),
  'call:decline': ({ actor, input }) => declineCall(actor.id, input.callId),
  'call:end': ({ actor, input }) => hangUp(actor.id, input.callId),
  'call:alive': ({ actor, socketId, input }) => keepAlive(actor.id, input, socketId),
  'call:signal': ({ actor, input }) => relaySignal(actor.id, input),
}
