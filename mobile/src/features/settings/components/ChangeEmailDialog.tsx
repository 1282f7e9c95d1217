import { EmailChange } from '@tandem/domain/settings/contract'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { Text } from '@/components/Text'
import { credentialInputs } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { formatDomains } from '@/i18n/format'
import { updateAccount } from '@/stores/session'

export function ChangeEmailDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const { university } = useAccount()
  const form = useSchemaForm(EmailChange, { email: '', password: '' })
  const change = useWrite('changeEmail', {
    onError: form.showRefusal,
    onSuccess(account) {
      updateAccount(account)
      onClose()
    },
  })
  const submit = form.handleSubmit((values) => change.mutate(values))

  return (
    <FormDialog
      title={t('account.email.change')}
      submitLabel={t('account.sendCode')}
      submitting={change.isPending}
      error={form.formError}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">{t('account.email.changeHint')}</Text>
      <FormField
        control={form.control}
        name="email"
        label={t('account.email.newAddress')}
        hint={t('onboarding.fields.emailHint', { domains: formatDomains(university.emailDomains) })}
        {...credentialInputs.email}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('settings.deletion.password')}
        {...credentialInputs.password}
        onSubmitEditing={() => submit()}
      />
    </FormDialog>
  )
}
