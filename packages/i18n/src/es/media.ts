import type { Translation } from '../catalogue'

export const media: Translation<'media'> = {
  menu: 'Añadir al chat',
  kind: {
    voice: 'Nota de voz',
    photo: 'Foto',
  },
  captioned: '{{label}}: {{caption}}',
  sending: 'Enviando',
  sendAgain: 'Volver a enviar',
  notLoaded: 'No se ha cargado. Toca para reintentarlo.',
  gone: {
    voice: 'Esta nota de voz ya no está disponible.',
    photo: 'Esta foto ya no está disponible.',
  },
  toolsMissing: 'No se ha podido cargar esta parte de la aplicación. Comprueba tu conexión y recarga la página.',
  denied: {
    microphone: 'El micrófono está bloqueado',
    camera: 'La cámara está bloqueada',
    web: 'Permite el acceso en los ajustes del sitio, junto a la barra de direcciones, y vuelve a intentarlo.',
    phone: 'Permite el acceso a Tandem en los ajustes del teléfono y vuelve a intentarlo.',
  },
  voice: {
    waiting: 'Esperando al micrófono…',
    recording: 'Grabando',
    stop: 'Detener la grabación',
    draft: 'Tu grabación, aún sin enviar',
    discard: 'Descartar la grabación',
    discardTitle: '¿Descartar esta grabación?',
    unavailable:
      'No se ha podido activar ningún micrófono. Comprueba que hay uno conectado y que no lo usa otra aplicación.',
    notSaved: 'No se ha podido guardar la grabación. Comprueba que queda espacio en el dispositivo y vuelve a grabar.',
    inCall: 'Podrás grabar una nota de voz cuando termine la llamada.',
    play: 'Reproducir la nota de voz',
    pause: 'Pausar',
    slow: 'Velocidad lenta',
    position: 'Posición',
    positionOf: '{{position}} de {{length}}',
    unplayable: 'Este dispositivo no ha podido reproducir la nota de voz.',
  },
  photo: {
    title: 'Enviar una foto',
    library: 'Elegir una foto',
    camera: 'Hacer una foto',
    caption: 'Pie de foto (opcional)',
    privacy: 'Los datos de ubicación se eliminan de todas las fotos.',
    unreadable: 'No se ha podido abrir como foto. Elige otro archivo, por ejemplo un JPEG o un PNG.',
    open: 'Abrir la foto',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
  },
}
