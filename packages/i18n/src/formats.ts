import type { Day, Locale as DateLocale } from 'date-fns'
import { formatInTimeZone } from 'date-fns-tz'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict'
import { isThisYear } from 'date-fns/isThisYear'

type DatePattern = 'time' | 'month' | 'date' | 'dateWithYear' | 'day' | 'dayWithYear' | 'longDay'

/** What a language does to the facts in its sentences. */
export interface Grammar {
  dateLocale: DateLocale
  /** In the notation of date-fns. */
  datePatterns: Record<DatePattern, string>
  /** By ISO 639-1 code, as written inside a sentence. */
  languageNames: Record<string, string>
  /** The word before a list's last item, which can depend on that item. */
  and: (last: string) => string
  or: (last: string) => string
  /** Whether a noun keeps its capital inside a sentence. */
  capitalisesNouns: boolean
  /** Formats of this language alone, for articles, elision and case. Their names are in lower case. */
  forms?: Record<string, (words: string) => string>
}

export type Moment = string | number | Date
type Words = string | readonly string[]

/** What each format takes, as in `{{languages, language, list}}`. One that takes a word also takes several. */
export interface FormatInputs {
  number: number
  list: readonly string[]
  or: readonly string[]
  language: Words
  weekday: Words
  interest: Words
  noun: Words
  capital: Words
  time: Moment
  month: Moment
  date: Moment
  day: Moment
  longday: Moment
  ago: Moment
  duration: number
  elapsed: number
}

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday']

/** Hermes lacks Intl's ListFormat, DisplayNames and RelativeTimeFormat, so these use date-fns and the catalogue. */
export function createFormats(grammar: Grammar, interestLabel: (interest: string) => string) {
  const { dateLocale: locale, datePatterns } = grammar

  const joinWith = (word: Grammar['and']) => (items: readonly string[]) =>
    items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} ${word(items.at(-1)!)} ${items.at(-1)}`

  const dateAs =
    (thisYear: DatePattern, otherYears = thisYear) =>
    (moment: Moment, timeZone?: string) => {
      const pattern = datePatterns[isThisYear(moment) ? thisYear : otherYears]
      return timeZone ? formatInTimeZone(moment, timeZone, pattern, { locale }) : format(moment, pattern, { locale })
    }

  const noun = (label: string) => (grammar.capitalisesNouns ? label : label.charAt(0).toLowerCase() + label.slice(1))

  return {
    /** "a, b and c" */
    list: joinWith(grammar.and),
    /** "a, b or c" */
    or: joinWith(grammar.or),
    language: (code: string) => grammar.languageNames[code] ?? code,
    weekday: (day: string) => locale.localize.day(WEEKDAYS.indexOf(day) as Day, { width: 'wide' }),
    interest: (interest: string) => noun(interestLabel(interest)),
    /** A label, as it is written inside a sentence. */
    noun,
    capital: (words: string) => words.charAt(0).toUpperCase() + words.slice(1),
    /** "18:05" */
    time: dateAs('time'),
    /** "Mar" */
    month: dateAs('month'),
    /** "28 Mar", with the year unless it is this one. */
    date: dateAs('date', 'dateWithYear'),
    /** "Sun 28 Mar", likewise. */
    day: dateAs('day', 'dayWithYear'),
    /** "Sunday 28 March" */
    longday: dateAs('longDay'),
    /** "2 days ago", or "in 3 hours" */
    ago: (moment: Moment) => formatDistanceToNowStrict(moment, { addSuffix: true, locale }),
    /** "3 hours", from milliseconds. */
    duration: (ms: number) => formatDistanceStrict(0, ms, { locale }),
    /** The same, rounded down. */
    elapsed: (ms: number) => formatDistanceStrict(0, ms, { locale, roundingMethod: 'floor' }),
  }
}
export type Formats = ReturnType<typeof createFormats>
