// A server's clock can step: when it is corrected, or when a paused machine resumes.

const SMALLEST_STEP_MS = 2000

/** It stays the same for as long as the clock only runs. */
const clockOffset = () => Date.now() - performance.now()

let steady = { offset: clockOffset(), since: Date.now() }

/** When this process started or, if later, when it first saw that the clock had stepped. Ask it often. */
export function clockSteadySince(): number {
  const offset = clockOffset()
  if (Math.abs(offset - steady.offset) > SMALLEST_STEP_MS) steady = { offset, since: Date.now() }
  return steady.since
}
