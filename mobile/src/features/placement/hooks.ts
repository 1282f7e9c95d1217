import type { Attempt } from '@tandem/domain/placement/contract'
import { useQueryClient } from '@tanstack/react-query'
import { useWrite } from '@/hooks/useApi'
import { readKey, reloadTopics } from '@/services/queries'

/** Shows the attempt that a write returned, without waiting for the read to reload. */
function useShowAttempt(language: string) {
  const client = useQueryClient()
  const queryKey = readKey('getPlacement', { language })
  return async (attempt: Attempt) => {
    // A read under way could bring back the question before.
    await client.cancelQueries({ queryKey })
    client.setQueryData(queryKey, { attempt })
    if (attempt.result) reloadTopics(client, ['me'])
  }
}

export function useStartTest(language: string, onStarted: () => void) {
  const show = useShowAttempt(language)
  return useWrite('startPlacement', { onSuccess: (attempt) => show(attempt).then(onStarted) })
}

export const useAnswer = (language: string) => useWrite('answerPlacement', { onSuccess: useShowAttempt(language) })
