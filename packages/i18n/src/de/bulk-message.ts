import type { Translation } from '../catalogue'

export const bulkMessage: Translation<'bulkMessage'> = {
  write: 'Schreiben',
  writeToAll: 'Allen schreiben',
  title_one: 'An {{count}} Person schreiben',
  title_other: 'An {{count}} Lernende schreiben',
  hint: 'Alle erhalten die Nachricht in ihrem eigenen Gespräch. Offene Fragen bleiben offen.',
  tag: 'Rundschreiben',
  field: 'Nachricht',
  leftOut_one: '{{count}} Person wird ausgelassen',
  leftOut_other: '{{count}} Lernende werden ausgelassen',
  why: {
    gaps: 'Kein Wert für {{gaps, list}}',
    too_long: 'Ausgefüllt zu lang',
    deleted: 'Konto gelöscht',
  },
  showAll: 'Alle Namen zeigen',
  nobodyLeft: 'Niemand würde diese Nachricht erhalten. Ändere sie oder wähle andere Lernende.',
  textOf: '{{name}} erhält',
  position: '{{position}} von {{total}}',
  previous: 'Vorherige Person',
  next: 'Nächste Person',
  send_one: 'An {{count}} Person senden',
  send_other: 'An {{count}} Lernende senden',
  sent_one: 'An {{count}} Person gesendet',
  sent_other: 'An {{count}} Lernende gesendet',
  changedSince: 'Die Angaben haben sich nach der Vorschau geändert.',
  interrupted:
    '{{reason}} Manche haben die Nachricht vielleicht schon. Sende sie von hier erneut, dann erhält sie niemand doppelt.',
}
