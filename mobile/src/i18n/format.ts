import { currentFormats, currentLocale, i18n, say } from '.'
import type { Status } from '@tandem/domain/accounts/account'
import type { Wording } from '@tandem/domain/common/faults'
import { Refusal } from '@tandem/domain/common/refusal'
import { MINUTE_MS } from '@tandem/domain/common/values'
import {
  weekdays,
  type Interest,
  type Level,
  type LevelSource,
  type Mode,
  type Skill,
} from '@tandem/domain/profiles/traits'
import type { Moment } from '@tandem/i18n/formats'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'

/** As a label. A sentence takes the code, since some languages write the name in lower case or with an article. */
export const languageName = (code: string) => languageNames([code])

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
  return i18n.t(`names.levelWithSource.${levelSource}`, { level: levelName(level) })
}

/** "French, German and Arabic" */
export const formatList = (items: readonly string[]) => currentFormats().list(items)

export function languageNames(codes: readonly string[]): string {
  const { capital, language, list } = currentFormats()
  return capital(list(codes.map(language)))
}

export const formatNumber = (value: number, decimals = 0) =>
  value.toLocaleString(currentLocale(), { minimumFractionDigits: decimals, maximumFractionDigits: decimals })

/** "@uni.example, @students.uni.example" */
export const formatDomains = (domains: readonly string[]) => domains.map((domain) => `@${domain}`).join(', ')

/** "2 days ago", or "in 3 hours" */
export function timeAgo(moment: Moment): string {
  if (Math.abs(Date.now() - new Date(moment).getTime()) < MINUTE_MS) return i18n.t('common.justNow')
  return currentFormats().ago(moment)
}

/** Seconds would promise too much, and go stale on screen. */
export const atLeastAMinute = (ms: number) => Math.max(ms, MINUTE_MS)

export const msSince = (moment: Moment) => atLeastAMinute(Date.now() - new Date(moment).getTime())

/** "3 hours" */
export const formatSpan = (ms: number) => currentFormats().duration(atLeastAMinute(ms))

/** "2 days". Rounded down, like the days that advice counts. */
export const timeSince = (moment: Moment) => currentFormats().elapsed(msSince(moment))

/** "18:05", in the viewer's zone like the formats below. */
export const formatTime = (moment: Moment) => currentFormats().time(moment)

/** "Mar" */
export const formatMonth = (moment: Moment) => currentFormats().month(moment)

/** "Sun" */
export const formatWeekday = (date: Date) => i18n.t(`names.weekdayShort.${weekdays.at(date.getDay() - 1)!}`)

/** "28 Mar", with the year unless it is this one. */
export const formatDate = (moment: Moment) => currentFormats().date(moment)

/** "Today", "Yesterday" or "Sun 28 Mar" */
export function formatDay(moment: Moment): string {
  if (isToday(moment)) return i18n.t('common.today')
  if (isYesterday(moment)) return i18n.t('common.yesterday')
  return currentFormats().day(moment)
}

/** "Sun 28 Mar, 18:05" */
export const formatDateTime = (moment: Moment) =>
  i18n.t('common.dayAndTime', { day: formatDay(moment), time: formatTime(moment) })

/** What a server has said stays as it is. */
export const inWords = (wording: Wording = '') => (typeof wording === 'string' ? wording : say(wording))

/** A refusal is written for the user; any other error is not. */
export const errorMessage = (error: unknown) =>
  error instanceof Refusal ? inWords(error.wording) : i18n.t('common.unexpected')
