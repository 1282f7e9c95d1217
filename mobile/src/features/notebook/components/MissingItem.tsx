import type { Href } from 'expo-router'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { useNotebookQuery, useNotebook, useNotebookState } from '../hooks'
import { RefusedChanges } from './RefusedChanges'

/** The screen of a list or an entry that is still loading, or has been deleted. */
export function MissingItem({ id, title, back }: { id?: string; title: string; back: Href }) {
  const { t } = useTranslation()
  const refused = useNotebookState((state) => state.refused)
  const { loadEntries } = useNotebook()
  const notLoadedId = useNotebookState(({ notLoaded }) => notLoaded.find((each) => each === id))
  useEffect(() => {
    if (notLoadedId) loadEntries([notLoadedId])
  }, [notLoadedId, loadEntries])
  return (
    <Screen title={title} back={back}>
      {refused.length > 0 && <RefusedChanges refused={refused} />}
      <QueryState query={useNotebookQuery([], { hasMore: notLoadedId !== undefined })}>
        {() => <EmptyState icon="trash" tone="neutral" title={t('common.notFound')} message={t('notebook.missing')} />}
      </QueryState>
    </Screen>
  )
}
