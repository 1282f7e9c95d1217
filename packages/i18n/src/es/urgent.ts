import type { Translation } from '../catalogue'

export const urgent: Translation<'urgent'> = {
  learner: {
    action: 'Es urgente',
    message: 'Es urgente.',
    title: 'Ayuda urgente',
    told: 'La coordinación ha recibido el aviso',
    toldHint:
      'Puede que no lo vea enseguida, sobre todo fuera del horario de atención. Si puedes, escribe qué ha pasado.',
    notTold: 'La coordinación aún no ha recibido el aviso',
    queuedHint: 'Deja la aplicación abierta. El aviso saldrá en cuanto haya conexión.',
    helpNow: 'Si no puede esperar',
    contact: 'Contacto de emergencia de tu universidad',
    call: 'Llamar al {{phone}}',
  },
  mark: 'Urgente',
  by: {
    learner: 'La propia persona la marcó como urgente',
    wording: 'Marcada como urgente por su contenido',
  },
  clear: 'Quitar la marca',
  cleared: 'Se ha quitado la marca de urgente',
  threads: 'Conversaciones urgentes',
  othersToo: 'Un mensaje sin la marca también puede ser urgente.',
  notice: 'Se ha marcado como urgente una conversación de Ayuda',
}
