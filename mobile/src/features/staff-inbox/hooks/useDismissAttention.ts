import type { AttentionEntry } from '@tandem/domain/support/advice'
import { useTranslation } from 'react-i18next'
import { useWrite } from '@/hooks/useApi'
import { showToast } from '@/stores/toast'

/** Takes a learner off Needs attention, as dismissed or as meeting in person. The toast offers Undo. */
export function useDismissAttention({ learner, draft, mayMeetInPerson }: AttentionEntry) {
  const { t } = useTranslation()
  const undo = useWrite('undoAttentionDismissal')
  const { mutate, isPending } = useWrite('dismissAttention', {
    onSuccess: (_done, dismissal) =>
      showToast(
        dismissal.meetInPersonTandemId
          ? t('inbox.attention.met')
          : t('inbox.attention.dismissed', { name: learner.displayName }),
        { label: t('inbox.thread.undo'), onPress: () => undo.mutate(dismissal) },
      ),
  })
  const tandemId = mayMeetInPerson ? draft.tandemId : null
  return {
    isPending,
    dismiss: () => mutate({ learnerId: learner.id }),
    meetInPerson: tandemId ? () => mutate({ learnerId: learner.id, meetInPersonTandemId: tandemId }) : undefined,
  }
}
