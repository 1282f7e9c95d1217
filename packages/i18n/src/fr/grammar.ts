import { fr } from 'date-fns/locale/fr'
import type { Grammar } from '../formats'
import { languageNames } from './language-names'

// Spelling does not show whether an h is mute, so those of the catalogue's own words are listed.
const ELIDES = /^([aeiouàáâãäåéèêëìíîïİòóôöøùúûüœæ]|hébreu|hindi|histoire)/i
const before = (full: string, elided: string) => (words: string) =>
  ELIDES.test(words) ? `${elided}’${words}` : `${full} ${words}`

export const grammar: Grammar = {
  dateLocale: fr,
  datePatterns: {
    time: 'HH:mm',
    month: 'MMM',
    date: 'd MMM',
    dateWithYear: 'd MMM yyyy',
    day: 'EEE d MMM',
    dayWithYear: 'EEE d MMM yyyy',
    longDay: 'EEEE d MMMM',
  },
  languageNames,
  and: () => 'et',
  or: () => 'ou',
  capitalisesNouns: false,
  forms: {
    le: before('le', 'l'),
    du: before('du', 'de l'),
    au: before('au', 'à l'),
    de: before('de', 'd'),
    que: before('que', 'qu'),
  },
}
