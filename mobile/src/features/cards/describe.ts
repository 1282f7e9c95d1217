import type { EventCardContent, EventSuggestion, SheetSuggestion } from '@tandem/domain/cards/card'
import type { Tone } from '@tandem/theme/colors'
import { i18n } from '@/i18n'
import { formatDateTime, languageName, skillName } from '@/i18n/format'

export const cardIcons = { sheet: 'file-lines', event: 'calendar-days' } as const

export const describeEvent = ({ startsAt, online }: EventCardContent) =>
  formatDateTime(startsAt) + (online ? ` · ${i18n.t('cards.online')}` : '')

/** Why a suggestion fits, or does not. */
export interface FitReason {
  label: string
  tone: Tone
}

const when = (holds: unknown, tone: Tone, label: string): FitReason[] => (holds ? [{ label, tone }] : [])

export function reasonsForSheet({ levelGap, goals, sentBefore }: SheetSuggestion): FitReason[] {
  const { t } = i18n
  return [
    ...when(sentBefore, 'warning', t('cards.fit.sentBefore')),
    ...when(levelGap === 0, 'primary', t('cards.fit.level')),
    ...when(levelGap, 'neutral', t(`cards.fit.${levelGap > 0 ? 'above' : 'below'}`, { count: Math.abs(levelGap) })),
    ...when(goals.length, 'primary', t('cards.fit.goal', { skills: goals.map(skillName).join(', ') })),
  ]
}

export function reasonsForEvent({ language, free, registered, sentBefore }: EventSuggestion): FitReason[] {
  const { t } = i18n
  return [
    ...when(sentBefore, 'warning', t('cards.fit.sentBefore')),
    ...when(registered, 'info', t('cards.fit.registered')),
    ...when(language, 'primary', languageName(language ?? '')),
    ...when(free, 'primary', t('cards.fit.free')),
  ]
}
