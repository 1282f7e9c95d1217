import type { MessageExtras } from '@tandem/domain/conversations/message'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { i18n } from '@/i18n'

export type Attachment = NonNullable<MessageExtras['attachment']>

const leadIn = (kind: Attachment['kind']) => i18n.t(`attachments.leadIn.${kind}`)

/** The attachment of the reply that is being written. It is a draft like the text, so it survives a reload. */
export function useAttachment(learnerId: string) {
  const { drafts } = useConversations()
  const key = `attachment:${learnerId}`
  const stored = useDraft(key)

  /** A message needs words, so an empty reply gets a sentence, which follows the attachment while it is untouched. */
  function choose(next: Attachment | undefined) {
    drafts.set(key, next ? JSON.stringify(next) : '')
    if (['', leadIn('sheet'), leadIn('event')].includes(drafts.get(learnerId).trim()))
      drafts.set(learnerId, next ? leadIn(next.kind) : '')
  }

  return {
    attachment: stored ? (JSON.parse(stored) as Attachment) : undefined,
    choose,
    forget: () => drafts.set(key, ''),
  }
}
