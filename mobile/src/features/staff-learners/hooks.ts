import { routes } from '@tandem/domain/api/routes'
import type { Learner } from '@tandem/domain/learners/contract'
import { useAction } from '@/hooks/useAction'
import { useRead } from '@/hooks/useApi'
import { i18n } from '@/i18n'
import { api } from '@/services/server'
import { showToast } from '@/stores/toast'
import { actions, batchesOf, type ActionName } from './actions'
import { confirmAction } from './confirmAction'
import { nameOrCount } from './describe'

export const usePendingCount = () => useRead('getLearnerCounts').data?.pending ?? 0

interface Order {
  action: ActionName
  learners: readonly Learner[]
  reason?: string
}

/** Gives the number of learners changed. After a failure midway it is safe to repeat. */
async function carryOut({ action, learners, reason }: Order): Promise<number> {
  const { request } = actions[action]
  let changed = 0
  for (const learnerIds of batchesOf(learners)) {
    if ('decision' in request) changed += (await api.decideOnLearners({ learnerIds, reason, ...request })).changed
    else changed += await api.setLearnersLooking({ learnerIds, ...request }).then(() => learnerIds.length)
  }
  return changed
}

function report(changed: number, { action, learners }: Order): void {
  if (changed === 0) return showToast(i18n.t('learners.nothingChanged'))
  const who = changed === learners.length ? nameOrCount(learners) : { count: changed, name: i18n.t('learners.unnamed') }
  showToast(i18n.t(`learners.actions.${action}.done`, who))
}

interface Callbacks {
  onDone?: () => void
  /** Replaces the toast that shows the server's message. */
  onError?: (error: Error) => unknown
}

/** Acts on any number of learners, and says how it went. */
export function useLearnerAction({ onDone, onError }: Callbacks = {}) {
  const mutation = useAction(carryOut, routes.decideOnLearners.topics, {
    onSuccess(changed, order) {
      report(changed, order)
      onDone?.()
    },
    onError,
  })

  /** Acts once any question that the action calls for has been answered. */
  async function offer(action: ActionName, among: readonly Learner[]) {
    const learners = await confirmAction(action, among)
    if (learners) mutation.mutate({ action, learners })
  }

  return { ...mutation, offer }
}
