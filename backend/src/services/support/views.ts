import type { Status } from '@tandem/domain/accounts/account'
import type { Side } from '@tandem/domain/conversations/message'
import { previewOf } from '@tandem/domain/support/snippet'
import { isFollowUpDue, isUrgent, openWaitOf, type ThreadStatus } from '@tandem/domain/support/state'
import type { Thread } from '@tandem/domain/support/thread'
import { byId } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { noSuchConversation } from '../conversations/participants'

interface ThreadFacts extends ThreadStatus {
  id: string
  displayName: string
  status: Status
  coordinatorName: string
  unread: number
  lastSeq: number
  side: Side | null
  body: string
  sentAt: number
}

function toThread(row: ThreadFacts, today: string): Thread {
  const { id, displayName, status, state, coordinatorId, followUpOn, unread, lastSeq, side } = row
  return {
    learner: { id, displayName, status },
    state,
    waitingSince: toInstant(openWaitOf(row)),
    urgent: isUrgent(row) ? { since: toInstant(row.urgentSince!), by: row.urgentBy!, seq: row.urgentSeq } : null,
    coordinator: coordinatorId ? { id: coordinatorId, displayName: row.coordinatorName } : null,
    followUpOn,
    followUpDue: isFollowUpDue(followUpOn, today),
    unread,
    lastSeq,
    lastMessage: side && { side, preview: previewOf(row.body), sentAt: toInstant(row.sentAt) },
  }
}

// A waiting thread shows the learner's words, even if a message to many has followed them.
const shownSeq = `CASE WHEN t.state = 'waiting'
  THEN (SELECT seq FROM messages WHERE conversationId = c.id AND side = 'a' ORDER BY seq DESC LIMIT 1)
  ELSE c.lastSeq END`

/** In the order given, without those that were deleted meanwhile. */
export async function describeThreads(learnerIds: string[], today: string): Promise<Thread[]> {
  if (learnerIds.length === 0) return []
  const rows = await select<ThreadFacts>(
    `SELECT c.id, learner.displayName, learner.status, COALESCE(t.state, 'empty') AS state, t.waitingSince,
       t.coordinatorId, coordinator.displayName AS coordinatorName, t.followUpOn, c.unreadB AS unread, c.lastSeq,
       t.urgentSince, t.urgentBy, t.urgentSeq, m.side, m.body, m.sentAt
     FROM conversations c
     JOIN users learner ON learner.id = c.id
     LEFT JOIN supportThreads t ON t.learnerId = c.id
     LEFT JOIN users coordinator ON coordinator.id = t.coordinatorId
     LEFT JOIN messages m ON m.conversationId = c.id AND m.seq = ${shownSeq}
     WHERE c.id IN (:learnerIds)`,
    { learnerIds },
  ).then(byId)
  return learnerIds.flatMap((id) => (rows.has(id) ? toThread(rows.get(id)!, today) : []))
}

export async function describeThread(learnerId: string, today: string): Promise<Thread> {
  const [thread] = await describeThreads([learnerId], today)
  if (!thread) throw noSuchConversation()
  return thread
}
