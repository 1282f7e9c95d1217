import { emptyTimeline, endOf } from '@tandem/client/conversations/timeline'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { i18n } from '@/i18n'
import { showToast } from '@/stores/toast'
import type { ScrollerHandle } from '../components/scroller'
import { buildRows, isStored, type ExtraItem } from '../rows'
import { useConversation, useConversations, useConversationsState, useUnsent } from './useConversations'
import type { Excerpt } from './useExcerpt'
import { useShowsOwnFailures } from './useFailureToast'

/** More than this at once came from catching up, not from a partner who is writing now. */
const LIVE_BURST = 3
/** A longer timeline is shortened once the reader is back at its end, because it slows down each new message. */
const LONG_TIMELINE = 300
/** Scrolling sends one read mark, once it has rested for this long. */
const SCROLL_REST_MS = 400

/**
 * An open conversation: its rows, the "new messages" line, and marking as read what the reader has seen.
 * With an excerpt the rows are those of the excerpt, and nothing is marked.
 */
export function useOpenConversation(id: string, extras: ExtraItem[], isShown: boolean, excerpt?: Excerpt) {
  const inFront = isShown && !excerpt
  const conversations = useConversations()
  const conversation = useConversation(id)
  const timeline = useConversationsState(({ timelines }) => timelines[id] ?? emptyTimeline)
  const unsent = useUnsent(id)
  const scroller = useRef<ScrollerHandle>(null)
  const [seenKey, setSeenKey] = useState<string | null>()
  const [reachedSeq, setReachedSeq] = useState(-1)
  const [unreadAfterSeq, setUnreadAfterSeq] = useState<number>()

  const { unread = 0, readSeq = 0, lastSeq = 0, side, otherReadSeq } = conversation ?? {}
  const isWatching = inFront && Boolean(seenKey)
  // The line stays where it is while the reader works down from it.
  const isWorkingDown = readSeq <= reachedSeq
  if (unread > (isWatching ? LIVE_BURST : 0) && !isWorkingDown && unreadAfterSeq !== readSeq) setUnreadAfterSeq(readSeq)

  const { accountId } = conversations
  const { messages, early } = timeline
  const rows = useMemo(() => {
    const sources = { accountId, side, otherReadSeq, messages, early, unsent, extras, unreadAfterSeq }
    if (!excerpt) return buildRows(sources)
    const within = endOf(excerpt) < lastSeq ? extras.filter(({ at }) => at <= excerpt.messages.at(-1)!.sentAt) : extras
    return buildRows({ ...sources, messages: excerpt.messages, early: [], unsent: [], extras: within })
  }, [accountId, side, otherReadSeq, messages, early, unsent, extras, unreadAfterSeq, excerpt, lastSeq])

  useShowsOwnFailures(id, inFront)

  const hasSeenAll = isWatching && seenKey === rows.at(-1)?.key
  useEffect(() => {
    if (!hasSeenAll) return
    conversations.markRead(id)
    if (messages.length > LONG_TIMELINE) conversations.shorten(id)
  }, [conversations, id, hasSeenAll, unread, messages])

  useEffect(() => {
    const rest = setTimeout(() => conversations.markRead(id, reachedSeq), SCROLL_REST_MS)
    return () => clearTimeout(rest)
  }, [conversations, id, reachedSeq])

  function onReach(key: string | undefined) {
    const message = inFront && unread > 0 && rows.find((row) => row.key === key)?.message
    // The last message is read by reaching the end of the list.
    if (message && isStored(message)) setReachedSeq(Math.max(reachedSeq, Math.min(message.seq, lastSeq - 1)))
  }

  const followOwnMessage = useEffectEvent(() => {
    const jump = () => scroller.current?.jumpToLatest()
    // Going to the end would pass over messages that have not been on screen.
    if (unread > LIVE_BURST)
      return showToast(i18n.t('conversation.belowUnread'), { label: i18n.t('conversation.show'), onPress: jump })
    setUnreadAfterSeq(undefined)
    jump()
  })
  useEffect(() => conversations.onSend((to) => to.id === id && followOwnMessage()), [conversations, id])

  return {
    conversation,
    timeline: excerpt ?? timeline,
    rows,
    scroller,
    isAway: seenKey === null,
    /** Where the list scrolls to. While the screen is covered, new messages do not move it. */
    firstUnreadKey: inFront || unread === 0 ? rows.find(({ startsUnread }) => startsUnread)?.key : undefined,
    onSeen: (key: string | null) => setSeenKey(inFront || key === null ? key : undefined),
    onReach,
  }
}
