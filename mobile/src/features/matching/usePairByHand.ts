import type { SeatHolder } from '@tandem/domain/matching/contract-shapes'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/hooks/useApi'
import { errorMessage } from '@/i18n/format'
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
  return {
    isPending: write.isPending,
    refusal: write.error ? errorMessage(write.error) : undefined,
    pairWith: (partnerId: string, partnerLanguage: string) =>
      write.mutate({ learnerId: learner.id, language: learner.language, partnerId, partnerLanguage }),
  }
}
