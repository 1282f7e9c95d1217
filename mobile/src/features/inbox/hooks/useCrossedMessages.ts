import type { Message } from '@tandem/domain/conversations/message'
import { useEffect } from 'react'
import { useConversation, useConversations, useDraft } from '@/features/conversation/hooks/useConversations'

/** For each reply being written, the last message when it was begun. It outlasts a look at another thread. */
const begunAfter = new Map<string, number>()

/** Returns a function that gives, once, the latest message that someone else sent since the reply was begun. */
export function useCrossedMessages(learnerId: string): () => Message | undefined {
  const { accountId, store } = useConversations()
  const isWriting = useDraft(learnerId).trim() !== ''
  const lastSeq = useConversation(learnerId)?.lastSeq
  const key = `${accountId}:${learnerId}`

  useEffect(() => {
    if (!isWriting) begunAfter.delete(key)
    else if (lastSeq !== undefined && !begunAfter.has(key)) begunAfter.set(key, lastSeq)
  }, [key, isWriting, lastSeq])

  return () => {
    const { messages = [], early = [] } = store.getState().timelines[learnerId] ?? {}
    const since = begunAfter.get(key) ?? Infinity
    const crossed = [...messages, ...early].filter(({ seq, senderId }) => seq > since && senderId !== accountId).at(-1)
    if (crossed) begunAfter.set(key, crossed.seq)
    return crossed
  }
}
