import { EmailConfirmation } from '@tandem/domain/settings/contract'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { CodeField } from '@/features/auth/components/CodeField'
import { useWrite } from '@/hooks/useApi'
import { useGoBack } from '@/hooks/useGoBack'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { updateAccount } from '@/stores/session'
import { showToast } from '@/stores/toast'
import { ChangeEmailDialog } from './components/ChangeEmailDialog'

function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation()
  const goBack = useGoBack('/')
  const form = useSchemaForm(EmailConfirmation, { code: '' })
  const confirm = useWrite('confirmEmail', {
    onError: form.showRefusal,
    onSuccess(account) {
      updateAccount(account)
      showToast(t('account.email.confirmed', { email: account.email }))
      goBack()
    },
  })
  const resend = useWrite('resendEmailCode', {
    onError: form.showRefusal,
    onSuccess() {
      form.reset()
      showToast(t('account.email.resent'))
    },
  })
  const submit = form.handleSubmit((values) => confirm.mutate(values))

  return (
    <Card>
      <Text>{t('account.email.how', { email })}</Text>
      <CodeField control={form.control} hint={t('account.email.hint')} onSubmitEditing={() => submit()} />
      <Banner tone="danger" message={form.formError} />
      <Button label={t('account.email.confirm')} loading={confirm.isPending} onPress={submit} />
      <Button
        variant="outline"
        label={t('account.email.resend')}
        loading={resend.isPending}
        onPress={() => resend.mutate({})}
      />
    </Card>
  )
}

export function EmailScreen() {
  const { t } = useTranslation()
  const { email, emailUnconfirmed, pendingEmail } = useAccount()
  const [isChanging, setChanging] = useState(false)
  const cancel = useWrite('cancelEmailChange', { onSuccess: updateAccount })
  const awaited = pendingEmail ?? (emailUnconfirmed && email)

  return (
    <Screen title={t('account.email.title')} back="/">
      {awaited ? (
        <CodeForm key={awaited} email={awaited} />
      ) : (
        <Card>
          <Text variant="strong">{email}</Text>
          <Text tone="muted">{t('account.email.current')}</Text>
        </Card>
      )}
      <Button
        variant={awaited ? 'ghost' : 'outline'}
        label={t('account.email.change')}
        onPress={() => setChanging(true)}
      />
      {!!pendingEmail && (
        <Button
          variant="ghost"
          label={t('account.email.keep')}
          loading={cancel.isPending}
          onPress={() => cancel.mutate({})}
        />
      )}
      {isChanging && <ChangeEmailDialog onClose={() => setChanging(false)} />}
    </Screen>
  )
}
