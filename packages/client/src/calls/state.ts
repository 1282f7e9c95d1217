import type { LiveCall } from '@tandem/domain/calls/call'
import type { MediaProblem, MediaSwitches } from './transport'

export interface Partner {
  tandemId: string
  partnerName: string
}

export interface CallState {
  /** Whom the call screen is about. Null when there is nothing to show. */
  partner: Partner | null
  /** Null until the server has made the call. */
  call: LiveCall | null
  /** Asking for the camera, and then the server. */
  isJoining: boolean
  problem: MediaProblem | 'offline' | Error | null
  switches: MediaSwitches
  partnerSwitches: MediaSwitches
  /** `stand_in`: one of the two devices can carry none. */
  media: 'awaited' | 'arriving' | 'absent' | 'stand_in'
  /** By this device's clock. */
  connectedAt: number | null
}

export const ALL_ON: MediaSwitches = { microphone: true, camera: true }

export const NO_CALL: CallState = {
  partner: null,
  call: null,
  isJoining: false,
  problem: null,
  switches: ALL_ON,
  partnerSwitches: ALL_ON,
  media: 'awaited',
  connectedAt: null,
}

export const isRingingIncoming = ({ call }: Pick<CallState, 'call'>) =>
  call?.status === 'ringing' && call.direction === 'incoming'
