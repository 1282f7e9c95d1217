import type { Translation } from '../catalogue'

export const cards: Translation<'cards'> = {
  kind: { sheet: 'Arbeitsblatt', event: 'Veranstaltung' },
  attach: 'Arbeitsblatt oder Veranstaltung anhängen',
  titleFor: 'Anhang für {{name}}',
  kinds: 'Art des Anhangs',
  tabs: { sheet: 'Arbeitsblatt', event: 'Veranstaltung' },
  search: 'Nach Titel suchen',
  preview: '„{{title}}“ lesen',
  attachThis: 'Arbeitsblatt anhängen',
  remove: 'Anhang entfernen',
  online: 'Online',
  leadIn: {
    sheet: 'Hier ist eine Übung, die ihr im Tandem ausprobieren könnt.',
    event: 'Diese Veranstaltung wäre eine gute Gelegenheit zum Üben.',
  },
  fit: {
    level: 'Passendes Niveau',
    above_one: '{{count}} Stufe höher',
    above_other: '{{count}} Stufen höher',
    below_one: '{{count}} Stufe tiefer',
    below_other: '{{count}} Stufen tiefer',
    goal: 'Ziel: {{skills}}',
    free: 'Hat dann Zeit',
    registered: 'Schon angemeldet',
    sentBefore: 'Schon gesendet',
  },
  empty: {
    sheet:
      'Kein freigegebenes Arbeitsblatt passt zum Niveau. Die Suche nach Titel zeigt alle Niveaus in den Sprachen dieser Person.',
    event: 'Keine kommende Veranstaltung hat einen Platz für diese Person.',
    search: 'Nichts, was diese Person öffnen kann, hat diese Wörter im Titel.',
    inactive: 'Nur aktive Lernende können Arbeitsblätter und Veranstaltungen öffnen.',
    title: 'Nichts zum Anhängen',
  },
  state: {
    gone: 'Nicht mehr verfügbar',
    locked: 'Nur für aktive Lernende',
    cancelled: 'Abgesagt',
    started: 'Der Termin ist vorbei',
    full: 'Ausgebucht',
  },
}
