import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { ShowMore } from '@/components/PagedList'
import { usePagedRead } from '@/hooks/useApi'
import { formatDateTime } from '@/i18n/format'
import { describeCall } from '../describe'

/** Nothing until the pair has had a call. */
export function RecentCalls({ tandemId }: { tandemId: string }) {
  const { t } = useTranslation()
  const calls = usePagedRead('listMyCalls', { tandemId, limit: 5 })
  if (calls.items.length === 0) return null
  return (
    <Card flush title={t('calls.recent')}>
      {calls.items.map((call) => (
        <ListRow
          key={call.id}
          icon={call.status === 'missed' || call.endReason === 'declined' ? 'phone-slash' : 'video'}
          tone={call.durationSec > 0 ? 'primary' : 'neutral'}
          title={describeCall(call)}
          subtitle={t(`calls.record.${call.direction}`, { when: formatDateTime(call.startedAt) })}
        />
      ))}
      <ShowMore query={calls} />
    </Card>
  )
}
