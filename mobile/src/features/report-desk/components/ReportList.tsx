import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Header } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { StatusTag } from '@/features/reports/components/StatusTag'
import { usePagedRead } from '@/hooks/useApi'
import { timeAgo } from '@/i18n/format'
import { useOpenReportCount, views, type ReportsAddress } from '../hooks'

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
        renderItem={({ id, reported, reporter, reason, status, createdAt }) => (
          <ListRow
            title={t('reportDesk.rowTitle', { name: reported.displayName, reason: t(`reports.reasons.${reason}`) })}
            subtitle={t('reportDesk.row', { name: reporter.displayName, time: timeAgo(createdAt) })}
            trailing={<StatusTag status={status} />}
            selected={id === openId}
            onPress={() => open(id)}
          />
        )}
      />
    </>
  )
}
