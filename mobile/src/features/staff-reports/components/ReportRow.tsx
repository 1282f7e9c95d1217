import type { ListedReport } from '@tandem/domain/reports/report'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { StatusTag } from '@/features/reports/components/StatusTag'
import { timeAgo } from '@/i18n/format'

interface ReportRowProps {
  report: ListedReport
  selected?: boolean
  onPress: () => void
}

export function ReportRow({ report: { reported, reporter, reason, status, createdAt }, ...row }: ReportRowProps) {
  const { t } = useTranslation()
  return (
    <ListRow
      icon="flag"
      tone={status === 'resolved' ? 'neutral' : 'danger'}
      title={t('staffReports.rowTitle', { name: reported.displayName, reason: t(`reports.reasons.${reason}`) })}
      subtitle={t('staffReports.row', { name: reporter.displayName, time: timeAgo(createdAt) })}
      trailing={<StatusTag status={status} />}
      {...row}
    />
  )
}
