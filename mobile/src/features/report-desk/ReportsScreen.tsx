import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Screen } from '@/components/Screen'
import { ReportDetail } from './components/ReportDetail'
import { ReportList } from './components/ReportList'
import { useReportsAddress } from './hooks'

export function ReportsScreen() {
  const { t } = useTranslation()
  const address = useReportsAddress()
  const { openId, open } = address
  return (
    <Screen scroll={false}>
      <ListDetail
        list={<ReportList address={address} />}
        detail={openId && <ReportDetail key={openId} reportId={openId} onClose={() => open(undefined)} />}
        placeholder={
          <EmptyState
            icon="flag"
            title={t('reportDesk.placeholder.title')}
            message={t('reportDesk.placeholder.message')}
          />
        }
      />
    </Screen>
  )
}
