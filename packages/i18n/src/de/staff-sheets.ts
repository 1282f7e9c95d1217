import type { Translation } from '../catalogue'

export const staffSheets: Translation<'staffSheets'> = {
  statuses: 'Status',
  status: { pending: 'Offen', approved: 'Freigegeben', rejected: 'Abgelehnt' },
  waiting: 'Arbeitsblätter zu prüfen',
  waitingHint: 'Von euren Lernenden',
  sent: '{{authorName}} · {{when}}',
  empty: {
    pending: 'Nichts zu prüfen',
    approved: 'Keine freigegebenen Arbeitsblätter',
    rejected: 'Keine abgelehnten Arbeitsblätter',
  },
  emptyHint: 'Arbeitsblätter eurer Lernenden kommen zuerst hierher.',
  placeholder: 'Wähle ein Arbeitsblatt',
  placeholderHint: 'Nach der Freigabe sehen es Lernende aller Hochschulen.',
  changed: 'Dieses Arbeitsblatt wurde geändert, seit du es geöffnet hast.',
  readAgain: 'Neue Fassung lesen',
  reason: 'Begründung',
  reasonHint: 'Wer das Arbeitsblatt geschrieben hat, liest das und kann es überarbeitet neu einreichen.',
  reasonFor: { reject: '„{{title}}“ ablehnen?', withdraw: '„{{title}}“ zurückziehen?' },
  verdict: { approve: 'Freigeben', reject: 'Ablehnen', withdraw: 'Zurückziehen', restore: 'Doch freigeben' },
  done: {
    approve: 'Arbeitsblatt freigegeben',
    reject: 'Arbeitsblatt abgelehnt',
    withdraw: 'Arbeitsblatt zurückgezogen',
    restore: 'Arbeitsblatt freigegeben',
  },
}
