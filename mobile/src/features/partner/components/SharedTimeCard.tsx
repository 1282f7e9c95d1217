import { freeTimeOf, sharedRanges, sharedSlots } from '@tandem/domain/profiles/shared-time'
import type { Availability } from '@tandem/domain/profiles/traits'
import { useCalendars } from 'expo-localization'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { WeekGrid } from '@/components/WeekGrid'
import { useAccount } from '@/hooks/useSession'

/** Each grid is in its own university's zone; what they share is shown on the viewer's clock. */
export function SharedTimeCard({ availability, timeZone }: { availability: Availability; timeZone: string }) {
  const { t } = useTranslation()
  const { profile, university } = useAccount()
  const viewerZone = useCalendars()[0].timeZone ?? university.timeZone
  const [now] = useState(() => new Date())
  if (!profile) return null

  const own = freeTimeOf(profile.availability, university.timeZone, now)
  const theirs = freeTimeOf(availability, timeZone, now)
  const ranges = sharedRanges(own, theirs, viewerZone, now)
  const slots = sharedSlots(own, theirs, viewerZone, now)
  const title = t('partner.time.title')
  if (ranges.length === 0) {
    return (
      <Card title={title}>
        <Text tone="muted">{t('partner.time.none')}</Text>
      </Card>
    )
  }
  return (
    <Card title={title}>
      <Text variant="small" tone="muted">
        {t('partner.time.zone', { zone: viewerZone.replace(/.*\//, '').replace(/_/g, ' ') })}
      </Text>
      <WeekGrid label={title} value={slots} highlight={slots} />
      <TagRow>
        {ranges.map(({ day, from, to }) => (
          <Tag
            key={day + from}
            tone="primary"
            label={t('partner.time.range', { day: t(`names.weekdayShort.${day}`), from, to })}
          />
        ))}
      </TagRow>
    </Card>
  )
}
