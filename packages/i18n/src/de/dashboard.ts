import type { Translation } from '../catalogue'

export const dashboard: Translation<'dashboard'> = {
  tile: '{{label}}: {{value}}',
  waiting: 'Waiting for you',
  reports: { title: 'Reports to handle', all: 'See all {{count}} reports' },
  learners: {
    title: 'Learners',
    pending: 'Pending approval',
    pendingHint: 'Cannot be matched yet',
    unmatched: 'Unmatched',
    unmatchedHint: 'Learners waiting in a language',
    active: 'Active',
    activeHint: 'In the programme',
    suspended: 'Suspended',
    suspendedHint: 'Can only use Support',
  },
  applications: {
    title: 'Applications',
    all: 'See all {{count}}',
    approve: 'Approve {{name}}',
  },
}
