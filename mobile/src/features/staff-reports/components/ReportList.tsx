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
import { useOpenReportCount, views, type ReportsParams } from '../hooks'
import { ReportRow } from './ReportRow'

function Filter({ params: { view, learnerId, show } }: { params: ReportsParams }) {
  const { t } = useTranslation()
  const openCount = useOpenReportCount()
  if (learnerId) {
    return (
      <Banner icon="filter" message={t('staffReports.ofLearner')}>
        <Button variant="outline" label={t('staffReports.showAll')} onPress={() => show('open')} />
      </Banner>
    )
  }
  const options = views.map((value) => ({
    value,
    label: t(`staffReports.views.${value}`),
    count: value === 'open' ? openCount : undefined,
  }))
  return <SegmentedTabs label={t('staffReports.show')} options={options} value={view} onChange={show} />
}

export function ReportList({ params }: { params: ReportsParams }) {
  const { t } = useTranslation()
  const { view, learnerId, openId, open } = params
  const { search, field } = useSearch()
  const filter = { resolved: view === 'resolved', learnerId, search: search || undefined }
  return (
    <>
      <Header title={t('navigation.reports')} />
      <PagedList
        query={usePagedRead('listReports', filter, { keepPrevious: !!search })}
        header={
          <View className="gap-2">
            <SearchField label={t('staffReports.search')} {...field} />
            {(!search || !!learnerId) && <Filter params={params} />}
          </View>
        }
        empty={
          <EmptyState
            icon="flag"
            title={t(`staffReports.empty.${search ? 'search' : learnerId ? 'learner' : view}`)}
            message={t(search ? 'staffReports.empty.searchHint' : 'staffReports.empty.hint')}
          />
        }
        renderItem={(report) => (
          <ReportRow report={report} selected={report.id === openId} onPress={() => open(report.id)} />
        )}
      />
    </>
  )
}
