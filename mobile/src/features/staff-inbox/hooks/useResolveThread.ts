import type { Thread } from '@tandem/domain/support/thread'
import { useTranslation } from 'react-i18next'
import { useConversation } from '@/features/conversation/hooks/useConversations'
import { useWrite } from '@/hooks/useApi'
import { showToast } from '@/stores/toast'

/** Resolves an open thread, or reopens a resolved one. */
export function useResolveThread({ learner, state, lastSeq }: Thread, onResolved: () => void) {
  const { t } = useTranslation()
  const learnerId = learner.id
  const seenSeq = useConversation(learnerId)?.lastSeq ?? lastSeq
  const reopen = useWrite('reopenThread')
  const resolve = useWrite('resolveThread', {
    onSuccess() {
      showToast(t('inbox.thread.resolved', { name: learner.displayName }), {
        label: t('inbox.thread.undo'),
        onPress: () => reopen.mutate({ learnerId }),
      })
      onResolved()
    },
  })
  const isPending = resolve.isPending || reopen.isPending

  function toggle() {
    if (isPending || state === 'empty') return
    if (state === 'resolved') reopen.mutate({ learnerId })
    else resolve.mutate({ learnerId, seenSeq })
  }

  return { toggle, isPending }
}
