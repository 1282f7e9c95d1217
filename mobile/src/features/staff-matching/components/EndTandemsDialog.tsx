import { tandemRoutes } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { ReasonDialog } from '@/components/ReasonDialog'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/stores/toast'
import { namesOf } from '../describe'

interface EndTandemsDialogProps {
  tandems: { id: string; learners: { displayName: string }[] }[]
  onClose: () => void
}

export function EndTandemsDialog({ tandems, onClose }: EndTandemsDialogProps) {
  const { t } = useTranslation()
  const count = tandems.length
  const form = useSchemaForm(tandemRoutes.endTandems.input, { tandemIds: tandems.map(({ id }) => id), note: '' })
  const end = useWrite('endTandems', {
    onError: form.showRefusal,
    onSuccess() {
      showToast(t('matching.tandems.ended', { count }))
      onClose()
    },
  })

  return (
    <ReasonDialog
      form={form}
      title={t('matching.tandems.endTitle', { count, names: namesOf(tandems[0]!.learners) })}
      message={t('matching.tandems.endMessage')}
      field={{ name: 'note', label: t('matching.tandems.note'), hint: t('matching.tandems.noteHint'), optional: true }}
      submitLabel={t('matching.tandems.endConfirm', { count })}
      submitting={end.isPending}
      onSubmit={end.mutate}
      onClose={onClose}
    />
  )
}
