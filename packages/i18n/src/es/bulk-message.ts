import type { Translation } from '../catalogue'

export const bulkMessage: Translation<'bulkMessage'> = {
  write: 'Escribir',
  writeToAll: 'Escribir a la lista',
  title_one: 'Escribir a {{count}} estudiante',
  title_other: 'Escribir a {{count}} estudiantes',
  hint: 'Cada estudiante lo recibe en su propia conversación. Las preguntas en espera siguen en espera.',
  tag: 'Envío en grupo',
  field: 'Mensaje',
  leftOut_one: '{{count}} estudiante queda fuera',
  leftOut_other: '{{count}} estudiantes quedan fuera',
  why: {
    gaps: 'Sin valor para {{gaps, list}}',
    too_long: 'Demasiado largo una vez completado',
    deleted: 'Cuenta eliminada',
  },
  showAll: 'Ver todos los nombres',
  nobodyLeft: 'Nadie recibiría este mensaje. Edítalo o elige a otras personas.',
  textOf: '{{name}} recibirá',
  position: '{{position}} de {{total}}',
  previous: 'Persona anterior',
  next: 'Persona siguiente',
  send_one: 'Enviar a {{count}} estudiante',
  send_other: 'Enviar a {{count}} estudiantes',
  sent_one: 'Enviado a {{count}} estudiante',
  sent_other: 'Enviado a {{count}} estudiantes',
  changedSince: 'Sus datos han cambiado después de la vista previa.',
  interrupted:
    '{{reason}} Puede que ya haya llegado a algunas personas. Vuelve a enviarlo desde aquí y nadie lo recibirá dos veces.',
}
