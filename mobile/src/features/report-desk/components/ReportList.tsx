import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Header } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { usePagedRead } from '@/hooks/useApi'
import { useOpenReportCount, views, type ReportsAddress } from '../hooks'
import { ReportRow } from './ReportRow'

function Filter({ address: { view, learnerId, show } }: { address: ReportsAddress }) {
  const { t } = useTranslation()
  const openCount = useOpenReportCount()
  if (learnerId) {
    return (
      <Banner icon="filter" message={t('reportDesk.ofLearner')}>
        <Button variant="outline" label={t('reportDesk.showAll')} onPress={() => show('open')} />
      </Banner>
    )
  }
  const options = views.map((value) => ({
    value,
    label: t(`reportDesk.views.${value}`),
    count: value === 'open' ? openCount : undefined,
  }))
  return <SegmentedTabs label={t('reportDesk.show')} options={options} value={view} onChange={show} />
}

export function ReportList({ address }: { address: ReportsAddress }) {
  const { t } = useTranslation()
  const { view, learnerId, openId, open } = address
  return (
    <>
      <Header title={t('navigation.reports')} />
      <PagedList
        query={usePagedRead('listReports', { resolved: view === 'resolved', learnerId })}
        header={<Filter address={address} />}
        empty={
          <EmptyState
            icon="flag"
            title={t(`reportDesk.empty.${learnerId ? 'learner' : view}`)}
            message={t('reportDesk.empty.hint')}
          />
        }
        renderItem={(report) => (
          <ReportRow report={report} selected={report.id === openId} onPress={() => open(report.id)} />
        )}
      />
    </>
  )
}
