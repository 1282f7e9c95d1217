import { Refusal } from '@tandem/domain/common/refusal'
import type { ChatRequest } from '@tandem/domain/conversations/contract'
import type { MessageExtras } from '@tandem/domain/conversations/message'
import { quoteOf } from '@tandem/domain/conversations/quote'
import { insertRows } from '../../lib/database/bulk-write'
import { ConversationRow, MessageRow } from '../../models/conversation'
import type { TandemRow } from '../../models/tandem'
import type { ConversationRules } from '../conversations/rules'
import { toMessage } from '../conversations/views'
import { attachMedia } from '../media/upload'
import { takeMeetingStep } from '../meetings/steps'
import { findPublishedSheet } from '../sheets/browse'

export async function openTandemChats(tandems: TandemRow[]): Promise<void> {
  await insertRows(
    ConversationRow,
    tandems.map(({ id, learnerAId, learnerBId, createdAt }) => ({
      id,
      kind: 'tandem',
      learnerAId,
      learnerBId,
      universityId: null,
      readOnly: false,
      lastSeq: 0,
      lastActivityAt: createdAt,
      lastSentAtA: null,
      lastSentAtB: null,
      readSeqA: 0,
      readSeqB: 0,
      readSeqAtEndA: null,
      readSeqAtEndB: null,
      unreadA: 0,
      unreadB: 0,
    })),
  )
}

const findMessage = (conversationId: string, seq: number) =>
  MessageRow.findOne({ where: { conversationId, seq }, raw: true })

export const tandemChatRules: ConversationRules<ChatRequest> = {
  kind: 'tandem',
  newMessageEvent: 'message:new',
  whyClosed: ({ readOnly }) => (readOnly ? new Refusal('tandem_ended', 'refusals.chat.readOnly') : undefined),
  hasExtras: ({ correction, replyTo, attachment, mediaId, meeting }) =>
    (correction ?? replyTo ?? attachment ?? mediaId ?? meeting) !== undefined,

  async resolveExtras({ conversationId, sender, body, correction, replyTo, attachment, mediaId, meeting }, side) {
    if ([attachment, mediaId, meeting].filter(Boolean).length > 1)
      return new Refusal('invalid', 'refusals.chat.oneCard')
    const extras: MessageExtras = {}
    if (correction) {
      const original = await findMessage(conversationId, correction.ofSeq)
      if (!original || original.side === side) return new Refusal('invalid', 'refusals.chat.notCorrectable')
      extras.correction = { ...correction, original: original.body }
    }
    if (replyTo) {
      const original = await findMessage(conversationId, replyTo.seq)
      if (!original) return new Refusal('invalid', 'refusals.chat.noOriginal')
      extras.replyTo = quoteOf(toMessage(original, 'tandem'))
    }
    if (attachment) {
      if (attachment.kind !== 'sheet') return new Refusal('invalid', 'refusals.chat.sheetsOnly')
      if (!(await findPublishedSheet(sender.id, attachment.id))) return new Refusal('not_found', 'refusals.sheets.gone')
      // The title is not copied, so that it goes when the sheet does.
      extras.attachment = { ...attachment, title: '' }
    }
    // These two come last, since they write.
    if (meeting) {
      const step = await takeMeetingStep(meeting, { tandemId: conversationId, senderId: sender.id, body })
      if (step instanceof Refusal) return step
      extras.meeting = step
    }
    if (mediaId) {
      const media = await attachMedia(sender.id, conversationId, mediaId)
      if (media instanceof Refusal) return media
      extras.media = media
    }
    return extras
  },

  noticeFor: (userId, conversationId) => ({
    userId,
    conversationId,
    kind: 'new_message',
    payload: { tandemId: conversationId },
  }),
}
