import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Heading } from '@/components/Text'
import { useRead } from '@/hooks/useApi'
import { EventCard } from './EventCard'

/** The next event, on Home. With none to show, it is a plain link to Events. */
export function NextEvent() {
  const { t } = useTranslation()
  const router = useRouter()
  const { data } = useRead('getNextEvent')
  const openEvents = () => router.push('/events')

  if (!data?.event) {
    const subtitle = data && t('events.empty.title')
    return (
      <Card flush>
        <ListRow
          icon="calendar-days"
          tone="accent"
          title={t('events.title')}
          subtitle={subtitle}
          onPress={openEvents}
        />
      </Card>
    )
  }
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <Heading className="shrink">{t('events.next')}</Heading>
        <Button small variant="ghost" label={t('events.all')} onPress={openEvents} />
      </View>
      <EventCard event={data.event} />
    </View>
  )
}
