import { BIO_LIMIT, LANGUAGE_LIMIT, type ProfileFields } from '@tandem/domain/profiles/profile'
import { interests } from '@tandem/domain/profiles/traits'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AvailabilityGrid } from '@/components/AvailabilityGrid'
import { MultiChips } from '@/components/Chips'
import { FormField } from '@/components/FormField'
import { IconTile } from '@/components/Icon'
import { LanguagesPicker } from '@/components/LanguagePicker'
import { RadioCard } from '@/components/RadioCard'
import { SwitchRow } from '@/components/Toggles'
import { interestIcons, modeIcons, skillOptions } from '@/components/traits'
import { useField } from '@/hooks/useSchemaForm'
import { interestName, modeName } from '@/i18n/format'

// These inputs serve sign-up and the preferences alike, from inside either's FormProvider.

function useProfileField<Name extends keyof ProfileFields>(name: Name) {
  return useField(useFormContext<ProfileFields>().control, name)
}

export function NameInputs() {
  const { t } = useTranslation()
  const { control } = useFormContext<ProfileFields>()
  return (
    <>
      {' '}
      <FormField
        control={control}
        name="displayName"
        label={t('onboarding.fields.displayName')}
        hint={t('onboarding.fields.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="preferredName"
        label={t('onboarding.fields.preferredName')}
        hint={t('onboarding.fields.preferredNameHint')}
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  )
}

export function BioInput() {
  const { t } = useTranslation()
  const { control } = useFormContext<ProfileFields>()
  return (
    <FormField
      control={control}
      name="bio"
      label={t('onboarding.fields.bio')}
      placeholder={t('onboarding.fields.bioPlaceholder')}
      limit={BIO_LIMIT}
      multiline
    />
  )
}

export function LanguageInputs() {
  const { t } = useTranslation()
  const native = useProfileField('nativeLanguages')
  const target = useProfileField('targetLanguages')
  return (
    <>
      <LanguagesPicker
        {...native}
        label={t('onboarding.fields.nativeLanguages')}
        exclude={target.value}
        max={LANGUAGE_LIMIT}
      />
      <LanguagesPicker
        {...target}
        label={t('onboarding.fields.targetLanguages')}
        hint={t('onboarding.fields.targetHint')}
        exclude={native.value}
        max={LANGUAGE_LIMIT}
      />
    </>
  )
}

export function FluentInputs() {
  const { t } = useTranslation()
  const { value: languages = [], ...fluent } = useProfileField('fluentLanguages')
  const accepts = useProfileField('acceptsFluent')
  const nativeLanguages = useWatch<ProfileFields, 'nativeLanguages'>({ name: 'nativeLanguages' })
  return (
    <>
      <LanguagesPicker
        {...fluent}
        value={languages}
        label={t('fluent.languages')}
        hint={t('fluent.languagesHint')}
        exclude={nativeLanguages}
        max={LANGUAGE_LIMIT}
      />
      <SwitchRow
        label={t('fluent.accept')}
        hint={t('fluent.acceptHint')}
        value={!!accepts.value}
        onChange={accepts.onChange}
      />
    </>
  )
}

export function GoalInputs() {
  const { t } = useTranslation()
  return (
    <>
      <MultiChips {...useProfileField('goals')} label={t('onboarding.fields.goals')} options={skillOptions()} />
      <MultiChips
        {...useProfileField('interests')}
        label={t('onboarding.fields.interests')}
        options={interests.map((value) => ({ value, label: interestName(value), icon: interestIcons[value] }))}
      />
    </>
  )
}

export function AvailabilityInput() {
  return <AvailabilityGrid {...useProfileField('availability')} />
}

export function ModeInput() {
  const { t } = useTranslation()
  const { value, onChange } = useProfileField('mode')
  return (
    <View role="radiogroup" aria-label={t('onboarding.fields.mode')} className="gap-2">
      {(['both', 'in_person', 'online'] as const).map((mode) => (
        <RadioCard
          key={mode}
          title={modeName(mode)}
          hint={t(`onboarding.fields.modeHint.${mode}`)}
          leading={<IconTile name={modeIcons[mode]} size={40} />}
          selected={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  )
}
