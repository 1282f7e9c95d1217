import type { MessageExtras } from '@tandem/domain/conversations/message'
import type { Question } from '@tandem/domain/support/rank-drafts'
import { rankQuestion } from '@tandem/domain/support/ranking/rank-question'
import { openWaitOf } from '@tandem/domain/support/state'
import { MessageRow } from '../../models/conversation'
import { ThreadRow } from '../../models/support'

const MESSAGES_READ = 20

/** What the learner has written since they last had an answer, while their thread is waiting. */
export async function loadQuestion(learnerId: string): Promise<Question | undefined> {
  const thread = await ThreadRow.findByPk(learnerId)
  const waitingSince = thread && openWaitOf(thread)
  if (waitingSince === null) return undefined
  const latest = await MessageRow.findAll({
    where: { conversationId: learnerId },
    order: [['seq', 'DESC']],
    limit: MESSAGES_READ,
    raw: true,
  })
  const unanswered = latest
    .filter(({ side, sentAt }) => side === 'a' && sentAt >= waitingSince)
    .map(({ body, extras }) => ({ body, ...(JSON.parse(extras ?? '{}') as MessageExtras) }))
  if (unanswered.length === 0) return undefined
  const messages = unanswered.map(({ body }) => body).reverse()
  // The words of "This is urgent" are the app's, and name no topic.
  const ownWords = unanswered.flatMap(({ body, urgent }) => (urgent ? [] : body)).reverse()
  return {
    messages,
    tapped: unanswered.find(({ topic }) => topic)?.topic,
    saysUrgent: ownWords.length < messages.length,
    ranking: await rankQuestion(ownWords),
  }
}
