import { type MyTandem, tandemRoutes } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { Text } from '@/components/Text'
import { FormTextField } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/stores/toast'

export function LeaveTandemDialog({ tandem, onClose }: { tandem: MyTandem; onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(tandemRoutes.leaveTandem.input, { tandemId: tandem.id, note: '' })
  const leave = useWrite('leaveTandem', {
    onError: form.showRefusal,
    onSuccess() {
      showToast(t('settings.tandems.ended'))
      onClose()
    },
  })

  return (
    <FormDialog
      title={t('settings.tandems.endTitle', { name: tandem.partner.displayName })}
      tone="danger"
      submitLabel={t('settings.tandems.end')}
      submitting={leave.isPending}
      error={form.formError}
      hasUnsavedText={form.formState.isDirty}
      onSubmit={form.handleSubmit((input) => leave.mutate(input))}
      onClose={onClose}
    >
      <Text tone="muted">{t('settings.tandems.endMessage')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label={t('settings.tandems.note')}
        hint={t('settings.tandems.noteHint')}
      />
    </FormDialog>
  )
}
