import { EmailConfirmation } from '@tandem/domain/settings/contract'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { FormDialog } from '@/components/FormDialog'
import { Text } from '@/components/Text'
import { CodeField } from '@/features/auth/components/CodeField'
import { useWrite } from '@/hooks/useApi'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useSignUpWrite, type Application } from '../useSignUp'

/** Finishes a sign-up whose address belongs to an account that has not confirmed it. */
export function ClaimAddressDialog({ application, onClose }: { application: Application; onClose: () => void }) {
  const { t } = useTranslation()
  const { email } = application
  const form = useSchemaForm(EmailConfirmation, { code: '' })
  const request = useWrite('requestSignUpCode', { onError: form.showRefusal, onSuccess: () => form.clearErrors() })
  const signUp = useSignUpWrite(form.showRefusal)
  const submit = form.handleSubmit(({ code }) => signUp.mutate({ ...application, code }))

  return (
    <FormDialog
      title={t('account.claim.title')}
      submitLabel={t('account.email.confirm')}
      submitting={signUp.isPending}
      error={form.formError}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="muted">{t('account.claim.message', { email })}</Text>
      <Button
        variant="outline"
        label={t(request.isSuccess ? 'account.email.resend' : 'account.sendCode')}
        loading={request.isPending}
        onPress={() => request.mutate({ email })}
      />
      <CodeField
        control={form.control}
        hint={request.isSuccess ? t('account.email.how', { email }) : undefined}
        onSubmitEditing={() => submit()}
      />
    </FormDialog>
  )
}
