import { enUS } from 'date-fns/locale/en-US'
import iso6391 from 'iso-639-1'
import type { Grammar } from '../formats'

export const grammar: Grammar = {
  dateLocale: enUS,
  datePatterns: {
    time: 'HH:mm',
    month: 'MMM',
    date: 'd MMM',
    dateWithYear: 'd MMM yyyy',
    day: 'EEE d MMM',
    dayWithYear: 'EEE d MMM yyyy',
    longDay: 'EEEE d MMMM',
  },
  languageNames: Object.fromEntries(iso6391.getAllCodes().map((code) => [code, iso6391.getName(code)])),
  and: () => 'and',
  or: () => 'or',
  capitalisesNouns: false,
}
