import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { PersonCard } from '@/components/PersonCard'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { SpokenLanguageRows } from '@/features/matching/SpokenLanguageRows'
import { MyReportsLink } from '@/features/reports/components/MyReportsLink'
import { useAccessCheck, useAccount } from '@/hooks/useSession'
import { useSignOut } from '@/hooks/useSignOut'
import { TargetRow } from './components/TargetRow'

export function MeScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const signOut = useSignOut()
  const { displayName, email, university, profile } = useAccount()
  const canEdit = useAccessCheck()('pendingOrActiveLearner')

  return (
    <Screen title={t('navigation.me')}>
      <PersonCard name={displayName} details={[university.name, email]} bio={profile?.bio}>
        {canEdit && !profile?.bio && (
          <Text variant="small" tone="muted">
            {t('me.addBio')}
          </Text>
        )}
      </PersonCard>
      {canEdit && profile && (
        <Card flush title={t('partner.languages')}>
          <SpokenLanguageRows profile={profile} />
          {profile.targets.map((target) => (
            <TargetRow key={target.language} target={target} />
          ))}
        </Card>
      )}
      <Card flush>
        {canEdit && (
          <ListRow
            icon="sliders"
            tone="accent"
            title={t('onboarding.preferences.title')}
            onPress={() => router.push('/preferences')}
          />
        )}
        <ListRow icon="gear" tone="neutral" title={t('settings.title')} onPress={() => router.push('/settings')} />
      </Card>
      <MyReportsLink />
      <Button
        variant="outline"
        tone="danger"
        icon="right-from-bracket"
        label={t('navigation.signOut')}
        onPress={signOut}
      />
    </Screen>
  )
}
