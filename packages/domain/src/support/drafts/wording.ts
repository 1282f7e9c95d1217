import type { TimeRange } from '../../profiles/shared-time'
import type { Interest } from '../../profiles/traits'
import type { Draft } from '../advice'
import type { TandemContext } from '../context'

/** A situation with what to say about it: what is the case, one or two steps, and a question. */
export type Advice = Pick<Draft, 'kind' | 'title' | 'reason'> & { variant?: string; paragraphs: string[] }

export const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1)

/** "1 day", "3 days" */
export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`

/** An interest as something to talk about. */
export const topicOf = (interest: Interest | undefined) => (interest === 'reading' ? 'books' : interest)

export const daysAgo = (days: number) => ['today', 'yesterday'][days] ?? `${days} days ago`

const conjunction = new Intl.ListFormat('en-GB', { type: 'conjunction' })
const disjunction = new Intl.ListFormat('en-GB', { type: 'disjunction' })
export const allOf = (items: readonly string[]) => conjunction.format(items)
export const anyOf = (items: readonly string[]) => disjunction.format(items)

/** "Tuesday between 17:00 and 22:00" */
export const timeInWords = ({ day, from, to }: TimeRange) => `${capitalised(day)} between ${from} and ${to}`

/** A sentence with a time that suits both, or nothing. */
export function whenBothAreFree({ sharedTimes: [time], mode }: TandemContext): string {
  return time ? `You are both free on ${timeInWords(time)}${mode === 'online' ? ' (your time)' : ''}.` : ''
}

/** Joins sentences, leaving out those that do not apply. */
export const paragraph = (...sentences: (string | false | undefined)[]) => sentences.filter(Boolean).join(' ')
