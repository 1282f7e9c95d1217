import type { Translation } from '../catalogue'

export const reports: Translation<'reports'> = {
  action: 'Melden',
  actionOn: '{{name}} melden',
  thisMessage: 'Diese Nachricht melden',
  reasons: {
    harassment: 'Belästigung',
    inappropriate_content: 'Unangemessene Inhalte',
    no_show: 'Nicht erschienen',
    other: 'Etwas anderes',
  },
  reasonHints: {
    harassment: 'Drohungen, Beleidigungen oder unerwünschte Annäherung',
    inappropriate_content: 'Sexuelle Inhalte, Hass oder Gewalt',
    no_show: 'Eine Verabredung wurde nicht eingehalten',
    other: 'Alles, was dir Sorgen macht',
  },
  status: { open: 'Offen', in_review: 'In Prüfung', escalated: 'Weitergeleitet', resolved: 'Abgeschlossen' },
  statusHints: {
    open: 'Die Koordination ist informiert.',
    in_review: 'Die Koordination geht der Sache nach.',
    escalated: 'Die Meldung liegt bei der Koordination eurer beiden Hochschulen.',
    resolved: 'Die Koordination hat die Meldung abgeschlossen. Wenn noch etwas nicht stimmt, schreib der Beratung.',
  },
  form: {
    privacy: '{{name}} erfährt nichts von dieser Meldung. Nur die Koordination deiner Hochschule sieht sie.',
    privacyAcross:
      '{{name}} erfährt nichts von dieser Meldung. Nur die Koordination eurer beiden Hochschulen sieht sie.',
    emergency: 'Wenn du gerade in Gefahr bist, wähle zuerst den Notruf.',
    reason: 'Grund',
    description: 'Was ist passiert?',
    send: 'Meldung senden',
  },
  messages: {
    title: 'Nachrichten (optional)',
    hint: 'Die Koordination kann euren Chat nicht lesen. Sie sieht nur die Nachrichten, die du anhängst.',
    choose: 'Nachrichten anhängen',
    done_zero: 'Fertig',
    done_one: '1 Nachricht anhängen',
    done_other: '{{count}} Nachrichten anhängen',
    count_one: '1 Nachricht angehängt',
    count_other: '{{count}} Nachrichten angehängt',
    none: 'In diesem Chat gibt es keine Nachrichten',
    you: 'Du',
    byline: '{{name}} · {{time}}',
    spoken: '{{name}}: {{text}}',
    remove: '„{{text}}“ herausnehmen',
  },
  sent: {
    title: 'Deine Meldung ist gesendet',
    next: 'Wenn es eine Antwort gibt, findest du sie unter „Beratung“.',
    follow: 'Zu deinen Meldungen',
  },
  block: {
    offer: 'Möchtest du {{name}} auch blockieren?',
    action: 'Person blockieren',
    title: '{{name}} blockieren?',
    effect:
      'Jedes Tandem zwischen euch endet, ihr werdet einander nie wieder vermittelt und seht gegenseitig eure Arbeitsblätter nicht mehr. Die Person erfährt nichts von der Blockierung.',
    final: 'Das lässt sich nicht rückgängig machen.',
    confirm: 'Blockieren',
    made: 'Du hast {{name}} blockiert.',
  },
  mine: {
    title: 'Deine Meldungen',
    about: '{{reason}} · {{date}}',
    empty: 'Du hast nichts gemeldet',
    emptyHint: 'Wenn etwas nicht stimmt, wähle „Melden“ im Chat oder im Profil deiner Tandemperson.',
  },
  pointer: {
    message: 'Melde deine Tandemperson. Sie erfährt nichts davon, und du kannst sie blockieren.',
    action: 'Person melden',
    whom: 'Wen möchtest du melden?',
    ended: 'Beendet am {{date}}',
  },
}
