import { randomUUID } from 'node:crypto'
import { Refusal } from '@tandem/domain/common/refusal'
import type { ConversationKind, Message } from '@tandem/domain/conversations/message'
import { byId } from '../../lib/collections'
import { insertRows, selectByKeys } from '../../lib/database/by-key'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { groupCommit } from '../../lib/group-commit'
import { emitTo } from '../../lib/live'
import type { StoredMessage } from '../../models/conversation'
import { notifyEach, type Notice } from '../notifications/notifier'
import { firstUnreadNotices, growthColumns, saveGrowth, type GrowingConversation } from './counters'
import { findConversations, noSuchConversation, roomsOf, sideOf } from './participants'
import type { ConversationRules, Outgoing } from './rules'
import { toMessage } from './views'

const sendKey = (senderId: string, clientId: string) => `${senderId} ${clientId}`

// The row lock is what makes seq gapless, and the same as commit order, across servers.
async function lockConversations(group: Outgoing[]): Promise<Map<string, GrowingConversation>> {
  const conversations = await findConversations(group, growthColumns, { lock: true })
  return byId([...conversations.values()].map((row) => Object.assign(row, { added: { a: 0, b: 0 } })))
}

async function findAlreadyStored(group: Outgoing[]): Promise<Map<string, Message>> {
  const rows = await selectByKeys<StoredMessage & { kind: ConversationKind }>(
    'SELECT messages.*, (SELECT kind FROM conversations WHERE id = conversationId) AS kind FROM messages',
    group.map(({ sender, clientId }) => ({ senderId: sender.id, clientId })),
  )
  return new Map(rows.map((row) => [sendKey(row.senderId, row.clientId), toMessage(row, row.kind)]))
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
    const changed = new Map<GrowingConversation, ConversationRules>()
    const rows: StoredMessage[] = []
    const results: (Message | Refusal)[] = []

    function append(
      outgoing: Outgoing,
      conversation: GrowingConversation,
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

    await insertRows('messages', rows)
    await saveGrowth([...changed.keys()], sentAt)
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
