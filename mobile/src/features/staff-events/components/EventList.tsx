import { EventPeriod } from '@tandem/domain/events/contract'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { ListRow } from '@/components/ListRow'
import { PagedList } from '@/components/PagedList'
import { SegmentedTabs } from '@/components/SegmentedTabs'
import { Tag } from '@/components/Tag'
import { DayTile } from '@/features/events/components/DayTile'
import { describePlace, describeTime, eventTagOf } from '@/features/events/describe'
import { usePagedRead } from '@/hooks/useApi'

interface EventListProps {
  period: EventPeriod
  openId: string | undefined
  onPeriod: (period: EventPeriod) => void
  onOpen: (eventId: string) => void
}

export function EventList({ period, openId, onPeriod, onOpen }: EventListProps) {
  const { t } = useTranslation()
  const events = usePagedRead('listOrganisedEvents', { period })
  const periods = EventPeriod.options.map((value) => ({ value, label: t(`staffEvents.periods.${value}`) }))
  return (
    <PagedList
      query={events}
      header={
        <SegmentedTabs label={t('staffEvents.periods.label')} options={periods} value={period} onChange={onPeriod} />
      }
      empty={
        <EmptyState
          icon="calendar-days"
          title={t(`staffEvents.empty.${period}.title`)}
          message={t(`staffEvents.empty.${period}.message`)}
        />
      }
      renderItem={(event) => {
        const { capacity, placesTaken } = event
        const taken = { label: t('staffEvents.taken', { capacity, placesTaken }) }
        const tag = period === 'past' && event.status === 'scheduled' ? undefined : eventTagOf(event)
        return (
          <ListRow
            title={event.title}
            subtitle={`${describeTime(event).own} · ${describePlace(event)}`}
            leading={<DayTile at={event.startsAt} />}
            trailing={<Tag {...(tag ?? taken)} />}
            selected={event.id === openId}
            onPress={() => onOpen(event.id)}
          />
        )
      }}
    />
  )
}
