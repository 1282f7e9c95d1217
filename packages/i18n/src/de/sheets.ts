import type { Translation } from '../catalogue'

export const sheets: Translation<'sheets'> = {
  title: 'Arbeitsblätter',
  one: 'Arbeitsblatt',
  create: 'Neues Blatt',
  continueDraft: 'Entwurf fortsetzen',
  views: { label: 'Welche Arbeitsblätter', all: 'Alle', mine: 'Meine' },
  fields: {
    title: 'Titel',
    language: 'Sprache',
    level: 'Niveau',
    skill: 'Fertigkeit',
    skills: 'Fertigkeiten',
    body: 'Anleitung',
    bodyPlaceholder: 'Was brauchen die beiden, und was tun sie, Schritt für Schritt?',
  },
  filters: { anyLevel: 'Alle Niveaus', anySkill: 'Alle Fertigkeiten', clear: 'Alle anzeigen' },
  byline: 'Von {{authorName}}, {{universityName}}',
  status: { pending: 'In Prüfung', approved: 'Freigegeben', rejected: 'Nicht freigegeben' },
  empty: {
    all: {
      title: 'Noch keine Arbeitsblätter',
      message: 'Hat eine Übung in deinem Tandem gut geklappt? Schreib das erste Arbeitsblatt.',
    },
    filtered: {
      title: 'Kein Arbeitsblatt passt dazu',
      message: 'Versuch es mit weniger Filtern, oder schreib es selbst.',
    },
    mine: {
      title: 'Du hast noch kein Arbeitsblatt geschrieben',
      message: 'Teile eine Übung, die in deinem Tandem gut geklappt hat.',
    },
  },
  gone: {
    title: 'Dieses Arbeitsblatt ist nicht mehr verfügbar',
    message: 'Es wurde gelöscht oder zurückgezogen, oder es wird nach einer Änderung erneut geprüft.',
  },
  pendingNote: 'Nur du und die Koordination sehen es. Du bekommst Bescheid, sobald es geprüft ist.',
  rejectedNote: 'Bearbeite es, um es noch einmal einzureichen.',
  editor: {
    editTitle: 'Arbeitsblatt bearbeiten',
    submit: 'Zur Prüfung einreichen',
    sent: 'An die Koordination gesendet',
    newNote: 'Zuerst liest es die Koordination. Danach sehen es Lernende aller Hochschulen, mit deinem Namen.',
    approvedNote: 'Nach einer Änderung sehen andere es erst wieder, wenn die Koordination es erneut freigibt.',
    draftKept: 'Dein Entwurf bleibt auf diesem Gerät gespeichert.',
    discard: 'Entwurf verwerfen',
  },
  remove: {
    title: '„{{title}}“ löschen?',
    message: 'Es verschwindet für alle. Das lässt sich nicht rückgängig machen.',
    done: 'Gelöscht',
  },
}
