import type { Translation } from '../catalogue'

export const notebook: Translation<'notebook'> = {
  heldUp: 'Nur auf diesem Gerät gespeichert',
  refused_one: 'Eine Änderung wurde nicht gespeichert',
  refused_other: 'Nicht gespeichert ({{position}} von {{count}})',
  notDeleted: 'Nicht gelöscht',
  detailsDiffer:
    'Tag, Stimmung, Fertigkeiten oder Verknüpfung dieses Eintrags wurden auf einem anderen Gerät geändert.',
  mine: 'Von diesem Gerät',
  saved: 'Gespeicherte Fassung',
  useMine: 'Diese Fassung nehmen',
  keepSaved: 'Gespeicherte behalten',
  keep: 'Behalten',
  keepList: 'Liste behalten',
  deleteAnyway: 'Trotzdem löschen',
  behind: 'Hier fehlt vielleicht etwas',
  missing: 'Vielleicht wurde es auf einem anderen Gerät gelöscht.',
  deleteHint: 'Das gilt auf allen deinen Geräten und lässt sich nicht rückgängig machen.',
}
