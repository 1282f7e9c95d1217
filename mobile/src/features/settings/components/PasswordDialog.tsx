import { PASSWORD_MINIMUM } from '@tandem/domain/accounts/account'
import { PasswordChange } from '@tandem/domain/settings/contract'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { Text } from '@/components/Text'
import { credentialInputs } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { showToast } from '@/stores/toast'

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const form = useSchemaForm(PasswordChange, { password: '', newPassword: '' })
  const change = useWrite('changePassword', {
    onError: form.showRefusal,
    onSuccess() {
      showToast(t('settings.password.changed'))
      onClose()
    },
  })
  const submit = form.handleSubmit((values) => change.mutate(values))

  return (
    <FormDialog
      title={t('settings.password.title')}
      submitLabel={t('settings.password.submit')}
      submitting={change.isPending}
      error={form.formError}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">{t('settings.password.hint')}</Text>
      <FormField
        control={form.control}
        name="password"
        label={t('settings.password.current')}
        {...credentialInputs.password}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        hint={t('auth.passwordHint', { count: PASSWORD_MINIMUM })}
        {...credentialInputs.newPassword}
        onSubmitEditing={() => submit()}
      />
    </FormDialog>
  )
}
