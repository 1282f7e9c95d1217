import { Id } from '@tandem/domain/common/values'
import { EventPeriod } from '@tandem/domain/events/contract'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button, IconButton } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ListDetail } from '@/components/ListDetail'
import { Header, Screen } from '@/components/Screen'
import { useCramped } from '@/hooks/useLook'
import { EventDetail } from './components/EventDetail'
import { EventFormDialog } from './components/EventFormDialog'
import { EventList } from './components/EventList'

const UrlParams = z.object({ period: EventPeriod.catch('upcoming'), event: Id.optional().catch(undefined) })

export function OrganisedEventsScreen() {
  const { t } = useTranslation()
  const CreateButton = useCramped() ? IconButton : Button
  const router = useRouter()
  const { period, event: openId } = UrlParams.parse(useLocalSearchParams())
  const [creating, setCreating] = useState(false)
  const open = (event?: string) => router.setParams({ event })

  const list = (
    <>
      <Header
        title={t('events.title')}
        actions={<CreateButton icon="plus" label={t('staffEvents.create')} onPress={() => setCreating(true)} />}
      />
      <EventList period={period} openId={openId} onOpen={open} onPeriod={(period) => router.setParams({ period })} />
    </>
  )
  return (
    <Screen scroll={false}>
      <ListDetail
        listWidth={420}
        list={list}
        detail={openId && <EventDetail key={openId} eventId={openId} onClose={() => open(undefined)} />}
        placeholder={
          <EmptyState
            icon="calendar-days"
            title={t('staffEvents.placeholder.title')}
            message={t('staffEvents.placeholder.message')}
          />
        }
      />
      {creating && (
        <EventFormDialog
          onClose={() => setCreating(false)}
          onCreated={({ id }) => router.setParams({ period: undefined, event: id })}
        />
      )}
    </Screen>
  )
}
