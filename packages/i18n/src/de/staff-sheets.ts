import type { Translation } from '../catalogue'

export const staffSheets: Translation<'staffSheets'> = {
  statuses: 'Status',
  status: { pending: 'Pending', approved: 'Approved', rejected: 'Rejected' },
  waiting: 'Sheets to moderate',
  waitingHint: 'Written by your learners',
  sent: '{{authorName}} · {{when}}',
  empty: {
    pending: 'Nothing to moderate',
    approved: 'No approved sheets',
    rejected: 'No rejected sheets',
  },
  emptyHint: 'Sheets that your learners write come here first.',
  placeholder: 'Choose a sheet',
  placeholderHint: 'Once approved, it is open to learners at every university.',
  changed: 'The author has changed this sheet since you opened it.',
  readAgain: 'Read the new version',
  reason: 'Reason',
  reasonHint: 'The author reads this, and can edit the sheet and send it again.',
  reasonFor: { reject: 'Reject “{{title}}”?', withdraw: 'Withdraw “{{title}}”?' },
  verdict: { approve: 'Approve', reject: 'Reject', withdraw: 'Withdraw', restore: 'Approve after all' },
  done: {
    approve: 'Sheet approved',
    reject: 'Sheet rejected',
    withdraw: 'Sheet withdrawn',
    restore: 'Sheet approved',
  },
}
