import { Refusal } from '@tandem/domain/common/refusal'
import type { CorrectionRequest, MessageExtras } from '@tandem/domain/conversations/message'
import { ConversationRow, MessageRow } from '../../models/conversation'
import type { TandemRow } from '../../models/tandem'
import type { ConversationRules } from '../conversations/rules'
import { attachMedia } from '../media/upload'

export async function openTandemChats(tandems: TandemRow[]): Promise<void> {
  await ConversationRow.bulkCreate(
    tandems.map(({ id, learnerAId, learnerBId, createdAt }) => ({
      id,
      kind: 'tandem',
      learnerAId,
      learnerBId,
      lastActivityAt: createdAt,
    })),
  )
}

/** What a chat message may hold beside its text. */
interface ChatRequest {
  correction?: CorrectionRequest
  mediaId?: string
}

export const tandemChatRules: ConversationRules<ChatRequest> = {
  kind: 'tandem',
  newMessageEvent: 'message:new',
  whyClosed: ({ readOnly }) => (readOnly ? new Refusal('tandem_ended', 'refusals.chat.readOnly') : undefined),
  hasExtras: ({ correction, mediaId }) => correction !== undefined || mediaId !== undefined,

  async resolveExtras({ conversationId, sender, correction, mediaId }, side) {
    const extras: MessageExtras = {}
    if (correction) {
      const original = await MessageRow.findOne({ where: { conversationId, seq: correction.ofSeq } })
      if (!original || original.side === side) return new Refusal('invalid', 'refusals.chat.notCorrectable')
      extras.correction = { ...correction, original: original.body }
    }
    // Last, since it writes.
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
