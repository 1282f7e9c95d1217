export const dashboard = {
  tile: '{{label}}: {{value}}',
  learners: {
    title: 'Learners',
    pending: 'Pending approval',
    pendingHint: 'Cannot be matched yet',
    unmatched: 'Unmatched',
    unmatchedHint: 'Looking for a partner',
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
} as const
