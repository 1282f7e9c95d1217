import { de } from 'date-fns/locale/de'
import type { Grammar } from '../formats'
import { languageNames } from './language-names'

export const grammar: Grammar = {
  dateLocale: de,
  datePatterns: {
    time: 'HH:mm',
    month: 'LLL',
    date: 'd. MMM',
    dateWithYear: 'd. MMM yyyy',
    day: 'EEE, d. MMM',
    dayWithYear: 'EEE, d. MMM yyyy',
    longDay: 'EEEE, d. MMMM',
  },
  languageNames,
  and: () => 'und',
  or: () => 'oder',
  capitalisesNouns: true,
  forms: {
    /** For a duration: "seit 3 Tagen". */
    dativ: (duration) => duration.replace(/(Tage|Monate|Jahre)$/, '$1n'),
  },
}
