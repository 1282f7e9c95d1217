import type { Translation } from '../catalogue'

export const partner: Translation<'partner'> = {
  title: 'Deine Tandemperson',
  ended: 'Dieses Tandem ist beendet',
  endedHint: 'Euren Chat kannst du weiterhin lesen.',
  blockedHint: 'Du hast diese Person blockiert. Euren Chat kannst du weiterhin lesen und melden.',
  message: 'Schreiben',
  readChat: 'Chat lesen',
  since: 'Im Tandem seit {{date}}',
  languages: 'Sprachen',
  native: 'Muttersprache',
  interests: 'Interessen',
  sharedInterests: 'Das mögt ihr beide: {{names}}',
  noInterests: 'Noch keine angegeben. Das wäre eine gute erste Frage.',
  goals: 'Möchte üben',
  time: {
    title: 'Wann ihr beide Zeit habt',
    zone: 'Deine Ortszeit ({{zone}})',
    range: '{{day}} {{from}}–{{to}}',
    none: 'Eure freien Zeiten überschneiden sich nicht. Schreiben könnt ihr jederzeit, oder ihr sucht gemeinsam einen Termin.',
    unknownZone: 'Dieses Gerät kann eure Zeitzonen nicht umrechnen. Sucht am besten gemeinsam einen Termin.',
  },
}
