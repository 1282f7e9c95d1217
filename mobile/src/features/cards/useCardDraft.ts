import type { MessageExtras } from '@tandem/domain/conversations/message'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'
import { i18n } from '@/i18n'

export type CardRef = NonNullable<MessageExtras['attachment']>

const leadIn = (kind: CardRef['kind']) => i18n.t(`cards.leadIn.${kind}`)

/** The card of the reply that is being written. It is a draft like the text, so it survives a reload. */
export function useCardDraft(learnerId: string) {
  const { drafts } = useConversations()
  const key = `attachment:${learnerId}`
  const stored = useDraft(key)

  /** A message needs text, so an empty reply gets a lead-in. Until it is edited, the lead-in changes with the card. */
  function choose(next: CardRef | undefined) {
    drafts.set(key, next ? JSON.stringify(next) : '')
    if (['', leadIn('sheet'), leadIn('event')].includes(drafts.get(learnerId).trim()))
      drafts.set(learnerId, next ? leadIn(next.kind) : '')
  }

  return {
    card: stored ? (JSON.parse(stored) as CardRef) : undefined,
    choose,
    clear: () => drafts.set(key, ''),
  }
}
