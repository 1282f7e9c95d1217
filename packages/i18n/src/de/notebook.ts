import type { Translation } from '../catalogue'

export const notebook: Translation<'notebook'> = {
  heldUp: 'Saved on this device only',
  refused_one: 'A change was not saved',
  refused_other: 'Not saved ({{position}} of {{count}})',
  notDeleted: 'Not deleted',
  detailsDiffer: 'This entry was given another day, mood, skills or call on another device.',
  mine: 'From this device',
  saved: 'Saved now',
  useMine: 'Use this device’s',
  keepSaved: 'Keep the saved one',
  keep: 'Keep it',
  keepList: 'Keep the list',
  deleteAnyway: 'Delete anyway',
  behind: 'This may be incomplete',
  missing: 'It may have been deleted on another device.',
  deleteHint: 'This cannot be undone, and holds on all your devices.',
}
