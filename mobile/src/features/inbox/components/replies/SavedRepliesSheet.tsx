import { fillPlaceholders, findGaps, type PlaceholderValues } from '@tandem/domain/support/placeholders'
import type { SavedReply } from '@tandem/domain/support/thread'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useSearch } from '@/hooks/useSearch'
import { formatList } from '@/i18n/format'
import { SavedReplyEditor } from './SavedReplyEditor'

interface SavedRepliesSheetProps {
  /** Set in a thread, where a reply is filled in and picked. Elsewhere replies are only kept. */
  use?: { values: PlaceholderValues; onPick: (text: string) => void }
  onClose: () => void
}

function ReplyRow({
  reply,
  use,
  onEdit,
}: {
  reply: SavedReply
  use: SavedRepliesSheetProps['use']
  onEdit: () => void
}) {
  const { t } = useTranslation()
  const text = fillPlaceholders(reply.body, use?.values ?? {})
  const gaps = use ? findGaps(text).map((gap) => t(`inbox.placeholders.${gap}`)) : []
  return (
    <View className="flex-row items-center pl-1 pr-2">
      <View className="flex-1">
        <ListRow title={reply.title} subtitle={text.replace(/\s+/g, ' ')} onPress={use && (() => use.onPick(text))}>
          {gaps.length > 0 && (
            <Text variant="label" tone="warning" className="text-left">
              {t('inbox.replies.gaps', { names: formatList(gaps) })}
            </Text>
          )}
        </ListRow>
      </View>
      <IconButton variant="ghost" icon="pen" label={t('inbox.replies.edit', { title: reply.title })} onPress={onEdit} />
    </View>
  )
}

export function SavedRepliesSheet({ use, onClose }: SavedRepliesSheetProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const { search, isSettled, field } = useSearch()
  const replies = usePagedRead('listSavedReplies', { search }, { keepPrevious: true })
  const [editing, setEditing] = useState<SavedReply | 'new'>()

  function pickFirst() {
    const [first] = replies.items
    const isCurrent = isSettled && !replies.isPlaceholderData
    if (first && isCurrent) use?.onPick(fillPlaceholders(first.body, use.values))
  }

  if (editing)
    return <SavedReplyEditor reply={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />

  return (
    <Sheet
      visible
      scroll={false}
      title={t('inbox.replies.title')}
      onClose={onClose}
      footer={<Button variant="outline" icon="plus" label={t('inbox.replies.add')} onPress={() => setEditing('new')} />}
    >
      <View className="px-5 pb-2 pt-1">
        <SearchField
          label={t('inbox.replies.search')}
          autoFocus={wide}
          blurOnSubmit={false}
          {...field}
          onSubmitEditing={pickFirst}
        />
      </View>
      <PagedList
        query={replies}
        renderItem={(reply) => <ReplyRow reply={reply} use={use} onEdit={() => setEditing(reply)} />}
        empty={
          <EmptyState
            icon="bookmark"
            title={t(search ? 'inbox.replies.noMatch' : 'inbox.replies.empty')}
            message={t('inbox.replies.emptyHint')}
          />
        }
      />
    </Sheet>
  )
}
