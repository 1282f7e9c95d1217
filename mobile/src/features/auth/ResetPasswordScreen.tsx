import { PASSWORD_MINIMUM } from '@tandem/domain/accounts/account'
import { PasswordReset } from '@tandem/domain/accounts/contract'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { FormField } from '@/components/FormField'
import { Screen } from '@/components/Screen'
import { credentialInputs } from '@/components/TextField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { withDeviceKey } from '@/services/deviceKey'
import { startSession } from '@/stores/session'
import { ContactNote } from './components/ContactNote'

export function ResetPasswordScreen() {
  const { t } = useTranslation()
  const form = useSchemaForm(PasswordReset, { email: '', code: '', password: '' })
  const reset = useWrite('resetPassword', { onSuccess: startSession, onError: form.showRefusal })
  const submit = form.handleSubmit(async (values) => reset.mutate(await withDeviceKey(values)))

  return (
    <Screen title={t('auth.reset.title')} back="/sign-in">
      <Banner icon="key" message={t('auth.reset.how')} />
      <FormField control={form.control} name="email" label={t('auth.email')} {...credentialInputs.email} />
      <FormField
        control={form.control}
        name="code"
        label={t('auth.reset.code')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('auth.reset.newPassword')}
        hint={t('auth.passwordHint', { count: PASSWORD_MINIMUM })}
        {...credentialInputs.newPassword}
        onSubmitEditing={() => submit()}
      />
      <Banner tone="danger" message={form.formError} />
      <Button label={t('auth.reset.submit')} loading={reset.isPending} onPress={submit} />
      <ContactNote />
    </Screen>
  )
}
