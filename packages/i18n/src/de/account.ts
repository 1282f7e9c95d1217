import type { Translation } from '../catalogue'

export const account: Translation<'account'> = {
  email: {
    title: 'E-Mail-Adresse',
    unconfirmed: 'Bestätige deine E-Mail-Adresse',
    why: 'So sieht die Koordination, dass {{email}} dir gehört, und kann dich schneller zulassen.',
    whyPending: '{{email}} ersetzt deine bisherige Adresse, sobald du den Code eingibst.',
    enter: 'Code eingeben',
    notConfirmed: '{{email}} · Nicht bestätigt',
    how: 'Gib den Code ein, den wir an {{email}} geschickt haben.',
    hint: 'Keine E-Mail? Sieh im Spam-Ordner nach oder fordere einen neuen Code an.',
    confirm: 'Adresse bestätigen',
    confirmed: '{{email}} ist bestätigt.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
    current: 'Mit dieser Adresse loggst du dich ein, und dorthin gehen deine E-Mails.',
    change: 'Adresse ändern',
    changeHint: 'Wir schicken einen Code an die neue Adresse. Bis du ihn eingibst, behältst du die bisherige.',
    newAddress: 'Neue Adresse',
    keep: 'Bisherige Adresse behalten',
  },
  sendCode: 'Code anfordern',
  reset: {
    byMail: 'Wir können dir per E-Mail einen Einmalcode schicken, mit dem du ein neues Passwort wählst.',
    byHand:
      'Bitte dein Sprachenzentrum um einen Einmalcode. Wer Tandem dort betreibt, schickt ihn an deine Hochschuladresse.',
    sent: 'Falls es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Er gilt eine Stunde.',
  },
  claim: {
    title: 'Ist das deine Adresse?',
    message:
      'Jemand hat sich mit {{email}} registriert und die Adresse nicht bestätigt. Warst du das, logge dich einfach ein. Wenn nicht, fordere einen Code an: Deine Anmeldung ersetzt dann die andere.',
  },
  privacy: {
    title: 'Deine Daten',
    stored:
      'Tandem speichert dein Profil, deine Nachrichten und deine Einträge, bis du dein Konto löschst. Gesendete Nachrichten bleiben dann bei deiner Tandemperson, Meldungen bei der Koordination.',
    seen: 'Deine Tandemperson sieht dein Profil, aber nicht deine Adresse. Die Koordination sieht dein Profil und wie aktiv du bist, aber weder dein Lerntagebuch noch deine Chats, bis auf gemeldete Nachrichten.',
    ask: 'In den Einstellungen kannst du deine Daten herunterladen oder löschen. Fragen gehen an {{email}}.',
  },
  download: {
    title: 'Meine Daten herunterladen',
    hint: 'Alles, was du gespeichert hast, als ZIP-Datei',
    busy: 'Wird heruntergeladen …',
    failed:
      'Deine Daten konnten nicht heruntergeladen werden. Prüfe Verbindung und Speicherplatz und versuch es später noch einmal.',
  },
  staff: {
    tag: 'Adresse unbestätigt',
    hint: 'Die Person hat den Code für diese Adresse nicht eingegeben. Es kann sich also auch jemand anderes damit registriert haben. Die Zulassung gilt als Bestätigung.',
    leftOut: 'Ausgelassen, weil die Adresse nicht bestätigt ist: {{names}}. Du kannst sie einzeln zulassen.',
    noneConfirmed: 'Niemand davon hat die Adresse bestätigt. Du kannst sie einzeln zulassen.',
  },
  device: {
    title: 'Mitteilungen auf diesem Gerät',
    offer: 'Erfahre Neues auch dann, wenn Tandem im Hintergrund ist.',
    turnOn: 'Einschalten',
    decline: 'Nein, danke',
    denied: {
      phone:
        'Mitteilungen sind aus. Erlaube sie für Tandem in den Einstellungen deines Handys. In der App siehst du Neues weiterhin.',
      web: 'Mitteilungen sind blockiert. Tippe auf das Symbol neben der Adresse dieser Seite, um sie zu erlauben. In der App siehst du Neues weiterhin.',
    },
    granted: {
      phone:
        'Mitteilungen sind an, können aber Stunden später kommen: Dein Handy entscheidet, wann Tandem nach Neuem sehen darf.',
      web: 'Mitteilungen sind an, solange Tandem in einem Tab oder Fenster geöffnet ist.',
    },
  },
}
