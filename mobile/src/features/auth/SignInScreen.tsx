import { SignIn } from '@tandem/domain/accounts/contract'
import { useRouter } from 'expo-router'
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

export function SignInScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const form = useSchemaForm(SignIn, { email: '', password: '' })
  const signIn = useWrite('signIn', { onSuccess: startSession, onError: form.showRefusal })
  const submit = form.handleSubmit(async (values) => signIn.mutate(await withDeviceKey(values)))

  return (
    <Screen title={t('auth.signIn')} back="/welcome">
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...credentialInputs.email}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('auth.password')}
        {...credentialInputs.password}
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Banner tone="danger" message={form.formError} />
      <Button label={t('auth.signIn')} loading={signIn.isPending} onPress={submit} />
      <Button label={t('auth.forgot')} variant="ghost" small onPress={() => router.push('/reset-password')} />
      <ContactNote />
    </Screen>
  )
}
