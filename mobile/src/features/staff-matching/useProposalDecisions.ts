import { routes } from '@tandem/domain/api/routes'
import type { ChosenProposals, ClearProposals } from '@tandem/domain/matching/contract'
import type { DecisionResult, Proposal } from '@tandem/domain/matching/schemas'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAction } from '@/hooks/useAction'
import { useWrite } from '@/hooks/useApi'
import { api } from '@/services/server'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { hasOpenReport, namesOf, reportedAmong } from './describe'

const idsOf = (proposals: Proposal[]) => ({ proposalIds: proposals.map(({ id }) => id) })

/** The server holds back a proposal whose report was filed after these were shown. */
function withSeenReports(proposals: Proposal[]): ChosenProposals {
  const seen = proposals.filter(hasOpenReport).map(({ id }) => id)
  return { ...idsOf(proposals), ...(seen.length > 0 && { despiteReport: seen }) }
}

/** Confirms and rejects proposals, and keeps the server's refusals until they have been read. */
export function useProposalDecisions(onDecided: () => void) {
  const { t } = useTranslation()
  const [refused, setRefused] = useState<DecisionResult['refused']>([])
  const [changedMeanwhile, setChangedMeanwhile] = useState(0)
  const report = (outcome: 'confirmed' | 'rejected') => (decided: DecisionResult) => {
    setRefused(decided.refused)
    setChangedMeanwhile(0)
    if (decided.done > 0) showToast(t(`matching.proposals.${outcome}`, { count: decided.done }))
    onDecided()
  }
  const confirming = useWrite('confirmProposals', { onSuccess: report('confirmed') })
  const rejecting = useWrite('rejectProposals', { onSuccess: report('rejected') })
  const confirmingClear = useAction(
    ({ which }: { which: ClearProposals; seen: number }) => api.confirmClearProposals({ ...which, all: true }),
    routes.confirmClearProposals.topics,
    {
      onSuccess(decided, { seen }) {
        report('confirmed')(decided)
        setChangedMeanwhile(Math.max(seen - decided.done - decided.refused.length, 0))
      },
    },
  )

  function askToStart(count: number, warned: Proposal[] = []) {
    const reported = warned.filter(hasOpenReport).flatMap((proposal) => reportedAmong(proposal.learners, proposal))
    const sentences = [
      warned.length > 0 && t('matching.proposals.confirmWarned', { count: warned.length }),
      reported.length > 0 && t('matching.proposals.confirmReported', { names: namesOf(reported) }),
      t('matching.proposals.confirmMessage'),
    ]
    return confirm({
      title: t('matching.proposals.confirmTitle', { count }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('matching.proposals.confirm'),
    })
  }

  return {
    refused,
    /** How many of the proposals that "Confirm all" counted were gone, or had a warning, by the time it ran. */
    changedMeanwhile,
    dismissRefused() {
      setRefused([])
      setChangedMeanwhile(0)
    },
    isConfirming: confirming.isPending,
    isRejecting: rejecting.isPending,
    clearAtStart: confirmingClear.variables?.seen ?? 0,
    isConfirmingClear: confirmingClear.isPending,
    confirmOne: (proposal: Proposal) => confirming.mutate(withSeenReports([proposal])),
    async confirmMany(proposals: Proposal[]) {
      const warned = proposals.filter(({ warnings }) => warnings.length > 0)
      if (await askToStart(proposals.length, warned)) confirming.mutate(withSeenReports(proposals))
    },
    async confirmClear(count: number, which: ClearProposals) {
      if (await askToStart(count)) confirmingClear.mutate({ which, seen: count })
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
export type ProposalDecisions = ReturnType<typeof useProposalDecisions>
