import type { Translation } from '../catalogue'

export const journal: Translation<'journal'> = {
  title: 'Journal',
  private: 'Only you can read it',
  new: 'New entry',
  edit: 'Edit entry',
  delete: 'Delete entry',
  deleteTitle: 'Delete this entry?',
  none: {
    title: 'No journal entries yet',
    message: 'After a conversation, note what you practised and what to try next time.',
  },
  date: 'Day',
  body: 'Your entry',
  placeholder: 'What did you talk about? What was new, and what will you try next time?',
  skills: 'Skills practised',
  mood: 'How did it go?',
  moods: { awful: 'Awful', hard: 'Hard', okay: 'Okay', good: 'Good', great: 'Great' },
  draftRestored: 'This is what you had written and not saved.',
  otherVersion: {
    tag: 'Other version',
    message:
      'This entry was edited on two devices, so both texts were kept. Copy what you need into one of them, and delete the other.',
  },
  call: {
    label: 'Linked call',
    link: 'Link a call',
    unlink: 'Unlink: {{call}}',
    name: 'Call with {{name}}, {{when}}',
    unnamed: 'A linked call',
    minutes: '{{count}} min',
    none: { title: 'No calls yet', message: 'The calls that you and a partner have had appear here.' },
  },
}
