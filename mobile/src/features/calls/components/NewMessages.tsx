import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Text, UserText } from '@/components/Text'
import { summaryOf } from '@/features/conversation/describe'
import { useConversation } from '@/features/conversation/hooks/useConversations'
import { minimise, useCallState } from '../hooks'

/** What the partner has written in the chat that the call screen covers. It stays unread until the chat shows it. */
export function NewMessages({ tandemId }: { tandemId: string }) {
  const { t } = useTranslation()
  const router = useRouter()
  const connectedId = useCallState(({ call }) => (call?.status === 'connected' ? call.id : null))
  const { unread, side, lastMessage } = useConversation(tandemId) ?? {}

  function openChat() {
    minimise(connectedId)
    router.navigate(`/chat/${tandemId}`)
  }

  return (
    <View aria-live="polite" className="w-full max-w-[1100px] self-center px-4">
      {!!unread && (
        <View className="mb-3 min-h-14 flex-row items-center gap-3 rounded-2xl border-2 border-line bg-surface py-1.5 pl-4 pr-2">
          <Icon name="comment" tone="info" />
          <View className="flex-1">
            <Text variant="label" tone="info">
              {t('conversation.unreadMessages', { count: unread })}
            </Text>
            {lastMessage?.side !== side && (
              <UserText variant="small" numberOfLines={1}>
                {lastMessage && summaryOf(lastMessage)}
              </UserText>
            )}
          </View>
          {connectedId && <Button small variant="outline" label={t('calls.openChat')} onPress={openChat} />}
        </View>
      )}
    </View>
  )
}
