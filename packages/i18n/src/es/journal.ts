import type { Translation } from '../catalogue'

export const journal: Translation<'journal'> = {
  title: 'Diario',
  private: 'Solo tú puedes leerlo',
  new: 'Nueva entrada',
  edit: 'Editar entrada',
  delete: 'Eliminar entrada',
  deleteTitle: '¿Eliminar esta entrada?',
  none: {
    title: 'Tu diario aún está en blanco',
    message: 'Después de una conversación, anota qué has practicado y qué probar la próxima vez.',
  },
  date: 'Día',
  body: 'Tu entrada',
  placeholder: '¿De qué has hablado? ¿Qué has aprendido y qué probarás la próxima vez?',
  skills: 'Destrezas practicadas',
  mood: '¿Qué tal ha ido?',
  moods: { awful: 'Fatal', hard: 'Difícil', okay: 'Normal', good: 'Bien', great: 'Genial' },
  draftRestored: 'Esto es lo que habías escrito sin guardar.',
  otherVersion: {
    tag: 'Otra versión',
    message:
      'Esta entrada se editó en dos dispositivos, así que se han conservado los dos textos. Copia lo que necesites en uno y elimina el otro.',
  },
  call: {
    label: 'Llamada vinculada',
    link: 'Vincular una llamada',
    unlink: 'Desvincular: {{call}}',
    name: 'Llamada con {{name}}, {{when}}',
    unnamed: 'Una llamada vinculada',
    minutes: '{{count}} min',
    none: { title: 'Aún no hay llamadas', message: 'Aquí aparecen las llamadas con tus parejas de tándem.' },
  },
}
