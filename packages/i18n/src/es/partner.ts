import type { Translation } from '../catalogue'

export const partner: Translation<'partner'> = {
  title: 'Tu pareja de tándem',
  ended: 'Este tándem ha terminado',
  endedHint: 'Puedes seguir leyendo la conversación.',
  blockedHint: 'Has bloqueado a esta persona. Puedes seguir leyendo la conversación y denunciarla.',
  message: 'Escribir',
  readChat: 'Leer la conversación',
  since: 'En tándem desde el {{date}}',
  languages: 'Idiomas',
  native: 'Lengua materna',
  interests: 'Intereses',
  sharedInterests: 'En común: {{names}}',
  noInterests: 'Aún no ha indicado ninguno: ahí tienes una buena primera pregunta.',
  goals: 'Quiere practicar',
  time: {
    title: 'Tiempo libre en común',
    zone: 'En tu hora ({{zone}})',
    range: '{{day}} {{from}}–{{to}}',
    none: 'Su tiempo libre no coincide con el tuyo. Puedes escribirle a cualquier hora o preguntarle cuándo le vendría bien.',
    unknownZone: 'Este dispositivo no puede convertir entre las dos zonas horarias. Pregúntale cuándo le vendría bien.',
  },
}
