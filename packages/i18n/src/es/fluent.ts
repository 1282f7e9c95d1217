import type { Translation } from '../catalogue'

export const fluent: Translation<'fluent'> = {
  speaker: 'Habla con fluidez',
  speaks: 'Habla con fluidez {{languages, language, list}}',
  languages: 'También hablo con fluidez',
  languagesHint: 'Lo bastante bien para ayudar a alguien. Nunca se muestra como lengua materna.',
  accept: 'Me sirve alguien que hable con fluidez',
  acceptHint: 'Primero buscamos a quien lo tenga como lengua materna.',
  accepts: 'Acepta a quien hable con fluidez',
  yes: 'Sí',
  no: 'No',
  run: {
    start: 'Ronda con hablantes con fluidez',
    wouldAdd_one: 'Una segunda ronda, con hablantes con fluidez, añadiría 1 pareja.',
    wouldAdd_other: 'Una segunda ronda, con hablantes con fluidez, añadiría {{count}} parejas.',
  },
  candidates: {
    learner_one:
      'Contando a quienes hablan con fluidez, una persona podría encajar contigo. La coordinación forma las parejas.',
    learner_other:
      'Contando a quienes hablan con fluidez, {{count}} personas podrían encajar contigo. La coordinación forma las parejas.',
    coordinator_one: 'La ronda con hablantes con fluidez tiene un perfil compatible.',
    coordinator_other: 'La ronda con hablantes con fluidez tiene {{count}} perfiles compatibles.',
  },
}
