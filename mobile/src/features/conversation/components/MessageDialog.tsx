import type { UnsentMessage } from '@tandem/client/conversations/state'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { Text, UserText } from '@/components/Text'
import { formatDateTime, inWords } from '@/i18n/format'
import { copyText } from '@/services/clipboard'
import { confirmDiscard } from '@/stores/confirm'
import { showError, showToast } from '@/stores/toast'
import { summaryOf } from '../describe'
import type { ContentOf, MessageAction } from '../extensions'
import { useConversations } from '../hooks/useConversations'
import { isStored, type ShownMessage } from '../rows'

interface MessageDialogProps {
  message: ShownMessage
  contentOf: ContentOf
  /** Listed before Copy, or after it if destructive. */
  actions: MessageAction[]
  onClose: () => void
}

export function MessageDialog({ message, contentOf, actions, onClose }: MessageDialogProps) {
  const { t } = useTranslation()
  const conversations = useConversations()
  const [form, setForm] = useState<Extract<MessageAction, { Form: unknown }>>()
  const [dirty, setDirty] = useState(false)
  const failure = isStored(message) ? undefined : message.failure

  /** What was typed in the composer goes back there. */
  async function cancel({ to, clientId, body, correction, media, meeting }: UnsentMessage) {
    const { drafts } = conversations
    if (!(await conversations.cancel(clientId))) showToast(t('messages.cancel.tooLate'))
    if (!correction && !media && !meeting) drafts.set(to.id, [body, drafts.get(to.id)].filter(Boolean).join('\n\n'))
  }

  const copy = () => copyText(contentOf(message)?.copiedText ?? message.body)
  const all: MessageAction[] = [
    ...actions.filter(({ destructive }) => !destructive),
    ...(message.body ? [{ label: t('conversation.copy'), icon: 'copy', run: copy } as const] : []),
    ...actions.filter(({ destructive }) => destructive),
  ]
  if (failure) {
    const run = () => conversations.discard(message.clientId)
    all.push({ label: t('conversation.discard'), icon: 'trash', destructive: true, run })
  } else if (!isStored(message)) {
    all.push({ label: t('messages.cancel.action'), icon: 'ban', destructive: true, run: () => cancel(message) })
  }

  const openAction = all.find((action) => 'Form' in action && action.Form === form?.Form) ?? form

  function choose(action: MessageAction) {
    if ('Form' in action) return setForm(action)
    Promise.resolve(action.run()).catch(showError)
    onClose()
  }

  async function close() {
    if (!dirty || (await confirmDiscard())) onClose()
  }

  return (
    <Dialog visible title={openAction?.label ?? t('conversation.message')} onClose={close}>
      {form ? (
        <form.Form message={message} onDirtyChange={setDirty} onDone={onClose} />
      ) : (
        <>
          <View className="gap-1 rounded-2xl bg-sunken px-4 py-3">
            <UserText numberOfLines={4}>{summaryOf(message)}</UserText>
            <Text variant="caption" tone="muted">
              {formatDateTime(isStored(message) ? message.sentAt : message.writtenAt)}
            </Text>
          </View>
          <Banner tone="danger" title={t('conversation.delivery.failed')} message={inWords(failure)} />
          <View className="-mx-4">
            {all.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                tone={action.destructive ? 'danger' : 'info'}
                trailing={'run' in action && <View />}
                onPress={() => choose(action)}
              />
            ))}
          </View>
        </>
      )}
    </Dialog>
  )
}
