import type { Note } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { Text, UserText } from '@/components/Text'
import { useWrite } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { formatTime } from '@/i18n/format'
import { confirm } from '@/stores/confirm'

/** A private note, styled so that it cannot be mistaken for a message. */
export function NoteCard({ learnerId, note }: { learnerId: string; note: Note }) {
  const { t } = useTranslation()
  const isOwn = useAccount().id === note.author.id
  const remove = useWrite('deleteSupportNote')
  const heading = t('inbox.notes.heading', { name: note.author.displayName })

  async function askToDelete() {
    const question = { title: t('inbox.notes.deleteTitle'), confirmLabel: t('common.delete'), destructive: true }
    if (await confirm(question)) remove.mutate({ learnerId, noteId: note.id })
  }

  return (
    <View
      role="note"
      aria-label={heading}
      className="flex-row items-start rounded-lg border border-dashed border-warning bg-warning-soft"
    >
      <View className="flex-1 gap-1 px-3 py-2">
        <View className="flex-row items-center gap-2">
          <Icon name="lock" size={11} tone="warning" />
          <Text variant="label" tone="warning" className="shrink">
            {heading}
          </Text>
          <Text variant="caption" tone="muted">
            {formatTime(note.createdAt)}
          </Text>
        </View>
        <UserText selectable>{note.body}</UserText>
      </View>
      {isOwn && (
        <IconButton
          variant="ghost"
          tone="warning"
          icon="trash-can"
          label={t('inbox.notes.delete')}
          onPress={askToDelete}
        />
      )}
    </View>
  )
}
