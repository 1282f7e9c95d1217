import type { Run } from '@tandem/domain/matching/contract-shapes'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { timeAgo } from '@/i18n/format'

export function RunStatus({ run }: { run: Run | null }) {
  const { t } = useTranslation()
  if (run?.status === 'failed') return <Banner tone="danger" message={t('matching.run.failed')} />
  if (run?.summary) {
    return (
      <Text variant="small" role="status">
        <Text variant="small" tone="muted">
          {t('matching.run.last', { ago: timeAgo(run.finishedAt ?? run.startedAt) })}{' '}
        </Text>
        {t('matching.run.summary', {
          withPartner: t('matching.run.withPartner', { count: run.summary.withPartner }),
          left: t('matching.run.left', { count: run.summary.left }),
        })}
      </Text>
    )
  }
  return (
    <View className="gap-1">
      <Text variant="small" tone="muted" role="status">
        {t(!run ? 'matching.run.never' : run.status === 'queued' ? 'matching.run.queued' : 'matching.run.running')}
      </Text>
      {run && <ProgressBar tone="info" value={run.progress} label={t('matching.run.progress')} />}
    </View>
  )
}
