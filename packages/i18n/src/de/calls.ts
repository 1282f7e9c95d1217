import type { Translation } from '../catalogue'

export const calls: Translation<'calls'> = {
  title: 'Videoanruf',
  call: 'Anrufen',
  callName: '{{name}} anrufen',
  again: 'Erneut anrufen',
  accept: 'Annehmen',
  decline: 'Ablehnen',
  hangUp: 'Auflegen',
  mute: 'Mikro aus',
  unmute: 'Mikro an',
  stopCamera: 'Kamera aus',
  startCamera: 'Kamera an',
  minimise: 'App während des Anrufs nutzen',
  backTo: 'Zurück zum Anruf mit {{name}}',
  openChat: 'Chat öffnen',
  opening: 'Deine Kamera startet …',
  incoming: 'ruft dich an',
  ringing: 'Es klingelt …',
  connecting: 'Wird verbunden …',
  notMade: 'Der Anruf kam nicht zustande',
  ownPicture: 'Dein Bild',
  partnerPicture: 'Bild deiner Tandemperson',
  partnerMuted: 'Stumm',
  partnerUnseen: 'Kamera ist aus',
  partnerSwitched: {
    microphone: { on: '{{name}} hat das Mikrofon eingeschaltet', off: '{{name}} hat das Mikrofon ausgeschaltet' },
    camera: { on: '{{name}} hat die Kamera eingeschaltet', off: '{{name}} hat die Kamera ausgeschaltet' },
  },
  endedBecause: { lost: 'Die Verbindung ist abgebrochen.', tandem_ended: 'Dieses Tandem ist beendet.' },
  noMedia: {
    title: 'Bild und Ton werden nicht übertragen',
    stand_in:
      'Die Handy-App kann beides nicht übertragen. Öffnet Tandem beide im Browser, um euch zu sehen und zu hören.',
    absent:
      'Vielleicht blockiert ein Netzwerk zwischen euch Anrufe. Wir versuchen es weiter. Probiert ein anderes Netzwerk, oder nutzt den Chat.',
  },
  denied: {
    title: 'Kamera oder Mikrofon ist gesperrt',
    phone:
      'Ein Anruf braucht beides. Erlaube Tandem in den Einstellungen den Zugriff und versuch es noch einmal. Der Chat geht auch ohne.',
    web: 'Ein Anruf braucht beides. Erlaube Kamera und Mikrofon über das Symbol neben der Adresse dieser Seite und versuch es noch einmal. Der Chat geht auch ohne.',
    settings: 'Einstellungen öffnen',
  },
  no_device: {
    title: 'Kein Mikrofon gefunden',
    message:
      'Schließ eines an oder beende die App, die es gerade nutzt, und versuch es noch einmal. Der Chat geht auch ohne.',
  },
  unsupported: {
    title: 'Anrufe sind hier nicht möglich',
    message:
      'Dafür braucht es einen aktuellen Browser und eine Adresse, die mit https beginnt. Der Chat geht trotzdem.',
  },
  offline: {
    title: 'Du bist offline',
    message: 'Ein Anruf braucht eine Verbindung. Nachrichten werden gesendet, sobald du wieder online bist.',
  },
  recent: 'Anrufe',
  seconds: '{{count}} Sek.',
  minutes: '{{count}} Min.',
  record: {
    lasted: 'Anruf, {{duration}}',
    missed: { incoming: 'Verpasster Anruf', outgoing: 'Keine Antwort' },
    declined: 'Anruf abgelehnt',
    ended: 'Anruf beendet',
    underWay: 'Anruf läuft',
    incoming: '{{when}} · Eingehend',
    outgoing: '{{when}} · Ausgehend',
  },
}
