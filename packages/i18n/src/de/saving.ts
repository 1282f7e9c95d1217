import type { Translation } from '../catalogue'

export const saving: Translation<'saving'> = {
  lateFailure: 'Your last change did not go through. {{reason}}',
  conflict: {
    title: 'Which version should stay?',
    message: '“{{label}}” was changed somewhere else while you were editing.',
    theirs: { title: 'Saved meanwhile', keep: 'Keep the saved version' },
    mine: { title: 'Yours', keep: 'Replace it with mine' },
    empty: '(empty)',
  },
  testedLevel: {
    message: 'You were placed at {{results}}. To get that back, you would take the test again.',
    replacing: { title: 'Replace your test result?', confirm: 'Replace it' },
    removing: { title: 'Remove your test result too?', confirm: 'Remove it' },
  },
}
