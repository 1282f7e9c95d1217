import type { Profile } from '@tandem/domain/profiles/profile'
import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { OwnPartnerDialog } from '@/features/matching/OwnPartnerDialog'
import { useRead } from '@/hooks/useApi'
import { useAccount } from '@/hooks/useSession'
import { modeName } from '@/i18n/format'
import { StatusHero } from './StatusHero'
import { UnmatchedLanguageCard } from './UnmatchedLanguageCard'

/** The state of the partner search in each language that has no tandem. */
export function AwaitingMatch({ profile }: { profile: Profile }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { status } = useAccount()
  const [isAsking, setAsking] = useState(false)
  const seats = profile.targets.filter(({ tandemId }) => !tandemId)
  const wishes = useRead('getOwnPartner', {}, { enabled: status === 'active' && seats.length > 0 }).data?.wishes
  if (seats.length === 0) return null

  const expectsPartner = seats.some(({ looking }) => looking) || wishes?.some(({ state }) => state === 'agreed')
  const stage = status === 'pending' ? 'pending' : expectsPartner ? 'queued' : 'paused'
  const freeTimes = t('home.preferences.slots', { count: profile.availability.filter(Boolean).length })
  return (
    <>
      {seats.length === profile.targets.length && <StatusHero stage={stage} />}
      {seats.map((target) => (
        <UnmatchedLanguageCard key={target.language} target={target} />
      ))}
      <Card flush>
        <ListRow
          icon="sliders"
          tone="accent"
          title={t('home.preferences.title')}
          subtitle={`${modeName(profile.mode)} · ${freeTimes}`}
          onPress={() => router.push('/preferences')}
        />
        {status === 'active' && (
          <ListRow
            icon="user-group"
            tone="primary"
            title={t('ownPartner.title')}
            subtitle={t('ownPartner.hint')}
            onPress={() => setAsking(true)}
          />
        )}
      </Card>
      {isAsking && <OwnPartnerDialog onClose={() => setAsking(false)} />}
    </>
  )
}
