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
    showToast(t(event ? 'common.saved' : 'events.form.published'))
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
      title={t(event ? 'events.form.edit' : 'events.organising.create')}
      submitLabel={t(event ? 'common.save' : 'events.form.publish')}
      submitting={create.isPending || edit.isPending}
      error={form.problem}
      hasUnsavedText={isDirty}
      onSubmit={submit}
      onClose={close}
    >
      <Banner icon="pen" message={wasRestored ? t('events.form.restored') : undefined} />
      <Banner message={event?.placesTaken ? t('events.form.notice', { count: event.placesTaken }) : undefined} />
      <FormField control={form.control} name="title" label={t('events.form.title')} />
      <StartInputs form={form} />
      <PlaceInputs form={form} />
      <FormField control={form.control} name="capacity" label={t('events.form.capacity')} inputMode="numeric" />
      <FormField
        multiline
        control={form.control}
        name="description"
        label={t('events.form.description')}
        limit={eventLimits.description}
      />
      <EditConflictDialog
        conflict={edit.conflict}
        fields={{
          title: { label: t('events.form.title') },
          date: { label: t('events.form.date'), show: (date) => formatDay(`${date}T12:00`) },
          time: { label: t('events.form.time') },
          occurrence: { label: t('events.form.time'), show: (which) => which && t(`events.form.occurrence.${which}`) },
          online: { label: t('events.form.kind'), show: (online) => t(online ? 'events.online' : 'events.inPerson') },
          location: { label: t(edit.conflict?.mine.online ? 'events.form.wayIn' : 'events.form.place') },
          capacity: { label: t('events.form.capacity') },
          description: { label: t('events.form.description') },
        }}
      />
    </FormDialog>
  )
}
