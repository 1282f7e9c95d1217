import type { Translation } from '../catalogue'

export const sheets: Translation<'sheets'> = {
  title: 'Activity sheets',
  one: 'Activity sheet',
  create: 'Create sheet',
  continueDraft: 'Continue your draft',
  views: { label: 'Which sheets', all: 'Browse', mine: 'My sheets' },
  fields: {
    title: 'Title',
    language: 'Language',
    level: 'Level',
    skill: 'Skill',
    skills: 'Skills',
    body: 'Instructions',
    bodyPlaceholder: 'What do the two partners need, and what do they do, step by step?',
  },
  filters: { anyLevel: 'Any level', anySkill: 'Any skill', clear: 'Show all sheets' },
  byline: 'By {{authorName}}, {{universityName}}',
  status: { pending: 'Pending moderation', approved: 'Approved', rejected: 'Not approved' },
  empty: {
    all: { title: 'No sheets yet', message: 'Did an activity work well in your tandem? Write the first sheet.' },
    filtered: { title: 'No sheet fits these filters', message: 'Try fewer filters, or write this one yourself.' },
    mine: { title: 'You have written no sheets', message: 'Share an activity that worked well in your tandem.' },
  },
  gone: {
    title: 'This sheet is no longer available',
    message: 'It was deleted or withdrawn, or its author has changed it and it is being checked again.',
  },
  pendingNote: 'Only you and your coordinators can see it. You will be told when they have read it.',
  rejectedNote: 'Edit it to send it to moderation again.',
  editor: {
    editTitle: 'Edit sheet',
    submit: 'Send to moderation',
    sent: 'Sent to your coordinators',
    newNote: 'A coordinator reads it first. Then learners at every university see it, with your name.',
    approvedNote: 'If you change it, others cannot see it until a coordinator approves it again.',
    draftKept: 'Your draft is kept on this device.',
    discard: 'Discard draft',
  },
  remove: { title: 'Delete “{{title}}”?', message: 'It goes for everyone. This cannot be undone.', done: 'Deleted' },
}
