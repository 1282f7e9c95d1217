import type { Translation } from '../catalogue'

export const settings: Translation<'settings'> = {
  title: 'Einstellungen',
  account: 'Konto',
  locale: {
    title: 'Sprache der App',
    notLoaded: 'Diese Sprache ließ sich nicht laden. Versuch es noch einmal, wenn du online bist.',
  },
  notifications: {
    title: 'Mitteilungen',
    hint: 'Neues zu deinem Konto und deinen Tandems erfährst du immer. Ungelesene Nachrichten siehst du weiterhin im Menü.',
    messages: 'Neue Nachrichten',
    calls: 'Verpasste Anrufe',
    support: 'Antworten der Koordination',
    events: 'Änderungen meiner Veranstaltungen',
    sheets: 'Entscheidungen zu meinen Arbeitsblättern',
  },
  password: {
    title: 'Passwort ändern',
    hint: 'Deine anderen Geräte werden ausgeloggt.',
    current: 'Aktuelles Passwort',
    new: 'Neues Passwort',
    submit: 'Passwort speichern',
    changed: 'Dein Passwort ist geändert.',
  },
  tandems: {
    title: 'Tandems',
    end: 'Tandem beenden',
    endWith: 'Tandem mit {{name}} beenden',
    endTitle: 'Dein Tandem mit {{name}} beenden?',
    endMessage:
      'Ihr könnt den Chat beide noch lesen, aber nicht mehr schreiben oder anrufen. Deine Tandemperson erfährt nur, dass das Tandem beendet ist. Danach kannst du ein neues suchen.',
    note: 'Was ist passiert? (optional)',
    noteHint: 'Das sieht nur die Koordination.',
    ended: 'Das Tandem ist beendet.',
  },
  deletion: {
    title: 'Konto löschen',
    question: 'Dein Konto löschen?',
    removed:
      'Profil, Vokabeln, Lerntagebuch, Arbeitsblätter und Beratungsgespräch werden entfernt, und deine Tandems enden. Das lässt sich nicht rückgängig machen.',
    kept: 'Deine Chatnachrichten bleiben bei deinen Tandempersonen, ohne deinen Namen. Meldungen, Blockierungen und Sperren bleiben vermerkt, falls du dich neu anmeldest.',
    password: 'Dein Passwort',
    submit: 'Konto endgültig löschen',
    done: 'Dein Konto ist gelöscht.',
  },
}
