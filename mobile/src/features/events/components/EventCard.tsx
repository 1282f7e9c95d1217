import type { LearnerEvent } from '@tandem/domain/events/event'
import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Tag } from '@/components/Tag'
import { Text } from '@/components/Text'
import { describePlace, describeTime, eventTagOf } from '../describe'
import { DayTile } from './DayTile'

export function EventCard({ event }: { event: LearnerEvent }) {
  const { t } = useTranslation()
  const router = useRouter()
  const { id, title, startsAt, online, organiser, capacity, placesTaken } = event
  const tag = eventTagOf(event) ?? { label: t('events.placesLeft', { count: capacity - placesTaken }) }
  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={describeTime(event).own}
        leading={<DayTile at={startsAt} />}
        onPress={() => router.push(`/events/${id}`)}
      >
        <Text variant="small" tone="muted" numberOfLines={1} className="pb-1 text-left">
          {online ? `${describePlace(event)} · ${organiser.name}` : describePlace(event)}
        </Text>
        <Tag {...tag} />
      </ListRow>
    </Card>
  )
}
