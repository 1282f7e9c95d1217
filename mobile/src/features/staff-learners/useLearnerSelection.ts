import type { Learner } from '@tandem/domain/learners/contract'
import { useMutation } from '@tanstack/react-query'
import { useSelection } from '@/hooks/useSelection'
import { api } from '@/services/server'
import { showError } from '@/stores/toast'
import type { Filter } from './useLearnersParams'

const LONGEST_PAGE = 200

async function fetchEveryone(filter: Filter): Promise<Learner[]> {
  const everyone: Learner[] = []
  let cursor: string | undefined
  do {
    const page = await api.listLearners({ ...filter, cursor, limit: LONGEST_PAGE })
    everyone.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return everyone
}

export function useLearnerSelection(filter: Filter, listed: readonly Learner[]) {
  const selection = useSelection(listed, JSON.stringify(filter))
  const gather = useMutation({ mutationFn: fetchEveryone, onError: showError })
  return {
    ...selection,
    /** Everyone who fits the filter, also on pages not yet loaded. */
    selectAll: () => gather.mutate(filter, { onSuccess: selection.select }),
    isGathering: gather.isPending,
  }
}
export type LearnerSelection = ReturnType<typeof useLearnerSelection>
