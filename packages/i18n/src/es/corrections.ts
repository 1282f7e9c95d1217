import type { Translation } from '../catalogue'

export const corrections: Translation<'corrections'> = {
  title: 'Corrección',
  action: 'Corregir',
  text: 'Cómo lo dirías tú',
  hint: 'Se aprende mejor con uno o dos cambios que con muchos.',
  note: 'Nota (opcional)',
  notePlaceholder: 'Explica por qué o di qué estaba bien',
  send: 'Enviar corrección',
  unchanged: 'Cambia algo primero.',
  removed: { line: 'Original: {{text}}', parts: 'Se ha quitado: {{parts}}.' },
  added: { line: 'Corregido: {{text}}', parts: 'Se ha añadido: {{parts}}.' },
  arrived: '{{author}} ha corregido «{{original}}» por «{{text}}»',
}
