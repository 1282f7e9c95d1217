import { eventLimits, type CommunityEvent, type OrganisedEvent } from '@tandem/domain/events/event'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { FormSheet } from '@/components/FormSheet'
import { FormTextField } from '@/components/TextField'
import { useFormDraft } from '@/features/conversation/hooks/useFormDraft'
import { useWrite } from '@/hooks/useApi'
import { showToast } from '@/stores/toast'
import { PlaceInputs } from './PlaceInputs'
import { StartInputs } from './StartInputs'
import { useEventForm } from './useEventForm'

interface EventFormSheetProps {
  /** Left out for a new one. */
  event?: OrganisedEvent
  onClose: () => void
  onCreated?: (event: CommunityEvent) => void
}

export function EventFormSheet({ event, onClose, onCreated }: EventFormSheetProps) {
  const { t } = useTranslation()
  const form = useEventForm(event)
  const { isDirty } = form.formState
  const { wasRestored, forgetDraft } = useFormDraft(form, `event:${event?.id ?? 'new'}`)

  function close() {
    forgetDraft()
    onClose()
  }

  const outcomes = {
    onError: form.showRefusal,
    onSuccess(saved: CommunityEvent) {
      showToast(t(event ? 'common.saved' : 'events.form.published'))
      close()
      onCreated?.(saved)
    },
  }
  const create = useWrite('createEvent', outcomes)
  const edit = useWrite('editEvent', outcomes)
  const submit = form.handleSubmit((fields) =>
    event ? edit.mutate({ ...fields, eventId: event.id }) : create.mutate(fields),
  )

  return (
    <FormSheet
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
      <FormTextField control={form.control} name="title" label={t('events.form.title')} />
      <StartInputs form={form} />
      <PlaceInputs form={form} />
      <FormTextField control={form.control} name="capacity" label={t('events.form.capacity')} inputMode="numeric" />
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('events.form.description')}
        limit={eventLimits.description}
      />
    </FormSheet>
  )
}
