import type { CallSession } from '@tandem/domain/calls/call'
import type { JournalEntry } from '@tandem/domain/notebook/items'
import { fromDateValue } from '@/components/dateValue'
import type { IconName } from '@/components/Icon'
import { plainTextOf, readMarkdown } from '@/components/markdown'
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
export const formatEntryDay = ({ date }: JournalEntry) => formatDay(fromDateValue(date))

export const callName = ({ partnerName, startedAt }: CallSession) =>
  i18n.t('journal.call.name', { name: partnerName, when: formatDateTime(startedAt) })

/** The start of an entry, without its formatting marks. */
export function previewOf({ body }: JournalEntry): string {
  const start = Array.from(body.slice(0, 2 * PREVIEW_CHARACTERS)).slice(0, PREVIEW_CHARACTERS)
  const lines = readMarkdown(start.join('')).map((block, index, blocks) => {
    const bullet = blocks[index - 1]?.kind === 'item' ? '·' : ''
    return `${block.marker === '-' ? bullet : (block.marker ?? '')} ${plainTextOf(block)}`
  })
  return lines.join(' ').replace(/\s+/g, ' ').trim()
}
