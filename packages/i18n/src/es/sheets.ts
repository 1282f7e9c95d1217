import type { Translation } from '../catalogue'

export const sheets: Translation<'sheets'> = {
  title: 'Fichas de actividad',
  one: 'Ficha de actividad',
  create: 'Crear ficha',
  continueDraft: 'Seguir con tu borrador',
  views: { label: 'Qué fichas', all: 'Explorar', mine: 'Mis fichas' },
  fields: {
    title: 'Título',
    language: 'Idioma',
    level: 'Nivel',
    skill: 'Destreza',
    skills: 'Destrezas',
    body: 'Instrucciones',
    bodyPlaceholder: '¿Qué necesitan las dos personas y qué hacen, paso a paso?',
  },
  filters: { anyLevel: 'Cualquier nivel', anySkill: 'Cualquier destreza', clear: 'Ver todas las fichas' },
  byline: 'De {{authorName}}, {{universityName}}',
  status: { pending: 'En revisión', approved: 'Aprobada', rejected: 'No aprobada' },
  empty: {
    all: {
      title: 'Aún no hay fichas',
      message: '¿Alguna actividad ha funcionado bien en tu tándem? Escribe la primera ficha.',
    },
    filtered: { title: 'Ninguna ficha cumple estos filtros', message: 'Prueba con menos filtros o escríbela tú.' },
    mine: {
      title: 'No has escrito ninguna ficha',
      message: 'Comparte una actividad que haya funcionado bien en tu tándem.',
    },
  },
  gone: {
    title: 'Esta ficha ya no está disponible',
    message: 'Se ha eliminado o retirado, o quien la escribió la ha cambiado y se está revisando de nuevo.',
  },
  pendingNote: 'Solo es visible para ti y para la coordinación. Te avisaremos cuando la haya leído.',
  rejectedNote: 'Edítala para enviarla de nuevo a revisión.',
  editor: {
    editTitle: 'Editar ficha',
    submit: 'Enviar a revisión',
    sent: 'Enviada a la coordinación',
    newNote: 'Primero la lee la coordinación. Después la ven estudiantes de todas las universidades, con tu nombre.',
    approvedNote: 'Si la cambias, nadie más la verá hasta que la coordinación vuelva a aprobarla.',
    draftKept: 'Tu borrador se guarda en este dispositivo.',
    discard: 'Descartar borrador',
  },
  remove: {
    title: '¿Eliminar «{{title}}»?',
    message: 'Desaparece para todo el mundo. No se puede deshacer.',
    done: 'Ficha eliminada',
  },
}
