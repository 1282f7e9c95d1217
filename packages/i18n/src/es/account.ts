import type { Translation } from '../catalogue'

export const account: Translation<'account'> = {
  email: {
    title: 'Dirección de correo',
    unconfirmed: 'Confirma tu dirección de correo',
    why: 'Así la coordinación sabrá que {{email}} es tuya y podrá admitirte antes.',
    whyPending: '{{email}} sustituirá a tu dirección actual cuando introduzcas su código.',
    enter: 'Introducir el código',
    notConfirmed: '{{email}} · Sin confirmar',
    how: 'Introduce el código que hemos enviado a {{email}}.',
    hint: '¿No te ha llegado? Mira en la carpeta de spam o pide otro código.',
    confirm: 'Confirmar dirección',
    confirmed: 'La dirección {{email}} está confirmada.',
    resend: 'Enviar otro código',
    resent: 'Hay un código nuevo en camino.',
    current: 'Con esta dirección inicias sesión, y a ella llegan tus correos.',
    change: 'Cambiar de dirección',
    changeHint: 'Enviaremos un código a la dirección nueva. Hasta que lo introduzcas, conservas la actual.',
    newAddress: 'Dirección nueva',
    keep: 'Conservar la actual',
  },
  sendCode: 'Enviarme un código',
  reset: {
    byMail: 'Podemos enviarte por correo un código de un solo uso para que elijas otra contraseña.',
    byHand:
      'Pide un código de un solo uso a tu centro de idiomas. Quien administra Tandem lo enviará a tu correo de la universidad.',
    sent: 'Si {{email}} tiene cuenta, hay un código en camino. Sirve durante una hora.',
  },
  claim: {
    title: '¿Es tuya esta dirección?',
    message:
      'Alguien se ha registrado con {{email}} y no la ha confirmado. Si fuiste tú, inicia sesión. Si no, pide un código: tu registro sustituirá al suyo.',
  },
  privacy: {
    title: 'Tus datos',
    stored:
      'Tandem conserva tu perfil, tus mensajes y lo que guardes hasta que elimines tu cuenta. Después, tus parejas de tándem conservan tus mensajes y la coordinación, las denuncias.',
    seen: 'Tus parejas de tándem ven tu perfil, pero no tu dirección. La coordinación ve tu perfil y tu actividad, pero no tu diario ni tus chats, salvo los mensajes denunciados.',
    ask: 'Puedes descargar o eliminar tus datos en Ajustes. Si tienes dudas, escribe a {{email}}.',
  },
  download: {
    title: 'Descargar mis datos',
    hint: 'Todo lo que has guardado, en un archivo ZIP',
    busy: 'Descargando…',
    failed: 'No se han podido descargar tus datos. Comprueba la conexión y el espacio libre e inténtalo más tarde.',
  },
  staff: {
    tag: 'Correo sin confirmar',
    hint: 'No ha introducido el código que acredita esta dirección, así que cualquiera podría haberse registrado con ella. Admitir a esta persona equivale a confirmarla.',
    leftOut:
      'Quedan fuera por no haber confirmado su dirección: {{names}}. Puedes admitir a cada persona por separado.',
    noneConfirmed: 'Ninguna de estas personas ha confirmado su dirección. Puedes admitirlas una por una.',
  },
  device: {
    title: 'Notificaciones en este dispositivo',
    offer: 'Entérate de las novedades con Tandem en segundo plano.',
    turnOn: 'Activar',
    decline: 'No, gracias',
    denied: {
      phone:
        'Están desactivadas. Dale permiso a Tandem en los ajustes del teléfono. Las novedades se siguen viendo en la aplicación.',
      web: 'Están bloqueadas. Pulsa el icono junto a la dirección de esta página para permitirlas. Las novedades se siguen viendo en la aplicación.',
    },
    granted: {
      phone: 'Están activadas. Tu teléfono decide cuándo puede Tandem buscar novedades, así que pueden tardar horas.',
      web: 'Están activadas mientras Tandem siga abierto en una pestaña o ventana.',
    },
  },
}
