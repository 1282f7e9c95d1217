import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/Avatar'
import { HeaderTitle } from '@/components/HeaderTitle'
import { Tappable } from '@/components/Tappable'
import { useCramped } from '@/hooks/useLook'
import { useLocalTime } from '../hooks'

export function PartnerHeading({ tandem: { id, status, partner, learning, teaching } }: { tandem: MyTandem }) {
  const { t } = useTranslation()
  const router = useRouter()
  const cramped = useCramped()
  const time = useLocalTime(status === 'active' ? partner.university?.timeZone : undefined)
  const subtitle = time ? t('chat.localTime', { time }) : t('chat.languages', { languages: [learning, teaching] })

  return (
    <Tappable
      role="link"
      aria-label={t('chat.openProfile', { name: partner.displayName, subtitle })}
      className="min-h-11 flex-1 flex-row items-center gap-3 rounded-2xl"
      onPress={() => router.navigate(`/partner/${id}`)}
    >
      {!cramped && <Avatar name={partner.displayName} size={44} />}
      <HeaderTitle title={partner.displayName} subtitle={subtitle} variant="heading" />
    </Tappable>
  )
}
