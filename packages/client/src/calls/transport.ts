import type { IceServer, Signal, TransportKind } from '@tandem/domain/calls/call'

export type MediaProblem = 'denied' | 'no_device' | 'unsupported'
export type MediaSignal = Exclude<Signal, { type: 'switches' }>

export interface MediaSwitches {
  microphone: boolean
  camera: boolean
}

export interface Signalling {
  isCaller: boolean
  partnerTransport: TransportKind | null
  iceServers: IceServer[]
  send(signal: MediaSignal): void
  /** To be called every second or so for as long as the partner's picture or sound arrives. */
  onMedia(): void
}

/** Carries one call's picture and sound. The server only rings, relays signals and keeps the record. */
export interface CallTransport {
  readonly kind: TransportKind
  /** Asks for the camera and the microphone. Gives what is on, or why there can be no call. */
  open(): Promise<MediaSwitches | MediaProblem>
  /** The call has been answered. */
  connect(link: Signalling): void
  /** It may come just before `connect`. */
  receive?(signal: MediaSignal): void
  /** Gives what is now on, since a camera can fail to start. */
  setSwitches(wanted: MediaSwitches): Promise<MediaSwitches>
  /** Also lets go of devices that are granted later. */
  close(): void
}
