import { useLocalSearchParams } from 'expo-router'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { EmptyState } from '@/components/EmptyState'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { CallButton } from '@/features/calls/components/CallButton'
import type { ComposerHandle } from '@/features/conversation/components/Composer'
import { MessageComposer } from '@/features/conversation/components/MessageComposer'
import { MessageList } from '@/features/conversation/components/MessageList'
import type { MessageAction } from '@/features/conversation/extensions'
import { useConversationsState } from '@/features/conversation/hooks/useConversations'
import { isStored, type ShownMessage } from '@/features/conversation/rows'
import { MarkMissedCallsRead } from '@/features/notifications/components/MarkMissedCallsRead'
import { useMediaComposer } from '@/features/media/useMediaComposer'
import { ReportButton } from '@/features/reports/components/ReportButton'
import { useReportActions } from '@/features/reports/hooks'
import { LongPressToSave } from '@/features/vocabulary/components/LongPressToSave'
import { SaveFromMessage } from '@/features/vocabulary/components/SaveFromMessage'
import { useWide } from '@/hooks/useLook'
import { useTandem } from '@/hooks/useTandem'
import { ChatMenu } from './components/ChatMenu'
import { ConversationStarters } from './components/ConversationStarters'
import { CorrectionForm } from './components/CorrectionForm'
import { EndedNotice } from './components/EndedNotice'
import { PartnerHeading } from './components/PartnerHeading'
import { chatContentOf } from './messageContent'

export function ChatScreen() {
  const { tandemId } = useLocalSearchParams<{ tandemId: string }>()
  const { t } = useTranslation()
  const wide = useWide()
  const query = useTandem(tandemId)
  const isReadOnly = useConversationsState(({ conversations }) => conversations[tandemId]?.readOnly)
  const composer = useRef<ComposerHandle>(null)
  const tandem = query.data
  const reportActionsFor = useReportActions(tandemId)
  const media = useMediaComposer(tandemId)

  if (!tandem) {
    return (
      <Screen title={t('chat.title')} back="/chat">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    )
  }

  const { partner } = tandem
  const hasEnded = tandem.status === 'ended' || isReadOnly
  const textActionsFor = (message: ShownMessage): MessageAction[] => [
    ...(!hasEnded && isStored(message) && message.senderId === partner.id && !message.correction
      ? [{ label: t('corrections.action'), icon: 'pen', Form: CorrectionForm } as const]
      : []),
    { label: t('vocabulary.fromChat.action'), icon: 'spell-check', Form: SaveFromMessage },
  ]

  return (
    <Screen
      back="/chat"
      title={partner.displayName}
      heading={<PartnerHeading tandem={tandem} />}
      actions={
        <>
          {!hasEnded && <CallButton iconOnly tandem={tandem} />}
          <ReportButton iconOnly tandem={tandem} />
        </>
      }
      scroll={false}
      footer={
        hasEnded ? (
          <EndedNotice tandemId={tandemId} />
        ) : (
          (media.recorder ?? (
            <MessageComposer
              ref={composer}
              to={{ kind: 'tandem', id: tandemId }}
              autoFocus={wide}
              leading={<ChatMenu items={[...media.menuItems]} />}
            />
          ))
        )
      }
    >
      <MarkMissedCallsRead tandemId={tandemId} />
      <LongPressToSave language={tandem.learning}>
        <MessageList
          conversationId={tandemId}
          otherName={partner.displayName}
          contentOf={chatContentOf}
          actionsFor={(message) => [
            ...(message.body ? textActionsFor(message) : []),
            ...(hasEnded ? [] : media.actionsFor(message)),
            ...reportActionsFor(message),
          ]}
          header={
            !hasEnded && (
              <View className="px-4 pt-4">
                <Banner icon="lightbulb" message={t('chat.tip')} />
              </View>
            )
          }
          empty={
            hasEnded ? (
              <EmptyState icon="comments" tone="neutral" title={t('chat.ended.empty')} />
            ) : (
              <ConversationStarters tandem={tandem} onChoose={(text) => composer.current?.insert(text)} />
            )
          }
        />
      </LongPressToSave>
      {media.dialog}
    </Screen>
  )
}
