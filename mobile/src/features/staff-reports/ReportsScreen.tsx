import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { ReportDetail } from './components/ReportDetail'
import { ReportList } from './components/ReportList'
import { useReportsParams } from './hooks'

export function ReportsScreen() {
  const { t } = useTranslation()
  const params = useReportsParams()
  const { openId, open } = params
  return (
    <Screen scroll={false}>
      <ListDetail
        list={<ReportList params={params} />}
        detail={openId && <ReportDetail key={openId} reportId={openId} onClose={() => open(undefined)} />}
        placeholder={
          <EmptyState
            icon="flag"
            title={t('staffReports.placeholder.title')}
            message={t('staffReports.placeholder.message')}
          />
        }
      />
    </Screen>
  )
}
