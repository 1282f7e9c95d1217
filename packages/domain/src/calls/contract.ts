import { z } from 'zod'
import { clientEvent, route, serverEvent } from '../api/declare'
import { PageRequest, pageOf, QueryFlag } from '../common/paging'
import { Done, Id, Nothing } from '../common/values'
import { CallSession, LiveCall, Signal, TransportKind } from './call'

export const CallFilter = PageRequest.extend({
  tandemId: Id.optional(),
  answered: QueryFlag.optional().describe('Only the calls that were answered, or only the others.'),
})
export type CallFilter = z.infer<typeof CallFilter>

const DeviceId = Id.describe('Chosen by the app. It tells apart devices and tabs, and outlasts a reconnection.')

export const CallDevice = z.object({ deviceId: DeviceId, transport: TransportKind })
export type CallDevice = z.infer<typeof CallDevice>

export const callRoutes = {
  listMyCalls: route({
    summary: "The learner's own calls, newest first",
    method: 'get',
    path: '/me/calls',
    access: 'pendingOrActiveLearner',
    topics: ['calls'],
    input: CallFilter,
    output: pageOf(CallSession),
  }),
  getCurrentCall: route({
    summary: 'The call that rings or runs now, for a device that has just connected',
    method: 'get',
    path: '/me/calls/current',
    access: 'activeLearner',
    topics: ['calls'],
    input: Nothing,
    output: z.object({ call: LiveCall.nullable() }),
  }),
}

export const callClientEvents = {
  'call:ring': clientEvent({
    summary: 'Call the partner. If the partner is calling at the same moment, this answers their call.',
    access: 'activeLearner',
    input: CallDevice.extend({ tandemId: Id }),
    output: LiveCall,
  }),
  'call:accept': clientEvent({
    summary: 'Answer on this device. The ack says which device got the call, or that it is over.',
    access: 'activeLearner',
    input: CallDevice.extend({ callId: Id }),
    output: LiveCall,
  }),
  'call:decline': clientEvent({
    summary: 'Refuse a call. It changes nothing once another device has answered.',
    access: 'activeLearner',
    input: z.object({ callId: Id }),
    output: LiveCall,
  }),
  'call:end': clientEvent({
    summary: 'Hang up. A call that the caller gives up before the answer is missed.',
    access: 'activeLearner',
    input: z.object({ callId: Id }),
    output: LiveCall,
  }),
  'call:alive': clientEvent({
    summary: 'Say that this device is still in the call, and have its signals sent to this socket',
    access: 'activeLearner',
    input: z.object({ callId: Id, deviceId: DeviceId, mediaArrives: z.boolean() }),
    output: LiveCall,
  }),
  'call:signal': clientEvent({
    summary: "Pass a signal to the partner's device in a connected call",
    access: 'activeLearner',
    input: z.object({ callId: Id, deviceId: DeviceId, signal: Signal }),
    output: Done,
  }),
}

export const callServerEvents = {
  'call:ring': serverEvent({ summary: 'A call rings; to every device of both learners', payload: LiveCall }),
  'call:accept': serverEvent({ summary: 'One device has answered, and the others stop ringing', payload: LiveCall }),
  'call:decline': serverEvent({ summary: 'The call was declined', payload: LiveCall }),
  'call:end': serverEvent({ summary: 'The call was hung up or lost, or its tandem has ended', payload: LiveCall }),
  'call:missed': serverEvent({ summary: 'The call was not answered', payload: LiveCall }),
  'call:signal': serverEvent({
    summary: "From the partner's device, to the one device in the call",
    payload: z.object({ callId: Id, signal: Signal }),
  }),
}
