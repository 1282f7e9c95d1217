import { emptyTimeline } from '@tandem/client/conversations/timeline'
import { useEffect, useMemo, useRef, useState } from 'react'
import type { ScrollerHandle } from '../components/scroller'
import { buildRows, type ExtraItem } from '../rows'
import { useConversation, useConversations, useConversationsState, useUnsent } from './useConversations'
import { useInFront } from './useInFront'

/** More than this at once came from catching up, not from a partner who is writing now. */
const LIVE_BURST = 3
/** A reader who is back at the end no longer needs more than this, and each new message would pay for it. */
const LONG_TIMELINE = 300

/** An open conversation: its rows, the "new messages" line, and marking as read what the reader has seen. */
export function useReading(id: string, extras: ExtraItem[]) {
  const conversations = useConversations()
  const conversation = useConversation(id)
  const timeline = useConversationsState(({ timelines }) => timelines[id] ?? emptyTimeline)
  const unsent = useUnsent(id)
  const inFront = useInFront()
  const scroller = useRef<ScrollerHandle>(null)
  const [seenKey, setSeenKey] = useState<string | null>()
  const [unreadAfterSeq, setUnreadAfterSeq] = useState<number>()

  const { unread = 0, readSeq, side, otherReadSeq } = conversation ?? {}
  const isWatching = inFront && Boolean(seenKey)
  if (unread > (isWatching ? LIVE_BURST : 0) && unreadAfterSeq !== readSeq) setUnreadAfterSeq(readSeq)

  const { accountId } = conversations
  const { messages, early } = timeline
  const rows = useMemo(
    () => buildRows({ accountId, side, otherReadSeq, messages, early, unsent, extras, unreadAfterSeq }),
    [accountId, side, otherReadSeq, messages, early, unsent, extras, unreadAfterSeq],
  )

  useEffect(() => conversations.open(id), [conversations, id])

  const hasSeenAll = isWatching && seenKey === rows.at(-1)?.key
  useEffect(() => {
    if (!hasSeenAll) return
    conversations.markRead(id)
    if (messages.length > LONG_TIMELINE) conversations.shorten(id)
  }, [conversations, id, hasSeenAll, unread, messages])

  useEffect(
    () =>
      conversations.onSend((to) => {
        if (to.id !== id) return
        conversations.markRead(id)
        setUnreadAfterSeq(undefined)
        scroller.current?.jumpToLatest()
      }),
    [conversations, id],
  )

  return { conversation, timeline, rows, scroller, isAway: seenKey === null, onSeen: setSeenKey }
}
