import { requireBookmark } from '@tandem/domain/common/bookmark'
import { firstThatFit, lastThatFit } from '@tandem/domain/common/bytes'
import type { Page, PageRequest } from '@tandem/domain/common/paging'
import type { MessageRange } from '@tandem/domain/conversations/contract'
import type { Conversation } from '@tandem/domain/conversations/message'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { findPage, orderBy } from '../../lib/database/paging'
import { ConversationRow, MessageRow, type StoredMessage } from '../../models/conversation'
import { whereEitherLearner } from '../../models/pair'
import { requireSide, sideOf } from './participants'
import { toConversation, toMessage } from './views'

/** By conversation id. */
async function lastMessagesOf(
  conversations: Pick<ConversationRow, 'id' | 'lastSeq'>[],
): Promise<Map<string, StoredMessage>> {
  const where = { [Op.or]: conversations.map(({ id, lastSeq }) => ({ conversationId: id, seq: lastSeq })) }
  return new Map((await MessageRow.findAll({ where, raw: true })).map((message) => [message.conversationId, message]))
}

export async function listConversations(learner: Actor, request: PageRequest): Promise<Page<Conversation>> {
  const where = learner.status === 'active' ? whereEitherLearner(learner.id) : { id: learner.id }
  const page = await findPage(ConversationRow, { where, order: orderBy('DESC', 'lastActivityAt', 'id') }, request)
  const lastMessages = await lastMessagesOf(page.items)
  return {
    ...page,
    items: page.items.map((row) => toConversation(row, sideOf(learner, row)!, lastMessages.get(row.id))),
  }
}

export async function listMessages(actor: Actor, range: MessageRange) {
  const { conversationId, afterSeq, beforeSeq, limit, maxBytes, bookmark } = range
  const { conversation, side } = await requireSide(actor, conversationId)
  // Seq has no gaps, so a page is a range. It stops at lastSeq, so that it agrees with the state sent beside it.
  const end = Math.min(conversation.lastSeq, (beforeSeq ?? Infinity) - 1)
  const after = afterSeq ?? end - limit
  const rows = await MessageRow.findAll({
    where: { conversationId, seq: { [Op.gt]: after, [Op.lte]: Math.min(end, after + limit) } },
    order: ['seq'],
    raw: true,
  })
  const last = (await lastMessagesOf([conversation])).get(conversationId)
  await requireBookmark(bookmark, async (seq) =>
    seq === last?.seq ? last.id : (await MessageRow.findOne({ where: { conversationId, seq }, raw: true }))?.id,
  )
  const messages = rows.map((message) => toMessage(message, conversation.kind))
  const thatFit = afterSeq === undefined ? lastThatFit : firstThatFit
  return {
    conversation: toConversation(conversation, side, last),
    messages: maxBytes ? thatFit(messages, maxBytes) : messages,
  }
}
