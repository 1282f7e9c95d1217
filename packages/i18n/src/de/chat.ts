import type { Translation } from '../catalogue'

export const chat: Translation<'chat'> = {
  title: 'Chat',
  languages: '{{languages, language, list, capital}}',
  localTime: 'Dort ist es {{time}}',
  openProfile: '{{name}}, {{subtitle}}. Profil öffnen',
  unread: '{{count}} ungelesen',
  tip: 'Gebt jeder Sprache die Hälfte der Zeit. Halte ein Wort gedrückt, um es dir zu merken. Wenn du bei einem Satz helfen willst, öffne ⋮ daneben und wähle „Korrigieren“.',
  none: {
    title: 'Wir suchen ein Tandem für dich',
    message: 'Sobald es so weit ist, erscheint hier euer Chat.',
    action: 'Zum Stand der Suche',
  },
  preview: {
    you: 'Du:',
    draft: 'Entwurf:',
    queued: 'Wartet:',
    failed: 'Nicht gesendet:',
    correction: 'Korrektur:',
    typing: 'Schreibt …',
    none: 'Sag Hallo',
  },
  ended: {
    tag: 'Beendet',
    title: 'Dieses Tandem ist beendet',
    message: 'Eure Nachrichten kannst du weiterhin lesen.',
    copyDraft: 'Entwurf kopieren',
    discardDraft: 'Verwerfen',
    empty: 'Hier gibt es keine Nachrichten',
  },
  starters: {
    title: 'Sag {{name}} Hallo',
    message: 'Fehler gehören dazu. Fang mit einem dieser Sätze an, oder versuch es auf {{learning, language}}.',
    hello: 'Hallo! Ich bin {{me}}. Ich lerne {{learning, language}} und helfe dir gern bei {{teaching, language}}.',
    interest: 'Wir interessieren uns ja beide für {{interest, interest}}! Wie bist du dazu gekommen?',
    word: 'Was ist dein Lieblingswort auf {{learning, language}}, und warum?',
    meet: 'Wann hast du Zeit für ein Treffen? Wir könnten halb {{learning, language}} und halb {{teaching, language}} sprechen.',
    talk: 'Wann hast du Zeit für ein Gespräch? Wir könnten halb {{learning, language}} und halb {{teaching, language}} sprechen.',
  },
}
