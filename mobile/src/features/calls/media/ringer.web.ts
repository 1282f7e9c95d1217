const NOTES_HZ = [659, 880]
const NOTE_SECONDS = 0.3

/** Chimes, once the page has been touched: browsers allow no sound before. Returns the function that stops it. */
export function startRinging(): () => void {
  const audio = new AudioContext()
  function chime() {
    if (audio.state !== 'running') return void audio.resume().catch(() => undefined)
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
  audio.onstatechange = () => audio.state === 'running' && chime()
  const timer = setInterval(chime, 2000)
  return () => {
    clearInterval(timer)
    void audio.close()
  }
}
