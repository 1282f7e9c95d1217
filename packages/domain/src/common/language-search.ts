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

function listLanguages() {
  const byName = [...languageCodes].sort((a, b) => (languageName(a) < languageName(b) ? -1 : 1))
  return [...new Set([...OFTEN_CHOSEN, ...byName])].map((code) => ({
    code,
    names: searchable(`${languageName(code)} ${languageOwnName(code)} ${otherNames[code] ?? ''}`),
  }))
}

let languages: ReturnType<typeof listLanguages> | undefined

/** The codes of the languages that a search finds by any of their names. Names that begin with it come first. */
export function findLanguages(search: string): string[] {
  languages ??= listLanguages()
  const [isFound, start] = [searchFor(search), ` ${fold(search)}`]
  const found = languages.filter(({ names }) => isFound(names))
  const best = found.filter(({ names }) => ` ${names}`.includes(start))
  return [...new Set([...best, ...found])].map(({ code }) => code)
}
