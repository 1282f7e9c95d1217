import type { MyTandem } from '@tandem/domain/tandems/contract'
import { isToday } from 'date-fns/isToday'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Card } from '@/components/Card'
import { Badge, Tag } from '@/components/Tag'
import { Text, UserText, type InkTone } from '@/components/Text'
import { summaryOf } from '@/features/conversation/describe'
import { useConversation, useDraft, useTypists, useUnsent } from '@/features/conversation/hooks/useConversations'
import { formatDay, formatTime } from '@/i18n/format'

interface Preview {
  /** A separate Text, so that the message keeps its own writing direction. */
  prefix?: string
  tone?: InkTone
  text?: string
}

function usePreview({ id, status }: MyTandem): Preview {
  const { t } = useTranslation()
  const conversation = useConversation(id)
  const isTyping = useTypists(id).length > 0
  const draft = useDraft(id).trim()
  const outbox = useUnsent(id)
  const [failed, unsent] = [outbox.find(({ failure }) => failure), outbox.at(-1)]
  const last = conversation?.lastMessage

  if (failed) return { prefix: t('chat.preview.failed'), tone: 'danger', text: summaryOf(failed) }
  if (isTyping) return { prefix: t('chat.preview.typing'), tone: 'info' }
  if (!conversation?.unread) {
    if (draft && status === 'active') return { prefix: t('chat.preview.draft'), tone: 'warning', text: draft }
    if (unsent) return { prefix: t('chat.preview.queued'), text: summaryOf(unsent) }
  }
  if (!last) return conversation && status === 'active' ? { prefix: t('chat.preview.none'), tone: 'primary' } : {}
  if (last.correction) return { prefix: t('chat.preview.correction'), tone: 'accent', text: last.body }
  return { prefix: last.side === conversation.side ? t('chat.preview.you') : undefined, text: summaryOf(last) }
}

export function ChatCard({ tandem }: { tandem: MyTandem }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { id, partner, status, learning, teaching } = tandem
  const { unread = 0, lastMessage } = useConversation(id) ?? {}
  const { prefix, tone = 'muted', text } = usePreview(tandem)
  const at = lastMessage?.sentAt ?? tandem.startedAt

  return (
    <Card className="flex-row items-center" onPress={() => router.navigate(`/chat/${id}`)}>
      <Avatar name={partner.displayName} size={52} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1 text-left">
            {partner.displayName}
          </Text>
          <Text variant="caption" tone={unread > 0 ? 'info' : 'muted'}>
            {isToday(at) ? formatTime(at) : formatDay(at)}
          </Text>
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1} className="text-left">
          {t('chat.languages', { languages: [learning, teaching] })}
        </Text>
        <View className="min-h-5 flex-row items-center gap-1">
          {!!prefix && (
            <Text variant="label" tone={tone}>
              {prefix}
            </Text>
          )}
          <UserText
            variant={unread > 0 ? 'label' : 'small'}
            tone={unread > 0 ? 'ink' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {text?.replace(/\s+/g, ' ')}
          </UserText>
          {unread > 0 && (
            <View accessible role="img" aria-label={t('chat.unread', { count: unread })}>
              <Badge count={unread} />
            </View>
          )}
          {status === 'ended' && <Tag label={t('chat.ended.tag')} />}
        </View>
      </View>
    </Card>
  )
}
