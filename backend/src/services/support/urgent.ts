import type { Page, PageRequest } from '@tandem/domain/common/paging'
import { MESSAGE_LIMIT } from '@tandem/domain/conversations/message'
import { rankQuestion } from '@tandem/domain/support/ranking/rank-question'
import { markedUrgent } from '@tandem/domain/support/state'
import type { Thread } from '@tandem/domain/support/thread'
import { factsIn } from '@tandem/domain/support/university-facts'
import type { Locale } from '@tandem/i18n/locales'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { inBatches } from '../../lib/collections'
import { findPage, orderBy } from '../../lib/database/paging'
import { select } from '../../lib/database/sql'
import { transaction } from '../../lib/database/transaction'
import { ConversationRow, MessageRow, type StoredMessage } from '../../models/conversation'
import { ThreadRow, UnscreenedMessageRow } from '../../models/support'
import { todayAt } from './calendar'
import { updateThreadStatus } from './thread-status'
import { loadUniversityFacts } from './university-facts'
import { describeThreads } from './views'

const THREADS_PER_ROUND = 50
const MESSAGES_READ_TOGETHER = 5

export async function listUrgentThreads({ universityId }: Actor, request: PageRequest): Promise<Page<Thread>> {
  const where = { universityId, place: { [Op.lt]: 0 } }
  const page = await findPage(ThreadRow, { where, order: orderBy('ASC', 'place', 'learnerId') }, request)
  const learnerIds = page.items.map(({ learnerId }) => learnerId)
  return { ...page, items: await describeThreads(learnerIds, await todayAt(universityId)) }
}

export async function getEmergencyContact({ universityId }: Actor, locale: Locale) {
  return { contact: factsIn(await loadUniversityFacts(universityId), locale).emergency_contact ?? null }
}

/** The texts of the learner's last unbroken run of messages, oldest first, and together no longer than one message. */
function lastRunOf(latestFirst: StoredMessage[]): string[] {
  let length = 0
  const end = latestFirst.findIndex(({ side, body }) => side === 'b' || (length += body.length) > MESSAGE_LIMIT)
  return (end < 0 ? latestFirst : latestFirst.slice(0, end)).map(({ body }) => body).reverse()
}

interface Unscreened {
  learnerId: string
  seq: number
  urgentSeq: number
}

async function screenMessage({ learnerId, seq, urgentSeq }: Unscreened): Promise<void> {
  // What has marked the thread once is not read again, or a mark that was cleared would come back with every message.
  const after = Math.max(urgentSeq, seq - MESSAGES_READ_TOGETHER)
  const latestFirst = await MessageRow.findAll({
    where: { conversationId: learnerId, seq: { [Op.gt]: after, [Op.lte]: seq } },
    order: [['seq', 'DESC']],
    raw: true,
  })
  const [message] = latestFirst
  if (!message) return
  const run = lastRunOf(latestFirst)
  const isUrgent = async (bodies: string[]) => (await rankQuestion(bodies)).isUrgent
  if (!(await isUrgent([message.body])) && !(run.length > 1 && (await isUrgent(run)))) return
  await transaction(async () => {
    const conversation = await ConversationRow.findByPk(learnerId, { lock: true })
    if (conversation) await updateThreadStatus(conversation, (thread) => markedUrgent(thread, 'wording', message))
  })
}

/**
 * Ranks learners' new support messages, and marks the threads of the alarming ones. A round takes one message of each
 * thread, so that one learner's flood holds up nobody else. Screening a message twice changes nothing.
 */
export async function screenSupportMessages(): Promise<void> {
  const due = await select<Unscreened>(
    `SELECT due.learnerId, due.seq, t.urgentSeq
     FROM (SELECT learnerId, MIN(seq) AS seq FROM unscreenedMessages GROUP BY learnerId LIMIT :limit) due
     CROSS JOIN supportThreads t ON t.learnerId = due.learnerId`,
    { limit: THREADS_PER_ROUND },
  )
  if (due.length === 0) return
  await inBatches(due, 1, ([one]) => screenMessage(one!))
  await UnscreenedMessageRow.destroy({ where: { [Op.or]: due.map(({ learnerId, seq }) => ({ learnerId, seq })) } })
}
