import type { Translation } from '../catalogue'

export const corrections: Translation<'corrections'> = {
  title: 'Korrektur',
  action: 'Korrigieren',
  text: 'So würdest du es sagen',
  hint: 'Aus ein, zwei Änderungen lernt man mehr als aus vielen.',
  note: 'Anmerkung (optional)',
  notePlaceholder: 'Eine Erklärung oder ein Lob',
  send: 'Korrektur senden',
  unchanged: 'Ändere zuerst etwas.',
  removed: { line: 'Original: {{text}}', parts: 'Entfernt: {{parts}}.' },
  added: { line: 'Korrigiert: {{text}}', parts: 'Ergänzt: {{parts}}.' },
  arrived: '{{author}} hat „{{original}}“ zu „{{text}}“ korrigiert',
}
