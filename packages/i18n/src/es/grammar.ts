import { es } from 'date-fns/locale/es'
import type { Grammar } from '../formats'
import { languageNames } from './language-names'

export const grammar: Grammar = {
  dateLocale: es,
  datePatterns: {
    time: 'HH:mm',
    month: 'MMM',
    date: 'd MMM',
    dateWithYear: 'd MMM yyyy',
    day: 'EEE d MMM',
    dayWithYear: 'EEE d MMM yyyy',
    longDay: "EEEE d 'de' MMMM",
  },
  languageNames,
  // "francés e inglés", "siete u ocho"
  and: (last) => (/^h?[ií](?![aeo])/i.test(last) ? 'e' : 'y'),
  or: (last) => (/^h?[oó]/i.test(last) ? 'u' : 'o'),
  capitalisesNouns: false,
}
