import type { Translation } from '../catalogue'

export const notebook: Translation<'notebook'> = {
  heldUp: 'Guardado solo en este dispositivo',
  refused_one: 'Un cambio no se ha guardado',
  refused_other: 'Sin guardar ({{position}} de {{count}})',
  notDeleted: 'No se ha eliminado',
  detailsDiffer: 'En otro dispositivo se cambió el día, la valoración, las destrezas o la llamada de esta entrada.',
  mine: 'De este dispositivo',
  saved: 'Versión guardada',
  useMine: 'Usar la de aquí',
  keepSaved: 'Conservar la guardada',
  keep: 'Conservar',
  keepList: 'Conservar la lista',
  deleteAnyway: 'Eliminar igualmente',
  behind: 'Puede que falte algo',
  missing: 'Puede que se haya eliminado en otro dispositivo.',
  deleteHint: 'No se puede deshacer y se aplica a todos tus dispositivos.',
}
