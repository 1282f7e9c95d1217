import { AccountDeletion } from '@tandem/domain/settings/contract'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { Text } from '@/components/Text'
import { credentialInputs } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { deleteAccountFromDevice } from '@/stores/session'
import { showToast } from '@/stores/toast'

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { id } = useAccount()
  const form = useSchemaForm(AccountDeletion, { password: '' })
  const deletion = useWrite('deleteAccount', {
    onError: form.showRefusal,
    async onSuccess() {
      await deleteAccountFromDevice(id)
      showToast(t('settings.deletion.done'))
    },
  })

  return (
    <FormDialog
      title={t('settings.deletion.question')}
      tone="danger"
      submitLabel={t('settings.deletion.submit')}
      submitting={deletion.isPending}
      error={form.formError}
      onSubmit={form.handleSubmit((values) => deletion.mutate(values))}
      onClose={onClose}
    >
      <Text>{t('settings.deletion.removed')}</Text>
      <Text tone="muted">{t('settings.deletion.kept')}</Text>
      <FormField
        control={form.control}
        name="password"
        label={t('settings.deletion.password')}
        {...credentialInputs.password}
      />
    </FormDialog>
  )
}
