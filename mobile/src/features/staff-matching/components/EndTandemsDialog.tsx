import { tandemRoutes } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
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
    <FormDialog
      title={t('matching.tandems.endTitle', { count, names: namesOf(tandems[0]!.learners) })}
      tone="danger"
      submitLabel={t('matching.tandems.endConfirm', { count })}
      submitting={end.isPending}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={form.handleSubmit((input) => end.mutate(input))}
      onClose={onClose}
    >
      <Text tone="muted">{t('matching.tandems.endMessage')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('matching.tandems.note')}
        hint={t('matching.tandems.noteHint')}
      />
    </FormDialog>
  )
}
