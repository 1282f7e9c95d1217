import { LearnerDecision, REASON_LIMIT, type Learner } from '@tandem/domain/learners/contract'
import type { Decision } from '@tandem/domain/learners/decisions'
import { useTranslation } from 'react-i18next'
import { ReasonDialog } from '@/components/ReasonDialog'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { batchesOf, type ActionName } from '../actions'
import { nameOrCount, listNames } from '../describe'
import { useLearnerAction } from '../hooks'

interface DecisionDialogProps {
  action: ActionName
  decision: Decision
  learners: Learner[]
  onClose: () => void
  onDone?: () => void
}

export function DecisionDialog({ action, decision, learners, onClose, onDone }: DecisionDialogProps) {
  const { t } = useTranslation()
  const form = useSchemaForm(LearnerDecision, { learnerIds: batchesOf(learners)[0], decision, reason: '' })
  const write = useLearnerAction({
    onError: form.showRefusal,
    onDone() {
      onClose()
      onDone?.()
    },
  })

  return (
    <ReasonDialog
      form={form}
      title={t(`learners.actions.${action}.title`, nameOrCount(learners))}
      names={learners.length > 1 ? listNames(learners) : undefined}
      message={t(`learners.actions.${action}.message`)}
      field={{
        name: 'reason',
        label: t('learners.reason.label'),
        hint: t('learners.reason.hint'),
        limit: REASON_LIMIT,
      }}
      submitLabel={t(`learners.actions.${action}.label`)}
      submitting={write.isPending}
      onSubmit={({ reason }) => write.mutate({ action, learners, reason })}
      onClose={onClose}
    />
  )
}
