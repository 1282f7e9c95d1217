import type { Translation } from '../../catalogue'

export const drafts: Translation<'drafts'> = {
  greeting: 'Hola, {{name}}:',
  today: 'hoy',
  yesterday: 'ayer',
  daysAgo_one: 'hace {{count}} día',
  daysAgo_other: 'hace {{count}} días',
  time: '{{day, weekday}} entre las {{from}} y las {{to}}',
  bothFree: 'Hay un hueco en común el {{time}}.',
  bothFreeOnOwnClock: 'Hay un hueco en común el {{time}} (tu hora local).',
  tryIt: '¿Quieres probarlo la próxima vez?',
  values: {
    languages: '{{languages, language, list}}',
    skills: '{{skills, noun, list}}',
    interests: '{{interests, interest, list}}',
  },
  search: {
    pending: 'Empezaremos a buscar tu pareja de tándem en cuanto se apruebe tu solicitud.',
    open: 'Estamos buscando tu pareja de tándem de {{language, language}}, y la aplicación te avisará en cuanto la tengas.',
    paused:
      'Tu búsqueda de pareja de tándem de {{language, language}} está en pausa. Puedes activarla en «$t(navigation.home)».',
  },
  noTandem: {
    seen: 'Sin embargo, no veo ningún tándem de {{language, language}} en tu perfil.',
    question: '¿Te refieres a alguien que has conocido fuera de la aplicación, o lo preguntas para más adelante?',
    ended:
      'Tu tándem de {{language, language}} terminó {{when}}, así que puedes seguir leyendo ese chat, pero ya no escribir en él.',
  },
  stopped: {
    rejected: 'Tu solicitud no se ha aprobado, así que no te estamos buscando pareja de tándem.',
    suspended: 'Tu cuenta está suspendida en este momento, así que no tienes tándem ni te estamos buscando uno.',
    reason: 'Puedes leer el motivo en «$t(navigation.home)».',
    question: 'Si crees que es un error o ha cambiado algo, ¿me lo cuentas?',
  },
  subjects: {
    music: 'música',
    travel: 'viajes',
    films: 'cine',
    cooking: 'cocina',
    sport: 'deporte',
    reading: 'libros',
    games: 'juegos',
    hiking: 'senderismo',
    art: 'arte',
    photography: 'fotografía',
    history: 'historia',
    science: 'ciencia',
    politics: 'política',
    dance: 'baile',
    fashion: 'moda',
    animals: 'animales',
    theatre: 'teatro',
    volunteering: 'voluntariado',
    coding: 'programación',
    cycling: 'ciclismo',
    student_life: 'la vida universitaria',
  },
}
