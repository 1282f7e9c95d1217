import { expect, jest, test } from '@jest/globals'
import { prepareRinging, startRinging } from '@/features/calls/media/ringer.web'

/** A page with WebKit's rule: a context starts only if it has once been resumed during a gesture. */
function safariPage() {
  const page = new EventTarget()
  const heard: number[] = []
  let isInGesture = false

  class AudioContext {
    state = 'suspended'
    currentTime = 0
    isUnlocked = false
    onstatechange?: () => void
    async resume() {
      this.isUnlocked ||= isInGesture
      if (!this.isUnlocked) await new Promise(() => undefined)
      this.state = 'running'
      this.onstatechange?.()
    }
    async suspend() {
      this.state = 'suspended'
    }
  }
  class GainNode {
    gain = { setValueAtTime: () => ({ exponentialRampToValueAtTime() {} }) }
    connect() {}
  }
  function OscillatorNode(_: AudioContext, { frequency }: { frequency: number }) {
    return { connect: (node: GainNode) => node, start: () => heard.push(frequency), stop() {} }
  }
  Object.assign(window, { AudioContext, GainNode, OscillatorNode, addEventListener: page.addEventListener.bind(page) })

  function tap() {
    isInGesture = true
    page.dispatchEvent(new Event('click'))
    isInGesture = false
  }
  return { heard, tap }
}

test("one early tap lets every later call ring under Safari's rule, and nothing sounds between calls", async () => {
  jest.useFakeTimers()
  const { heard, tap } = safariPage()
  prepareRinging()
  tap()

  for (let call = 0; call < 2; call++) {
    await jest.advanceTimersByTimeAsync(60_000)
    expect(heard).toEqual([])
    const stop = startRinging()
    await jest.advanceTimersByTimeAsync(3000)
    stop()
    expect(heard.splice(0)).toEqual([659, 880, 659, 880])
  }
})
