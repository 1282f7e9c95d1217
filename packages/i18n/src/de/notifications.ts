import type { Translation } from '../catalogue'

export const notifications: Translation<'notifications'> = {
  markAllRead: 'Alle gelesen',
  unread: 'Neu',
  empty: 'Nichts Neues',
  emptyHint: 'Wenn es etwas für dich gibt, steht es hier.',
  yourPartner: 'deiner Tandemperson',
  new_message: 'Neue Nachricht von {{name}}',
  missed_call: 'Verpasster Anruf von {{name}}',
  tandem_started: 'Du hast ein Tandem! Sag {{name}} Hallo',
  tandem_ended: 'Dein Tandem mit {{name}} ist beendet',
  support_reply: 'Die Koordination hat dir geschrieben',
  application_decided: {
    active: 'Du bist zugelassen',
    rejected: 'Deine Anmeldung wurde nicht angenommen',
    suspended: 'Dein Konto wurde gesperrt',
    reinstated: 'Deine Sperre ist aufgehoben',
  },
  event_cancelled: '„{{title}}“ ist abgesagt',
  event_changed: 'Zeit oder Ort von „{{title}}“ hat sich geändert',
  sheet_approved: 'Dein Arbeitsblatt „{{title}}“ ist freigegeben',
  sheet_rejected: 'Dein Arbeitsblatt „{{title}}“ wurde nicht freigegeben',
  report_closed: 'Die Koordination hat deine Meldung abgeschlossen',
  report_step: {
    review: 'Eine Partnerhochschule prüft eine Meldung',
    contact_reporter: 'Eine Partnerhochschule hat einer meldenden Person geschrieben',
    contact_reported: 'Eine Partnerhochschule hat einer gemeldeten Person geschrieben',
    note: 'Eine Partnerhochschule hat eine Notiz zu einer Meldung ergänzt',
    end_tandem: 'Eine Partnerhochschule hat ein gemeldetes Tandem beendet',
    own_measure: 'Eine Partnerhochschule hat gegenüber einer gemeldeten Person gehandelt',
    resolve: 'Eine Partnerhochschule hat eine Meldung abgeschlossen',
    reopen: 'Eine Partnerhochschule hat eine Meldung wieder geöffnet',
  },
  report_filed: 'Eine neue Meldung ist eingegangen',
  report_escalated: 'Eine Partnerhochschule hat eine Meldung weitergeleitet',
}

export const mailChoices: Translation<'mailChoices'> = {
  title: 'E-Mails',
  category: {
    application: 'Entscheidungen zu meinem Konto',
    tandems: 'Beginn oder Ende eines Tandems',
    messages: 'Ungelesene Nachrichten',
    calls: 'Anrufe ohne Rückruf',
    meetings: 'Erinnerung am Tag vor einem Treffen',
    support: 'Ungelesene Antworten in der Beratung',
    events: 'Verlegte oder abgesagte Veranstaltungen',
    reports: 'Neue Meldungen und Notizen von Partnerhochschulen',
    urgent: 'Dringende Anfragen in der Beratung',
    digest: 'Morgens eine Übersicht der offenen Aufgaben',
  },
  hint: {
    learner:
      'E-Mails gehen an {{email}}, bei Nachrichten, Anrufen und Antworten nach 15 Minuten. Schaltest du eine Mitteilung aus, entfällt auch die E-Mail dazu.',
    coordinator: 'E-Mails gehen an {{email}} und zitieren nie aus Nachrichten oder Meldungen.',
  },
}

export const mailStatus: Translation<'mailStatus'> = {
  title: 'E-Mails kommen nicht durch',
  failing:
    'Der erste Fehler trat am {{since, day}} um {{since, time}} Uhr auf. Tandem versucht es weiter. Wenn das so bleibt, wende dich an die Stelle, die euren Server betreibt.',
  waiting_one: '{{count}} E-Mail an deine Hochschule wartet.',
  waiting_other: '{{count, number}} E-Mails an deine Hochschule warten.',
  refused:
    'Der Mailserver hat die letzte E-Mail an {{names, list}} abgelehnt. Die Neuigkeit ist nur in der App zu sehen.',
  others_one: '{{count}} weitere Person',
  others_other: '{{count, number}} weitere Personen',
}
