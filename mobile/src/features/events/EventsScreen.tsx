import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { PagedList } from '@/components/PagedList'
import { Screen } from '@/components/Screen'
import { usePagedRead } from '@/hooks/useApi'
import { EventCard } from './components/EventCard'

export function EventsScreen() {
  const { t } = useTranslation()
  const router = useRouter()
  const events = usePagedRead('listEvents')
  const empty = (
    <EmptyState icon="calendar-days" tone="accent" title={t('events.empty.title')} message={t('events.empty.message')}>
      <Button small variant="outline" label={t('events.empty.suggest')} onPress={() => router.navigate('/support')} />
    </EmptyState>
  )
  return (
    <Screen back title={t('events.title')} scroll={false}>
      <PagedList query={events} empty={empty} renderItem={(event) => <EventCard event={event} />} />
    </Screen>
  )
}
