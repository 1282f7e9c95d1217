import type { Translation } from '../catalogue'

export const saving: Translation<'saving'> = {
  lateFailure: 'Deine letzte Änderung wurde nicht übernommen. {{reason}}',
  conflict: {
    title: 'Welche Fassung soll bleiben?',
    message: '„{{label}}“ wurde an anderer Stelle geändert, während du daran gearbeitet hast.',
    theirs: { title: 'Inzwischen gespeichert', keep: 'Gespeicherte behalten' },
    mine: { title: 'Deine Fassung', keep: 'Durch meine ersetzen' },
    empty: '(leer)',
  },
  testedLevel: {
    message: 'Dein Test ergab {{results}}. Um das zurückzubekommen, müsstest du ihn wiederholen.',
    replacing: { title: 'Dein Testergebnis ersetzen?', confirm: 'Ersetzen' },
    removing: { title: 'Auch dein Testergebnis entfernen?', confirm: 'Entfernen' },
  },
}
