import type { Translation } from '../catalogue'

export const fluent: Translation<'fluent'> = {
  speaker: 'Spricht fließend',
  speaks: 'Spricht fließend {{languages, language, list}}',
  languages: 'Außerdem spreche ich fließend',
  languagesHint: 'Gut genug, um beim Lernen zu helfen. Das wird nie als Muttersprache angezeigt.',
  accept: 'Mir reicht, wenn jemand fließend spricht',
  acceptHint: 'Wir suchen zuerst jemanden mit dieser Muttersprache.',
  accepts: 'Offen für fließend Sprechende',
  yes: 'Ja',
  no: 'Nein',
  run: {
    start: 'Matching mit fließend Sprechenden',
    wouldAdd_one: 'Ein zweiter Durchlauf mit fließend Sprechenden ergäbe 1 weiteren Vorschlag.',
    wouldAdd_other: 'Ein zweiter Durchlauf mit fließend Sprechenden ergäbe {{count}} weitere Vorschläge.',
  },
  candidates: {
    learner_one:
      'Zählt man fließend Sprechende mit, könnte eine Person zu dir passen. Die Koordination bildet die Tandems.',
    learner_other:
      'Zählt man fließend Sprechende mit, könnten {{count}} Personen zu dir passen. Die Koordination bildet die Tandems.',
    coordinator_one: 'Im Matching mit fließend Sprechenden kommt eine Person infrage.',
    coordinator_other: 'Im Matching mit fließend Sprechenden kommen {{count}} Personen infrage.',
  },
}
