import { otherSide, Side } from '@tandem/domain/conversations/message'
import { updateByIds } from '../../lib/database/by-key'
import { ConversationRow } from '../../models/conversation'
import type { Notice } from '../notifications/notifier'
import { sideColumns, type Participants } from './participants'
import type { ConversationRules } from './rules'

export const counterColumns = ['lastSeq', 'unreadA', 'unreadB', 'lastSentAtA', 'lastSentAtB'] as const

/** A conversation while a group of messages is added to it. `lastSeq` and `added` count them; the rest is as stored. */
export type ConversationCounters = Participants &
  Pick<ConversationRow, 'id' | 'readOnly' | (typeof counterColumns)[number]> & { added: Record<Side, number> }

export function updateCounters(conversations: ConversationCounters[], sentAt: number): Promise<void> {
  return updateByIds(
    ConversationRow,
    conversations.map(({ id, lastSeq, unreadA, unreadB, lastSentAtA, lastSentAtB, added }) => ({
      id,
      lastSeq,
      unreadA: unreadA + added.b,
      unreadB: unreadB + added.a,
      lastActivityAt: sentAt,
      lastSentAtA: added.a > 0 ? sentAt : lastSentAtA,
      lastSentAtB: added.b > 0 ? sentAt : lastSentAtB,
    })),
  )
}

/** A learner is notified of the first unread message; that one entry stands for the rest. */
export function firstUnreadNotices(conversation: ConversationCounters, rules: ConversationRules): Notice[] {
  return Side.options.flatMap((side) => {
    const userId = conversation[sideColumns[side].learnerId]
    const isFirstUnread = conversation.added[otherSide(side)] > 0 && conversation[sideColumns[side].unread] === 0
    return userId && isFirstUnread ? rules.noticeFor(userId, conversation.id) : []
  })
}
