import type { Translation } from '../catalogue'

export const settings: Translation<'settings'> = {
  title: 'Ajustes',
  account: 'Cuenta',
  locale: {
    title: 'Idioma de la aplicación',
    notLoaded: 'No se ha podido cargar ese idioma. Inténtalo de nuevo cuando tengas conexión.',
  },
  notifications: {
    title: 'Avisarme de',
    hint: 'Las novedades de tu cuenta y de tus tándems llegan siempre. Los mensajes sin leer se siguen viendo en las pestañas.',
    messages: 'Mensajes nuevos',
    calls: 'Llamadas perdidas',
    support: 'Respuestas de la coordinación',
    events: 'Cambios en mis eventos',
    sheets: 'Decisiones sobre mis fichas',
  },
  password: {
    title: 'Cambiar la contraseña',
    hint: 'Se cerrará la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    submit: 'Guardar la contraseña',
    changed: 'Has cambiado tu contraseña.',
  },
  tandems: {
    title: 'Tándems',
    end: 'Terminar tándem',
    endWith: 'Terminar el tándem con {{name}}',
    endTitle: '¿Terminar tu tándem con {{name}}?',
    endMessage:
      'El chat se podrá seguir leyendo, pero ya no se podrá escribir ni llamar. A tu pareja de tándem solo se le dice que ha terminado. Después puedes buscar otra.',
    note: '¿Qué ha pasado? (opcional)',
    noteHint: 'Solo lo ve la coordinación.',
    ended: 'El tándem ha terminado.',
  },
  deletion: {
    title: 'Eliminar la cuenta',
    question: '¿Eliminar tu cuenta?',
    removed:
      'Se borran tu perfil, tu vocabulario, tu diario, tus fichas y tu conversación de Ayuda, y terminan tus tándems. No se puede deshacer.',
    kept: 'Tus parejas de tándem conservan tus mensajes del chat, a nombre de «Cuenta eliminada». Si vuelves a registrarte, se tendrá en cuenta cualquier denuncia, bloqueo o suspensión.',
    password: 'Tu contraseña',
    submit: 'Eliminar mi cuenta para siempre',
    done: 'Tu cuenta se ha eliminado.',
  },
}
