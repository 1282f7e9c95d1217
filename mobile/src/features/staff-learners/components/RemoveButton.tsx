import type { Learner } from '@tandem/domain/learners/contract'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useWrite } from '@/hooks/useApi'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'

export function RemoveButton({ learner, onRemoved }: { learner: Learner; onRemoved: () => void }) {
  const { t } = useTranslation()
  const { id: learnerId, displayName: name, email } = learner
  const label = t('learners.remove.label')
  const remove = useWrite('removeApplication', {
    onSuccess() {
      showToast(t('learners.remove.done', { name }))
      onRemoved()
    },
  })

  async function ask() {
    const question = { title: t('learners.remove.title', { name }), message: t('learners.remove.message', { email }) }
    if (await confirm({ ...question, confirmLabel: label, destructive: true })) remove.mutate({ learnerId })
  }

  return <Button variant="outline" tone="danger" icon="trash" label={label} loading={remove.isPending} onPress={ask} />
}
