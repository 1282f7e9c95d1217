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
  const unanswered = latest.filter(({ side, sentAt }) => side === 'a' && sentAt >= waitingSince)
  if (unanswered.length === 0) return undefined
  const tapped = unanswered.map(({ extras }) => (JSON.parse(extras ?? '{}') as MessageExtras).topic).find(Boolean)
  const messages = unanswered.map(({ body }) => body).reverse()
  return { messages, tapped, ranking: await rankQuestion(messages) }
}
