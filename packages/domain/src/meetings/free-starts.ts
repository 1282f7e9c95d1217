import { DAY_MS, HOUR_MS } from '../common/values'
import { isFreeAt } from '../profiles/shared-time'
import type { Availability } from '../profiles/traits'

const STEP_MS = HOUR_MS / 2
/** The partner needs time to answer. */
const NOTICE_MS = 3 * HOUR_MS

/** The next times at which all are free for an hour: one near the middle of each shared stretch, since its ends are early or late. */
export function freeStarts(
  weeks: { availability: Availability; timeZone: string }[],
  now: number,
  count = 4,
): number[] {
  const starts: number[] = []
  let freeSince: number | undefined
  const first = Math.ceil((now + NOTICE_MS) / HOUR_MS) * HOUR_MS
  for (let at = first; at < first + 8 * DAY_MS && starts.length < count; at += STEP_MS) {
    if (weeks.every(({ availability, timeZone }) => isFreeAt(availability, timeZone, new Date(at)))) {
      freeSince ??= at
      continue
    }
    const hours = Math.floor((at - (freeSince ?? at)) / HOUR_MS)
    if (hours > 0) starts.push(freeSince! + Math.floor((hours - 1) / 2) * HOUR_MS)
    freeSince = undefined
  }
  return starts
}
