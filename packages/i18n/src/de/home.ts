import type { Translation } from '../catalogue'

export const home: Translation<'home'> = {
  greeting: 'Hallo, {{name}}',
  awaiting: {
    pending: {
      status: 'Zulassung offen',
      title: 'Deine Anmeldung ist da',
      message: 'Die Koordination ({{university}}) sieht sie sich bald an. Die Antwort findest du dann hier.',
    },
    queued: {
      status: 'Auf der Warteliste',
      title: 'Wir suchen ein Tandem für dich',
      message: 'Du bekommst eine Mitteilung, sobald die Koordination ein Tandem bestätigt.',
    },
    paused: {
      status: 'Suche pausiert',
      title: 'Es geht los, wann du willst',
      message: 'Schalte unten die Suche ein, sobald du ein Tandem möchtest.',
    },
    steps: { approval: 'Zulassung', search: 'Suche', meet: 'Erstes Hallo' },
    progress: 'Schritt {{number}} von 3: {{step}}',
  },
  seat: {
    lookingIn: 'Tandem für {{language, language}} suchen',
    waiting: 'Gestartet: {{ago}}',
    afterApproval: 'Beginnt nach deiner Zulassung',
    paused: 'Pausiert',
    ended: 'Dein Tandem für {{language, language}} ist beendet. Sollen wir ein neues suchen?',
    lookAgain: 'Neu suchen',
    notNow: 'Jetzt nicht',
  },
  preferences: {
    title: 'Wünsche ändern',
    slots_one: '{{count}} freie Zeit',
    slots_other: '{{count}} freie Zeiten',
  },
  tandem: {
    matched: 'Vermittelt',
    youLearn: 'Du lernst',
    youTeach: 'Du hilfst bei',
    message: 'Schreiben',
    profileOf: 'Profil von {{name}}',
  },
  stopped: {
    rejected: 'Deine Anmeldung wurde nicht angenommen',
    suspended: 'Dein Konto ist gesperrt',
    reason: 'Begründung der Koordination',
    next: 'Wenn du das für einen Irrtum hältst, schreib der Koordination, hier oder an {{email}}.',
    write: 'Der Koordination schreiben',
  },
  links: {
    title: 'Schnellzugriff',
    sheets: { title: 'Arbeitsblätter', hint: 'Ideen für euer nächstes Treffen' },
    vocabulary: { title: 'Vokabeln', hint: 'Deine gesammelten Wörter' },
    journal: { title: 'Lerntagebuch', hint: 'Was du geübt hast und wie es lief' },
  },
  learn: {
    title: 'Zwischen den Gesprächen',
    message:
      'Such vor dem Treffen ein Thema aus, sammle neue Wörter und notiere, was du nächstes Mal ausprobieren willst.',
  },
}
