import type { ReportStep } from '@tandem/domain/reports/steps'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/Icon'
import { ShowMore } from '@/components/PagedList'
import { QueryState } from '@/components/QueryState'
import { Text, UserText } from '@/components/Text'
import { usePagedRead } from '@/hooks/useApi'
import { formatDateTime } from '@/i18n/format'
import { stepLooks } from '../looks'

function Step({ step: { action, text, coordinatorName: name, universityName, createdAt } }: { step: ReportStep }) {
  const { t } = useTranslation()
  const { icon, tone } = stepLooks[action]
  return (
    <View role="listitem" className="flex-row gap-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t(`staffReports.actions.${action}.done`)}</Text>
        <Text variant="small" tone="muted">
          {t('staffReports.detail.by', { name, university: universityName, time: formatDateTime(createdAt) })}
        </Text>
        {!!text && <UserText selectable>{text}</UserText>}
      </View>
    </View>
  )
}

export function History({ reportId }: { reportId: string }) {
  const { t } = useTranslation()
  const steps = usePagedRead('listReportSteps', { reportId })
  return (
    <Card title={t('staffReports.detail.history')}>
      <QueryState query={steps}>
        {() =>
          steps.items.length === 0 ? (
            <Text tone="muted">{t('staffReports.detail.noSteps')}</Text>
          ) : (
            <View role="list" className="gap-3">
              {steps.items.map((step) => (
                <Step key={step.seq} step={step} />
              ))}
            </View>
          )
        }
      </QueryState>
      <ShowMore query={steps} />
    </Card>
  )
}
