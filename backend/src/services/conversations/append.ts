import { randomUUID } from 'node:crypto'
import { Refusal } from '@tandem/domain/common/refusal'
import type { Message } from '@tandem/domain/conversations/message'
import { byId } from '../../lib/collections'
import { insertRows } from '../../lib/database/bulk-write'
import { selectByKeys } from '../../lib/database/by-key'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { groupCommit } from '../../lib/group-commit'
import { emitTo } from '../../lib/live'
import { MessageRow, type StoredMessage } from '../../models/conversation'
import { notifyEach, type Notice } from '../notifications/notifier'
import { counterColumns, firstUnreadNotices, updateCounters, type ConversationCounters } from './counters'
import { findConversations, noSuchConversation, roomsOf, sideOf } from './participants'
import type { ConversationRules, Outgoing } from './rules'
import { toMessage } from './views'

// prettier-ignore
const messageColumns = ['conversationId', 'seq', 'id', 'side', 'senderId', 'clientId', 'sentAt', 'body', 'extras'] as const

const sendKey = (senderId: string, clientId: string) => `${senderId} ${clientId}`

// The row lock is what makes seq gapless, and the same as commit order, across servers.
async function lockConversations(group: Outgoing[]): Promise<Map<string, ConversationCounters>> {
  const conversations = await findConversations(group, counterColumns, { lock: true })
  return byId([...conversations.values()].map((row) => Object.assign(row, { added: { a: 0, b: 0 } })))
}

async function findAlreadyStored(group: Outgoing[]): Promise<Map<string, Message>> {
  const keys = group.map(({ sender, clientId }) => ({ senderId: sender.id, clientId }))
  const rows = await selectByKeys(MessageRow, messageColumns, keys)
  if (rows.length === 0) return new Map()
  const conversations = await findConversations(rows, [])
  return new Map(
    rows.map((row) => [
      sendKey(row.senderId, row.clientId),
      toMessage(row, conversations.get(row.conversationId)!.kind),
    ]),
  )
}

/** Stores a group of messages in one commit, and then delivers them. A refusal of one leaves the others alone. */
export function appendMessages<Request>(
  group: Outgoing<Request>[],
  sentAt = Date.now(),
): Promise<(Message | Refusal)[]> {
  return transaction(async () => {
    await holdUsers(
      group.map(({ sender }) => sender.id),
      'shared',
    )
    const conversations = await lockConversations(group)
    const stored = await findAlreadyStored(group)
    const changed = new Map<ConversationCounters, ConversationRules>()
    const rows: StoredMessage[] = []
    const results: (Message | Refusal)[] = []

    function append(
      outgoing: Outgoing,
      conversation: ConversationCounters,
      side: Message['side'],
      extras: string | null,
    ) {
      const { rules, conversationId, sender, clientId, body, socketId } = outgoing
      const seq = ++conversation.lastSeq
      const row = { conversationId, seq, id: randomUUID(), side, senderId: sender.id, clientId, sentAt, body, extras }
      const message = toMessage(row, rules.kind)
      conversation.added[side]++
      changed.set(conversation, rules)
      rows.push(row)
      stored.set(sendKey(sender.id, clientId), message)
      emitTo(roomsOf(conversation), rules.newMessageEvent, message, socketId)
      return message
    }

    for (const outgoing of group) {
      const { rules, sender } = outgoing
      const resent = stored.get(sendKey(sender.id, outgoing.clientId))
      const conversation = conversations.get(outgoing.conversationId)
      const side = conversation?.kind === rules.kind ? sideOf(sender, conversation) : undefined
      if (resent) results.push(resent)
      else if (!conversation || !side) results.push(noSuchConversation())
      else {
        const extras =
          rules.whyClosed?.(conversation) ??
          (rules.hasExtras(outgoing) ? await rules.resolveExtras(outgoing, side, rows) : null)
        results.push(
          extras instanceof Refusal ? extras : append(outgoing, conversation, side, extras && JSON.stringify(extras)),
        )
      }
    }

    await insertRows(MessageRow, rows)
    await updateCounters([...changed.keys()], sentAt)
    const notices: Notice[] = []
    for (const [conversation, rules] of changed) {
      if (rules.afterStoring)
        await rules.afterStoring(
          conversation,
          rows.filter((row) => row.conversationId === conversation.id),
        )
      notices.push(...firstUnreadNotices(conversation, rules))
    }
    await notifyEach(notices)
    return results
  })
}

/** Resolves once the message is on disk. */
export const sendMessage: <Request>(outgoing: Outgoing<Request>) => Promise<Message> = groupCommit<Outgoing, Message>(
  appendMessages,
)
