import { DAY_MS } from '@tandem/domain/common/values'

/** A day counted from today, as a coordinator enters it. */
export const dayIn = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10)

/** An evening on campus, a week from now. */
export const eventFields = (fields = {}) => ({
  title: 'Language café',
  date: dayIn(7),
  time: '18:00',
  online: false,
  location: 'Room 12',
  capacity: 10,
  ...fields,
})
