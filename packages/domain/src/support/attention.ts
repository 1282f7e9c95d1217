import { DAY_MS } from '../common/values'
import type { Side } from '../conversations/message'
import type { SituationKind } from './advice'
import { RECENT_DAYS, type OwnContext } from './context'
import { adviceOnActivity, mayMeetInPerson } from './drafts/activity'
import { adviceOnOpenSeat } from './drafts/open-seat'
import { planOf, seatStoriesOf } from './drafts/seat-story'
import type { DraftPlan } from './drafts/wording'
import type { ThreadState } from './thread'
import { messagesUntilOneSided, thresholds, problemOf, type TandemActivity } from './tandem-problem'

export interface SupportContact {
  state: ThreadState
  /** The last support message, from either side. */
  lastMessageAt: number | null
  dismissedAt: number | null
}

export const NO_CONTACT: SupportContact = { state: 'empty', lastMessageAt: null, dismissedAt: null }

/** Who wrote a chat message and when, without its text. */
export interface ChatTurn {
  side: Side
  sentAt: number
}

const lastContactAt = ({ lastMessageAt, dismissedAt }: SupportContact) => Math.max(lastMessageAt ?? 0, dismissedAt ?? 0)

/** A learner is not listed who is in the inbox already, or was lately in touch or dismissed since the trouble began. */
export function isLookedAfter(contact: SupportContact, now: number, troubleBeganAt = 0): boolean {
  const at = lastContactAt(contact)
  return contact.state === 'waiting' || (at >= troubleBeganAt && now - at < thresholds.restDays * DAY_MS)
}

/** A day after the last sign of whoever has been quiet for longer. Until then nobody would call it a silence. */
function silenceBeganAt({ learnerLastActiveAt, partnerLastActiveAt, startedAt }: TandemActivity): number {
  return Math.min(Date.parse(learnerLastActiveAt ?? startedAt), Date.parse(partnerLastActiveAt ?? startedAt)) + DAY_MS
}

function wasLopsidedAt(at: number, turns: ChatTurn[]): boolean {
  const recent = turns.filter(({ sentAt }) => sentAt <= at && sentAt >= at - RECENT_DAYS * DAY_MS)
  const sent = recent.filter(({ side }) => side === 'a').length
  return messagesUntilOneSided({ sent, received: recent.length - sent }) === 0
}

/** Today's counts do not say whether a chat was one-sided at the last contact. Its turns do. */
export function needsChatTurns(contact: SupportContact, tandem: TandemActivity, now: number): boolean {
  return contact.state !== 'waiting' && isLookedAfter(contact, now) && problemOf(tandem, now) === 'one_sided'
}

export function isTandemLookedAfter(
  contact: SupportContact,
  tandem: TandemActivity,
  now: number,
  turns: ChatTurn[] = [],
) {
  return needsChatTurns(contact, tandem, now)
    ? wasLopsidedAt(lastContactAt(contact), turns)
    : isLookedAfter(contact, now, silenceBeganAt(tandem))
}

export interface AttentionReason {
  draft: DraftPlan<SituationKind>
  mayMeetInPerson: boolean
  /** When the seat opened or the tandem started, which orders the list. */
  since: number
}

/** Why the learner should hear from someone. Of several reasons, that of the oldest seat or tandem. */
export function attentionReasonOf(
  context: OwnContext,
  now: number,
  contact = NO_CONTACT,
  turnsByTandem?: Map<string, ChatTurn[]>,
): AttentionReason | undefined {
  const seats = seatStoriesOf(context, now)
  const aboutSeats = seats.flatMap((seat) => {
    const { target } = seat
    const advice = (target.daysWaiting ?? 0) >= thresholds.unmatchedDays && adviceOnOpenSeat(seat)
    const since = Date.parse(target.waitingSince!)
    if (!advice || isLookedAfter(contact, now, since)) return []
    return { since, draft: planOf(advice, seat), mayMeetInPerson: false }
  })
  const aboutTandems = seats.flatMap((seat) => {
    const tandem = seat.pair
    const advice = adviceOnActivity(seat)
    if (!tandem || !advice || isTandemLookedAfter(contact, tandem, now, turnsByTandem?.get(tandem.id))) return []
    return {
      since: Date.parse(tandem.startedAt),
      draft: planOf(advice, seat),
      mayMeetInPerson: mayMeetInPerson(tandem),
    }
  })
  return [...aboutSeats, ...aboutTandems].sort((a, b) => a.since - b.since)[0]
}
