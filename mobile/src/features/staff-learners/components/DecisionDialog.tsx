import { LearnerDecision, REASON_LIMIT, type Learner } from '@tandem/domain/learners/contract'
import type { Decision } from '@tandem/domain/learners/decisions'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { batchesOf, type ActionName } from '../actions'
import { describeWho, listNames } from '../describe'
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
    <FormDialog
      title={t(`learners.actions.${action}.title`, { who: describeWho(learners) })}
      tone="danger"
      submitLabel={t(`learners.actions.${action}.label`)}
      submitting={write.isPending}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={form.handleSubmit(({ reason }) => write.mutate({ action, learners, reason }))}
      onClose={onClose}
    >
      {learners.length > 1 && <Text variant="strong">{listNames(learners)}</Text>}
      <Text tone="muted">{t(`learners.actions.${action}.message`)}</Text>
      <FormTextField
        multiline
        autoFocus
        control={form.control}
        name="reason"
        label={t('learners.reason.label')}
        hint={t('learners.reason.hint')}
        limit={REASON_LIMIT}
      />
    </FormDialog>
  )
}
