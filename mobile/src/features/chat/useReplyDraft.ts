import { quoteKey } from '@tandem/client/conversations/drafts'
import type { Message, Quote } from '@tandem/domain/conversations/message'
import { quoteOf } from '@tandem/domain/conversations/quote'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'

/** The quote of the message that is being written. It is a draft like the text, so it survives a reload. */
export function useReplyDraft(tandemId: string) {
  const { drafts } = useConversations()
  const key = quoteKey(tandemId)
  const stored = useDraft(key)
  return {
    replyTo: stored ? (JSON.parse(stored) as Quote) : undefined,
    quote: (original: Message) => drafts.set(key, JSON.stringify(quoteOf(original))),
    clear: () => drafts.set(key, ''),
  }
}
