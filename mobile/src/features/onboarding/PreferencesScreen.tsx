import { ProfileFields } from '@tandem/domain/profiles/profile'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { useWrite } from '@/hooks/useApi'
import { useGoBack } from '@/hooks/useGoBack'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { updateAccount } from '@/stores/session'
import { showToast } from '@/stores/toast'
import {
  AvailabilityInput,
  BioInput,
  GoalInputs,
  LanguageInputs,
  ModeInput,
  NameInput,
} from './components/ProfileInputs'
import { useUnsavedPreferences } from './useUnsavedPreferences'

export function PreferencesScreen() {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { displayName, profile } = useAccount()
  const { targets, ...traits } = profile!
  const form = useSchemaForm(ProfileFields, {
    ...traits,
    displayName,
    targetLanguages: targets.map(({ language }) => language),
  })
  const allowLeaving = useUnsavedPreferences(form)
  const edit = useWrite('editProfile', {
    onError: form.showRefusal,
    onSuccess(account) {
      updateAccount(account)
      showToast(t('common.saved'))
      allowLeaving()
      goBack()
    },
  })
  const footer = (
    <>
      <Banner tone="danger" message={form.problem} />
      <Button
        label={t('common.save')}
        loading={edit.isPending}
        onPress={form.handleSubmit((values) => edit.mutate(values))}
      />
    </>
  )

  return (
    <FormProvider {...form}>
      <Screen back title={t('onboarding.preferences.title')} footer={footer}>
        <Card title={t('onboarding.preferences.about')}>
          <NameInput />
          <BioInput />
        </Card>
        <Card title={t('onboarding.preferences.languages')}>
          <LanguageInputs />
        </Card>
        <Card title={t('onboarding.fields.mode')}>
          <ModeInput />
        </Card>
        <Card title={t('onboarding.preferences.availability')}>
          <AvailabilityInput />
        </Card>
        <Card title={t('onboarding.preferences.goals')}>
          <GoalInputs />
        </Card>
      </Screen>
    </FormProvider>
  )
}
