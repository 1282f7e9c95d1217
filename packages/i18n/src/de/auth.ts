import type { Translation } from '../catalogue'

export const auth: Translation<'auth'> = {
  signIn: 'Einloggen',
  createAccount: 'Konto erstellen',
  email: 'E-Mail-Adresse der Hochschule',
  password: 'Passwort',
  passwordHint: 'Mindestens {{count}} Zeichen.',
  expired: 'Deine Sitzung ist abgelaufen. Logge dich wieder ein, dann wird alles Ausstehende gesendet.',
  welcome: {
    title: 'Teile deine Sprache. Lerne eine neue.',
    pitch: 'Deine Hochschule bringt dich mit Studierenden zusammen, die deine Wunschsprache sprechen.',
    choose: 'Hochschule wählen',
    chooseFirst: 'Wähle zuerst deine Hochschule.',
    search: 'Hochschule suchen',
    noMatch: 'Keine Partnerhochschule heißt so.',
    empty: 'Noch keine Hochschulen',
    emptyHint: 'Bitte dein Sprachenzentrum, deine Hochschule einzutragen.',
  },
  contact: 'Du kommst nicht in dein Konto, oder deine Adresse ist vergeben? Schreib an {{email}}.',
  contactUnknown:
    'Du kommst nicht in dein Konto? Wähle auf der Startseite deine Hochschule, dann siehst du, wer dir hilft.',
  forgot: 'Passwort vergessen?',
  reset: {
    title: 'Passwort zurücksetzen',
    code: 'Code',
    newPassword: 'Neues Passwort',
    submit: 'Speichern und einloggen',
  },
}
