import { Refusal } from '@tandem/domain/common/refusal'
import type { SeatHolder } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/hooks/useApi'
import { errorMessage } from '@/i18n/format'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'

/** A refusal names a rule, so it stays in view as `refusal` instead of passing as a toast. */
export function usePairByHand(learner: SeatHolder, onPaired: () => void) {
  const { t } = useTranslation()
  const write = useWrite('pairByHand', {
    onError: () => undefined,
    onSuccess() {
      showToast(t('matching.proposals.confirmed', { count: 1 }))
      onPaired()
    },
  })

  /** Unless the screen has shown the warning of an open report, the coordinator is asked about it here. */
  function pairWith(partnerId: string, partnerLanguage: string, despiteReport?: boolean) {
    async function onError(error: Error) {
      if (!(error instanceof Refusal) || error.details.field !== 'despiteReport') return
      const isSure = await confirm({
        title: t('matching.fit.warning.open_report'),
        message: errorMessage(error),
        confirmLabel: t('matching.byHand.pairAnyway'),
        destructive: true,
      })
      if (isSure) pairWith(partnerId, partnerLanguage, true)
    }
    write.mutate(
      { learnerId: learner.id, language: learner.language, partnerId, partnerLanguage, despiteReport },
      { onError },
    )
  }

  return {
    isPending: write.isPending,
    refusal: write.error ? errorMessage(write.error) : undefined,
    pairWith,
  }
}
