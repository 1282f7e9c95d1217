import type { EventCardContent, EventSuggestion, SheetSuggestion } from '@tandem/domain/cards/card'
import type { Tone } from '@tandem/theme/colors'
import { i18n } from '@/i18n'
import { formatDateTime, languageName, skillName } from '@/i18n/format'

export const attachmentIcons = { sheet: 'file-lines', event: 'calendar-days' } as const

export const describeEvent = ({ startsAt, online }: EventCardContent) =>
  formatDateTime(startsAt) + (online ? ` · ${i18n.t('attachments.online')}` : '')

/** Why a suggestion fits, or does not. */
export interface Reason {
  label: string
  tone: Tone
}

const when = (holds: unknown, tone: Tone, label: string): Reason[] => (holds ? [{ label, tone }] : [])

export function reasonsForSheet({ levelGap, goals, sentBefore }: SheetSuggestion): Reason[] {
  const { t } = i18n
  return [
    ...when(sentBefore, 'warning', t('attachments.fit.sentBefore')),
    ...when(levelGap === 0, 'primary', t('attachments.fit.level')),
    ...when(
      levelGap,
      'neutral',
      t(`attachments.fit.${levelGap > 0 ? 'above' : 'below'}`, { count: Math.abs(levelGap) }),
    ),
    ...when(goals.length, 'primary', t('attachments.fit.goal', { skills: goals.map(skillName).join(', ') })),
  ]
}

export function reasonsForEvent({ language, free, registered, sentBefore }: EventSuggestion): Reason[] {
  const { t } = i18n
  return [
    ...when(sentBefore, 'warning', t('attachments.fit.sentBefore')),
    ...when(registered, 'info', t('attachments.fit.registered')),
    ...when(language, 'primary', languageName(language ?? '')),
    ...when(free, 'primary', t('attachments.fit.free')),
  ]
}
