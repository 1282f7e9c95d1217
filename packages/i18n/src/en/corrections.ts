export const corrections = {
  title: 'Correction',
  action: 'Correct',
  text: 'How you would say it',
  hint: 'One or two changes are easier to learn from than many.',
  note: 'Note (optional)',
  notePlaceholder: 'Explain why, or say what was good',
  send: 'Send correction',
  unchanged: 'Change something first.',
  removed: { line: 'Original: {{text}}', parts: 'Removed: {{parts}}.' },
  added: { line: 'Corrected: {{text}}', parts: 'Added: {{parts}}.' },
  arrived: '{{author}} corrected “{{original}}” to “{{text}}”',
} as const
