import { localeCodes } from '@tandem/i18n/locales'
import { fold } from '../common/search'

// The ranking finds a question's topic. These find what it names within that topic, by how its folded words begin.

const startOfWord = (cues: string) => new RegExp(`(?<![\\p{L}])[ldjm]?(${cues.replaceAll(' ', '|')})`, 'u')

/** The narrower areas come first: "I don't understand when people speak" is about listening. */
const practiceCues = {
  pronunciation: startOfWord('pronunc pronounc prononc aussprach aussprech'),
  vocabulary: startOfWord('vocab vokabel wortschatz lexi memori[sz]'),
  grammar: startOfWord('gramm gramat tense conjug konjug subj[uo]n konjunktiv verb pr[ea]posi deklin declin'),
  listening: startOfWord(
    'listen ecout horen horversteh zuhor escuch auditiv comprehension.oral comprension.oral podcast',
  ),
  reading: startOfWord('read(?!y) lire lis\\b lectur lese leer leo\\b lector comprehension.ecrit'),
  writing: startOfWord('writ essay spelling ecri redac redig orthog schreib schrift aufsatz rechtschreib escri ortog'),
  speaking: startOfWord('speak talk fluen oral parl sprech reden mundlich habl fluid'),
}
export type PracticeArea = keyof typeof practiceCues
export const practiceAreas = Object.keys(practiceCues) as PracticeArea[]

const UNDERSTANDING = startOfWord('understand comprend versteh entiend entend')

const technicalCues = {
  sign_in: startOfWord(
    'password log.?in sign.?in mot.de.passe connecter passwort einlogg anmeld contrasena iniciar.sesion',
  ),
  notifications: startOfWord('notif benachrichtig mitteilung aviso'),
  call: startOfWord(
    'call video [ck]amera camara webcam mi[ck] sound audio hear appel anruf ton\\b bild\\b llamad sonido',
  ),
  messages: startOfWord('send sent\\b queue envo[iy] senden gesendet verschick abschick envia'),
}
export type TechnicalArea = keyof typeof technicalCues
export const technicalAreas = Object.keys(technicalCues) as TechnicalArea[]

const STORAGE = startOfWord(
  'download telecharg descarg delet stor[ea] gdpr supprim effac stock conserv rgpd losch gelosch speicher gespeicher dsgvo borr elimin guard almacen',
)

const PROFILE = startOfWord('e.?mail address profil surname adresse nachname correo perfil apellido')

const firstNamed = <Area extends string>(cues: Record<Area, RegExp>, folded: string) =>
  (Object.keys(cues) as Area[]).find((area) => cues[area].test(folded))

function practiceAreaIn(folded: string): PracticeArea | undefined {
  const area = firstNamed(practiceCues, folded)
  return (area ?? 'speaking') === 'speaking' && UNDERSTANDING.test(folded) ? 'listening' : area
}

const languageNamers = localeCodes.map((locale) => new Intl.DisplayNames(locale, { type: 'language' }))

/** Folded, and split at apostrophes too, so that "l'anglais" and "Ben's" hold their names. */
export const wordsOf = (text: string) =>
  text
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .map(fold)
    .filter(Boolean)

/** Shorter parts of a name, such as "de" or "Li", are also ordinary words. */
const SHORTEST_NAME = 3

export function detailsOf(question: string) {
  const folded = fold(question)
  const words = new Set(wordsOf(question))
  const names = (name = '') => wordsOf(name).some((word) => word.length >= SHORTEST_NAME && words.has(word))
  return {
    practiceArea: practiceAreaIn(folded),
    technicalArea: firstNamed(technicalCues, folded),
    privacyArea: firstNamed({ storage: STORAGE, profile: PROFILE }, folded),
    namesPerson: names,
    namesLanguage: (code: string) => languageNamers.some((namer) => names(namer.of(code))),
  }
}
export type QuestionDetails = ReturnType<typeof detailsOf>
