import { hasOlder } from '@tandem/client/conversations/timeline'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { IconButton } from '@/components/Button'
import { QueryState } from '@/components/QueryState'
import { useInFront } from '@/hooks/useInFront'
import { useOnline } from '@/stores/connection'
import type { ContentOf, MessageAction } from '../extensions'
import { useConversations } from '../hooks/useConversations'
import { useExcerpt } from '../hooks/useExcerpt'
import { useOpenConversation } from '../hooks/useOpenConversation'
import { isStored, type ExtraItem, type ShownMessage } from '../rows'
import { MessageAnnouncer, MoreMessages, TypingIndicator } from './ListEdges'
import { MessageDialog } from './MessageDialog'
import { MessageRow } from './MessageRow'
import { MessageScroller } from './MessageScroller'

interface MessageListProps {
  conversationId: string
  /** Who is on the other side, for a message with no `senderName`. */
  otherName: string
  /** Shown while there is nothing else. */
  empty: ReactNode
  /** Above the very first message. */
  header?: ReactNode
  /** Placed among the messages by date. Keep the array stable, as with `useMemo`. */
  extras?: ExtraItem[]
  /** Opens at this message and marks it, as for a search. */
  foundSeq?: number
  /** Change it to go to the same message again. */
  foundVisit?: number
  /** The extra to mark in place of that message, which it follows. */
  foundKey?: string
  /** Gives a message its card. Keep the function stable, or every row is drawn again. */
  contentOf: ContentOf
  /** What the message's dialog offers besides Copy and Discard. */
  actionsFor?: (message: ShownMessage) => MessageAction[]
}

const noExtras: ExtraItem[] = []

function OpenList({ contentOf, actionsFor, ...props }: MessageListProps) {
  const { conversationId: id, otherName, empty, header, extras = noExtras, foundSeq, foundKey } = props
  const { t } = useTranslation()
  const conversations = useConversations()
  const online = useOnline()
  const [chosen, setChosen] = useState<ShownMessage>()
  const inFront = useInFront() && !chosen
  const { excerpt, isLoading: isSeeking, hasNewer, extend, leave } = useExcerpt(id, foundSeq)
  const { conversation, timeline, rows, scroller, isAway, firstUnreadKey, onSeen, onReach } = useOpenConversation(
    id,
    extras,
    inFront,
    excerpt,
  )
  const found = rows.find(({ message }) => message && isStored(message) && message.seq === foundSeq)

  const loadOlder = () => void (excerpt ? extend('older') : conversations.loadOlder(id))
  const loadNewer = () => void extend('newer')
  const authorOf = (message?: ShownMessage) =>
    message && isStored(message) && message.senderId !== conversations.accountId
      ? (message.senderName ?? otherName)
      : t('conversation.you')
  const last = conversation?.lastMessage
  const lastReceived = last && last.senderId !== conversations.accountId ? last : undefined
  // What is queued shows even where the history cannot be reached.
  const canShow = timeline.loaded || (timeline.error !== undefined && rows.length > 0)

  if (!canShow || isSeeking) {
    return (
      <View className="flex-1 justify-center p-4">
        <QueryState query={{ data: undefined, error: timeline.error ?? null, refetch: () => conversations.reload(id) }}>
          {() => null}
        </QueryState>
      </View>
    )
  }

  return (
    <View className="flex-1">
      {rows.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow justify-center gap-4 p-4 pb-0">{empty}</View>
          <TypingIndicator conversationId={id} />
        </ScrollView>
      ) : (
        <MessageScroller
          key={excerpt ? 'excerpt' : 'timeline'}
          ref={scroller}
          label={t('conversation.messagesWith', { name: otherName })}
          rows={rows}
          renderRow={({ key, ...row }) => {
            const drawn = (
              <MessageRow {...row} author={authorOf(row.message)} contentOf={contentOf} onOpenActions={setChosen} />
            )
            return key === (foundKey ?? found?.key) ? <View className="bg-warning-soft pb-2">{drawn}</View> : drawn
          }}
          header={
            hasOlder(timeline) ? (
              <MoreMessages edge="older" state={timeline.older} onRetry={loadOlder} />
            ) : (
              <>{header}</>
            )
          }
          footer={
            excerpt && hasNewer ? (
              <MoreMessages edge="newer" state={excerpt.newer} onRetry={loadNewer} />
            ) : (
              <TypingIndicator conversationId={id} />
            )
          }
          stopAtKey={found?.key ?? firstUnreadKey}
          onNearStart={online && timeline.older === 'idle' ? loadOlder : undefined}
          hasNewer={hasNewer}
          onNearEnd={online && excerpt?.newer === 'idle' ? loadNewer : undefined}
          onSeen={(key) => {
            if (key) leave()
            onSeen(key)
          }}
          onReach={onReach}
        />
      )}
      {(isAway || hasNewer) && rows.length > 0 && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            icon="arrow-down"
            tone="info"
            label={t('conversation.jumpToLatest')}
            badge={conversation?.unread}
            onPress={() => (excerpt ? leave() : scroller.current?.jumpToLatest())}
          />
        </View>
      )}
      <MessageAnnouncer message={lastReceived} author={authorOf(lastReceived)} contentOf={contentOf} />
      {chosen && (
        <MessageDialog
          message={chosen}
          contentOf={contentOf}
          actions={actionsFor?.(chosen) ?? []}
          onClose={() => setChosen(undefined)}
        />
      )}
    </View>
  )
}

/** The messages of any conversation. It fills its parent, and marks as read what the reader reaches. */
export function MessageList(props: MessageListProps) {
  const { conversationId: id, foundSeq, foundVisit } = props
  const conversations = useConversations()
  useEffect(() => conversations.open(id), [conversations, id])
  return <OpenList key={`${id}:${foundSeq}:${foundVisit}`} {...props} />
}
