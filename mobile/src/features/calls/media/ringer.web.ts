const NOTES_HZ = [659, 880]
const NOTE_SECONDS = 0.3

// Safari lets an AudioContext sound only once that very context was started during a gesture, so all calls share one.
let shared: AudioContext | undefined
const sharedAudio = () => (shared ??= new AudioContext())
let isRinging = false

/** Has the next tap or key unlock the sound, for a call that comes later. Returns the function that stops waiting. */
export function prepareRinging(): () => void {
  const waiting = new AbortController()
  async function unlock() {
    await sharedAudio().resume()
    waiting.abort()
    // A running context keeps the audio hardware awake.
    if (!isRinging) await sharedAudio().suspend()
  }
  for (const gesture of ['click', 'keydown']) {
    window.addEventListener(gesture, () => void unlock().catch(() => undefined), {
      capture: true,
      signal: waiting.signal,
    })
  }
  return () => waiting.abort()
}

function playChime(audio: AudioContext): void {
  NOTES_HZ.forEach((frequency, index) => {
    const from = audio.currentTime + index * NOTE_SECONDS
    const note = new OscillatorNode(audio, { frequency })
    const volume = new GainNode(audio)
    volume.gain.setValueAtTime(0.15, from).exponentialRampToValueAtTime(0.001, from + 2 * NOTE_SECONDS)
    note.connect(volume).connect(audio.destination)
    note.start(from)
    note.stop(from + 2 * NOTE_SECONDS)
  })
}

/** Chimes, once the page has been touched: browsers allow no sound before. Returns the function that stops it. */
export function startRinging(): () => void {
  const audio = sharedAudio()
  function chime() {
    if (audio.state === 'running') playChime(audio)
    else audio.resume().catch(() => undefined)
  }
  isRinging = true
  audio.onstatechange = () => audio.state === 'running' && chime()
  chime()
  const timer = setInterval(chime, 2000)
  return () => {
    isRinging = false
    audio.onstatechange = null
    clearInterval(timer)
    audio.suspend().catch(() => undefined)
  }
}
