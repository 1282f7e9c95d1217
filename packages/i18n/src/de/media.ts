import type { Translation } from '../catalogue'

export const media: Translation<'media'> = {
  menu: 'Zum Chat hinzufügen',
  kind: {
    voice: 'Sprachnachricht',
    photo: 'Foto',
  },
  captioned: '{{label}}: {{caption}}',
  sending: 'Wird gesendet',
  sendAgain: 'Erneut senden',
  notLoaded: 'Nicht geladen. Tippe, um es erneut zu versuchen.',
  gone: {
    voice: 'Diese Sprachnachricht ist nicht mehr verfügbar.',
    photo: 'Dieses Foto ist nicht mehr verfügbar.',
  },
  toolsMissing: 'Dieser Teil der App konnte nicht geladen werden. Prüfe deine Verbindung und lade die Seite neu.',
  denied: {
    microphone: 'Das Mikrofon ist gesperrt',
    camera: 'Die Kamera ist gesperrt',
    web: 'Erlaube den Zugriff in den Website-Einstellungen neben der Adressleiste und versuch es erneut.',
    phone: 'Erlaube Tandem den Zugriff in den Einstellungen deines Handys und versuch es erneut.',
  },
  voice: {
    waiting: 'Warten auf das Mikrofon …',
    recording: 'Aufnahme läuft',
    stop: 'Aufnahme beenden',
    draft: 'Deine Aufnahme, noch nicht gesendet',
    discard: 'Aufnahme verwerfen',
    discardTitle: 'Diese Aufnahme verwerfen?',
    unavailable:
      'Es konnte kein Mikrofon geöffnet werden. Prüfe, ob eines angeschlossen ist und keine andere App es benutzt.',
    notSaved: 'Die Aufnahme konnte nicht gespeichert werden. Prüfe den freien Speicherplatz und nimm sie erneut auf.',
    inCall: 'Nach dem Anruf kannst du eine Sprachnachricht aufnehmen.',
    play: 'Sprachnachricht abspielen',
    pause: 'Pause',
    slow: 'Langsamer abspielen',
    position: 'Position',
    positionOf: '{{position}} von {{length}}',
    unplayable: 'Dieses Gerät konnte die Sprachnachricht nicht abspielen.',
  },
  photo: {
    title: 'Foto senden',
    library: 'Foto auswählen',
    camera: 'Foto aufnehmen',
    caption: 'Bildunterschrift (optional)',
    privacy: 'Standortdaten werden aus jedem Foto entfernt.',
    unreadable: 'Die Datei ließ sich nicht als Foto öffnen. Wähle eine andere, etwa ein JPEG oder PNG.',
    open: 'Foto öffnen',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
}
