import { HOUR_MS, MINUTE_MS } from '../common/values'

/** A call that carried picture or sound, or a meeting that both partners say took place. */
export interface TimeTogether {
  kind: 'call' | 'video_meeting' | 'meeting_in_person'
  tandemId: string
  partnerId: string
  startsAt: number
  ms: number
}

/** People run late, so the pair's calls this near to a meeting are taken to be that meeting. */
export const SAME_OCCASION_MS = { video_meeting: 12 * HOUR_MS, meeting_in_person: HOUR_MS }

const endOf = ({ startsAt, ms }: TimeTogether) => startsAt + ms

/**
 * What each of one learner's calls and meetings adds to their hours, earliest first. A call counts in full, since a
 * learner has one at a time. A meeting adds what no call and no earlier meeting has counted.
 */
export function countOnce(times: TimeTogether[]): (TimeTogether & { countedMs: number })[] {
  const inOrder = [...times].sort((a, b) => a.startsAt - b.startsAt)
  const calls = inOrder.filter(({ kind }) => kind === 'call').map((call) => ({ ...call, unclaimedMs: call.ms }))
  let countedUntil = 0
  let firstNear = 0

  return inOrder.map((time) => {
    if (time.kind === 'call') return { ...time, countedMs: time.ms }
    const [start, end] = [Math.max(time.startsAt, countedUntil), endOf(time)]
    let countedMs = Math.max(end - start, 0)
    countedUntil = Math.max(countedUntil, end)

    const reach = SAME_OCCASION_MS.video_meeting
    while (firstNear < calls.length && endOf(calls[firstNear]!) < start - reach) firstNear++
    for (let index = firstNear; index < calls.length && calls[index]!.startsAt < end + reach; index++) {
      const call = calls[index]!
      // Negative for a gap between the two.
      const overlap = Math.min(end, endOf(call)) - Math.max(start, call.startsAt)
      const isSameOccasion = call.partnerId === time.partnerId && -overlap < SAME_OCCASION_MS[time.kind]
      const claimed = Math.min(countedMs, call.unclaimedMs, isSameOccasion ? Infinity : Math.max(overlap, 0))
      call.unclaimedMs -= claimed
      countedMs -= claimed
    }
    return { ...time, countedMs }
  })
}

export const minutesOf = (counted: { countedMs: number }[]) =>
  Math.round(counted.reduce((sum, { countedMs }) => sum + countedMs, 0) / MINUTE_MS)
