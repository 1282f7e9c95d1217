import { Refusal } from '@tandem/domain/common/refusal'
import type { Side } from '@tandem/domain/conversations/message'
import type { Actor } from '../../lib/actor'
import { byId } from '../../lib/collections'
import { selectByKeys, type ColumnOf } from '../../lib/database/by-key'
import { coordinatorsRoom, userRoom } from '../../lib/live'
import { ConversationRow } from '../../models/conversation'

// Side a is a learner. Side b is another learner, or all the coordinators of a university.

export type Participants = Pick<ConversationRow, 'kind' | 'learnerAId' | 'learnerBId' | 'universityId'>

export function sideOf(actor: Actor, conversation: Participants): Side | undefined {
  // Only an active learner can reach another learner.
  if (conversation.learnerBId && actor.status !== 'active') return undefined
  if (actor.id === conversation.learnerAId) return 'a'
  if (actor.id === conversation.learnerBId) return 'b'
  if (actor.role === 'coordinator' && actor.universityId === conversation.universityId) return 'b'
  return undefined
}

export function roomOf({ learnerAId, learnerBId, universityId }: Participants, side: Side): string {
  if (side === 'a') return userRoom(learnerAId)
  return learnerBId ? userRoom(learnerBId) : coordinatorsRoom(universityId!)
}

export const roomsOf = (conversation: Participants) => [roomOf(conversation, 'a'), roomOf(conversation, 'b')]

/** The names of a side's own columns. */
export const sideColumns = {
  a: { learnerId: 'learnerAId', readSeq: 'readSeqA', unread: 'unreadA' },
  b: { learnerId: 'learnerBId', readSeq: 'readSeqB', unread: 'unreadB' },
} as const

export const noSuchConversation = () => new Refusal('not_found', 'refusals.chat.notFound')

export async function requireSide(actor: Actor, conversationId: string, { lock = false } = {}) {
  const conversation = await ConversationRow.findByPk(conversationId, { lock })
  const side = conversation && sideOf(actor, conversation)
  if (!side) throw noSuchConversation()
  return { conversation, side }
}

/** The conversations that a group names, by id: who takes part, whether it is read-only, and these further columns. */
export async function findConversations<Column extends ColumnOf<ConversationRow> = never>(
  group: { conversationId: string }[],
  columns: readonly Column[],
  options?: { lock: boolean },
) {
  const keys = [...new Set(group.map(({ conversationId }) => conversationId))].map((id) => ({ id }))
  const selected = ['id', 'kind', 'learnerAId', 'learnerBId', 'universityId', 'readOnly', ...columns] as const
  return byId(await selectByKeys(ConversationRow, selected, keys, options))
}
