import type { Profile } from '@tandem/domain/profiles/profile'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Text, UserText } from '@/components/Text'
import { WeekGrid } from '@/components/WeekGrid'
import { formatList, interestName, languageNames, modeName, skillName } from '@/i18n/format'

function Fact({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-baseline gap-3">
      <Text variant="small" tone="muted" className="min-w-[72px]">
        {label}
      </Text>
      <UserText tone={value ? 'ink' : 'muted'} className="flex-1">
        {value || t('learners.detail.notGiven')}
      </UserText>
    </View>
  )
}

export function LearnerProfile({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const availability = t('learners.detail.availability')
  return (
    <>
      <Card title={t('learners.detail.profile')}>
        <View className="gap-1.5">
          <Fact label={t('learners.detail.speaks')} value={languageNames(profile.nativeLanguages)} />
          {!!profile.fluentLanguages?.length && (
            <Fact label={t('fluent.speaker')} value={languageNames(profile.fluentLanguages)} />
          )}
          {profile.acceptsFluent && <Fact label={t('fluent.accepts')} value={t('fluent.yes')} />}
          <Fact label={t('learners.detail.mode')} value={modeName(profile.mode)} />
          <Fact label={t('learners.detail.goals')} value={formatList(profile.goals.map(skillName))} />
          <Fact label={t('learners.detail.interests')} value={formatList(profile.interests.map(interestName))} />
          <Fact label={t('learners.detail.bio')} value={profile.bio} />
        </View>
      </Card>
      <Card title={availability}>
        <WeekGrid label={availability} value={profile.availability} />
      </Card>
    </>
  )
}
