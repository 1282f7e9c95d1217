import type { Translation } from '../catalogue'

export const notebook: Translation<'notebook'> = {
  heldUp: 'Enregistré sur cet appareil seulement',
  refused_one: 'Une modification n’a pas été enregistrée',
  refused_other: 'Non enregistré ({{position}} sur {{count}})',
  notDeleted: 'Suppression non effectuée',
  detailsDiffer:
    'Le jour, le ressenti, les compétences ou l’appel de cette note ont été modifiés sur un autre appareil.',
  mine: 'Sur cet appareil',
  saved: 'Version enregistrée',
  useMine: 'Garder celle de l’appareil',
  keepSaved: 'Garder celle enregistrée',
  keep: 'Conserver',
  keepList: 'Garder la liste',
  deleteAnyway: 'Supprimer quand même',
  behind: 'Ce contenu est peut-être incomplet',
  missing: 'Cet élément a peut-être été supprimé sur un autre appareil.',
  deleteHint: 'Cette action est irréversible et vaut pour tous vos appareils.',
}
