import { LearnerDecision, REASON_LIMIT, type Learner } from '@tandem/domain/learners/contract'
import type { Decision } from '@tandem/domain/learners/decisions'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { confirmDiscard } from '@/stores/confirm'
import { batchesOf, type ActionName } from '../actions'
import { describeWho, listNames } from '../describe'
import { useLearnerAction } from '../hooks'

interface ReasonSheetProps {
  action: ActionName
  decision: Decision
  learners: Learner[]
  onClose: () => void
  onDone?: () => void
}

export function ReasonSheet({ action, decision, learners, onClose, onDone }: ReasonSheetProps) {
  const { t } = useTranslation()
  const form = useSchemaForm(LearnerDecision, { learnerIds: batchesOf(learners)[0], decision, reason: '' })
  const write = useLearnerAction({
    onError: form.showRefusal,
    onDone() {
      onClose()
      onDone?.()
    },
  })
  const submit = form.handleSubmit(({ reason }) => write.mutate({ action, learners, reason }))

  async function leave() {
    if (!form.getValues('reason')?.trim() || (await confirmDiscard())) onClose()
  }

  return (
    <Sheet
      visible
      title={t(`learners.actions.${action}.title`, { who: describeWho(learners) })}
      onClose={leave}
      footer={
        <Button
          tone="danger"
          label={t(`learners.actions.${action}.label`)}
          loading={write.isPending}
          onPress={submit}
        />
      }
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
      <Banner tone="danger" message={form.formError} />
    </Sheet>
  )
}
