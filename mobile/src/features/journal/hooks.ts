import { useLocalSearchParams } from 'expo-router'
import { useNotebookState } from '@/features/notebook/hooks'
import { usePagedRead, useAutoLoadPages } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { callName } from './describe'

/** The entry that the URL names. */
export function useEntryFromUrl() {
  const { entryId } = useLocalSearchParams<{ entryId?: string }>()
  return { entryId, entry: useNotebookState(({ journal }) => journal.find(({ id }) => id === entryId)) }
}

export const useAnsweredCalls = () => usePagedRead('listMyCalls', { answered: true })

/** Reads back through the learner's calls until it meets this one. */
export function useCallName(callId: string): string {
  const calls = useAnsweredCalls()
  const call = calls.items.find(({ id }) => id === callId)
  useAutoLoadPages(calls, !call)
  return call ? callName(call) : i18n.t('journal.call.unnamed')
}
