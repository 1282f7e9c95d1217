import { z } from 'zod'
import { Id, Instant } from '../common/values'

/** A device in a call sends `call:alive` this often. */
export const ALIVE_EVERY_MS = 10_000
/** A call is over once either device has been silent for this long. */
export const LOST_AFTER_MS = 35_000

export const CallStatus = z.enum(['ringing', 'connected', 'missed', 'ended'])
export type CallStatus = z.infer<typeof CallStatus>

export const isOver = ({ status }: { status: CallStatus }) => status === 'missed' || status === 'ended'

export const CallEndReason = z.enum(['hung_up', 'declined', 'unanswered', 'lost', 'tandem_ended'])
export type CallEndReason = z.infer<typeof CallEndReason>

export const TransportKind = z.enum(['webrtc', 'stand_in']).describe('The stand-in carries no picture or sound.')
export type TransportKind = z.infer<typeof TransportKind>

/** The record of a call, as one of its two learners sees it. */
export const CallSession = z.object({
  id: Id,
  tandemId: Id,
  partnerName: z.string(),
  direction: z.enum(['outgoing', 'incoming']),
  status: CallStatus,
  startedAt: Instant.describe('When it began to ring.'),
  durationSec: z.number().describe('From the answer to the end. 0 until it has ended, and if it was never answered.'),
  endReason: CallEndReason.nullable(),
  carriedMedia: z.boolean().describe('Picture or sound arrived.'),
})
export type CallSession = z.infer<typeof CallSession>

export const IceServer = z.object({
  urls: z.string(),
  username: z.string().optional(),
  credential: z.string().optional(),
})
export type IceServer = z.infer<typeof IceServer>

/** A call with what a device needs to take part. Every call event carries one, so a device can miss any of them. */
export const LiveCall = CallSession.extend({
  deviceId: Id.nullable().describe("Which of the learner's own devices is in the call."),
  partnerTransport: TransportKind.nullable(),
  ringsForMs: z.number().describe('How much longer it rings, so that a device with no network can stop in time.'),
  iceServers: z.array(IceServer).describe('Given while the call is connected.'),
})
export type LiveCall = z.infer<typeof LiveCall>

const LONGEST_DESCRIPTION = 64_000
const LONGEST_CANDIDATE = 1000

/** What the two devices tell each other. The server passes it on, and stores none of it. */
export const Signal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(LONGEST_DESCRIPTION) }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(LONGEST_CANDIDATE),
    sdpMid: z.string().max(LONGEST_CANDIDATE).nullable(),
  }),
  z.object({ type: z.literal('switches'), microphone: z.boolean(), camera: z.boolean() }),
])
export type Signal = z.infer<typeof Signal>
