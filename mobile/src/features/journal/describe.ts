import type { CallSession } from '@tandem/domain/calls/call'
import type { JournalEntry } from '@tandem/domain/notebook/items'
import type { Token } from 'marked'
import { fromDateValue } from '@/components/dateValue'
import type { IconName } from '@/components/Icon'
import { readMarkdown } from '@/components/markdown'
import { i18n } from '@/i18n'
import { formatDateTime, formatDay } from '@/i18n/format'

const PREVIEW_CHARACTERS = 300

export const moodIcons: Record<JournalEntry['mood'], IconName> = {
  1: 'face-tired',
  2: 'face-frown',
  3: 'face-meh',
  4: 'face-smile',
  5: 'face-laugh-beam',
}

const moodKeys = { 1: 'awful', 2: 'hard', 3: 'okay', 4: 'good', 5: 'great' } as const

export const moodName = (mood: JournalEntry['mood']) => i18n.t(`journal.moods.${moodKeys[mood]}`)

/** The day as it was chosen, in whatever time zone it is read. */
export const dayOf = ({ date }: JournalEntry) => formatDay(fromDateValue(date))

export const callName = ({ partnerName, startedAt }: CallSession) =>
  i18n.t('journal.call.name', { name: partnerName, when: formatDateTime(startedAt) })

function plainTextOf(token: Token): string {
  if (token.type === 'list') return token.items.map(plainTextOf).join(' · ')
  if ('tokens' in token && token.tokens) return token.tokens.map(plainTextOf).join('')
  return 'text' in token ? token.text : ' '
}

/** The start of an entry, without its formatting marks. */
export function previewOf({ body }: JournalEntry): string {
  const start = Array.from(body.slice(0, 2 * PREVIEW_CHARACTERS)).slice(0, PREVIEW_CHARACTERS)
  return readMarkdown(start.join('')).map(plainTextOf).join(' ').replace(/\s+/g, ' ').trim()
}
