import { wallTimeAt } from '../common/zones'
import type { Side } from '../conversations/message'
import type { ThreadState } from './thread'

/** Where a thread stands. Instants are milliseconds since 1970. */
export interface ThreadStatus {
  state: ThreadState
  /** The first unanswered message. It outlasts resolving, so that reopening gives the learner their place back. */
  waitingSince: number | null
  coordinatorId: string | null
  followUpOn: string | null
  /** The due date that resolving took away, and reopening gives back. */
  resolvedFollowUpOn: string | null
}

export const emptyThreadStatus: ThreadStatus = {
  state: 'empty',
  waitingSince: null,
  coordinatorId: null,
  followUpOn: null,
  resolvedFollowUpOn: null,
}

export const calendarDateAt = (at: number, timeZone: string) => wallTimeAt(at, timeZone).date

export const isFollowUpDue = (followUpOn: string | null, today: string) => followUpOn !== null && followUpOn <= today

const followedUp = ({ followUpOn }: ThreadStatus, today: string) =>
  isFollowUpDue(followUpOn, today) ? null : followUpOn

export const openWaitOf = ({ state, waitingSince }: ThreadStatus) => (state === 'waiting' ? waitingSince : null)

export function afterMessage(
  thread: ThreadStatus,
  { side, senderId, sentAt }: { side: Side; senderId: string; sentAt: number },
  today: string,
): ThreadStatus {
  if (side === 'a') return { ...thread, state: 'waiting', waitingSince: openWaitOf(thread) ?? sentAt }
  return {
    state: 'answered',
    waitingSince: null,
    coordinatorId: thread.coordinatorId ?? senderId,
    followUpOn: followedUp(thread, today),
    resolvedFollowUpOn: null,
  }
}

export function resolved(thread: ThreadStatus, today: string): ThreadStatus {
  const earlier = thread.state === 'resolved' ? thread.resolvedFollowUpOn : null
  const resolvedFollowUpOn = isFollowUpDue(thread.followUpOn, today) ? thread.followUpOn : earlier
  return { ...thread, state: 'resolved', followUpOn: followedUp(thread, today), resolvedFollowUpOn }
}

export function reopened(thread: ThreadStatus, hasMessages: boolean): ThreadStatus {
  const state = thread.waitingSince !== null ? 'waiting' : hasMessages ? 'answered' : 'empty'
  return { ...thread, state, followUpOn: thread.followUpOn ?? thread.resolvedFollowUpOn, resolvedFollowUpOn: null }
}

const AFTER_ALL_WAITS = 1e14

/** One ascending number orders the inbox: waiting threads by their wait, then the others, latest first. */
export function placeInInbox(thread: ThreadStatus, lastActivityAt: number): number {
  return openWaitOf(thread) ?? AFTER_ALL_WAITS - lastActivityAt
}
