import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { useRead } from '@/hooks/useApi'
import { formatLength } from '../describe'

/** The learner's hours in this tandem, and in all of theirs if that is more. */
export function HoursRow({ tandemId, onPress }: { tandemId: string; onPress?: () => void }) {
  const { t } = useTranslation()
  const { data } = useRead('getMyHours')
  const here = data?.tandems.find((each) => each.tandemId === tandemId)?.minutes ?? 0
  return (
    <ListRow
      icon="clock"
      tone="primary"
      title={data ? t('meetings.hours.together', { length: formatLength(here) }) : t('meetings.title')}
      subtitle={
        data && data.minutes > here ? t('meetings.hours.inAll', { length: formatLength(data.minutes) }) : undefined
      }
      onPress={onPress}
    />
  )
}
