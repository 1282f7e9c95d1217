import { readAllPages } from '@tandem/domain/common/paging'
import type { Learner } from '@tandem/domain/learners/contract'
import { useMutation } from '@tanstack/react-query'
import { useSelection } from '@/hooks/useSelection'
import { api } from '@/services/server'
import { showError } from '@/stores/toast'
import type { Filter } from './useLearnersParams'

const fetchEveryone = (filter: Filter) => readAllPages((page) => api.listLearners({ ...filter, ...page }))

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
