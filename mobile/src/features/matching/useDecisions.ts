import { routes } from '@tandem/domain/api/routes'
import type { ClearProposals } from '@tandem/domain/matching/contract'
import type { Decided, Proposal } from '@tandem/domain/matching/contract-shapes'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/hooks/useApi'
import { reloadTopics } from '@/services/queries'
import { api } from '@/services/server'
import { confirm } from '@/stores/confirm'
import { showError, showToast } from '@/stores/toast'

/** The server takes a few hundred at a time. */
async function confirmEveryClear(which: ClearProposals): Promise<Decided> {
  const { remaining, ...first } = await api.confirmClearProposals(which)
  if (remaining === 0) return first
  const rest = await confirmEveryClear(which)
  return { done: first.done + rest.done, refused: [...first.refused, ...rest.refused] }
}

const idsOf = (proposals: Proposal[]) => ({ proposalIds: proposals.map(({ id }) => id) })

/** Confirms and rejects proposals, and keeps the server's refusals until they have been read. */
export function useDecisions(onDecided: () => void) {
  const { t } = useTranslation()
  const client = useQueryClient()
  const [refused, setRefused] = useState<Decided['refused']>([])
  const report = (outcome: 'confirmed' | 'rejected') => (decided: Decided) => {
    setRefused(decided.refused)
    if (decided.done > 0) showToast(t(`matching.proposals.${outcome}`, { count: decided.done }))
    onDecided()
  }
  const confirming = useWrite('confirmProposals', { onSuccess: report('confirmed') })
  const rejecting = useWrite('rejectProposals', { onSuccess: report('rejected') })
  const confirmingClear = useMutation({
    mutationFn: confirmEveryClear,
    onSuccess: report('confirmed'),
    onError: showError,
    onSettled: () => reloadTopics(client, routes.confirmClearProposals.topics),
  })

  function askToStart(count: number, warned = 0) {
    const warning = warned > 0 ? `${t('matching.proposals.confirmWarned', { count: warned })} ` : ''
    return confirm({
      title: t('matching.proposals.confirmTitle', { count }),
      message: warning + t('matching.proposals.confirmMessage'),
      confirmLabel: t('matching.proposals.confirm'),
    })
  }

  return {
    refused,
    dismissRefused: () => setRefused([]),
    isConfirming: confirming.isPending,
    isRejecting: rejecting.isPending,
    isConfirmingClear: confirmingClear.isPending,
    confirmOne: (proposal: Proposal) => confirming.mutate(idsOf([proposal])),
    async confirmMany(proposals: Proposal[]) {
      const warned = proposals.filter(({ warnings }) => warnings.length > 0)
      if (await askToStart(proposals.length, warned.length)) confirming.mutate(idsOf(proposals))
    },
    async confirmClear(count: number, which: ClearProposals) {
      if (await askToStart(count)) confirmingClear.mutate(which)
    },
    async reject(proposals: Proposal[]) {
      const isSure = await confirm({
        title: t('matching.proposals.rejectTitle', { count: proposals.length }),
        message: t('matching.proposals.rejectMessage'),
        confirmLabel: t('matching.proposals.reject'),
        destructive: true,
      })
      if (isSure) rejecting.mutate(idsOf(proposals))
    },
  }
}
export type Decisions = ReturnType<typeof useDecisions>
