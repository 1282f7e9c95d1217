import { Refusal } from '@tandem/domain/common/refusal'
import type { CorrectionRequest } from '@tandem/domain/conversations/message'
import { ConversationRow, MessageRow } from '../../models/conversation'
import type { TandemRow } from '../../models/tandem'
import type { ConversationRules } from '../conversations/rules'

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
}

export const tandemChatRules: ConversationRules<ChatRequest> = {
  kind: 'tandem',
  newMessageEvent: 'message:new',
  whyClosed: ({ readOnly }) => (readOnly ? new Refusal('tandem_ended', 'refusals.chat.readOnly') : undefined),
  hasExtras: ({ correction }) => correction !== undefined,

  async resolveExtras({ conversationId, correction }, side) {
    if (!correction) return {}
    const original = await MessageRow.findOne({ where: { conversationId, seq: correction.ofSeq } })
    if (!original || original.side === side) return new Refusal('invalid', 'refusals.chat.notCorrectable')
    return { correction: { ...correction, original: original.body } }
  },

  noticeFor: (userId, conversationId) => ({
    userId,
    conversationId,
    kind: 'new_message',
    payload: { tandemId: conversationId },
  }),
}
