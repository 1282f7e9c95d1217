import type { Timeline } from '@tandem/client/conversations/state'
import { useEffect, useState } from 'react'
import { useOnline } from '@/stores/connection'
import { useConversations } from './useConversations'

/** Loads history back to a message, and is true meanwhile. It gives up where the history cannot be reached. */
export function useLoadBackTo(id: string, { loaded, messages, older }: Timeline, seq: number | undefined): boolean {
  const conversations = useConversations()
  const online = useOnline()
  const [done, setDone] = useState(seq === undefined)
  const firstSeq = messages[0]?.seq ?? 0
  if (!done && loaded && (firstSeq <= (seq ?? 0) || older === 'failed' || !online)) setDone(true)

  useEffect(() => {
    if (!done && loaded) void conversations.loadOlder(id)
  }, [conversations, id, done, loaded, firstSeq])
  return !done && loaded
}
