import { useLocalSearchParams } from 'expo-router'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { IconButton } from '@/components/Button'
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
import { ChatDialogs, dialogMenuItems } from './components/ChatDialogs'
import { ChatMenu } from './components/ChatMenu'
import { ConversationStarters } from './components/ConversationStarters'
import { CorrectionForm } from './components/CorrectionForm'
import { EndedNotice } from './components/EndedNotice'
import { PartnerHeading } from './components/PartnerHeading'
import { QuoteDraft } from './components/Quote'
import { chatContentOf } from './messageContent'
import { OpenChatContext, useChatState } from './openChat'
import { useCallsAndMeetings } from './useCallsAndMeetings'
import { useReplyDraft } from './useReplyDraft'

export function ChatScreen() {
  const { tandemId } = useLocalSearchParams<{ tandemId: string }>()
  const { t } = useTranslation()
  const wide = useWide()
  const query = useTandem(tandemId)
  const isReadOnly = useConversationsState(({ conversations }) => conversations[tandemId]?.readOnly)
  const composer = useRef<ComposerHandle>(null)
  const tandem = query.data
  const reportActionsFor = useReportActions(tandemId)
  const hasEnded = tandem?.status === 'ended' || isReadOnly
  const reply = useReplyDraft(tandemId)
  const media = useMediaComposer(tandemId, reply)
  const { chat, found, dialog, openDialog, closeDialog } = useChatState(tandem)
  const extras = useCallsAndMeetings(tandemId, { canAnswer: !hasEnded, wantsAll: found.seq !== undefined })

  if (!tandem) {
    return (
      <Screen title={t('chat.title')} back="/chat">
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    )
  }

  const { partner } = tandem

  function replyActionsFor(message: ShownMessage): MessageAction[] {
    if (hasEnded || !isStored(message)) return []
    const run = () => {
      reply.quote(message)
      // After the closing dialog has given the focus back.
      setTimeout(() => composer.current?.focus())
    }
    return [{ label: t('messages.reply.action'), icon: 'reply', run }]
  }
  const textActionsFor = (message: ShownMessage): MessageAction[] => [
    ...(!hasEnded && isStored(message) && message.senderId === partner.id && !message.correction
      ? [{ label: t('corrections.action'), icon: 'pen', Form: CorrectionForm } as const]
      : []),
    { label: t('vocabulary.fromChat.action'), icon: 'spell-check', Form: SaveFromMessage },
  ]

  return (
    <OpenChatContext value={chat}>
      <Screen
        back="/chat"
        title={partner.displayName}
        heading={<PartnerHeading tandem={tandem} />}
        actions={
          <>
            {hasEnded ? (
              <IconButton
                icon="magnifying-glass"
                label={t('messages.search.title')}
                onPress={() => openDialog({ name: 'search' })}
              />
            ) : (
              <CallButton iconOnly tandem={tandem} />
            )}
            <ReportButton iconOnly tandem={tandem} />
          </>
        }
        scroll={false}
        footer={
          hasEnded ? (
            <EndedNotice tandemId={tandemId} />
          ) : (
            <>
              {reply.replyTo && <QuoteDraft quote={reply.replyTo} onRemove={reply.clear} />}
              {media.recorder ?? (
                <MessageComposer
                  ref={composer}
                  to={{ kind: 'tandem', id: tandemId }}
                  autoFocus={wide}
                  leading={<ChatMenu items={[...media.menuItems, ...dialogMenuItems(openDialog)]} />}
                  messageExtras={{ replyTo: reply.replyTo }}
                  onSent={reply.clear}
                />
              )}
            </>
          )
        }
      >
        <MarkMissedCallsRead tandemId={tandemId} />
        <LongPressToSave language={tandem.learning}>
          <MessageList
            conversationId={tandemId}
            otherName={partner.displayName}
            contentOf={chatContentOf}
            extras={extras}
            foundSeq={found.seq}
            foundVisit={found.visit}
            actionsFor={(message) => [
              ...replyActionsFor(message),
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
        <ChatDialogs dialog={dialog} onClose={closeDialog} />
      </Screen>
    </OpenChatContext>
  )
}
