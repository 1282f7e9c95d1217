import { otherSide, Side } from '@tandem/domain/conversations/message'
import { groupBy } from '../../lib/collections'
import { execute } from '../../lib/database/sql'
import type { ConversationRow } from '../../models/conversation'
import type { Notice } from '../notifications/notifier'
import { columnsOf, type Participants } from './participants'

/** A conversation while a group of messages is added to it. The unread counts are those from before. */
export type GrowingConversation = Participants &
  Pick<ConversationRow, 'id' | 'readOnly' | 'lastSeq' | 'unreadA' | 'unreadB'> & { added: Record<Side, number> }

/** Most conversations in a group grow alike, by one message, so a few statements update them all. */
export async function saveGrowth(conversations: GrowingConversation[], sentAt: number): Promise<void> {
  for (const alike of groupBy(conversations, ({ added }) => `${added.a} ${added.b}`).values()) {
    await execute(
      `UPDATE conversations SET lastSeq = lastSeq + :a + :b, unreadA = unreadA + :b, unreadB = unreadB + :a,
         lastActivityAt = :sentAt,
         lastSentAtA = CASE WHEN :a > 0 THEN :sentAt ELSE lastSentAtA END,
         lastSentAtB = CASE WHEN :b > 0 THEN :sentAt ELSE lastSentAtB END
       WHERE id IN (:ids)`,
      { ...alike[0]!.added, sentAt, ids: alike.map(({ id }) => id) },
    )
  }
}

/** A learner is notified of the first unread message; that one entry stands for the rest. */
export function firstUnreadNotices(conversation: GrowingConversation): Notice[] {
  const { id: conversationId, kind, added } = conversation
  return Side.options.flatMap((side): Notice[] => {
    const userId = conversation[columnsOf[side].learnerId]
    if (!userId || added[otherSide(side)] === 0 || conversation[columnsOf[side].unread] > 0) return []
    return kind === 'tandem'
      ? [{ userId, conversationId, kind: 'new_message', payload: { tandemId: conversationId } }]
      : [{ userId, conversationId, kind: 'support_reply', payload: {} }]
  })
}
