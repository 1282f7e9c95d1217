import type { OwnContext, TargetContext } from '@tandem/domain/support/context'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tag } from '@/components/Tag'
import { Text, UserText } from '@/components/Text'
import { WeekGrid } from '@/components/WeekGrid'
import { formatDate, interestName, languageName, modeName, skillName, statusName } from '@/i18n/format'
import { Fact, Section } from './ContextParts'
import { TargetSection } from './TargetSection'

interface ContextCardProps<Context extends OwnContext> {
  context: Context
  /** What only a coordinator gets: under the status, under each language, and under each earlier tandem. */
  belowStatus?: ReactNode
  belowTarget?: (target: TargetContext) => ReactNode
  belowEarlier?: (tandem: Context['earlierTandems'][number]) => ReactNode
}

function StatusLine({ context: { status, statusReason, daysWaiting, joinedAt } }: { context: OwnContext }) {
  const { t } = useTranslation()
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        <Tag
          label={statusName(status)}
          tone={status === 'active' ? 'primary' : status === 'pending' ? 'warning' : 'danger'}
        />
        <Text variant="small" tone="muted">
          {status === 'pending'
            ? t('support.context.waitingForApproval', { count: daysWaiting ?? 0 })
            : t('support.context.joined', { date: formatDate(joinedAt) })}
        </Text>
      </View>
      {!!statusReason && <UserText variant="small">{statusReason}</UserText>}
    </>
  )
}

function ProfileSection({ context }: { context: OwnContext }) {
  const { t } = useTranslation()
  const list = (names: string[]) => names.join(', ') || t('support.context.none')
  return (
    <Section title={t('support.context.profile')}>
      <View className="gap-1">
        <Fact label={t('support.context.speaks')} value={list(context.nativeLanguages.map(languageName))} />
        <Fact label={t('support.context.goals')} value={list(context.goals.map(skillName))} />
        <Fact label={t('support.context.interests')} value={list(context.interests.map(interestName))} />
        <Fact label={t('support.context.mode')} value={modeName(context.mode)} />
      </View>
      <WeekGrid label={t('support.context.availability')} value={context.availability} />
    </Section>
  )
}

/** One card for both sides, so that what a learner is told the coordinator sees is what the coordinator sees. */
export function ContextCard<Context extends OwnContext>(props: ContextCardProps<Context>) {
  const { context, belowStatus, belowTarget, belowEarlier } = props
  const { t } = useTranslation()
  return (
    <View className="gap-4">
      <View className="gap-2">
        <StatusLine context={context} />
        {belowStatus}
      </View>
      {context.targets.map((target) => (
        <TargetSection key={target.language} context={context} target={target}>
          {belowTarget?.(target)}
        </TargetSection>
      ))}
      <ProfileSection context={context} />
      {context.earlierTandems.length > 0 && (
        <Section title={t('support.context.earlier')}>
          {context.earlierTandems.map((tandem) => (
            <View key={tandem.id}>
              <Text variant="label">{tandem.partner.displayName}</Text>
              <Text variant="small" tone="muted">
                {t('support.context.period', {
                  language: tandem.learning,
                  from: formatDate(tandem.startedAt),
                  to: formatDate(tandem.endedAt),
                })}
              </Text>
              {belowEarlier?.(tandem)}
            </View>
          ))}
        </Section>
      )}
    </View>
  )
}
