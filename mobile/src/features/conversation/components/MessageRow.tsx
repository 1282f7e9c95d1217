import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Tappable } from '@/components/Tappable'
import { Text } from '@/components/Text'
import { usePalette } from '@/hooks/useLook'
import { formatDay, inWords } from '@/i18n/format'
import { summaryOf } from '../describe'
import type { ContentOf } from '../extensions'
import { isStored, type Row, type ShownMessage } from '../rows'
import { Bubble } from './Bubble'

interface MessageRowProps extends Omit<Row, 'key'> {
  /** Who wrote it, for screen readers. */
  author: string
  contentOf: ContentOf
  onOpenActions: (message: ShownMessage) => void
}

function DayDivider({ at }: { at: string }) {
  return (
    <View className="mb-1 mt-4 self-center rounded-full bg-sunken px-3 py-1">
      <Text variant="caption" tone="muted">
        {formatDay(at)}
      </Text>
    </View>
  )
}

function UnreadDivider() {
  const { t } = useTranslation()
  return (
    <View className="mt-3 flex-row items-center gap-3">
      <View className="h-0.5 flex-1 rounded-full bg-info" />
      <Text variant="label" tone="info">
        {t('conversation.newMessages')}
      </Text>
      <View className="h-0.5 flex-1 rounded-full bg-info" />
    </View>
  )
}

function BubbleWithActions({ author, onOpenActions, ...bubble }: MessageRowProps & { message: ShownMessage }) {
  const { message, delivery, startsGroup } = bubble
  const { t } = useTranslation()
  const palette = usePalette()
  const senderName = isStored(message) && startsGroup ? message.senderName : undefined
  const failure = isStored(message) ? undefined : message.failure

  return (
    <View role="article" aria-label={author} className={delivery ? 'items-end' : 'items-start'}>
      {!!senderName && (
        <Text variant="label" tone="muted" className="px-2 pb-0.5">
          {senderName}
        </Text>
      )}
      <View className={`w-full max-w-[620px] items-center ${delivery ? 'flex-row-reverse' : 'flex-row'}`}>
        <Bubble {...bubble} />
        <Tappable
          aria-label={t('conversation.actionsFor', { text: Array.from(summaryOf(message)).slice(0, 40).join('') })}
          className="h-11 w-11 items-center justify-center rounded-full web:hover:bg-sunken"
          onPress={() => onOpenActions(message)}
        >
          <Icon name="ellipsis-vertical" size={13} color={palette.outline} />
        </Tappable>
      </View>
      {!!failure && (
        <Text variant="small" tone="danger" className="px-2 pb-1 text-right">
          {inWords(failure)}
        </Text>
      )}
    </View>
  )
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  // Draws its date again when the language changes.
  useTranslation()
  const { at, message, content, startsDay, startsUnread, startsGroup } = props
  return (
    <View className="px-3">
      {startsDay && <DayDivider at={at} />}
      {startsUnread && <UnreadDivider />}
      <View className={startsGroup ? 'pt-2.5' : 'pt-0.5'}>
        {message ? <BubbleWithActions {...props} message={message} /> : content}
      </View>
    </View>
  )
})
