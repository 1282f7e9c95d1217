import { randomUUID } from 'node:crypto'
import { Refusal } from '@tandem/domain/common/refusal'
import type { ConversationKind, Message } from '@tandem/domain/conversations/message'
import { byId } from '../../lib/collections'
import { insertRows, selectByKeys } from '../../lib/database/by-key'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { emitTo } from '../../lib/live'
import type { StoredMessage } from '../../models/conversation'
import { notifyEach } from '../notifications/notifier'
import { recordSupportMessages } from '../support/record-messages'
import { firstUnreadNotices, growthColumns, saveGrowth, type GrowingConversation } from './growth'
import { hasExtras, resolveExtras, type Outgoing } from './outgoing'
import { findConversations, noSuchConversation, roomsOf, sideOf } from './participants'
import { toMessage } from './to-message'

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
export function appendMessages(group: Outgoing[], sentAt = Date.now()): Promise<(Message | Refusal)[]> {
  return transaction(async () => {
    await holdUsers(
      group.map(({ sender }) => sender.id),
      'shared',
    )
    const conversations = await lockConversations(group)
    const stored = await findAlreadyStored(group)
    const rows: StoredMessage[] = []
    const results: (Message | Refusal)[] = []

    function append(
      outgoing: Outgoing,
      conversation: GrowingConversation,
      side: Message['side'],
      extras: string | null,
    ) {
      const { kind, conversationId, sender, clientId, body, socketId } = outgoing
      const seq = ++conversation.lastSeq
      const row = { conversationId, seq, id: randomUUID(), side, senderId: sender.id, clientId, sentAt, body, extras }
      const message = toMessage(row, kind)
      conversation.added[side]++
      rows.push(row)
      stored.set(sendKey(sender.id, clientId), message)
      emitTo(roomsOf(conversation), kind === 'tandem' ? 'message:new' : 'support:new', message, socketId)
      return message
    }

    for (const outgoing of group) {
      const resent = stored.get(sendKey(outgoing.sender.id, outgoing.clientId))
      const conversation = conversations.get(outgoing.conversationId)
      const side = conversation?.kind === outgoing.kind ? sideOf(outgoing.sender, conversation) : undefined
      if (resent) results.push(resent)
      else if (!conversation || !side) results.push(noSuchConversation())
      else if (conversation.readOnly)
        results.push(new Refusal('tandem_ended', 'This tandem has ended, so its chat is read-only.'))
      else {
        const extras = hasExtras(outgoing) ? await resolveExtras(outgoing, side, rows) : null
        results.push(
          extras instanceof Refusal ? extras : append(outgoing, conversation, side, extras && JSON.stringify(extras)),
        )
      }
    }

    const grown = [...conversations.values()].filter(({ added }) => added.a + added.b > 0)
    await insertRows('messages', rows)
    await saveGrowth(grown, sentAt)
    for (const { id, kind, universityId } of grown) {
      if (kind === 'support')
        await recordSupportMessages(
          universityId!,
          rows.filter((row) => row.conversationId === id),
        )
    }
    await notifyEach(grown.flatMap(firstUnreadNotices))
    return results
  })
}
