import { useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useNotebookState } from '@/features/notebook/hooks'
import { usePagedRead } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { callName } from './describe'

/** The entry that the address names. */
export function useAddressedEntry() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>()
  return { entryId, entry: useNotebookState(({ journal }) => journal.find(({ id }) => id === entryId)) }
}

export const useAnsweredCalls = () => usePagedRead('listMyCalls', { answered: true })

/** Reads back through the learner's calls until it meets this one. */
export function useCallName(callId: string): string {
  const { items, hasNextPage, isFetching, error, fetchNextPage } = useAnsweredCalls()
  const call = items.find(({ id }) => id === callId)
  const shouldReadOn = !call && hasNextPage && !isFetching && !error
  useEffect(() => {
    if (shouldReadOn) void fetchNextPage()
  }, [shouldReadOn, items.length, fetchNextPage])
  return call ? callName(call) : i18n.t('journal.call.unnamed')
}
