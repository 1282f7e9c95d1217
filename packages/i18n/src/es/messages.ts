import type { Translation } from '../catalogue'

export const messages: Translation<'messages'> = {
  reply: {
    action: 'Responder',
    remove: 'Quitar la cita',
    open: 'Ir al mensaje citado. {{author}}: {{text}}',
  },
  cancel: {
    action: 'Cancelar el envío',
    tooLate: 'Ese mensaje ya estaba en camino, así que aún puede llegar.',
  },
  search: {
    title: 'Buscar en este chat',
    field: 'Palabras que buscas',
    hint: 'Escribe una palabra o parte de ella. No importan las mayúsculas ni las tildes.',
    none: 'Ningún mensaje contiene estas palabras',
    noneHint: 'Prueba con menos palabras o con parte de una.',
  },
  newer: {
    load: 'Cargar mensajes posteriores',
    offline: 'Los mensajes posteriores se cargarán cuando vuelvas a tener conexión.',
  },
  sheet: {
    choose: 'Enviar una ficha de actividad',
    sendTo: 'Enviar a {{name}}',
    sendToPartner: 'Enviar a un tándem',
    none: 'Aún no hay fichas de {{language, language}}',
  },
}
