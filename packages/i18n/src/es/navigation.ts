import type { Translation } from '../catalogue'

export const navigation: Translation<'navigation'> = {
  appName: 'Tandem',
  main: 'Principal',
  home: 'Inicio',
  chat: 'Chat',
  learn: 'Aprender',
  support: 'Ayuda',
  me: 'Perfil',
  dashboard: 'Panel',
  learners: 'Alumnado',
  matching: 'Parejas',
  reports: 'Denuncias',
  events: 'Eventos',
  sheets: 'Fichas',
  notifications: 'Notificaciones',
  more: 'Más',
  signOut: 'Cerrar sesión',
  unsent: {
    title_one: 'Hay {{count}} elemento sin enviar',
    title_other: 'Hay {{count}} elementos sin enviar',
    message:
      'Al cerrar sesión se borran de este dispositivo los borradores, los mensajes en cola y los cambios sin sincronizar.',
    confirm: 'Cerrar sesión y borrar',
    stay: 'Mantener la sesión',
  },
}
