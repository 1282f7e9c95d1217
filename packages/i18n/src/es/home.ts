import type { Translation } from '../catalogue'

export const home: Translation<'home'> = {
  greeting: 'Hola, {{name}}',
  awaiting: {
    pending: {
      status: 'Por aprobar',
      title: 'Hemos recibido tu solicitud',
      message: 'La coordinación de {{university}} la revisará pronto. Verás la respuesta aquí.',
    },
    queued: {
      status: 'En espera',
      title: 'Te estamos buscando pareja de tándem',
      message: 'Recibirás una notificación en cuanto la coordinación confirme tu tándem.',
    },
    paused: {
      status: 'Búsqueda en pausa',
      title: 'Cuando tú quieras',
      message: 'Activa la búsqueda aquí abajo cuando quieras una pareja de tándem.',
    },
    steps: { approval: 'Aprobación', search: 'Búsqueda', meet: 'Primer saludo' },
    progress: 'Paso {{number}} de 3: {{step}}',
  },
  seat: {
    lookingIn: 'Buscar tándem de {{language, language}}',
    waiting: 'Empezó {{ago}}',
    afterApproval: 'Empezará cuando se apruebe tu solicitud',
    paused: 'En pausa',
    ended: 'Tu tándem de {{language, language}} ha terminado. ¿Te buscamos otro?',
    lookAgain: 'Buscar otro',
    notNow: 'Ahora no',
  },
  preferences: {
    title: 'Editar preferencias',
    slots_one: '{{count}} franja libre',
    slots_other: '{{count}} franjas libres',
  },
  tandem: {
    matched: 'En tándem',
    youLearn: 'Aprendes',
    youTeach: 'Enseñas',
    message: 'Escribir',
    profileOf: 'Perfil de {{name}}',
  },
  stopped: {
    rejected: 'Tu solicitud no se ha aprobado',
    suspended: 'Tu cuenta está suspendida',
    reason: 'El motivo que ha dado la coordinación',
    next: 'Si crees que es un error, escribe a la coordinación aquí o a {{email}}.',
    write: 'Escribir a la coordinación',
  },
  links: {
    title: 'Accesos rápidos',
    sheets: { title: 'Fichas de actividad', hint: 'Ideas para tu próximo encuentro' },
    vocabulary: { title: 'Vocabulario', hint: 'Las palabras que has ido guardando' },
    journal: { title: 'Diario', hint: 'Qué has practicado y cómo ha ido' },
  },
  learn: {
    title: 'Entre conversaciones',
    message: 'Elige un tema antes del encuentro, guarda las palabras nuevas y anota qué probar la próxima vez.',
  },
}
