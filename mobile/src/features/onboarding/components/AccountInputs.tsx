import { PASSWORD_MINIMUM, type University } from '@tandem/domain/accounts/account'
import type { SignUp } from '@tandem/domain/accounts/contract'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FormField } from '@/components/FormField'
import { credentialInputs } from '@/components/TextField'
import { ContactNote } from '@/features/auth/components/ContactNote'
import { formatDomains } from '@/i18n/format'
import { NameInputs } from './ProfileInputs'

export function AccountInputs({ university, onDone }: { university: University; onDone: () => void }) {
  const { t } = useTranslation()
  const { control, setFocus, formState } = useFormContext<SignUp>()
  const domains = formatDomains(university.emailDomains)
  return (
    <>
      <NameInputs />
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('onboarding.fields.emailHint', { domains })}
        {...credentialInputs.email}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: PASSWORD_MINIMUM })}
        {...credentialInputs.newPassword}
        onSubmitEditing={onDone}
      />
      {formState.errors.email && <ContactNote university={university} />}
    </>
  )
}
