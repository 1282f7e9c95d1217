import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Header } from '@/components/Screen'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { SearchField } from '@/components/TextField'
import { usePagedRead } from '@/hooks/useApi'
import { useSearch } from '@/hooks/useSearch'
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
  const { search, field } = useSearch()
  const filter = { resolved: view === 'resolved', learnerId, search: search || undefined }
  return (
    <>
      <Header title={t('navigation.reports')} />
      <PagedList
        query={usePagedRead('listReports', filter, { keepPrevious: !!search })}
        header={
          <View className="gap-2">
            <SearchField label={t('reportDesk.search')} {...field} />
            {(!search || !!learnerId) && <Filter address={address} />}
          </View>
        }
        empty={
          <EmptyState
            icon="flag"
            title={t(`reportDesk.empty.${search ? 'search' : learnerId ? 'learner' : view}`)}
            message={t(search ? 'reportDesk.empty.searchHint' : 'reportDesk.empty.hint')}
          />
        }
        renderItem={(report) => (
          <ReportRow report={report} selected={report.id === openId} onPress={() => open(report.id)} />
        )}
      />
    </>
  )
}
