import type { Translation } from '../catalogue'

export const messages: Translation<'messages'> = {
  reply: {
    action: 'Antworten',
    remove: 'Zitat entfernen',
    open: 'Zur zitierten Nachricht. {{author}}: {{text}}',
  },
  cancel: {
    action: 'Senden abbrechen',
    tooLate: 'Die Nachricht war schon unterwegs und kommt vielleicht trotzdem an.',
  },
  search: {
    title: 'Chat durchsuchen',
    field: 'Suchbegriffe',
    hint: 'Gib ein Wort oder einen Teil davon ein. Großschreibung und Akzente spielen keine Rolle.',
    none: 'Keine Nachricht enthält diese Wörter',
    noneHint: 'Versuch es mit weniger Wörtern oder einem Wortteil.',
  },
  newer: {
    load: 'Neuere Nachrichten laden',
    offline: 'Neuere Nachrichten werden geladen, sobald du wieder online bist.',
  },
  sheet: {
    choose: 'Arbeitsblatt senden',
    sendTo: 'An {{name}} senden',
    sendToPartner: 'An ein Tandem senden',
    none: 'Noch kein Arbeitsblatt für {{language, language}}',
  },
}
