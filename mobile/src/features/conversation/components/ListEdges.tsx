import type { Timeline } from '@tandem/client/conversations/state'
import type { Message } from '@tandem/domain/conversations/message'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Button } from '@/components/Button'
import { InViewContext, Text } from '@/components/Text'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { formatList } from '@/i18n/format'
import { useOnline } from '@/stores/connection'
import { summaryOf } from '../describe'
import type { ContentOf } from '../extensions'
import { useTypists } from '../hooks/useConversations'

const edgeTexts = {
  older: { offline: 'conversation.olderOffline', load: 'conversation.loadOlder' },
  newer: { offline: 'messages.newer.offline', load: 'messages.newer.load' },
} as const

interface MoreMessagesProps {
  edge: keyof typeof edgeTexts
  state: Timeline['older']
  onRetry: () => void
}

/** Where the loaded messages stop. Its height never changes, so it moves nothing. */
export function MoreMessages({ edge, state, onRetry }: MoreMessagesProps) {
  const { t } = useTranslation()
  const online = useOnline()
  return (
    <View className="h-16 items-center justify-center px-4">
      {!online ? (
        <Text variant="small" tone="muted" className="text-center">
          {t(edgeTexts[edge].offline)}
        </Text>
      ) : state === 'failed' ? (
        <Button small variant="outline" label={t(edgeTexts[edge].load)} onPress={onRetry} />
      ) : (
        <ActivityIndicator size={20} animating={state === 'loading'} aria-label={t('common.loading')} />
      )}
    </View>
  )
}

/** Below the last message, in room that is always kept for it. */
export function TypingIndicator({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation()
  const names = useTypists(conversationId).map(({ displayName }) => displayName)
  return (
    <View className="min-h-7 justify-center px-5">
      {names.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {t('conversation.typing', { names: formatList(names), count: names.length })}
        </Text>
      )}
    </View>
  )
}

interface MessageAnnouncerProps {
  message: Message | undefined
  author: string
  contentOf: ContentOf
}

/** Reads an arriving message to a screen reader. A live list would also read out all the history that it loads. */
export function MessageAnnouncer({ message, author, contentOf }: MessageAnnouncerProps) {
  const { t } = useTranslation()
  const spoken =
    message &&
    (contentOf(message)?.announcement?.(author) ?? t('conversation.arrived', { author, text: summaryOf(message) }))
  useAnnouncement(use(InViewContext) ? spoken : undefined, message?.id)
  return null
}
