import type { Signalling, MediaSignal } from '@tandem/client/calls/transport'

export type Tracks = Record<'audio' | 'video', MediaStreamTrack | null>

const CHECK_EVERY_MS = 500
/** An offer may be lost with the socket, and a route with a change of network. */
const OFFER_AGAIN_AFTER_MS = 12_000

async function bytesReceivedBy(connection: RTCPeerConnection): Promise<number> {
  let bytes = 0
  const report = await connection.getStats()
  report.forEach((stats: RTCInboundRtpStreamStats) => {
    if (stats.type === 'inbound-rtp') bytes += stats.bytesReceived ?? 0
  })
  return bytes
}

/** The connection to the partner's browser. Only the caller makes offers, so two never collide. */
export function createPeer(tracks: Tracks, onTrack: (track: MediaStreamTrack) => void) {
  let connection: RTCPeerConnection | undefined
  let timer: ReturnType<typeof setInterval> | undefined
  let begin: (link: Signalling) => void
  const connected = new Promise<Signalling>((resolve) => (begin = resolve))
  let steps: Promise<unknown> = connected

  /** Steps wait for `connect`, and for each other. One that fails shows as missing media, and a new offer follows. */
  function inTurn(step: (peer: RTCPeerConnection, link: Signalling) => Promise<unknown>) {
    steps = steps.then(async () => step(connection!, await connected)).catch(() => undefined)
  }

  async function attachTracks(peer: RTCPeerConnection) {
    for (const transceiver of peer.getTransceivers()) {
      transceiver.direction = 'sendrecv'
      await transceiver.sender.replaceTrack(tracks[transceiver.receiver.track.kind as keyof Tracks])
    }
  }

  async function describe(peer: RTCPeerConnection, link: Signalling) {
    await attachTracks(peer)
    await peer.setLocalDescription()
    link.send({ type: link.isCaller ? 'offer' : 'answer', sdp: peer.localDescription!.sdp })
  }

  function watch(peer: RTCPeerConnection, link: Signalling) {
    let bytes = 0
    let quietSince = Date.now()
    timer = setInterval(async () => {
      const before = bytes
      bytes = await bytesReceivedBy(peer).catch(() => bytes)
      if (bytes > before) {
        quietSince = Date.now()
        link.onMedia()
      } else if (link.isCaller && Date.now() - quietSince > OFFER_AGAIN_AFTER_MS) {
        quietSince = Date.now()
        peer.restartIce()
        inTurn(describe)
      }
    }, CHECK_EVERY_MS)
  }

  return {
    connect(link: Signalling) {
      connection = new RTCPeerConnection({ iceServers: link.iceServers, bundlePolicy: 'max-bundle' })
      connection.ontrack = ({ track }) => onTrack(track)
      connection.onicecandidate = ({ candidate: found }) => {
        if (found) link.send({ type: 'candidate', candidate: found.candidate, sdpMid: found.sdpMid })
      }
      if (link.isCaller) {
        for (const kind of Object.keys(tracks)) connection.addTransceiver(kind)
        inTurn(describe)
      }
      watch(connection, link)
      begin(link)
    },
    receive: (signal: MediaSignal) =>
      inTurn(async (peer, link) => {
        if (signal.type === 'candidate') return peer.addIceCandidate(signal)
        await peer.setRemoteDescription(signal)
        if (signal.type === 'offer') await describe(peer, link)
      }),
    /** After `tracks` has changed. */
    sendTracks: () => inTurn(attachTracks),
    close() {
      clearInterval(timer)
      connection?.close()
    },
  }
}
