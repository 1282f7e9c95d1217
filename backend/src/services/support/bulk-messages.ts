import { Refusal } from '@tandem/domain/common/refusal'
import { countCharacters } from '@tandem/domain/common/text'
import { MESSAGE_LIMIT } from '@tandem/domain/conversations/message'
import type { BulkMessage, BulkPreview, BulkResult, BulkSend, Recipient } from '@tandem/domain/support/bulk-contract'
import { fillPlaceholders, findGaps } from '@tandem/domain/support/placeholders'
import { afterBulkMessage } from '@tandem/domain/support/state'
import type { Locale } from '@tandem/i18n/locales'
import { v5 as uuidFromName } from 'uuid'
import type { Actor } from '../../lib/actor'
import { groupBy, inBatches } from '../../lib/collections'
import { transaction } from '../../lib/database/transaction'
import { MessageRow, type StoredMessage } from '../../models/conversation'
import { UserRow } from '../../models/user'
import { appendMessages } from '../conversations/append'
import { noSuchConversation } from '../conversations/participants'
import type { ConversationRules } from '../conversations/rules'
import { loadContexts } from './context'
import { makeSearchable, supportThreadRules } from './messages'
import { placeholderValuesIn } from './placeholder-values'
import { updateManyThreads } from './thread-status'
import { loadUniversityFacts } from './university-facts'

/** Small enough that a chat message never waits long behind one batch. */
const LEARNERS_PER_BATCH = 25

/** Each learner once. One who is not the coordinator's own refuses the whole request. */
async function requireRecipients({ universityId }: Actor, listed: Recipient[]): Promise<Recipient[]> {
  const byLearner = groupBy(listed, ({ learnerId }) => learnerId)
  const attributes = ['role', 'universityId']
  const users = await UserRow.findAll({ where: { id: [...byLearner.keys()] }, attributes, raw: true })
  const own = users.filter((user) => user.role === 'learner' && user.universityId === universityId)
  if (own.length < byLearner.size) throw noSuchConversation()
  return [...byLearner.values()].map(([first]) => first!)
}

/** Gives the function that fills the text in for a batch of learners. */
async function fillerOf(coordinator: Actor, body: string, locale: Locale) {
  const facts = await loadUniversityFacts(coordinator.universityId)
  return async (batch: Recipient[]): Promise<BulkPreview> => {
    const learnerIds = batch.map(({ learnerId }) => learnerId)
    const contexts = await loadContexts(learnerIds, Date.now(), { diagnose: false })
    const filled: BulkPreview = { texts: [], leftOut: [] }
    for (const { learnerId, language } of batch) {
      const context = contexts.get(learnerId)
      if (!context) {
        filled.leftOut.push({ learnerId, reason: 'deleted', gaps: [] })
        continue
      }
      // A language that the learner has dropped leaves gaps, and never borrows another's partner or level.
      const targets = context.targets.filter((target) => !language || target.language === language)
      const values = placeholderValuesIn(locale, { context: { ...context, targets }, coordinator, facts })
      const text = fillPlaceholders(body, values)
      const gaps = findGaps(body).filter((placeholder) => values[placeholder] === undefined)
      if (gaps.length > 0) filled.leftOut.push({ learnerId, reason: 'gaps', gaps })
      else if (countCharacters(text) > MESSAGE_LIMIT) filled.leftOut.push({ learnerId, reason: 'too_long', gaps })
      else filled.texts.push({ learnerId, body: text })
    }
    return filled
  }
}

export async function previewBulkMessage(coordinator: Actor, message: Required<BulkMessage>): Promise<BulkPreview> {
  const recipients = await requireRecipients(coordinator, message.recipients)
  const fill = await fillerOf(coordinator, message.body, message.locale)
  const batches = await inBatches(recipients, LEARNERS_PER_BATCH, fill)
  return { texts: batches.flatMap(({ texts }) => texts), leftOut: batches.flatMap(({ leftOut }) => leftOut) }
}

/** The same for every try, so that a conversation's own deduplication gives each learner one message. */
const clientIdFor = (learnerId: string, { clientId }: BulkSend) =>
  uuidFromName(`${clientId} ${learnerId}`, uuidFromName.URL)

/** Gives the learners who had no thread any more. */
function storeTexts(sender: Actor, message: BulkSend, texts: BulkPreview['texts']): Promise<string[]> {
  return transaction(async () => {
    const sentAt = Date.now()
    const stored: StoredMessage[] = []
    const rules: ConversationRules = {
      ...supportThreadRules,
      resolveExtras: async () => ({ senderName: sender.displayName, bulk: true }),
      afterStoring: async (_conversation, messages) => void stored.push(...messages),
    }
    const outgoing = texts.map(({ learnerId, body }) => {
      return { rules, conversationId: learnerId, sender, clientId: clientIdFor(learnerId, message), body }
    })
    const results = await appendMessages(outgoing, sentAt)
    const learnerIds = stored.map(({ conversationId }) => conversationId)
    await updateManyThreads(sender.universityId, learnerIds, sentAt, (thread) =>
      afterBulkMessage(thread, message.countsAsContact ? sentAt : null),
    )
    await makeSearchable(sender.universityId, stored)
    return texts.flatMap(({ learnerId }, index) => (results[index] instanceof Refusal ? learnerId : []))
  })
}

export async function sendBulkMessage(coordinator: Actor, message: Required<BulkSend>): Promise<BulkResult> {
  const recipients = await requireRecipients(coordinator, message.recipients)
  const fill = await fillerOf(coordinator, message.body, message.locale)
  const leftOut: BulkResult['leftOut'] = []
  await inBatches(recipients, LEARNERS_PER_BATCH, async (batch) => {
    const where = { senderId: coordinator.id, clientId: batch.map(({ learnerId }) => clientIdFor(learnerId, message)) }
    const earlier = await MessageRow.findAll({ where, attributes: ['conversationId'], raw: true })
    const filled = await fill(batch.filter(({ learnerId }) => !earlier.some((row) => row.conversationId === learnerId)))
    leftOut.push(...filled.leftOut)
    for (const learnerId of await storeTexts(coordinator, message, filled.texts))
      leftOut.push({ learnerId, reason: 'deleted', gaps: [] })
  })
  return { sent: recipients.length - leftOut.length, leftOut }
}
