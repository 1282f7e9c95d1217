import type { Translation } from '../catalogue'

export const navigation: Translation<'navigation'> = {
  appName: 'Tandem',
  main: 'Hauptmenü',
  home: 'Start',
  chat: 'Chat',
  learn: 'Lernen',
  support: 'Beratung',
  me: 'Ich',
  dashboard: 'Übersicht',
  learners: 'Lernende',
  matching: 'Matching',
  reports: 'Meldungen',
  events: 'Veranstaltungen',
  sheets: 'Arbeitsblätter',
  notifications: 'Mitteilungen',
  more: 'Mehr',
  signOut: 'Ausloggen',
  unsent: {
    title_one: '{{count}} Eintrag ist noch nicht gesendet',
    title_other: '{{count}} Einträge sind noch nicht gesendet',
    message:
      'Beim Ausloggen werden Entwürfe, wartende Nachrichten und noch nicht übertragene Änderungen von diesem Gerät gelöscht.',
    confirm: 'Ausloggen und löschen',
    stay: 'Eingeloggt bleiben',
  },
}
