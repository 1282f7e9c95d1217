import { RECENT_DAYS, type TandemContext } from '@tandem/domain/support/context'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar } from '@/components/Avatar'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { formatLength } from '@/features/meetings/describe'
import { formatDay, languageName, levelSourceName, modeName, msSince } from '@/i18n/format'
import { Fact } from './ContextParts'

const RANGES_SHOWN = 3

interface TandemFactsProps {
  tandem: TandemContext
  learnerName: string
}

/** Who writes how much, as one bar in two colours. */
function Balance({ tandem: { sent, received, partner }, learnerName }: TandemFactsProps) {
  const { t } = useTranslation()
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted">
        {t('support.context.recentMessages', { days: RECENT_DAYS })}
      </Text>
      <View aria-hidden className="h-2 flex-row overflow-hidden rounded-full bg-edge">
        <View className="bg-info" style={{ flexGrow: sent }} />
        <View className="bg-accent" style={{ flexGrow: received }} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text variant="label" tone="info" className="min-w-0 flex-1">
          {t('support.context.messagesFrom', { name: learnerName, count: sent })}
        </Text>
        <Text variant="label" tone="accent" className="min-w-0 flex-1 text-right">
          {t('support.context.messagesFrom', { name: partner.displayName, count: received })}
        </Text>
      </View>
    </View>
  )
}

function SharedTime({ tandem: { sharedHours, sharedTimes } }: { tandem: TandemContext }) {
  const { t } = useTranslation()
  const label = t('support.context.sharedTime')
  if (sharedHours === 0) return <Fact label={label} tone="warning" value={t('support.context.noSharedTime')} />
  const more = sharedTimes.length - RANGES_SHOWN
  const lines = [
    t('support.context.hoursAWeek', { hours: sharedHours }),
    ...sharedTimes
      .slice(0, RANGES_SHOWN)
      .map(({ day, ...hours }) => t('partner.time.range', { day: t(`names.weekdayShort.${day}`), ...hours })),
    ...(more > 0 ? [t('support.context.moreRanges', { count: more })] : []),
  ]
  return <Fact label={label} value={lines.join('\n')} />
}

function MeetingDates({ tandem: { hours, nextMeetingAt } }: { tandem: TandemContext }) {
  const { t } = useTranslation()
  const held = hours?.lastMeetings.map(({ startsAt: at, minutes }) =>
    t('meetings.context.one', { at, length: formatLength(minutes) }),
  )
  return (
    <>
      {!!nextMeetingAt && <Fact label={t('meetings.context.next')} value={formatDay(nextMeetingAt)} />}
      {!!held?.length && <Fact label={t('meetings.context.held')} value={held.join('\n')} />}
      {hours && <Fact label={t('meetings.context.hours')} value={formatLength(hours.minutes)} />}
    </>
  )
}

export function TandemFacts({ tandem, learnerName }: TandemFactsProps) {
  const { t } = useTranslation()
  const { partner, lastActivityAt } = tandem
  // A copy that an older app saved has no flag.
  const partnerLevel = tandem.isPartnerLevelSet === false ? levelSourceName(null).toLowerCase() : tandem.partnerLevel
  return (
    <View className="gap-3 rounded-xl bg-page p-3">
      <View className="flex-row items-center gap-2">
        <Avatar name={partner.displayName} size={32} />
        <View className="flex-1">
          <Text variant="label" className="text-left">
            {partner.displayName}
          </Text>
          <Text variant="caption" tone="muted" className="text-left">
            {partner.universityName}
          </Text>
        </View>
      </View>
      <View className="gap-1">
        <Fact label={t('support.context.partnerLearns')} value={`${languageName(tandem.teaching)}, ${partnerLevel}`} />
        <Fact label={t('support.context.mode')} value={modeName(tandem.mode)} />
        <Fact label={t('support.context.age')} value={t('support.context.days', { count: tandem.ageDays })} />
        <SharedTime tandem={tandem} />
        <Fact
          label={t('support.context.lastActivity')}
          tone={lastActivityAt ? undefined : 'warning'}
          value={
            lastActivityAt
              ? t('support.context.ago', { time: msSince(lastActivityAt) })
              : t('support.context.notStarted')
          }
        />
        {tandem.calls > 0 && (
          <Fact
            label={t('support.context.calls')}
            value={t('support.context.recentCalls', { count: tandem.calls, days: RECENT_DAYS })}
          />
        )}
        <MeetingDates tandem={tandem} />
      </View>
      <Balance tandem={tandem} learnerName={learnerName} />
      {tandem.meetsInPerson && <Tag tone="primary" icon="mug-hot" label={t('support.context.meetsInPerson')} />}
    </View>
  )
}
