import { DAY_MS } from '@tandem/domain/common/values'
import type { ChatTurn } from '@tandem/domain/support/attention'
import { RECENT_DAYS } from '@tandem/domain/support/context'
import { thresholds, type TandemActivity } from '@tandem/domain/support/tandem-problem'
import { byId, groupBy } from '../../lib/collections'
import { select } from '../../lib/database/sql'
import { toInstant } from '../../lib/time'
import { loadCallActivity } from '../calls/call-activity'
import { loadMeetingActivity, type MeetingActivity } from '../meetings/activity'

// The one place that says what counts as activity in a tandem. It reads no message's text.

interface ActivityRow extends Partial<MeetingActivity> {
  id: string
  learnerAId: string
  startedAt: number
  meetsInPerson: number
  lastSeq: number
  lastActiveA: number | null
  lastActiveB: number | null
  recentA: number
  recentB: number
  lastCallAt?: number
  recentCalls?: number
}

// Only the recent end of each chat is read, however long the chat is.
const messagesSince = `messages m ON m.conversationId = c.id AND m.sentAt >= :since AND m.seq > COALESCE(
  (SELECT seq FROM messages WHERE conversationId = c.id AND sentAt < :since ORDER BY seq DESC LIMIT 1), 0)`

/** By tandem id. */
export async function loadActivity(tandemIds: string[], now: number): Promise<Map<string, ActivityRow>> {
  if (tandemIds.length === 0) return new Map()
  const since = now - RECENT_DAYS * DAY_MS
  const rows = await select<ActivityRow>(
    `SELECT c.id, MIN(c.learnerAId) AS learnerAId, MIN(t.createdAt) AS startedAt, COUNT(p.tandemId) AS meetsInPerson,
       MIN(c.lastSentAtA) AS lastActiveA, MIN(c.lastSentAtB) AS lastActiveB, MIN(c.lastSeq) AS lastSeq,
       COUNT(CASE m.side WHEN 'a' THEN 1 END) AS recentA, COUNT(CASE m.side WHEN 'b' THEN 1 END) AS recentB
     FROM conversations c
     JOIN tandems t ON t.id = c.id
     LEFT JOIN inPersonTandems p ON p.tandemId = c.id
     LEFT JOIN ${messagesSince}
     WHERE c.id IN (:tandemIds) GROUP BY c.id`,
    { tandemIds, since },
  )
  const calls = await loadCallActivity(tandemIds, since)
  const meetings = await loadMeetingActivity(tandemIds, now, since)
  return byId(rows.map((row) => ({ ...row, ...calls.get(row.id), ...meetings.get(row.id) })))
}

/** By tandem id: who wrote when, far enough back to judge the chat as it was at a coordinator's last contact. */
export async function loadChatTurns(tandemIds: string[], now: number): Promise<Map<string, ChatTurn[]>> {
  if (tandemIds.length === 0) return new Map()
  const turns = await select<ChatTurn & { id: string }>(
    `SELECT c.id, m.side, m.sentAt FROM conversations c CROSS JOIN ${messagesSince} WHERE c.id IN (:tandemIds)`,
    { tandemIds, since: now - (thresholds.restDays + RECENT_DAYS) * DAY_MS },
  )
  return groupBy(turns, ({ id }) => id)
}

const latestOf = (...instants: (number | null | undefined)[]) => Math.max(...instants.map((at) => at ?? 0)) || null

/** The activity from one learner's side. A call or a meeting counts for both learners. */
export function activityOf(activity: ActivityRow, learnerId: string): TandemActivity {
  const together = latestOf(activity.lastCallAt, activity.lastMeetingAt)
  const a = { lastActive: latestOf(activity.lastActiveA, together), recent: activity.recentA }
  const b = { lastActive: latestOf(activity.lastActiveB, together), recent: activity.recentB }
  const [own, partner] = learnerId === activity.learnerAId ? [a, b] : [b, a]
  return {
    startedAt: toInstant(activity.startedAt),
    meetsInPerson: activity.meetsInPerson > 0,
    lastActivityAt: toInstant(latestOf(a.lastActive, b.lastActive)),
    learnerLastActiveAt: toInstant(own.lastActive),
    partnerLastActiveAt: toInstant(partner.lastActive),
    sent: own.recent,
    received: partner.recent,
    calls: activity.recentCalls ?? 0,
    meetings: activity.recentMeetings,
    nextMeetingAt: activity.nextMeetingAt ? toInstant(activity.nextMeetingAt) : undefined,
  }
}
