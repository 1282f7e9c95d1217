import { fromBookmark, toBookmark, wasRestored } from '@tandem/domain/common/bookmark'
import type { Refusal } from '@tandem/domain/common/refusal'
import type { ReadMark } from '@tandem/domain/conversations/contract'
import { otherSide, type Side } from '@tandem/domain/conversations/message'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { selectByKeys, updateByIds } from '../../lib/database/by-key'
import { holdUsers, transaction } from '../../lib/database/transaction'
import { groupCommit } from '../../lib/group-commit'
import { emitTo, userRoom } from '../../lib/live'
import { ConversationRow, MessageRow } from '../../models/conversation'
import { markConversationNoticesRead } from '../notifications/list'
import {
  findConversations,
  noSuchConversation,
  roomOf,
  roomsOf,
  sideColumns,
  sideOf,
  type Participants,
} from './participants'
import type { ConversationRules } from './rules'

interface Reading {
  actor: Actor
  conversationId: string
  seq: number
  rules: ConversationRules[]
  bookmark?: string
}

const readColumns = ['lastSeq', 'readSeqA', 'readSeqB', 'unreadA', 'unreadB'] as const

function countUnread(conversationId: string, side: Side, readSeq: number): Promise<number> {
  return MessageRow.count({ where: { conversationId, seq: { [Op.gt]: readSeq }, side: otherSide(side) } })
}

/** Those of the group's bookmarks whose messages the database has. */
async function findKeptBookmarks(group: Reading[]): Promise<Set<string>> {
  const keys = group.flatMap(({ conversationId, bookmark }) =>
    bookmark ? { conversationId, seq: fromBookmark(bookmark).position } : [],
  )
  const kept = await selectByKeys(MessageRow, ['seq', 'id'], keys)
  return new Set(kept.map(({ seq, id }) => toBookmark({ position: seq, id })))
}

function announceMark(conversation: Participants & Pick<ConversationRow, 'readOnly'>, { unread, ...mark }: ReadMark) {
  emitTo([roomOf(conversation, mark.side)], 'conversation:read', { ...mark, unread })
  // Nothing of an ended tandem reaches the former partner, who may be suspended or blocked.
  if (!conversation.readOnly) emitTo([roomOf(conversation, otherSide(mark.side))], 'conversation:read', mark)
}

function moveReadMarks(group: Reading[]): Promise<(ReadMark | Refusal)[]> {
  return transaction(async () => {
    await holdUsers(
      group.map(({ actor }) => actor.id),
      'shared',
    )
    const conversations = await findConversations(group, readColumns, { lock: true })
    const keptBookmarks = await findKeptBookmarks(group)
    const moved = new Set<string>()
    const caughtUp: { userId: string; conversationId: string }[] = []
    const results: (ReadMark | Refusal)[] = []

    for (const { actor, conversationId, seq, rules, bookmark } of group) {
      const conversation = conversations.get(conversationId)
      const side = conversation && sideOf(actor, conversation)
      if (!side) {
        results.push(noSuchConversation())
        continue
      }
      if (bookmark && !keptBookmarks.has(bookmark)) {
        results.push(wasRestored())
        continue
      }
      const own = sideColumns[side]
      const readSeq = Math.max(Math.min(seq, conversation.lastSeq), conversation[own.readSeq])
      const mark = { conversationId, side, readSeq, unread: conversation[own.unread] }
      results.push(mark)
      if (readSeq === conversation[own.readSeq]) continue

      mark.unread = readSeq === conversation.lastSeq ? 0 : await countUnread(conversationId, side, readSeq)
      conversation[own.readSeq] = readSeq
      conversation[own.unread] = mark.unread
      moved.add(conversationId)
      if (mark.unread === 0) caughtUp.push({ userId: actor.id, conversationId })
      announceMark(conversation, mark)
      rules.find(({ kind }) => kind === conversation.kind)?.afterReading?.(actor)
    }

    await updateByIds(
      ConversationRow,
      [...moved].map((id) => {
        const { readSeqA, readSeqB, unreadA, unreadB } = conversations.get(id)!
        return { id, readSeqA, readSeqB, unreadA, unreadB }
      }),
    )
    await markConversationNoticesRead(caughtUp)
    return results
  })
}

// In a lively chat a read mark follows every message, so they commit in groups too.
const queueReading = groupCommit<Reading, ReadMark>(moveReadMarks)

/** `rules` are those of each kind that the conversation may be. */
export const markRead = (
  actor: Actor,
  conversationId: string,
  seq: number,
  rules: ConversationRules[],
  bookmark?: string,
) => queueReading({ actor, conversationId, seq, rules, bookmark })

export async function signalTyping(actor: Actor, conversationId: string): Promise<void> {
  const conversation = (await findConversations([{ conversationId }], [])).get(conversationId)
  const side = conversation && sideOf(actor, conversation)
  if (!side) throw noSuchConversation()
  if (conversation.readOnly) return
  const { id: userId, displayName } = actor
  emitTo(roomsOf(conversation), 'conversation:typing', { conversationId, side, userId, displayName }, userRoom(userId))
}
