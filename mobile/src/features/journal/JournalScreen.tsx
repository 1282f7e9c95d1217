import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { useNotebookQuery, useNotebook, useNotebookState } from '@/features/notebook/hooks'
import { useSyncNotices } from '@/features/notebook/syncNotices'
import { EntryCard } from './components/EntryCard'

export function JournalScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const { loadEntries } = useNotebook()
  const { journal, hasMore } = useNotebookState(({ journal, notLoaded }) => ({
    journal,
    hasMore: notLoaded.length > 0,
  }))
  const query = useNotebookQuery(journal, { hasMore })
  const notices = useSyncNotices('journal', query.items)

  // A full device may not have saved even the latest entries.
  useEffect(() => {
    if (hasMore) loadEntries()
  }, [hasMore, loadEntries])

  return (
    <Screen
      title={t('journal.title')}
      subtitle={t('journal.private')}
      back="/learn"
      scroll={false}
      footer={<Button icon="plus" label={t('journal.new')} onPress={() => router.push('/journal/write')} />}
    >
      <PagedList
        query={query}
        header={notices}
        empty={
          <EmptyState
            icon="feather-pointed"
            tone="accent"
            title={t('journal.none.title')}
            message={t('journal.none.message')}
          />
        }
        renderItem={(entry) => <EntryCard entry={entry} />}
      />
    </Screen>
  )
}
