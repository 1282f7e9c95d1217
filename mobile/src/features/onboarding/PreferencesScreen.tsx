import { ProfileFields } from '@tandem/domain/profiles/profile'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { useEdit } from '@/hooks/useEdit'
import { useGoBack } from '@/hooks/useGoBack'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useAccount } from '@/hooks/useSession'
import { updateAccount } from '@/stores/session'
import { showToast } from '@/stores/toast'
import { ProfileConflictDialog } from './components/ProfileConflictDialog'
import {
  AvailabilityInput,
  BioInput,
  FluentInputs,
  GoalInputs,
  LanguageInputs,
  ModeInput,
  NameInputs,
} from './components/ProfileInputs'
import { confirmLosingTestedLevels } from './testedLevels'
import { useUnsavedPreferences } from './useUnsavedPreferences'

export function PreferencesScreen() {
  const { t } = useTranslation()
  const goBack = useGoBack()
  const { displayName, preferredName, profile } = useAccount()
  const { targets, ...traits } = profile!
  const saved = {
    fluentLanguages: [],
    acceptsFluent: false,
    ...traits,
    displayName,
    preferredName: preferredName ?? '',
    targetLanguages: targets.map(({ language }) => language),
  }
  const form = useSchemaForm(ProfileFields, saved)
  const allowLeaving = useUnsavedPreferences(form)
  const edit = useEdit('editProfile', {
    form,
    saved,
    toInput: (changes) => changes,
    isMeant({ targetLanguages = saved.targetLanguages }) {
      const removed = targets.filter(({ language }) => !targetLanguages.includes(language))
      return confirmLosingTestedLevels(removed, 'removing')
    },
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
      <Button label={t('common.save')} loading={edit.isPending} onPress={edit.submit} />
    </>
  )

  return (
    <FormProvider {...form}>
      <Screen back title={t('onboarding.preferences.title')} footer={footer}>
        <Card title={t('onboarding.preferences.about')}>
          <NameInputs />
          <BioInput />
        </Card>
        <Card title={t('onboarding.preferences.languages')}>
          <LanguageInputs />
          <FluentInputs />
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
      <ProfileConflictDialog conflict={edit.conflict} />
    </FormProvider>
  )
}
