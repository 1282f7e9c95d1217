import type { CallTransport } from '@tandem/client/calls/transport'
import { create } from 'zustand'
import { createPeer, type Tracks } from './peer.web'

export const useVideoStreams = create<Record<'own' | 'partner', MediaStreamTrack | null>>(() => ({
  own: null,
  partner: null,
}))

const CAMERA = { facingMode: 'user', width: { ideal: 960 } }
const isDenial = (error: unknown) => error instanceof DOMException && /^(NotAllowed|Security)Error$/.test(error.name)

/** WebRTC, for browsers. */
export function createTransport(): CallTransport {
  const tracks: Tracks = { audio: null, video: null }
  const speaker = Object.assign(new Audio(), { autoplay: true })
  const peer = createPeer(tracks, (track) => {
    if (track.kind === 'video') useVideoStreams.setState({ partner: track })
    else speaker.srcObject = new MediaStream([track])
  })
  let isClosed = false

  async function capture(devices: MediaStreamConstraints) {
    for (const track of (await navigator.mediaDevices.getUserMedia(devices)).getTracks()) {
      if (isClosed) track.stop()
      else tracks[track.kind as keyof Tracks] = track
    }
  }

  function applyTracks() {
    if (!isClosed) useVideoStreams.setState({ own: tracks.video })
    peer.sendTracks()
    return { microphone: !!tracks.audio?.enabled, camera: !!tracks.video }
  }

  return {
    kind: 'webrtc',
    async open() {
      // Browsers offer the camera only to HTTPS and to localhost.
      if (!navigator.mediaDevices || !window.RTCPeerConnection) return 'unsupported'
      try {
        // Without a working camera one can still talk.
        await capture({ audio: true, video: CAMERA }).catch((error: unknown) =>
          isDenial(error) ? Promise.reject(error) : capture({ audio: true }),
        )
        return applyTracks()
      } catch (error) {
        return isDenial(error) ? 'denied' : 'no_device'
      }
    },
    connect(link) {
      if (link.partnerTransport === 'webrtc') peer.connect(link)
    },
    receive: peer.receive,
    async setSwitches({ microphone, camera }) {
      if (tracks.audio) tracks.audio.enabled = microphone
      if (camera && !tracks.video) await capture({ video: CAMERA }).catch(() => undefined)
      if (!camera) {
        // Stopped and not just disabled, so that the camera's light goes out.
        tracks.video?.stop()
        tracks.video = null
      }
      return applyTracks()
    },
    close() {
      isClosed = true
      peer.close()
      Object.values(tracks).forEach((track) => track?.stop())
      speaker.srcObject = null
      useVideoStreams.setState({ own: null, partner: null })
    },
  }
}
