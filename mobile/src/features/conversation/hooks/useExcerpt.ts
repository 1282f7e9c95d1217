import { fetchPage, PAGE_SIZE } from '@tandem/client/conversations/history'
import type { Timeline } from '@tandem/client/conversations/state'
import { emptyTimeline, endOf, hasOlder, withNewer, withOlder } from '@tandem/client/conversations/timeline'
import { useEffect, useState } from 'react'
import { api } from '@/services/server'
import { showError } from '@/stores/toast'
import { useConversation, useConversations, useConversationsState } from './useConversations'

/** Old messages around a found one, held apart from the timeline so that nothing between the two is loaded. */
export interface Excerpt extends Timeline {
  newer: Timeline['older']
}

async function fetchAround(conversationId: string, seq: number): Promise<Excerpt> {
  const pages = await Promise.all([
    fetchPage(api, { conversationId, beforeSeq: seq, limit: PAGE_SIZE / 2 }),
    fetchPage(api, { conversationId, afterSeq: seq - 1, limit: PAGE_SIZE / 2 }),
  ])
  return { ...emptyTimeline, loaded: true, newer: 'idle', messages: pages.flatMap(({ messages }) => messages) }
}

/** Gives an excerpt where the message `seq` is older than the timeline, until the reader writes or leaves it. */
export function useExcerpt(id: string, seq: number | undefined) {
  const conversations = useConversations()
  const lastSeq = useConversation(id)?.lastSeq ?? 0
  const firstHeld = useConversationsState(({ timelines }) => timelines[id]?.messages[0]?.seq ?? 0)
  const [fetched, setFetched] = useState<Excerpt>()
  const [hasLeft, setLeft] = useState(seq === undefined)
  const excerpt = hasLeft ? undefined : fetched
  const isLoading = !hasLeft && !fetched && (seq ?? 0) < firstHeld
  const hasNewer = excerpt !== undefined && endOf(excerpt) < lastSeq

  useEffect(() => {
    if (!isLoading || seq === undefined) return
    fetchAround(id, seq).then(setFetched, (error: unknown) => {
      setLeft(true)
      showError(error)
    })
  }, [id, seq, isLoading])
  useEffect(() => conversations.onSend((to) => to.id === id && setLeft(true)), [conversations, id])

  async function extend(edge: 'older' | 'newer') {
    if (!excerpt || excerpt[edge] === 'loading' || !(edge === 'older' ? hasOlder(excerpt) : hasNewer)) return
    const range = edge === 'older' ? { beforeSeq: excerpt.messages[0]!.seq } : { afterSeq: endOf(excerpt) }
    const join = edge === 'older' ? withOlder : withNewer
    setFetched((each) => each && { ...each, [edge]: 'loading' })
    try {
      const { messages } = await fetchPage(api, { conversationId: id, ...range, limit: PAGE_SIZE })
      // An empty page would be asked for again without end.
      setFetched(
        (each) => each && { ...each, ...join(each, messages), [edge]: messages.length > 0 ? 'idle' : 'failed' },
      )
    } catch {
      setFetched((each) => each && { ...each, [edge]: 'failed' })
    }
  }

  return { excerpt, isLoading, hasNewer, extend, leave: () => setLeft(true) }
}
