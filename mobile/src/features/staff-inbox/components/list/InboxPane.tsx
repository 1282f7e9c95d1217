import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type TextInput } from 'react-native'
import { IconButton } from '@/components/Button'
import { Header } from '@/components/Screen'
import { SearchField } from '@/components/TextField'
import { useWide } from '@/hooks/useLook'
import { useSearch } from '@/hooks/useSearch'
import type { InboxView } from '../../hooks/useInboxParams'
import { useShortcuts } from '../../hooks/useShortcuts'
import { hasKeyboard } from '../../keyboard'
import { SavedRepliesDialog } from '../replies/SavedRepliesDialog'
import { UniversityFactsDialog } from '../replies/UniversityFactsDialog'
import { ShortcutsDialog } from '../ShortcutsDialog'
import type { OpenThreadOptions } from '../thread/ThreadPane'
import { AttentionList } from './AttentionList'
import { FailedReplies } from './FailedReplies'
import { ThreadList } from './ThreadList'
import { ViewTiles } from './ViewTiles'

interface InboxPaneProps {
  view: InboxView
  openId: string | undefined
  onShow: (view: InboxView) => void
  onOpen: (learnerId: string, opening?: OpenThreadOptions) => void
}

export function InboxPane({ view, onShow, ...list }: InboxPaneProps) {
  const { t } = useTranslation()
  const wide = useWide()
  const searchField = useRef<TextInput>(null)
  const { search: settled, field, clear } = useSearch()
  const search = field.value ? settled : ''
  const [dialog, setDialog] = useState<'replies' | 'facts' | 'shortcuts'>()
  const closeDialog = () => setDialog(undefined)
  useShortcuts({ search: () => searchField.current?.focus(), help: () => setDialog('shortcuts') })

  function show(next: InboxView) {
    clear()
    onShow(next)
  }

  return (
    <>
      <Header
        title={t('inbox.title')}
        actions={
          <>
            <IconButton icon="bookmark" label={t('inbox.replies.manage')} onPress={() => setDialog('replies')} />
            <IconButton icon="building-columns" label={t('drafting.facts.title')} onPress={() => setDialog('facts')} />
            {hasKeyboard && wide && (
              <IconButton icon="keyboard" label={t('inbox.shortcuts.title')} onPress={() => setDialog('shortcuts')} />
            )}
          </>
        }
      />
      <View className="gap-2 border-b border-line p-2">
        <SearchField ref={searchField} label={t('inbox.search')} {...field} />
        <ViewTiles value={search ? undefined : view} onChange={show} />
      </View>
      <FailedReplies {...list} />
      {search ? (
        <ThreadList key="search" filter="all" search={search} {...list} />
      ) : view === 'attention' ? (
        <AttentionList {...list} />
      ) : (
        <ThreadList key={view} filter={view} {...list} />
      )}
      {dialog === 'replies' && <SavedRepliesDialog onClose={closeDialog} />}
      {dialog === 'facts' && <UniversityFactsDialog onClose={closeDialog} />}
      {dialog === 'shortcuts' && <ShortcutsDialog onClose={closeDialog} />}
    </>
  )
}
