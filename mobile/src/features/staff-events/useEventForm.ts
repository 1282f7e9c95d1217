import { EventFields, type OrganisedEvent } from '@tandem/domain/events/event'
import type { z } from 'zod'
import { useSchemaForm } from '@/hooks/useSchemaForm'

type Entered = z.input<typeof EventFields>

const blank: Entered = {
  title: '',
  description: '',
  date: '',
  time: '18:00',
  occurrence: null,
  online: false,
  location: '',
  capacity: '20',
}

export function eventFormValues({ title, description, start, online, location, capacity }: OrganisedEvent): Entered {
  return { ...blank, ...start, title, description, online, location: location ?? '', capacity: String(capacity) }
}

export const useEventForm = (event?: OrganisedEvent) =>
  useSchemaForm(EventFields, event ? eventFormValues(event) : blank)
export type EventForm = ReturnType<typeof useEventForm>
