import type { ThreadDetail } from '@tandem/domain/support/contract'
import {
  fillPlaceholders,
  findGaps,
  unknownPlaceholderMessage,
  type PlaceholderValues,
} from '@tandem/domain/support/placeholders'
import type { SavedReply } from '@tandem/domain/support/thread'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton } from '@/components/Button'
import { ChoiceChips } from '@/components/Chips'
import { Dialog } from '@/components/Dialog'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { placeholderName } from '@/components/PlaceholderField'
import { Text } from '@/components/Text'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useWide } from '@/hooks/useLook'
import { useSearch } from '@/hooks/useSearch'
import { formatList, inWords, languageName } from '@/i18n/format'
import { SavedReplyEditor } from './SavedReplyEditor'

interface SavedRepliesDialogProps {
  /** Given inside a thread, where a reply can be picked. Without it, replies can only be edited. */
  inThread?: { detail: ThreadDetail; onPick: (text: string, locale: SavedReply['locale']) => void }
  onClose: () => void
}

interface ReplyRowProps {
  reply: SavedReply
  values: PlaceholderValues | undefined
  onPick: () => void
  onEdit: () => void
}

function ReplyRow({ reply, values, onPick, onEdit }: ReplyRowProps) {
  const { t } = useTranslation()
  const text = fillPlaceholders(reply.body, values ?? {})
  const gaps = values ? findGaps(text).map(placeholderName) : []
  const warning =
    inWords(unknownPlaceholderMessage(reply.body)) ||
    (gaps.length > 0 && t('inbox.replies.gaps', { names: formatList(gaps) }))
  return (
    <View className="flex-row items-center pl-1 pr-2">
      <View className="flex-1">
        <ListRow title={reply.title} subtitle={text.replace(/\s+/g, ' ')} onPress={values && onPick}>
          {!!warning && (
            <Text variant="label" tone="warning" className="text-left">
              {warning}
            </Text>
          )}
        </ListRow>
      </View>
      <IconButton variant="ghost" icon="pen" label={t('inbox.replies.edit', { title: reply.title })} onPress={onEdit} />
    </View>
  )
}

/** The language that fills the placeholders: at first, that of the most pressing advice. */
function usePlaceholderLanguage(detail: ThreadDetail | undefined) {
  const [wanted, onChange] = useState(detail?.drafts[0]?.language)
  const languages = detail?.placeholdersByLanguage ?? []
  const chosen = languages.find(({ language }) => language === wanted) ?? languages[0]
  const options = languages.map(({ language }) => ({ value: language, label: languageName(language) }))
  return { valuesIn: chosen?.valuesIn, choice: { options, value: chosen?.language, onChange } }
}

export function SavedRepliesDialog({ inThread, onClose }: SavedRepliesDialogProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const { search, isSettled, field } = useSearch()
  const replies = usePagedRead('listSavedReplies', { search }, { keepPrevious: true })
  const [editing, setEditing] = useState<SavedReply | 'new'>()
  const { valuesIn, choice } = usePlaceholderLanguage(inThread?.detail)

  function pick(reply: SavedReply) {
    if (unknownPlaceholderMessage(reply.body)) setEditing(reply)
    else inThread?.onPick(fillPlaceholders(reply.body, valuesIn?.[reply.locale] ?? {}), reply.locale)
  }

  function pickFirst() {
    const [first] = replies.items
    const isCurrent = isSettled && !replies.isPlaceholderData
    if (first && isCurrent) pick(first)
  }

  if (editing)
    return <SavedReplyEditor reply={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />

  return (
    <Dialog
      visible
      scroll={false}
      title={t('inbox.replies.title')}
      onClose={onClose}
      footer={<Button variant="outline" icon="plus" label={t('inbox.replies.add')} onPress={() => setEditing('new')} />}
    >
      <View className="gap-3 px-5 pb-2 pt-1">
        <SearchField
          label={t('inbox.replies.search')}
          autoFocus={wide}
          blurOnSubmit={false}
          {...field}
          onSubmitEditing={pickFirst}
        />
        {choice.options.length > 1 && <ChoiceChips label={t('inbox.replies.language')} {...choice} />}
      </View>
      <PagedList
        query={replies}
        renderItem={(reply) => (
          <ReplyRow
            reply={reply}
            values={valuesIn?.[reply.locale]}
            onPick={() => pick(reply)}
            onEdit={() => setEditing(reply)}
          />
        )}
        empty={
          <EmptyState
            icon="bookmark"
            title={t(search ? 'inbox.replies.noMatch' : 'inbox.replies.empty')}
            message={t('inbox.replies.emptyHint')}
          />
        }
      />
    </Dialog>
  )
}
