import type { Notebook, NotebookState } from '@tandem/client/notebook/notebook'
import type { QueuedChange } from '@tandem/client/notebook/queue'
import { createContext } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useSignedInContext } from '@/hooks/useSession'
import { confirm } from '@/stores/confirm'
import { useOnline } from '@/stores/connection'
import { showError } from '@/stores/toast'

export const NotebookContext = createContext<Notebook | null>(null)

/** The session's vocabulary and journal: `create`, `edit` and `remove`. */
export const useNotebook = () => useSignedInContext(NotebookContext)

export function useNotebookState<Part>(select: (state: NotebookState) => Part): Part {
  return useStore(useNotebook().store, useShallow(select))
}

/** Why the notebook is not up to date, unless it is just that the device is offline. */
export function useSyncFailure(): Error | null {
  const online = useOnline()
  return useNotebookState(({ error }) => (online ? error : null))
}

/** Some of the notebook's items, in the shape that `PagedList` and `QueryState` take. */
export function useNotebookQuery<Item>(items: Item[], { hasMore = false } = {}) {
  const { sync, loadEntries } = useNotebook()
  const { isKnown, isLoading, error } = useNotebookState(({ isKnown, isLoading, error }) => ({
    isKnown,
    isLoading,
    error,
  }))
  const isComplete = useSyncFailure() === null && isKnown && !hasMore && !isLoading
  const canShow = isComplete || items.length > 0
  return {
    items,
    data: canShow ? items : undefined,
    error: canShow ? null : error,
    refetch: sync,
    fetchNextPage: () => loadEntries(),
    hasNextPage: hasMore,
    isFetching: isLoading,
    isFetchingNextPage: isLoading,
  }
}

/** True if the item has a change that cannot sync now, because the device is offline or the sync failed. */
export function useIsUnsynced(id: string): boolean {
  const online = useOnline()
  return useNotebookState(({ unsynced, error }) => unsynced.has(id) && (!online || error !== null))
}

export type Section = 'vocabulary' | 'journal'

function belongsIn(section: Section, { change, item }: QueuedChange): boolean {
  const kind = (change.action === 'create' ? change.item : change.action === 'edit' ? change : item)?.kind
  return !kind || (kind === 'journal') === (section === 'journal')
}

export const useRefusedIn = (section: Section) =>
  useNotebookState(({ refused }) => refused.filter((queued) => belongsIn(section, queued)))

/** Deletes an item after a confirmation, and resolves to whether it was deleted. */
export function useConfirmedDelete(): (id: string, title: string) => Promise<boolean> {
  const { t } = useTranslation()
  const notebook = useNotebook()
  return async (id, title) => {
    const question = { title, message: t('notebook.deleteHint'), confirmLabel: t('common.delete'), destructive: true }
    if (!(await confirm(question))) return false
    try {
      await notebook.remove(id)
      return true
    } catch (error) {
      showError(error)
      return false
    }
  }
}
