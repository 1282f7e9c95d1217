import type { Translation } from '../catalogue'

export const journal: Translation<'journal'> = {
  title: 'Lerntagebuch',
  private: 'Nur du kannst es lesen',
  new: 'Neuer Eintrag',
  edit: 'Eintrag bearbeiten',
  delete: 'Eintrag löschen',
  deleteTitle: 'Diesen Eintrag löschen?',
  none: {
    title: 'Noch keine Einträge',
    message: 'Notiere nach einem Gespräch, was du geübt hast und was du nächstes Mal ausprobieren willst.',
  },
  date: 'Tag',
  body: 'Dein Eintrag',
  placeholder: 'Worüber habt ihr gesprochen? Was war neu, und was probierst du nächstes Mal aus?',
  skills: 'Geübte Fertigkeiten',
  mood: 'Wie lief es?',
  moods: { awful: 'Mies', hard: 'Zäh', okay: 'Okay', good: 'Gut', great: 'Super' },
  draftRestored: 'Das hattest du geschrieben, aber nicht gespeichert.',
  otherVersion: {
    tag: 'Andere Fassung',
    message:
      'Dieser Eintrag wurde auf zwei Geräten bearbeitet, darum gibt es beide Texte. Übernimm, was du brauchst, in den einen und lösche den anderen.',
  },
  call: {
    label: 'Verknüpfter Anruf',
    link: 'Anruf verknüpfen',
    unlink: 'Verknüpfung lösen: {{call}}',
    name: 'Anruf mit {{name}}, {{when}}',
    unnamed: 'Ein verknüpfter Anruf',
    minutes: '{{count}} Min.',
    none: { title: 'Noch keine Anrufe', message: 'Hier erscheinen die Anrufe aus deinen Tandems.' },
  },
}
