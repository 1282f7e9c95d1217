import type { Translation } from '../catalogue'

export const dashboard: Translation<'dashboard'> = {
  tile: '{{label}} : {{value}}',
  waiting: 'À traiter',
  reports: { title: 'Signalements à traiter', all: 'Voir les {{count}} signalements' },
  learners: {
    title: 'Membres',
    pending: 'À valider',
    pendingHint: 'Pas encore de jumelage possible',
    unmatched: 'Sans binôme',
    unmatchedHint: 'En attente dans une langue',
    active: 'Actifs',
    activeHint: 'Dans le programme',
    suspended: 'Suspendus',
    suspendedHint: 'Accès limité à Conseil',
  },
  applications: {
    title: 'Candidatures',
    all: 'Voir les {{count}}',
    approve: 'Accepter {{name}}',
  },
}
