import { i18n } from '.'
import type { Status } from '@tandem/domain/accounts/account'
import { languageName } from '@tandem/domain/common/languages'
import { Refusal } from '@tandem/domain/common/refusal'
import { MINUTE_MS } from '@tandem/domain/common/values'
import type { Interest, Level, LevelSource, Mode, Skill } from '@tandem/domain/profiles/traits'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'

export { languageName }

type Moment = string | number | Date

export const modeName = (mode: Mode) => i18n.t(`names.mode.${mode}`)
export const skillName = (skill: Skill) => i18n.t(`names.skill.${skill}`)
export const interestName = (interest: Interest) => i18n.t(`names.interest.${interest}`)
export const statusName = (status: Status) => i18n.t(`names.status.${status}`)
export const levelSourceName = (source: LevelSource | null) => i18n.t(`names.levelSource.${source ?? 'none'}`)

/** "B1 · Intermediate" */
export const levelName = (level: Level) => `${level} · ${i18n.t(`names.level.${level}`)}`

/** "B1 · Intermediate (self-assessed)" */
export function describeLevel({ level, levelSource }: { level: Level; levelSource: LevelSource | null }): string {
  if (!levelSource) return levelSourceName(null)
  if (levelSource === 'beginner') return levelName(level)
  return `${levelName(level)} (${levelSourceName(levelSource).toLowerCase()})`
}

/** "French, German and Arabic". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('')
  return i18n.t('common.listPair', { first: items.slice(0, -1).join(', '), last: items.at(-1)! })
}

export const languageNames = (languages: readonly string[]) => formatList(languages.map(languageName))

/** "@uni.example, @students.uni.example" */
export const formatDomains = (domains: readonly string[]) => domains.map((domain) => `@${domain}`).join(', ')

/** "2 days ago", or "in 3 hours" */
export function timeAgo(moment: Moment): string {
  if (Math.abs(Date.now() - new Date(moment).getTime()) < MINUTE_MS) return i18n.t('common.justNow')
  return formatDistanceToNowStrict(moment, { addSuffix: true })
}

/** "3 hours". Never less than a minute, since seconds would promise too much and go stale on screen. */
export const formatSpan = (ms: number, roundingMethod: 'round' | 'floor' = 'round') =>
  formatDistanceStrict(0, Math.max(ms, MINUTE_MS), { roundingMethod })

/** "2 days". Rounded down, like the days that advice counts. */
export const timeSince = (moment: Moment) => formatSpan(Date.now() - new Date(moment).getTime(), 'floor')

/** "18:05", in the viewer's zone like the formats below. */
export const formatTime = (moment: Moment) => format(moment, 'HH:mm')

/** "28 Mar", with the year unless it is this one. */
export const formatDate = (moment: Moment) => format(moment, isThisYear(moment) ? 'd MMM' : 'd MMM yyyy')

/** "Today", "Yesterday" or "Sun 28 Mar" */
export function formatDay(moment: Moment): string {
  if (isToday(moment)) return i18n.t('common.today')
  if (isYesterday(moment)) return i18n.t('common.yesterday')
  return `${format(moment, 'EEE')} ${formatDate(moment)}`
}

/** "Sun 28 Mar, 18:05" */
export const formatDateTime = (moment: Moment) => `${formatDay(moment)}, ${formatTime(moment)}`

/** A refusal is written for the user; any other error is not. */
export const errorMessage = (error: unknown) => (error instanceof Refusal ? error.message : i18n.t('common.unexpected'))
