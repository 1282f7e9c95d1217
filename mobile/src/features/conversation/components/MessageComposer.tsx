import type { ConversationRef, OutgoingMessage } from '@tandem/client/conversations/state'
import { useTranslation } from 'react-i18next'
import { useConversations } from '../hooks/useConversations'
import { Composer, type ComposerProps } from './Composer'

interface MessageComposerProps extends Partial<
  Pick<ComposerProps, 'ref' | 'label' | 'placeholder' | 'autoFocus' | 'leading'>
> {
  to: ConversationRef
  /** Sent along with the text. */
  messageExtras?: Omit<OutgoingMessage, 'body'>
  /** Return false to keep the text unsent, or throw a Refusal to also show why. */
  beforeSend?: (text: string) => boolean | Promise<boolean>
  /** The message is in the outbox. */
  onSent?: () => void
}

/** The Composer that writes to a conversation: its draft, its typing sign and its outbox. */
export function MessageComposer({ to, messageExtras, beforeSend, onSent, label, ...composer }: MessageComposerProps) {
  const { t } = useTranslation()
  const conversations = useConversations()

  async function send(body: string) {
    if (beforeSend && !(await beforeSend(body))) return false
    await conversations.send(to, { body, ...messageExtras }, conversations.drafts.begunAfter(to.id))
    onSent?.()
    return true
  }

  return (
    <Composer
      {...composer}
      label={label ?? t('conversation.message')}
      draftKey={to.id}
      onSubmit={send}
      onType={() => conversations.announceTyping(to.id)}
    />
  )
}
