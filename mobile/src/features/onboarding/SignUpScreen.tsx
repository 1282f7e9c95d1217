import type { University } from '@tandem/domain/accounts/account'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { Heading, Text } from '@/components/Text'
import { useUniversities } from '@/features/auth/hooks'
import { useSystemBack } from '@/hooks/useSystemBack'
import { AccountInputs } from './components/AccountInputs'
import { ClaimAddressDialog } from './components/ClaimAddressDialog'
import { PrivacyNotice } from './components/PrivacyNotice'
import { AvailabilityInput, BioInput, GoalInputs, LanguageInputs, ModeInput } from './components/ProfileInputs'
import { useSignUp } from './useSignUp'

function SignUpSteps({ university }: { university: University }) {
  const { t } = useTranslation()
  const { form, step, number, total, isLast, next, previous, saving, awaitingCode, giveUpCode } = useSignUp(university)
  useSystemBack(previous)
  const progress = t('onboarding.step', { number, total })
  const footer = (
    <>
      <Banner tone="danger" message={form.formError} />
      <Button label={t(isLast ? 'auth.createAccount' : 'common.continue')} loading={saving} onPress={next} />
    </>
  )
  return (
    <FormProvider {...form}>
      <Screen key={step} title={progress} subtitle={university.name} back={previous ?? '/welcome'} footer={footer}>
        <ProgressBar value={number / total} label={progress} />
        <View className="gap-1">
          <Heading takesFocus variant="title">
            {t(`onboarding.steps.${step}.title`)}
          </Heading>
          <Text variant="small" tone="muted">
            {t(`onboarding.steps.${step}.hint`)}
          </Text>
        </View>
        {step === 'account' && <AccountInputs university={university} onDone={next} />}
        {step === 'account' && <PrivacyNotice university={university} />}
        {step === 'languages' && <LanguageInputs />}
        {step === 'goals' && <GoalInputs />}
        {step === 'availability' && <AvailabilityInput />}
        {step === 'meeting' && <ModeInput />}
        {step === 'meeting' && <BioInput />}
        {awaitingCode && <ClaimAddressDialog application={awaitingCode} onClose={giveUpCode} />}
      </Screen>
    </FormProvider>
  )
}

export function SignUpScreen() {
  const { t } = useTranslation()
  const params = useLocalSearchParams<{ university?: string }>()
  const universities = useUniversities()
  const university = universities.items.find(({ id }) => id === params.university)
  if (university) return <SignUpSteps key={university.id} university={university} />
  return (
    <Screen title={t('auth.createAccount')} back="/welcome">
      <QueryState query={universities}>{() => !universities.hasNextPage && <Redirect href="/welcome" />}</QueryState>
    </Screen>
  )
}
