import { isAhead, type OrganisedEvent } from '@tandem/domain/events/event'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TagRow } from '@/components/Tag'
import { useWrite } from '@/hooks/useApi'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import { EventFormDialog } from './EventFormDialog'

export function EventActions({ event }: { event: OrganisedEvent }) {
  const { t } = useTranslation()
  const [editing, setEditing] = useState(false)
  const cancel = useWrite('cancelEvent', { onSuccess: () => showToast(t('staffEvents.cancel.done')) })

  async function askToCancel() {
    const agreed = await confirm({
      title: t('staffEvents.cancel.title', { title: event.title }),
      message: t('staffEvents.cancel.message', { count: event.placesTaken }),
      confirmLabel: t('staffEvents.cancel.label'),
      cancelLabel: t('staffEvents.cancel.keep'),
      destructive: true,
    })
    if (agreed) cancel.mutate({ eventId: event.id })
  }

  return (
    <>
      {isAhead(event) && (
        <TagRow>
          <Button variant="outline" icon="pen" label={t('common.edit')} onPress={() => setEditing(true)} />
          <Button
            variant="outline"
            tone="danger"
            icon="calendar-xmark"
            label={t('staffEvents.cancel.label')}
            loading={cancel.isPending}
            onPress={askToCancel}
          />
        </TagRow>
      )}
      {editing && <EventFormDialog event={event} onClose={() => setEditing(false)} />}
    </>
  )
}
