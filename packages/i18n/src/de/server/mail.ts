import type { Translation } from '../../catalogue'

export const mail: Translation<'mail'> = {
  footer: 'Tandem Language Exchange, {{university}}. Fragen? Schreib an {{contactEmail}}.',
  open: {
    app: 'Tandem öffnen',
    chat: 'Chat öffnen',
    support: 'Gespräch öffnen',
    event: 'Veranstaltung ansehen',
    report: 'Meldung öffnen',
  },
  application: {
    active: {
      subject: 'Deine Anmeldung wurde angenommen',
      text: 'Willkommen! Jetzt können wir eine Tandemperson für dich suchen.',
    },
    rejected: {
      subject: 'Deine Anmeldung wurde nicht angenommen',
      text: 'Den Grund findest du in der App. Dort kannst du auch der Koordination schreiben.',
    },
    suspended: {
      subject: 'Dein Tandem-Konto wurde gesperrt',
      text: 'Den Grund findest du in der App. Dort kannst du auch der Koordination schreiben.',
    },
    reinstated: { subject: 'Die Sperre deines Kontos ist aufgehoben', text: 'Du kannst Tandem wieder nutzen.' },
  },
  tandemStarted: {
    subject: 'Dein Tandem steht! Sag {{name}} Hallo',
    text: '{{name}} ist deine Tandemperson für {{language, language}}. Ein kurzes Hallo genügt für den Anfang.',
  },
  tandemEnded: {
    subject: 'Dein Tandem für {{language, language}} ist beendet',
    text: 'In der App siehst du, wie es weitergehen kann.',
  },
  event: {
    changed: {
      subject: '„{{title}}“: Zeit oder Ort geändert',
      text: 'Du hast dich für diese Veranstaltung angemeldet. Schau nach, ob sie dir noch passt.',
    },
    cancelled: {
      subject: '„{{title}}“ ist abgesagt',
      text: 'Du hattest dich für diese Veranstaltung angemeldet. Sie findet nicht statt.',
    },
  },
  report: {
    filed: 'Eine Meldung ist eingegangen',
    escalated: 'Eine Partnerhochschule hat eine Meldung weitergeleitet',
    note: 'Eine Partnerhochschule hat einer Meldung eine Notiz hinzugefügt',
    text: 'Bitte sieh sie dir bald an. Die Einzelheiten sind vertraulich und stehen deshalb nur in der App.',
  },
  urgent: {
    subject: 'Eine dringende Anfrage wartet in der Beratung',
    text: 'Bitte lies sie so bald wie möglich. Wer geschrieben hat und worum es geht, steht nur in der App.',
  },
  unread: {
    subject: 'Neues für dich in Tandem',
    messages_one: 'Eine neue Nachricht von {{name}}',
    messages_other: '{{count}} neue Nachrichten von {{name}}',
    calls_one: 'Ein verpasster Anruf von {{name}}',
    calls_other: '{{count}} verpasste Anrufe von {{name}}',
    support: 'Die Koordination hat dir geschrieben',
    text: 'Antworten kannst du in der App. Zu diesem Gespräch bekommst du erst wieder eine E-Mail, wenn du es gelesen hast.',
  },
  digest: {
    subject: 'Das wartet heute in Tandem auf dich',
    learners_one: '{{count}} Anmeldung wartet auf eine Entscheidung',
    learners_other: '{{count}} Anmeldungen warten auf eine Entscheidung',
    support_one: '{{count}} Beratungsanfrage wartet auf eine Antwort',
    support_other: '{{count}} Beratungsanfragen warten auf eine Antwort',
    matching_one: '{{count}} Tandemvorschlag ist zu prüfen',
    matching_other: '{{count}} Tandemvorschläge sind zu prüfen',
    sheets_one: '{{count}} Arbeitsblatt ist zu prüfen',
    sheets_other: '{{count}} Arbeitsblätter sind zu prüfen',
  },
  code: {
    confirm_email: {
      subject: 'Bestätige deine E-Mail-Adresse für Tandem',
      text: 'Gib diesen Code in der App ein, um deine Adresse zu bestätigen. Er ist {{validFor, duration}} lang gültig.',
    },
    reset_password: {
      subject: 'Setze dein Tandem-Passwort zurück',
      text: 'Gib diesen Code in der App ein, um ein neues Passwort zu wählen. Er ist {{validFor, duration}} lang gültig.',
    },
    warning:
      'Gib diesen Code an niemanden weiter, auch nicht an die Koordination. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  unsubscribe: {
    link: 'E-Mails dieser Art abbestellen',
    button: 'Abbestellen',
    ask: { title: 'E-Mails abbestellen?', text: 'Du bekommst dann keine E-Mails mehr über {{categories, list}}.' },
    done: { title: 'E-Mails abbestellt', text: 'Du bekommst keine E-Mails mehr über {{categories, list}}.' },
    undo: 'In den Einstellungen der App kannst du sie wieder einschalten.',
    broken: {
      title: 'Dieser Link funktioniert nicht',
      text: 'Er ist unvollständig, oder das Konto wurde gelöscht. Du kannst deine E-Mails auch in den Einstellungen der App wählen.',
    },
    about: {
      application: 'Entscheidungen zu deinem Konto',
      tandems: 'Beginn und Ende deiner Tandems',
      messages: 'ungelesene Nachrichten',
      calls: 'verpasste Anrufe',
      meetings: 'bevorstehende Treffen',
      support: 'Antworten der Koordination',
      events: 'geänderte oder abgesagte Veranstaltungen',
      reports: 'Meldungen',
      urgent: 'dringende Anfragen',
      digest: 'die offenen Aufgaben des Tages',
    },
  },
}
