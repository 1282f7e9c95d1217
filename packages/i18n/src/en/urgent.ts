export const urgent = {
  learner: {
    action: 'This is urgent',
    message: 'This is urgent.',
    title: 'Urgent help',
    told: 'Your coordinators have been alerted',
    toldHint: 'They may not see it at once, especially outside office hours. If you can, write what has happened.',
    notTold: 'Your coordinators have not been alerted yet',
    queuedHint: 'Keep the app open. The alert goes out as soon as there is a connection.',
    helpNow: 'If it cannot wait',
    contact: 'Your university’s emergency contact',
    call: 'Call {{phone}}',
  },
  mark: 'Urgent',
  by: {
    learner: 'Marked urgent by the learner',
    wording: 'Marked urgent for its wording',
  },
  clear: 'Clear the mark',
  cleared: 'The urgent mark is cleared',
  threads: 'Urgent threads',
  othersToo: 'A message without the mark can be urgent too.',
  notice: 'A support thread was marked urgent',
} as const
