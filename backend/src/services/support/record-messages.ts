import { searchable } from '@tandem/domain/common/search'
import { afterMessage, openWaitOf } from '@tandem/domain/support/state'
import { insertRows } from '../../lib/database/by-key'
import type { StoredMessage } from '../../models/conversation'
import { todayAt } from './calendar'
import { changeStanding } from './standing'

/** Follows new messages of one thread, in their transaction: moves it in the inbox, and makes them searchable. */
export async function recordSupportMessages(universityId: string, messages: StoredMessage[]): Promise<void> {
  const { conversationId: learnerId, sentAt } = messages.at(-1)!
  const keyOf = ({ seq, sentAt }: StoredMessage) => ({ universityId, learnerId, seq, sentAt })
  const today = await todayAt(universityId, sentAt)
  const firstReplies: object[] = []
  await changeStanding({ id: learnerId, universityId, lastActivityAt: sentAt }, (thread) => {
    for (const message of messages) {
      const waitingSince = openWaitOf(thread)
      if (message.side === 'b' && waitingSince !== null)
        firstReplies.push({ ...keyOf(message), waitedMs: Math.max(message.sentAt - waitingSince, 0) })
      thread = afterMessage(thread, message, today)
    }
    return thread
  })
  await insertRows('firstReplies', firstReplies)
  await insertRows(
    'supportTexts',
    messages.map((message) => ({ ...keyOf(message), folded: searchable(message.body) })),
  )
}
