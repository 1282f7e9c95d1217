import type { Run } from '@tandem/domain/matching/schemas'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'

export function RunStatus({ run }: { run: Run | null }) {
  const { t } = useTranslation()
  const counts = useRead('getMatchingCounts', {}, { enabled: !run }).data
  const never = counts?.proposals && !counts.askedFor ? 'onlyElsewhere' : 'never'
  if (run?.status === 'failed') return <Banner tone="danger" message={t('matching.run.failed')} />
  if (run?.summary) {
    return (
      <Text variant="small" role="status">
        <Text variant="small" tone="muted">
          {t('matching.run.last', { ago: timeAgo(run.finishedAt ?? run.startedAt) })}{' '}
        </Text>
        {t(run.summary.partly ? 'matching.run.summaryPartly' : 'matching.run.summary', {
          partly: run.summary.partly ?? 0,
          withPartner: t('matching.run.withPartner', { count: run.summary.withPartner }),
          left: t(run.summary.partly ? 'matching.run.leftWithoutAny' : 'matching.run.left', {
            count: run.summary.left,
          }),
        })}
      </Text>
    )
  }
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted" role="status">
        {t(`matching.run.${!run ? never : run.status === 'queued' ? 'queued' : 'running'}`)}
      </Text>
      {run && <ProgressBar tone="info" value={run.progress} label={t('matching.run.progress')} />}
    </View>
  )
}
