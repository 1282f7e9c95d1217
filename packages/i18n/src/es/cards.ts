import type { Translation } from '../catalogue'

export const cards: Translation<'cards'> = {
  kind: { sheet: 'Ficha de actividad', event: 'Evento' },
  attach: 'Adjuntar una ficha o un evento',
  titleFor: 'Adjuntar para {{name}}',
  kinds: 'Qué adjuntar',
  tabs: { sheet: 'Fichas', event: 'Eventos' },
  search: 'Buscar por título',
  preview: 'Leer «{{title}}»',
  attachThis: 'Adjuntar esta ficha',
  remove: 'Quitar el adjunto',
  online: 'En línea',
  leadIn: {
    sheet: 'Aquí tienes una actividad para probar con tu pareja de tándem.',
    event: 'Este evento puede venirte bien para practicar.',
  },
  fit: {
    level: 'Su nivel',
    above_one: '{{count}} nivel más',
    above_other: '{{count}} niveles más',
    below_one: '{{count}} nivel menos',
    below_other: '{{count}} niveles menos',
    goal: 'Objetivo: {{skills}}',
    free: 'Libre a esa hora',
    registered: 'Ya tiene plaza',
    sentBefore: 'Ya se envió',
  },
  empty: {
    sheet:
      'No hay fichas aprobadas cerca de su nivel. Busca por título para ver las de cualquier nivel en sus idiomas.',
    event: 'No hay plaza para esta persona en los próximos eventos.',
    search: 'Ningún título al alcance de esta persona contiene esas palabras.',
    inactive: 'Hace falta una cuenta activa para abrir fichas y eventos.',
    title: 'Nada que adjuntar',
  },
  state: {
    gone: 'Ya no está disponible',
    locked: 'Solo para cuentas activas',
    cancelled: 'Cancelado',
    started: 'La fecha ya ha pasado',
    full: 'Completo',
  },
}
