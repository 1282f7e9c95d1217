import { DAY_MS } from '../common/values'
import type { Activity } from './context'

/** Every threshold of advice and of Needs attention. Each is reached at the value itself. */
export const thresholds = {
  notStartedDays: 3,
  silentDays: 7,
  /** One-sided: in a tandem this old, with this many recent messages, one wrote this many for each of the other's. */
  oneSided: { days: 7, messages: 10, ratio: 4 },
  unmatchedDays: 14,
  levelGap: 3,
  /** A tandem has just ended until it has been over for this long. */
  justEndedDays: 14,
  /** How long a message or a dismissal keeps a trouble that had begun by then off Needs attention. */
  restDays: 14,
} as const

/** Whole days. */
export function daysSince(instant: string, now: number): number {
  return Math.max(Math.floor((now - Date.parse(instant)) / DAY_MS), 0)
}

export type TandemProblem = 'not_started' | 'partner_silent' | 'learner_silent' | 'gone_quiet' | 'one_sided'
export type TandemActivity = Activity & { startedAt: string; meetsInPerson: boolean }

/** Days without a sign of each. One who has never written has been silent since the start. */
export function silencesOf({ learnerLastActiveAt, partnerLastActiveAt, startedAt }: TandemActivity, now: number) {
  return {
    learner: daysSince(learnerLastActiveAt ?? startedAt, now),
    partner: daysSince(partnerLastActiveAt ?? startedAt, now),
  }
}

function silenceOf(tandem: TandemActivity, now: number): TandemProblem | null {
  const { learner, partner } = silencesOf(tandem, now)
  if (Math.max(learner, partner) < thresholds.silentDays) return null
  if (!tandem.partnerLastActiveAt) return 'partner_silent'
  if (!tandem.learnerLastActiveAt) return 'learner_silent'
  // Someone always has the last word. Only a message on a later day is one that went unanswered.
  const lead = Date.parse(tandem.learnerLastActiveAt) - Date.parse(tandem.partnerLastActiveAt)
  if (Math.abs(lead) < DAY_MS) return Math.min(learner, partner) >= thresholds.silentDays ? 'gone_quiet' : null
  return lead > 0 ? 'partner_silent' : 'learner_silent'
}

type Exchange = Pick<Activity, 'sent' | 'received'>

/**
 * The fewest new messages that could make an exchange lopsided; 0 if it is already.
 * Old messages stop counting as time passes, and `later` is what will be left of it by the time in question.
 */
export function messagesUntilOneSided({ sent, received }: Exchange, later: Exchange = { sent, received }): number {
  const { messages, ratio } = thresholds.oneSided
  const untilRatio = Math.min(ratio * later.received - sent, ratio * later.sent - received)
  return Math.max(messages - sent - received, untilRatio, 0)
}

function isOneSided(activity: Activity, ageDays: number): boolean {
  // The chat says little about a pair who talk.
  if (activity.calls > 0 || activity.meetings) return false
  return ageDays >= thresholds.oneSided.days && messagesUntilOneSided(activity) === 0
}

/** What is wrong with a tandem, from one learner's side, going by its activity. */
export function problemOf(tandem: TandemActivity, now: number): TandemProblem | null {
  if (tandem.meetsInPerson || tandem.nextMeetingAt) return null
  const ageDays = daysSince(tandem.startedAt, now)
  if (!tandem.lastActivityAt) return ageDays >= thresholds.notStartedDays ? 'not_started' : null
  return silenceOf(tandem, now) ?? (isOneSided(tandem, ageDays) ? 'one_sided' : null)
}
