import { begunAfterKey } from '@tandem/client/conversations/drafts'
import type { Message } from '@tandem/domain/conversations/message'
import type { Thread } from '@tandem/domain/support/thread'
import { useEffect } from 'react'
import { useConversation, useConversations, useDraft } from '@/features/conversation/hooks/useConversations'

/** Returns a function that gives, once, the latest message that someone else sent since the reply was begun. */
export function useCrossedMessages(thread: Thread): () => Message | undefined {
  const learnerId = thread.learner.id
  const { accountId, store, drafts } = useConversations()
  const key = begunAfterKey(learnerId)
  const isWriting = useDraft(learnerId).trim() !== ''
  const isMarked = useDraft(key) !== ''
  const { lastSeq } = useConversation(learnerId) ?? thread

  useEffect(() => {
    if (isWriting !== isMarked) drafts.set(key, isWriting ? String(lastSeq) : '')
  }, [drafts, key, isWriting, isMarked, lastSeq])

  return () => {
    const { messages = [], early = [] } = store.getState().timelines[learnerId] ?? {}
    const since = drafts.begunAfter(learnerId) ?? Infinity
    const crossed = [...messages, ...early].filter(({ seq, senderId }) => seq > since && senderId !== accountId).at(-1)
    if (crossed) drafts.set(key, String(crossed.seq))
    return crossed
  }
}
