import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { PersonCard } from '@/components/PersonCard'
import { QueryState } from '@/components/QueryState'
import { Screen } from '@/components/Screen'
import { RecentCalls } from '@/features/calls/components/RecentCalls'
import { HoursRow } from '@/features/meetings/components/HoursRow'
import { meetingsHref } from '@/features/meetings/describe'
import { useRead } from '@/hooks/useApi'
import { formatDate, modeName } from '@/i18n/format'
import { isolateRightToLeft } from '@/i18n/textDirection'
import { PartnerActions } from './components/PartnerActions'
import { InterestsCard, LanguagesCard } from './components/PartnerTraits'
import { SharedTimeCard } from './components/SharedTimeCard'

function PartnerProfile({ tandem }: { tandem: MyTandem }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { displayName, university, profile } = tandem.partner
  const active = tandem.status === 'active'
  const details = [
    university ? `${isolateRightToLeft(university.name)}, ${university.country}` : undefined,
    active ? modeName(tandem.mode) : undefined,
    active ? t('partner.since', { date: formatDate(tandem.startedAt) }) : undefined,
  ]
  const endedHint = t(tandem.ownBlock === 'made' ? 'partner.blockedHint' : 'partner.endedHint')
  return (
    <>
      {!active && <Banner title={t('partner.ended')} message={endedHint} />}
      <PersonCard name={displayName} details={details} bio={profile?.bio}>
        <PartnerActions tandem={tandem} />
      </PersonCard>
      {profile && <LanguagesCard profile={profile} />}
      {profile && university && <SharedTimeCard availability={profile.availability} timeZone={university.timeZone} />}
      {profile && <InterestsCard profile={profile} />}
      <Card flush>
        <HoursRow tandemId={tandem.id} onPress={() => router.navigate(meetingsHref(tandem.id))} />
      </Card>
      <RecentCalls tandemId={tandem.id} />
    </>
  )
}

export function PartnerScreen() {
  const { t } = useTranslation()
  const { tandemId } = useLocalSearchParams<{ tandemId: string }>()
  const query = useRead('getMyTandem', { tandemId })
  return (
    <Screen back title={t('partner.title')}>
      <QueryState query={query}>{(tandem) => <PartnerProfile tandem={tandem} />}</QueryState>
    </Screen>
  )
}
