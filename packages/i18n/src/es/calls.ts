import type { Translation } from '../catalogue'

export const calls: Translation<'calls'> = {
  title: 'Videollamada',
  call: 'Llamar',
  callName: 'Llamar a {{name}}',
  again: 'Volver a llamar',
  accept: 'Aceptar',
  decline: 'Rechazar',
  hangUp: 'Colgar',
  mute: 'Silenciar',
  unmute: 'Activar micro',
  stopCamera: 'Apagar cámara',
  startCamera: 'Activar cámara',
  minimise: 'Usar la aplicación durante la llamada',
  backTo: 'Volver a la llamada con {{name}}',
  openChat: 'Abrir el chat',
  opening: 'Encendiendo tu cámara…',
  incoming: 'te está llamando',
  ringing: 'Llamando…',
  connecting: 'Conectando…',
  notMade: 'La llamada no se ha iniciado',
  ownPicture: 'Tu imagen',
  partnerPicture: 'Imagen de tu pareja de tándem',
  partnerMuted: 'Micro apagado',
  partnerUnseen: 'Cámara apagada',
  partnerSwitched: {
    microphone: { on: '{{name}} ha activado el micrófono', off: '{{name}} ha silenciado el micrófono' },
    camera: { on: '{{name}} ha encendido la cámara', off: '{{name}} ha apagado la cámara' },
  },
  endedBecause: { lost: 'Se ha perdido la conexión.', tandem_ended: 'Este tándem ha terminado.' },
  noMedia: {
    title: 'No hay imagen ni sonido',
    stand_in:
      'La aplicación móvil no puede transmitirlos. Para tener imagen y sonido, las dos personas deben abrir Tandem en un navegador.',
    absent:
      'Puede que alguna red esté bloqueando la llamada. Seguimos intentándolo. Prueba con otra red o usa el chat.',
  },
  denied: {
    title: 'Sin acceso a la cámara o al micrófono',
    phone:
      'Una llamada necesita ambos. Dale permiso a Tandem en Ajustes e inténtalo de nuevo. El chat funciona sin ellos.',
    web: 'Una llamada necesita ambos. Pulsa el icono junto a la dirección de esta página, permite la cámara y el micrófono e inténtalo de nuevo. El chat funciona sin ellos.',
    settings: 'Abrir Ajustes',
  },
  no_device: {
    title: 'No se encuentra ningún micrófono',
    message: 'Conecta uno o cierra la aplicación que lo está usando e inténtalo de nuevo. El chat funciona sin él.',
  },
  unsupported: {
    title: 'Aquí no funcionan las llamadas',
    message: 'Necesitan un navegador reciente y una dirección que empiece por https. El chat sí funciona.',
  },
  offline: {
    title: 'Sin conexión',
    message: 'Para llamar hace falta conexión. Los mensajes se enviarán cuando la recuperes.',
  },
  recent: 'Llamadas',
  seconds: '{{count}} s',
  minutes: '{{count}} min',
  record: {
    lasted: 'Llamada de {{duration}}',
    missed: { incoming: 'Llamada perdida', outgoing: 'Sin respuesta' },
    declined: 'Llamada rechazada',
    ended: 'Llamada terminada',
    underWay: 'Llamada en curso',
    incoming: '{{when}} · Entrante',
    outgoing: '{{when}} · Saliente',
  },
}
