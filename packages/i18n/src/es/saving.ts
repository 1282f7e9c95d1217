import type { Translation } from '../catalogue'

export const saving: Translation<'saving'> = {
  lateFailure: 'Tu último cambio no se ha aplicado. {{reason}}',
  conflict: {
    title: '¿Qué versión se queda?',
    message: '«{{label}}» se ha cambiado en otro lugar mientras editabas.',
    theirs: { title: 'Guardada entretanto', keep: 'Conservar la guardada' },
    mine: { title: 'La tuya', keep: 'Sustituirla por la mía' },
    empty: '(vacío)',
  },
  testedLevel: {
    message: 'Tu resultado fue {{results}}. Para recuperarlo tendrías que repetir la prueba.',
    replacing: { title: '¿Sustituir el resultado de tu prueba?', confirm: 'Sustituirlo' },
    removing: { title: '¿Quitar también el resultado de tu prueba?', confirm: 'Quitarlo' },
  },
}
