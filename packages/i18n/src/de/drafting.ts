import type { Translation } from '../catalogue'

export const drafting: Translation<'drafting'> = {
  search: 'Entwürfe und Textbausteine suchen',
  noMatch: 'Kein Entwurf passt',
  noMatchHint: 'Versuch es mit einem Wort, etwa „Prüfung“ oder „Pause“.',
  wrote: '{{name}} hat geschrieben',
  urgentDrafts: 'Entwürfe für Notfälle',
  useDraft: 'Entwurf verwenden: {{title}}',
  language: 'Sprache der Antwort',
  writtenIn: 'Auf {{language, language}} verfasst. Ändern',
  readIn: 'Auf {{language, language}} lesen',
  withoutEdits: 'Das ist der Entwurf ohne deine Änderungen.',
  readingHint: 'Du liest auf {{own, language}}. Die Antwort wird auf {{language, language}} verfasst.',
  replaceTitle: 'Deine Änderungen ersetzen?',
  replaceHint: 'Die Antwort wird zum Entwurf auf {{language, language}}, ohne deine Änderungen und Ergänzungen.',
  replace: 'Ersetzen',
  step: 'In der Antwort angeboten:',
  savedReplyLanguage: 'Sprache des Textes',
  savedReplyHint: 'Ein Textbaustein wird vorgeschlagen, wenn sein Titel zur Frage passt.',
  facts: {
    title: 'Angaben der Hochschule',
    hint: 'Entwürfe übernehmen sie wörtlich. Sie gelten für die ganze Koordination.',
    missing: 'Noch nicht eingetragen',
    enter: 'Eintragen: {{name}}',
    text: 'Text',
    translate: 'Weitere Sprachen hinzufügen',
    version: 'Auf {{language, language}} (optional)',
    names: {
      credit: 'Anrechnung',
      meeting_places: 'Treffpunkte',
      counselling_contact: 'Psychologische Beratung',
      emergency_contact: 'Notfallkontakt',
    },
    hints: {
      credit: 'Schreib in ein, zwei Sätzen, ob und wie es für Tandems Leistungspunkte oder eine Bescheinigung gibt.',
      meeting_places: 'Schreib, wo und wann sich Tandems treffen können.',
      counselling_contact: 'Schreib, mit wem Studierende sprechen können und wie man die Stelle erreicht.',
      emergency_contact:
        'Nenne eine Nummer, die rund um die Uhr erreichbar ist. Lernende sehen sie, wenn sie etwas als dringend markieren.',
    },
  },
}
