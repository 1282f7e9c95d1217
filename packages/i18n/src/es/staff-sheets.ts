import type { Translation } from '../catalogue'

export const staffSheets: Translation<'staffSheets'> = {
  statuses: 'Estado',
  status: { pending: 'Pendiente', approved: 'Aprobada', rejected: 'Rechazada' },
  waiting: 'Fichas por revisar',
  waitingHint: 'Escritas por tus estudiantes',
  sent: '{{authorName}} · {{when}}',
  empty: {
    pending: 'Nada por revisar',
    approved: 'No hay fichas aprobadas',
    rejected: 'No hay fichas rechazadas',
  },
  emptyHint: 'Las fichas que escriben tus estudiantes llegan primero aquí.',
  placeholder: 'Elige una ficha',
  placeholderHint: 'Una vez aprobada, la ven estudiantes de todas las universidades.',
  changed: 'Quien escribió esta ficha la ha cambiado desde que la abriste.',
  readAgain: 'Leer la nueva versión',
  reason: 'Motivo',
  reasonHint: 'Quien escribió la ficha lo leerá y podrá editarla y enviarla de nuevo.',
  reasonFor: { reject: '¿Rechazar «{{title}}»?', withdraw: '¿Retirar «{{title}}»?' },
  verdict: { approve: 'Aprobar', reject: 'Rechazar', withdraw: 'Retirar', restore: 'Aprobar finalmente' },
  done: {
    approve: 'Ficha aprobada',
    reject: 'Ficha rechazada',
    withdraw: 'Ficha retirada',
    restore: 'Ficha aprobada',
  },
}
