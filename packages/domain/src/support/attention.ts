import { DAY_MS } from '../common/values'
import type { AttentionEntry } from './advice'
import { toDraft } from './advise'
import type { OwnContext } from './context'
import { adviceOnActivity, mayMeetInPerson } from './drafts/activity'
import { adviceOnOpenSeat } from './drafts/waiting'
import type { ThreadState } from './thread'
import { thresholds } from './trouble'

export interface Contact {
  state: ThreadState
  /** The last support message, from either side. */
  lastMessageAt: number | null
  dismissedAt: number | null
}

/** A learner who is in the inbox already, or was lately in touch or dismissed, is not listed. */
export function isLookedAfter({ state, lastMessageAt, dismissedAt }: Contact, now: number): boolean {
  const isRecent = (at: number | null) => at !== null && now - at < thresholds.restDays * DAY_MS
  return state === 'waiting' || isRecent(lastMessageAt) || isRecent(dismissedAt)
}

export interface Concern extends Omit<AttentionEntry, 'learner'> {
  /** When the seat opened or the tandem started, which orders the list. */
  since: number
}

/** Why the learner should hear from someone. Of several reasons, that of the oldest seat or tandem. */
export function concernOf(context: OwnContext, now: number): Concern | undefined {
  const aboutSeats = context.targets.flatMap((target) => {
    const advice = (target.daysWaiting ?? 0) >= thresholds.unmatchedDays && adviceOnOpenSeat(context, target)
    if (!advice) return []
    return { since: Date.parse(target.waitingSince!), draft: toDraft(context, advice, target), mayMeetInPerson: false }
  })
  const aboutTandems = context.tandems.flatMap((tandem) => {
    const advice = adviceOnActivity(tandem, now)
    if (!advice) return []
    return {
      since: Date.parse(tandem.startedAt),
      draft: toDraft(context, advice, { language: tandem.learning, tandemId: tandem.id }),
      mayMeetInPerson: mayMeetInPerson(tandem),
    }
  })
  return [...aboutSeats, ...aboutTandems].sort((a, b) => a.since - b.since)[0]
}
