import type { ProfileFields } from '@tandem/domain/profiles/profile'
import { useTranslation } from 'react-i18next'
import { EditConflictDialog } from '@/components/EditConflictDialog'
import { WeekGrid } from '@/components/WeekGrid'
import type { EditConflict } from '@/hooks/useEdit'
import { formatList, interestName, languageNames, modeName, skillName } from '@/i18n/format'

export function ProfileConflictDialog({ conflict }: { conflict: EditConflict<ProfileFields> | undefined }) {
  const { t } = useTranslation()
  const freeTime = t('onboarding.preferences.availability')
  return (
    <EditConflictDialog
      conflict={conflict}
      fields={{
        displayName: { label: t('onboarding.fields.displayName') },
        preferredName: { label: t('onboarding.fields.preferredName') },
        bio: { label: t('onboarding.preferences.about') },
        nativeLanguages: { label: t('onboarding.fields.nativeLanguages'), show: languageNames },
        fluentLanguages: { label: t('fluent.languages'), show: (languages = []) => languageNames(languages) },
        acceptsFluent: { label: t('fluent.accept'), show: (accepts) => t(accepts ? 'fluent.yes' : 'fluent.no') },
        targetLanguages: { label: t('onboarding.fields.targetLanguages'), show: languageNames },
        mode: { label: t('onboarding.fields.mode'), show: modeName },
        availability: { label: freeTime, show: (week) => <WeekGrid label={freeTime} value={week} /> },
        goals: { label: t('onboarding.fields.goals'), show: (goals) => formatList(goals.map(skillName)) },
        interests: { label: t('onboarding.fields.interests'), show: (chosen) => formatList(chosen.map(interestName)) },
      }}
    />
  )
}
