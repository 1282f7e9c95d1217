import { zoneName } from '@tandem/domain/common/zones'
import { freeTimeOf, sharedRanges, sharedSlots } from '@tandem/domain/profiles/shared-time'
import { isTimeZone, type Availability } from '@tandem/domain/profiles/traits'
import { useCalendars } from 'expo-localization'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { Tag, TagRow } from '@/components/Tag'
import { Text } from '@/components/Text'
import { WeekGrid } from '@/components/WeekGrid'
import { useAccount } from '@/hooks/useSession'

interface Week {
  availability: Availability
  timeZone: string
}

/** Undefined if this device does not know one of the zones. When both share a zone, which one does not matter. */
function findSharedTime(own: Week, theirs: Week, viewerZone: string, now: Date) {
  const zones = [own.timeZone, theirs.timeZone, viewerZone]
  const isOneZone = new Set(zones).size === 1
  if (!isOneZone && !zones.every(isTimeZone)) return undefined
  const usable = (zone: string) => (isOneZone ? 'UTC' : zone)
  const pinned = ({ availability, timeZone }: Week) => freeTimeOf(availability, usable(timeZone), now)
  const sides = [pinned(own), pinned(theirs), usable(viewerZone), now] as const
  return { ranges: sharedRanges(...sides), slots: sharedSlots(...sides) }
}

/** Each grid is in its own university's zone; what they share is shown on the viewer's clock. */
export function SharedTimeCard(theirs: Week) {
  const { t } = useTranslation()
  const { profile, university } = useAccount()
  const deviceZone = useCalendars()[0].timeZone
  const viewerZone = deviceZone && isTimeZone(deviceZone) ? deviceZone : university.timeZone
  const [now] = useState(() => new Date())
  if (!profile) return null

  const own = { availability: profile.availability, timeZone: university.timeZone }
  const shared = findSharedTime(own, theirs, viewerZone, now)
  const title = t('partner.time.title')
  if (!shared?.ranges.length) {
    return (
      <Card title={title}>
        <Text tone="muted">{t(shared ? 'partner.time.none' : 'partner.time.unknownZone')}</Text>
      </Card>
    )
  }
  return (
    <Card title={title}>
      <Text variant="small" tone="muted">
        {t('partner.time.zone', { zone: zoneName(viewerZone) })}
      </Text>
      <WeekGrid label={title} value={shared.slots} highlight={shared.slots} />
      <TagRow>
        {shared.ranges.map(({ day, from, to }) => (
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
