import type { Translation } from '../catalogue'

export const staffEvents: Translation<'staffEvents'> = {
  create: 'Neuer Termin',
  periods: { label: 'Welche Veranstaltungen', upcoming: 'Kommende', past: 'Vergangene' },
  empty: {
    upcoming: {
      title: 'Zurzeit steht nichts an',
      message: 'Wähle „Neuer Termin“. Eure Lernenden sehen die Veranstaltung dann unter „Start“.',
    },
    past: {
      title: 'Keine vergangenen Veranstaltungen',
      message: 'Eine Veranstaltung steht hier, sobald sie stattgefunden hat.',
    },
  },
  placeholder: {
    title: 'Wähle eine Veranstaltung',
    message: 'Hier siehst du dann die Details und wer angemeldet ist.',
  },
  taken: '{{placesTaken}}/{{capacity}}',
  registrants: 'Angemeldet',
  nobody: 'Niemand ist angemeldet.',
  cancel: {
    label: 'Absagen',
    title: '„{{title}}“ absagen?',
    message_zero: 'Niemand ist angemeldet. Das lässt sich nicht rückgängig machen.',
    message_one: 'Die angemeldete Person bekommt eine Mitteilung. Das lässt sich nicht rückgängig machen.',
    message_other: 'Die {{count}} Angemeldeten bekommen eine Mitteilung. Das lässt sich nicht rückgängig machen.',
    keep: 'Beibehalten',
    done: 'Die Veranstaltung ist abgesagt',
  },
  form: {
    edit: 'Termin bearbeiten',
    title: 'Titel',
    date: 'Tag',
    time: 'Beginn',
    zone: 'Ortszeit {{place}}',
    occurrence: {
      label: '{{time}} gibt es zweimal',
      first: 'Vor der Zeitumstellung',
      second: 'Nach der Zeitumstellung',
    },
    kind: 'Format',
    openTo: { own: 'Offen für eure eigenen Lernenden.', partners: 'Auch offen für Lernende der Partnerhochschulen.' },
    place: 'Treffpunkt',
    wayIn: 'Zugangsdaten',
    wayInHint: 'Zum Beispiel ein Link. Nur Angemeldete sehen ihn, und du kannst ihn nachtragen.',
    capacity: 'Anzahl der Plätze',
    description: 'Beschreibung (optional)',
    notice_one: 'Ändert sich Zeit oder Ort, bekommt die angemeldete Person eine Mitteilung.',
    notice_other: 'Ändert sich Zeit oder Ort, bekommen die {{count}} Angemeldeten eine Mitteilung.',
    restored: 'Das hattest du eingegeben, aber nicht gespeichert.',
    publish: 'Veröffentlichen',
    published: 'Die Veranstaltung ist veröffentlicht',
  },
}
