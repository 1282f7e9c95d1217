export const saving = {
  lateFailure: 'Your last change did not go through. {{reason}}',
  conflict: {
    title: 'Which version should stay?',
    message: '“{{label}}” was changed somewhere else while you were editing.',
    theirs: { title: 'Saved meanwhile', keep: 'Keep the saved version' },
    mine: { title: 'Yours', keep: 'Replace it with mine' },
    empty: '(empty)',
  },
} as const
