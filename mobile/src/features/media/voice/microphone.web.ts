import type { OpenMicrophone } from './microphone'

const isDenial = (error: unknown) => error instanceof DOMException && error.name === 'NotAllowedError'

/** On MediaRecorder itself: expo-audio's web recorder never gives its sound once the microphone has been taken away. */
export async function openMicrophone(): Promise<OpenMicrophone | 'denied'> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true })
    .catch((error) => (isDenial(error) ? undefined : Promise.reject(error)))
  if (!stream) return 'denied'

  const tracks = stream.getTracks()
  const recorder = new MediaRecorder(stream)
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)))
  recorder.start()
  const startedAt = performance.now()

  const status = () => ({
    // A phone call mutes the track.
    isRecording: recorder.state === 'recording' && !tracks.some(({ muted }) => muted),
    elapsedMs: Math.round(performance.now() - startedAt),
  })

  async function stop() {
    const durationMs = status().elapsedMs
    recorder.stop()
    tracks.forEach((track) => track.stop())
    return { bytes: new Uint8Array(await (await recorded).arrayBuffer()), durationMs }
  }
  return { status, stop }
}
