import type { ReadMark } from '@tandem/domain/conversations/contract'
import { otherSide } from '@tandem/domain/conversations/message'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { transaction } from '../../lib/database/transaction'
import { announceChange, emitTo, userRoom } from '../../lib/live'
import { MessageRow } from '../../models/conversation'
import { markNotificationsRead } from '../notifications/list'
import { columnsOf, requireSide, roomOf, roomsOf } from './participants'

export function markRead(actor: Actor, conversationId: string, seq: number): Promise<ReadMark> {
  return transaction(async () => {
    const { conversation, side } = await requireSide(actor, conversationId, { lock: true })
    const own = columnsOf[side]
    const readSeq = Math.min(seq, conversation.lastSeq)
    if (readSeq <= conversation[own.readSeq]) {
      return { conversationId, side, readSeq: conversation[own.readSeq], unread: conversation[own.unread] }
    }

    const unread = await MessageRow.count({
      where: { conversationId, seq: { [Op.gt]: readSeq }, side: otherSide(side) },
    })
    await conversation.update({ [own.readSeq]: readSeq, [own.unread]: unread })
    if (unread === 0) await markNotificationsRead(actor.id, { conversationId })
    const mark = { conversationId, side, readSeq }
    emitTo([roomOf(conversation, side)], 'conversation:read', { ...mark, unread })
    if (actor.role === 'coordinator') announceChange([roomOf(conversation, side)], 'support')
    // Nothing of an ended tandem reaches the former partner, who may be suspended or blocked.
    if (!conversation.readOnly) emitTo([roomOf(conversation, otherSide(side))], 'conversation:read', mark)
    return { ...mark, unread }
  })
}

export async function signalTyping(actor: Actor, conversationId: string): Promise<void> {
  const { conversation, side } = await requireSide(actor, conversationId)
  if (conversation.readOnly) return
  const { id: userId, displayName } = actor
  emitTo(roomsOf(conversation), 'conversation:typing', { conversationId, side, userId, displayName }, userRoom(userId))
}
