import { useRouter } from 'expo-router'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Divider } from '@/components/ListRow'
import { ReportRow } from '@/features/staff-reports/components/ReportRow'
import { useOpenReportCount } from '@/features/staff-reports/hooks'
import { useRead } from '@/hooks/useApi'
import { DashboardSection } from './Tile'

const SHOWN = 3

/** The reports that have waited longest, at the head of the Dashboard. */
export function OpenReports() {
  const { t } = useTranslation()
  const router = useRouter()
  const count = useOpenReportCount() ?? 0
  const { data } = useRead('listReports', { resolved: false, limit: SHOWN }, { enabled: count > 0 })
  if (count === 0 || !data) return null
  return (
    <DashboardSection title={t('dashboard.reports.title')}>
      <Card flush>
        {data.items.map((report, index) => (
          <Fragment key={report.id}>
            {index > 0 && <Divider />}
            <ReportRow report={report} onPress={() => router.navigate(`/coordinator/reports?report=${report.id}`)} />
          </Fragment>
        ))}
        {count > SHOWN && (
          <Button
            variant="ghost"
            label={t('dashboard.reports.all', { count })}
            onPress={() => router.navigate('/coordinator/reports')}
          />
        )}
      </Card>
    </DashboardSection>
  )
}
