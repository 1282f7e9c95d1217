import { Refusal } from '@tandem/domain/common/refusal'
import type {
  CardRequest,
  ConversationKind,
  CorrectionRequest,
  MessageExtras,
  Side,
} from '@tandem/domain/conversations/message'
import { gapMessage } from '@tandem/domain/support/placeholders'
import { Op } from 'sequelize'
import type { Actor } from '../../lib/actor'
import { MessageRow, type StoredMessage } from '../../models/conversation'
import { resolveAttachment } from '../attachments/attach'

/** A message on its way to the database. */
export interface Outgoing {
  kind: ConversationKind
  conversationId: string
  sender: Actor
  clientId: string
  body: string
  correction?: CorrectionRequest
  attachment?: CardRequest
  afterSeq?: number
  /** The socket that sent it, which gets the ack in place of the event. */
  socketId?: string
}

export const hasExtras = ({ correction, attachment, sender }: Outgoing) =>
  correction !== undefined || attachment !== undefined || sender.role === 'coordinator'

/** Whether someone else wrote while this reply waited on its device. */
async function hasCrossed({ conversationId, sender, afterSeq }: Outgoing, unsaved: StoredMessage[]): Promise<boolean> {
  if (afterSeq === undefined) return false
  if (unsaved.some((row) => row.conversationId === conversationId && row.senderId !== sender.id)) return true
  const where = { conversationId, seq: { [Op.gt]: afterSeq }, senderId: { [Op.ne]: sender.id } }
  return (await MessageRow.findOne({ where, attributes: ['seq'] })) !== null
}

/**
 * Fills in what the message refers to, from the database and never from the sender.
 * `unsaved` are the messages ahead of it in its own commit.
 */
export async function resolveExtras(
  outgoing: Outgoing,
  side: Side,
  unsaved: StoredMessage[],
): Promise<MessageExtras | Refusal> {
  const { conversationId, sender, correction, attachment } = outgoing
  const extras: MessageExtras = {}
  if (sender.role === 'coordinator') {
    const gaps = gapMessage(outgoing.body)
    if (gaps) return new Refusal('invalid', gaps, { field: 'body' })
    if (await hasCrossed(outgoing, unsaved))
      return new Refusal(
        'conflict',
        'Another message arrived before this reply went. Read it, then send again or discard.',
      )
    extras.senderName = sender.displayName
  }
  if (correction) {
    const original = await MessageRow.findOne({ where: { conversationId, seq: correction.ofSeq } })
    if (!original || original.side === side)
      return new Refusal('invalid', 'Only a message from your partner can be corrected.')
    extras.correction = { ...correction, original: original.body }
  }
  if (attachment) {
    const resolved = await resolveAttachment(sender, conversationId, attachment)
    if (resolved instanceof Refusal) return resolved
    extras.attachment = resolved
  }
  return extras
}
