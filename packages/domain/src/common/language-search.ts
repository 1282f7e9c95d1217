import { languageCodes, languageName, languageOwnName } from './languages'
import { fold, searchable, searchFor } from './search'

const OFTEN_CHOSEN = ['en', 'es', 'fr', 'de', 'zh', 'it', 'ar', 'pt', 'ja', 'ko', 'ru']

/** What people also call a language, or a variety that has no code of its own. */
const otherNames: Record<string, string> = {
  bn: 'Bangla',
  ca: 'Valencian',
  dv: 'Dhivehi Maldivian',
  el: 'Modern Greek',
  es: 'Castilian Castellano',
  fa: 'Farsi Dari',
  ff: 'Fulani Fulfulde Pulaar',
  ga: 'Irish Gaelic',
  ht: 'Haitian Creole',
  ki: 'Gikuyu',
  kl: 'Greenlandic',
  km: 'Cambodian',
  ku: 'Kurmanji Sorani',
  ky: 'Kirghiz',
  lg: 'Luganda',
  lo: 'Laotian',
  ms: 'Malaysian',
  my: 'Myanmar',
  nl: 'Flemish Vlaams',
  ny: 'Nyanja Chewa',
  or: 'Odia Oriya',
  pa: 'Punjabi Panjabi',
  ps: 'Pushto Pashtu',
  pt: 'Brazilian',
  ro: 'Moldovan',
  si: 'Sinhalese',
  sk: 'Slovakian',
  sl: 'Slovene Slovenian',
  st: 'Sesotho',
  tl: 'Filipino Pilipino',
  ug: 'Uighur',
  zh: 'Mandarin Cantonese Putonghua 汉语 漢語 普通话 國語 粵語',
}

/** Every language by its name in the interface, which `nameOf` gives, after those that are often chosen. */
export function listLanguages(nameOf: (code: string) => string) {
  const byName = languageCodes
    .map((code) => ({ code, name: fold(nameOf(code)) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
  return [...new Set([...OFTEN_CHOSEN, ...byName.map(({ code }) => code)])].map((code) => ({
    code,
    names: searchable(`${nameOf(code)} ${languageName(code)} ${languageOwnName(code)} ${otherNames[code] ?? ''}`),
  }))
}

/** The codes of the languages that a search finds by any of their names. Names that begin with it come first. */
export function findLanguages(search: string, languages = listLanguages(languageName)): string[] {
  const [isFound, start] = [searchFor(search), ` ${fold(search)}`]
  const found = languages.filter(({ names }) => isFound(names))
  const best = found.filter(({ names }) => ` ${names}`.includes(start))
  return [...new Set([...best, ...found])].map(({ code }) => code)
}
