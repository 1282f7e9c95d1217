import type { OwnContext, TargetContext } from '@tandem/domain/support/context'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { DiagnosisText } from '@/features/matching/DiagnosisText'
import { useAccount } from '@/hooks/useSession'
import { formatDate, levelName, levelSourceName } from '@/i18n/format'
import { Section } from './ContextParts'
import { TandemFacts } from './TandemFacts'

interface TargetSectionProps {
  context: OwnContext
  target: TargetContext
}

function Seat({ context, target }: TargetSectionProps) {
  const { t } = useTranslation()
  const { role } = useAccount()
  const tandem = context.tandems.find(({ id }) => id === target.tandemId)
  if (tandem) return <TandemFacts tandem={tandem} learnerName={context.displayName} />
  if (target.daysWaiting !== null) {
    return (
      <>
        <Text variant="label" tone="warning">
          {t('support.context.waitingForPartner', { count: target.daysWaiting })}
        </Text>
        {target.diagnosis && <DiagnosisText diagnosis={target.diagnosis} language={target.language} reader={role} />}
      </>
    )
  }
  if (context.status !== 'pending' && context.status !== 'active') return null
  return (
    <Text variant="small" tone="muted">
      {t(target.looking ? 'support.context.notYetLooking' : 'support.context.notLooking')}
    </Text>
  )
}

/** One language that the learner learns: their level, and their tandem or why they have none. */
export function TargetSection({ context, target, children }: PropsWithChildren<TargetSectionProps>) {
  const { t } = useTranslation()
  const { language, level, levelSource, testedAt } = target
  return (
    <Section title={t('support.context.learning', { language })}>
      <View className="flex-row flex-wrap items-center gap-2">
        {levelSource && <Tag tone="info" label={levelName(level)} />}
        <Text variant="small" tone="muted">
          {levelSource === 'tested' && testedAt
            ? t('support.context.testedOn', { date: formatDate(testedAt) })
            : levelSourceName(levelSource)}
        </Text>
      </View>
      <Seat context={context} target={target} />
      {children}
    </Section>
  )
}
