import { Refusal } from '@tandem/domain/common/refusal'
import { gapMessage } from '@tandem/domain/support/placeholders'
import type { Thread } from '@tandem/domain/support/thread'
import type { Locale } from '@tandem/i18n/locales'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { MessageCard } from '@/features/cards/MessageCard'
import { useCardDraft } from '@/features/cards/useCardDraft'
import type { ComposerHandle } from '@/features/conversation/components/Composer'
import { MessageComposer } from '@/features/conversation/components/MessageComposer'
import { useDraft } from '@/features/conversation/hooks/useConversations'
import { useCrossedMessages } from '../../hooks/useCrossedMessages'
import { GapNotice } from '../drafts/GapNotice'

interface ReplyComposerProps {
  ref: Ref<ComposerHandle>
  thread: Thread
  /** The language of the reply, in which its gaps are filled. */
  locale: Locale
  onSent: () => void
}

/** Refuses a reply with an unfilled placeholder, and warns once if another message arrived while it was written. */
export function ReplyComposer({ ref, thread, locale, onSent }: ReplyComposerProps) {
  const { t } = useTranslation()
  const { learner } = thread
  const takeCrossed = useCrossedMessages(thread)
  const gap = gapMessage(useDraft(learner.id))
  const { card, choose, clear } = useCardDraft(learner.id)

  function mayBeSent() {
    if (gap) return false
    const crossed = takeCrossed()
    if (!crossed) return true
    const reason = crossed.senderId === learner.id ? 'learnerWrote' : 'colleagueWrote'
    throw Refusal.inWords('conflict', t(`inbox.compose.${reason}`, { name: crossed.senderName ?? learner.displayName }))
  }

  return (
    <>
      <GapNotice learnerId={learner.id} locale={locale} />
      {card && (
        <View className="flex-row items-center gap-1">
          <View className="shrink">
            <MessageCard card={card} />
          </View>
          <IconButton variant="ghost" icon="xmark" label={t('cards.remove')} onPress={() => choose(undefined)} />
        </View>
      )}
      <MessageComposer
        ref={ref}
        to={{ kind: 'support', id: learner.id }}
        label={t('inbox.compose.replyTo', { name: learner.displayName })}
        placeholder={t('inbox.compose.replyPlaceholder')}
        messageExtras={{ attachment: card }}
        beforeSend={mayBeSent}
        onSent={() => {
          clear()
          onSent()
        }}
      />
    </>
  )
}
