import type { Translation } from '../catalogue'

export const dashboard: Translation<'dashboard'> = {
  tile: '{{label}}: {{value}}',
  waiting: 'Tienes pendiente',
  reports: { title: 'Denuncias por atender', all: 'Ver las {{count}} denuncias' },
  learners: {
    title: 'Estudiantes',
    pending: 'Por aprobar',
    pendingHint: 'Aún no pueden tener tándem',
    unmatched: 'Sin tándem',
    unmatchedHint: 'En espera en algún idioma',
    active: 'En activo',
    activeHint: 'En el programa',
    suspended: 'En suspensión',
    suspendedHint: 'Solo pueden usar Ayuda',
  },
  applications: {
    title: 'Solicitudes',
    all: 'Ver las {{count}}',
    approve: 'Admitir a {{name}}',
  },
}
