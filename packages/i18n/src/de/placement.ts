import type { Translation } from '../catalogue'

export const placement: Translation<'placement'> = {
  title: 'Einstufung {{language, language}}',
  invitation:
    '{{total}} kurze Fragen, die sich dir anpassen. Mit deinem Niveau finden wir leichter ein passendes Tandem.',
  start: 'Einstufungstest starten',
  retake: 'Test wiederholen',
  resume: 'Weiter mit Frage {{number}}',
  startOver: {
    label: 'Neu beginnen',
    title: 'Den Test neu beginnen?',
    message: 'Deine bisherigen Antworten werden verworfen.',
  },
  current: 'Dein Niveau zurzeit: {{level}}',
  needsConnection: 'Du bist offline. Der Test braucht eine Verbindung.',
  offlineHint: 'Deine bisherigen Antworten sind gespeichert. Es geht weiter, sobald du wieder online bist.',
  progress: 'Frage {{number}} von {{total}}',
  fillGap: 'Fülle die Lücke',
  chooseAnswer: 'Wähle die Antwort',
  read: 'Lies und antworte dann',
  gap: 'Lücke',
  dontKnow: 'Weiß ich nicht',
  next: 'Weiter',
  finish: 'Zum Ergebnis',
  saved: 'Jede Antwort wird gespeichert. Du kannst also unterbrechen und später weitermachen.',
  result: {
    heading: 'Dein Niveau in {{language, language}}',
    A0: 'Du stehst ganz am Anfang. Auch ohne Vorkenntnisse bist du herzlich willkommen und kannst ein Tandem bekommen.',
    score: '{{correct}} von {{total}} richtig',
    band: '{{correct}} von {{asked}}',
    rule: 'Dein Niveau ist das höchste, auf dem du mindestens {{percent}} % richtig hattest.',
    estimate:
      'Das ist eine Einschätzung für Vermittlung und Beratung, kein Zertifikat. Wenn sie nicht passt, ändere sie unter „Ich“.',
  },
}
