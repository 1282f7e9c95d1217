import { eventLimits, type CommunityEvent, type OrganisedEvent } from '@tandem/domain/events/event'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { EditConflictDialog } from '@/components/EditConflictDialog'
import { FormDialog } from '@/components/FormDialog'
import { FormField } from '@/components/FormField'
import { useFormDraft } from '@/features/conversation/hooks/useFormDraft'
import { useWrite } from '@/hooks/useApi'
import { useEdit } from '@/hooks/useEdit'
import { formatDay } from '@/i18n/format'
import { showToast } from '@/stores/toast'
import { eventFormValues, useEventForm } from '../useEventForm'
import { PlaceInputs } from './PlaceInputs'
import { StartInputs } from './StartInputs'

interface EventFormDialogProps {
  /** Left out for a new one. */
  event?: OrganisedEvent
  onClose: () => void
  onCreated?: (event: CommunityEvent) => void
}

export function EventFormDialog({ event, onClose, onCreated }: EventFormDialogProps) {
  const { t } = useTranslation()
  const form = useEventForm(event)
  const { isDirty } = form.formState
  const { wasRestored, clearDraft } = useFormDraft(form, `event:${event?.id ?? 'new'}`)

  function close() {
    clearDraft()
    onClose()
  }

  function onSuccess(saved: CommunityEvent) {
    showToast(t(event ? 'common.saved' : 'staffEvents.form.published'))
    close()
    onCreated?.(saved)
  }

  const create = useWrite('createEvent', { onSuccess, onError: form.showRefusal })
  const edit = useEdit('editEvent', {
    form,
    saved: event && eventFormValues(event),
    toInput: (changes) => ({ ...changes, eventId: event!.id }),
    onSuccess,
  })
  const submit = event ? edit.submit : form.handleSubmit((fields) => create.mutate(fields))

  return (
    <FormDialog
      title={t(event ? 'staffEvents.form.edit' : 'staffEvents.create')}
      submitLabel={t(event ? 'common.save' : 'staffEvents.form.publish')}
      submitting={create.isPending || edit.isPending}
      error={form.problem}
      hasUnsavedText={isDirty}
      onSubmit={submit}
      onClose={close}
    >
      <Banner icon="pen" message={wasRestored ? t('staffEvents.form.restored') : undefined} />
      <Banner message={event?.placesTaken ? t('staffEvents.form.notice', { count: event.placesTaken }) : undefined} />
      <FormField control={form.control} name="title" label={t('staffEvents.form.title')} />
      <StartInputs form={form} />
      <PlaceInputs form={form} />
      <FormField control={form.control} name="capacity" label={t('staffEvents.form.capacity')} inputMode="numeric" />
      <FormField
        multiline
        control={form.control}
        name="description"
        label={t('staffEvents.form.description')}
        limit={eventLimits.description}
      />
      <EditConflictDialog
        conflict={edit.conflict}
        fields={{
          title: { label: t('staffEvents.form.title') },
          date: { label: t('staffEvents.form.date'), show: (date) => formatDay(`${date}T12:00`) },
          time: { label: t('staffEvents.form.time') },
          occurrence: {
            label: t('staffEvents.form.time'),
            show: (which) => which && t(`staffEvents.form.occurrence.${which}`),
          },
          online: {
            label: t('staffEvents.form.kind'),
            show: (online) => t(online ? 'events.online' : 'events.inPerson'),
          },
          location: { label: t(edit.conflict?.mine.online ? 'staffEvents.form.wayIn' : 'staffEvents.form.place') },
          capacity: { label: t('staffEvents.form.capacity') },
          description: { label: t('staffEvents.form.description') },
        }}
      />
    </FormDialog>
  )
}
