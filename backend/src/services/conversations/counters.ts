import { otherSide, Side } from '@tandem/domain/conversations/message'
import { updateRows } from '../../lib/database/by-key'
import type { ConversationRow } from '../../models/conversation'
import type { Notice } from '../notifications/notifier'
import { columnsOf, type Participants } from './participants'
import type { ConversationRules } from './rules'

export const growthColumns = ['lastSeq', 'unreadA', 'unreadB', 'lastSentAtA', 'lastSentAtB'] as const

/** A conversation while a group of messages is added to it. Only `lastSeq` and `added` have moved on. */
export type GrowingConversation = Participants &
  Pick<ConversationRow, 'id' | 'readOnly' | (typeof growthColumns)[number]> & { added: Record<Side, number> }

export function saveGrowth(conversations: GrowingConversation[], sentAt: number): Promise<void> {
  return updateRows(
    'conversations',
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
export function firstUnreadNotices(conversation: GrowingConversation, rules: ConversationRules): Notice[] {
  return Side.options.flatMap((side) => {
    const userId = conversation[columnsOf[side].learnerId]
    const isFirstUnread = conversation.added[otherSide(side)] > 0 && conversation[columnsOf[side].unread] === 0
    return userId && isFirstUnread ? rules.noticeFor(userId, conversation.id) : []
  })
}
