import { Email, PASSWORD_MINIMUM } from '@tandem/domain/accounts/account'
import { PasswordReset } from '@tandem/domain/accounts/contract'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { FormField } from '@/components/FormField'
import { Screen } from '@/components/Screen'
import { credentialInputs } from '@/components/TextField'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useRead, useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { withDeviceKey } from '@/services/deviceKey'
import { startSession } from '@/stores/session'
import { CodeField } from './components/CodeField'
import { ContactNote } from './components/ContactNote'

export function ResetPasswordScreen() {
  const { t } = useTranslation()
  const form = useSchemaForm(PasswordReset, { email: '', code: '', password: '' })
  const reset = useWrite('resetPassword', { onSuccess: startSession, onError: form.showRefusal })
  const submit = form.handleSubmit(async (values) => reset.mutate(await withDeviceKey(values)))

  const delivery = useRead('getCodeDelivery').data
  const request = useWrite('requestResetCode', { onSuccess: () => form.setFocus('code'), onError: form.showRefusal })
  const sent = request.isSuccess ? t('account.reset.sent', request.variables) : undefined
  useAnnouncement(sent)
  async function sendCode() {
    form.clearErrors()
    if (await form.trigger('email', { shouldFocus: true }))
      request.mutate({ email: Email.parse(form.getValues('email')) })
  }
  const mayMail = delivery?.byMail !== false

  return (
    <Screen title={t('auth.reset.title')} back="/sign-in">
      <Banner icon="key" message={delivery && t(mayMail ? 'account.reset.byMail' : 'account.reset.byHand')} />
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...credentialInputs.email}
        onSubmitEditing={mayMail ? sendCode : () => form.setFocus('code')}
      />
      {mayMail && (
        <Button
          variant="outline"
          label={t(sent ? 'account.email.resend' : 'account.sendCode')}
          loading={request.isPending}
          onPress={sendCode}
        />
      )}
      <Banner tone="primary" icon="envelope" message={sent} />
      <CodeField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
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
