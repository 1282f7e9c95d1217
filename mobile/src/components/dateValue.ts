import { format } from 'date-fns/format'

export type DateMode = 'date' | 'time'

export interface DateInputProps {
  label: string
  mode: DateMode
  /** "2027-03-28" or "18:00", and empty while nothing is chosen. */
  value: string
  onChange: (value: string) => void
  /** The first and last day on offer. A browser lets others be typed, so the schema still has to check. */
  min?: string
  max?: string
  invalid: boolean
}

export const toDateValue = (date: Date, mode: DateMode = 'date') =>
  format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')

/** On the device's clock. A day is taken at noon and a time on a day in January, clear of any clock change. */
export const fromDateValue = (value: string, mode: DateMode = 'date') =>
  new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-10T${value}:00`)
