import type { MyTandem } from '@tandem/domain/tandems/contract'
import { useTranslation } from 'react-i18next'
import { Avatar } from '@/components/Avatar'
import { Dialog } from '@/components/Dialog'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { Spinner } from '@/components/QueryState'
import { usePagedRead } from '@/hooks/useApi'
import { formatDate } from '@/i18n/format'
import { useOpenReportForm } from '../hooks'

/** Asks which tandem a report is about. Ended ones count too. */
export function PartnerChoice({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const openReport = useOpenReportForm()

  const row = ({ id, partner, endedAt, learning, teaching }: MyTandem) => (
    <ListRow
      leading={<Avatar name={partner.displayName} />}
      title={partner.displayName}
      subtitle={
        endedAt
          ? t('reports.pointer.ended', { date: formatDate(endedAt) })
          : t('chat.languages', { languages: [learning, teaching] })
      }
      onPress={() => {
        onClose()
        openReport(id)
      }}
    />
  )

  return (
    <Dialog visible scroll={false} title={t('reports.pointer.whom')} onClose={onClose}>
      <PagedList layout="rows" query={usePagedRead('listMyTandems')} empty={<Spinner />} renderItem={row} />
    </Dialog>
  )
}
