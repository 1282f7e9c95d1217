import type { Translation } from '../catalogue'

export const dashboard: Translation<'dashboard'> = {
  tile: '{{label}}: {{value}}',
  waiting: 'Das wartet auf dich',
  reports: { title: 'Offene Meldungen', all: 'Alle {{count}} Meldungen' },
  learners: {
    title: 'Lernende',
    pending: 'Zulassung offen',
    pendingHint: 'Noch nicht im Matching',
    unmatched: 'Ohne Tandem',
    unmatchedHint: 'Warten in einer Sprache',
    active: 'Aktiv',
    activeHint: 'Im Programm',
    suspended: 'Gesperrt',
    suspendedHint: 'Nur Zugang zur Beratung',
  },
  applications: {
    title: 'Anmeldungen',
    all: 'Alle {{count}} ansehen',
    approve: '{{name}} zulassen',
  },
}
