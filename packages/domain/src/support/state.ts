import { wallTimeAt } from '../common/zones'
import type { Side } from '../conversations/message'
import type { ThreadState, UrgentMark } from './thread'

/** Where a thread stands. Instants are milliseconds since 1970. */
export interface ThreadStatus {
  state: ThreadState
  /** The first unanswered message. It outlasts resolving, so that reopening gives the learner their place back. */
  waitingSince: number | null
  coordinatorId: string | null
  followUpOn: string | null
  /** The due date that resolving took away, and reopening gives back. */
  resolvedFollowUpOn: string | null
  /** The last message that counts as being in touch, which a general notice to many does not. */
  lastContactAt: number | null
  /** The urgent mark outlasts a reply. Resolving hides it, and reopening gives it back. */
  urgentSince: number | null
  urgentBy: UrgentMark['by'] | null
  /** The last message that marked the thread, also once the mark is cleared. */
  urgentSeq: number
}

export const emptyThreadStatus: ThreadStatus = {
  state: 'empty',
  waitingSince: null,
  coordinatorId: null,
  followUpOn: null,
  resolvedFollowUpOn: null,
  lastContactAt: null,
  urgentSince: null,
  urgentBy: null,
  urgentSeq: 0,
}

export const calendarDateAt = (at: number, timeZone: string) => wallTimeAt(at, timeZone).date

export const isFollowUpDue = (followUpOn: string | null, today: string) => followUpOn !== null && followUpOn <= today

const followedUp = ({ followUpOn }: ThreadStatus, today: string) =>
  isFollowUpDue(followUpOn, today) ? null : followUpOn

export const openWaitOf = ({ state, waitingSince }: ThreadStatus) => (state === 'waiting' ? waitingSince : null)

export const isUrgent = ({ state, urgentSince }: ThreadStatus) => state !== 'resolved' && urgentSince !== null

export const withoutUrgentMark = (thread: ThreadStatus): ThreadStatus => ({
  ...thread,
  urgentSince: null,
  urgentBy: null,
})

/** Within one wait, a further call for help adds to the mark. After a reply it is a new one. */
export function markedUrgent(
  thread: ThreadStatus,
  by: UrgentMark['by'],
  { seq, sentAt }: { seq: number; sentAt: number },
): ThreadStatus {
  const { urgentSince, urgentBy, urgentSeq, waitingSince } = thread
  if (seq <= urgentSeq) return thread
  if (urgentSince === null || urgentSince < (waitingSince ?? 0))
    return { ...thread, urgentSince: sentAt, urgentBy: by, urgentSeq: seq }
  return { ...thread, urgentBy: urgentBy === 'learner' ? urgentBy : by, urgentSeq: seq }
}

export const hasNewUrgentMark = (before: ThreadStatus, after: ThreadStatus) =>
  isUrgent(after) && (after.urgentSince !== before.urgentSince || after.urgentBy !== before.urgentBy)

export function afterMessage(
  before: ThreadStatus,
  { side, senderId, sentAt }: { side: Side; senderId: string; sentAt: number },
  today: string,
): ThreadStatus {
  const thread = { ...(before.state === 'resolved' ? withoutUrgentMark(before) : before), lastContactAt: sentAt }
  if (side === 'a') return { ...thread, state: 'waiting', waitingSince: openWaitOf(thread) ?? sentAt }
  return {
    ...thread,
    state: 'answered',
    waitingSince: null,
    coordinatorId: thread.coordinatorId ?? senderId,
    followUpOn: followedUp(thread, today),
    resolvedFollowUpOn: null,
  }
}

/** A message to many answers nothing, reopens nothing, and makes no thread its sender's own. */
export function afterBulkMessage(thread: ThreadStatus, contactAt: number | null): ThreadStatus {
  const state = thread.state === 'empty' ? 'answered' : thread.state
  return { ...thread, state, lastContactAt: contactAt ?? thread.lastContactAt }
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

/**
 * One ascending number orders the inbox: urgent threads, which alone are below zero, by their mark; then waiting
 * threads by their wait; then the others, latest first.
 */
export function placeInInbox(thread: ThreadStatus, lastActivityAt: number): number {
  if (isUrgent(thread)) return thread.urgentSince! - AFTER_ALL_WAITS
  return openWaitOf(thread) ?? AFTER_ALL_WAITS - lastActivityAt
}
