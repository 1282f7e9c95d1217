import type { Learner } from '@tandem/domain/learners/contract'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { api } from '@/services/server'
import { showError } from '@/stores/toast'
import type { Filter } from './useLearnerQuery'

const LONGEST_PAGE = 200

type Ticked = ReadonlyMap<string, Learner>
const NOBODY: Ticked = new Map()

async function fetchEveryone(filter: Filter): Promise<Ticked> {
  const everyone = new Map<string, Learner>()
  let cursor: string | undefined
  do {
    const page = await api.listLearners({ ...filter, cursor, limit: LONGEST_PAGE })
    for (const learner of page.items) everyone.set(learner.id, learner)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return everyone
}

/** The ticked learners. A new filter drops them, so that nobody is acted on who is out of the list. */
export function useSelection(filter: Filter, listed: readonly Learner[]) {
  const scope = JSON.stringify(filter)
  const [state, setState] = useState({ scope, ticked: NOBODY })
  if (state.scope !== scope) setState({ scope, ticked: NOBODY })
  const { ticked } = state
  const tick = (ticked: Ticked) => setState({ scope, ticked })
  const gather = useMutation({ mutationFn: fetchEveryone, onError: showError })

  // The list reloads live, so its copy of a learner is the newer one.
  const fresh = new Map(listed.map((learner) => [learner.id, learner]))

  return {
    learners: [...ticked.values()].map((learner) => fresh.get(learner.id) ?? learner),
    has: (id: string) => ticked.has(id),
    toggle(learner: Learner) {
      const next = new Map(ticked)
      if (!next.delete(learner.id)) next.set(learner.id, learner)
      tick(next)
    },
    /** Everyone who fits the filter, also on pages not yet loaded. */
    selectAll: () =>
      gather.mutate(filter, {
        onSuccess: (everyone) => setState((now) => (now.scope === scope ? { scope, ticked: everyone } : now)),
      }),
    isGathering: gather.isPending,
    clear: () => tick(NOBODY),
  }
}
export type Selection = ReturnType<typeof useSelection>
