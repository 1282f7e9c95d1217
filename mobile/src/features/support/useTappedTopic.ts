import { topicKey } from '@tandem/client/conversations/drafts'
import { StarterTopic } from '@tandem/domain/conversations/message'
import { useEffect } from 'react'
import { useConversations, useDraft } from '@/features/conversation/hooks/useConversations'

/** The topic with which the unsent message began. It survives a reload like the text, and goes when the text does. */
export function useTappedTopic(learnerId: string) {
  const { drafts } = useConversations()
  const key = topicKey(learnerId)

  useEffect(
    () => drafts.store.subscribe((all) => all[key] && !all[learnerId] && drafts.set(key, '')),
    [drafts, key, learnerId],
  )

  return {
    topic: StarterTopic.safeParse(useDraft(key)).data,
    setTopic: (topic?: StarterTopic) => drafts.set(key, topic ?? ''),
  }
}
