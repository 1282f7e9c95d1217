import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { RefusedChanges } from '@/features/notebook/components/RefusedChanges'
import { useAsQuery, useNotebookState, useRefusedIn } from '@/features/notebook/hooks'
import { EntryCard } from './components/EntryCard'

export function JournalScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const query = useAsQuery(useNotebookState(({ journal }) => journal))
  const refused = useRefusedIn('journal')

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
        header={refused.length > 0 ? <RefusedChanges refused={refused} /> : undefined}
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
