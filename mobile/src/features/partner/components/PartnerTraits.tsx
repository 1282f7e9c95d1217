import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { interestIcons, skillIcons } from '@/components/traits'
import { SpokenLanguageRows } from '@/features/matching/SpokenLanguageRows'
import { useAccount } from '@/hooks/useSession'
import { describeLevel, formatList, interestName, languageName, skillName } from '@/i18n/format'

type Props = { profile: NonNullable<MyTandem['partner']['profile']> }

export function LanguagesCard({ profile }: Props) {
  const { t } = useTranslation()
  return (
    <Card flush title={t('partner.languages')}>
      <SpokenLanguageRows profile={profile} />
      {profile.targets.map((target) => (
        <ListRow
          key={target.language}
          icon="language"
          tone="primary"
          title={languageName(target.language)}
          subtitle={describeLevel(target)}
        />
      ))}
    </Card>
  )
}

export function InterestsCard({ profile: { interests, goals } }: Props) {
  const { t } = useTranslation()
  const own = useAccount().profile?.interests ?? []
  const shared = interests.filter((interest) => own.includes(interest))
  return (
    <Card title={t('partner.interests')}>
      {shared.length > 0 && (
        <Text variant="small" tone="muted">
          {t('partner.sharedInterests', { names: formatList(shared.map(interestName)) })}
        </Text>
      )}
      {interests.length === 0 && (
        <Text variant="small" tone="muted">
          {t('partner.noInterests')}
        </Text>
      )}
      <TagRow>
        {interests.map((interest) => (
          <Tag
            key={interest}
            label={interestName(interest)}
            icon={interestIcons[interest]}
            tone={shared.includes(interest) ? 'primary' : 'neutral'}
          />
        ))}
      </TagRow>
      <Text variant="label">{t('partner.goals')}</Text>
      <TagRow>
        {goals.map((skill) => (
          <Tag key={skill} label={skillName(skill)} icon={skillIcons[skill]} tone="info" />
        ))}
      </TagRow>
    </Card>
  )
}
