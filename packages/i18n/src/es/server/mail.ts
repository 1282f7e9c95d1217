import type { Translation } from '../../catalogue'

export const mail: Translation<'mail'> = {
  footer: 'Tandem Language Exchange, {{university}}. ¿Tienes dudas? Escribe a {{contactEmail}}.',
  open: {
    app: 'Abrir Tandem',
    chat: 'Abrir el chat',
    support: 'Abrir la conversación',
    event: 'Ver el evento',
    report: 'Abrir la denuncia',
  },
  application: {
    active: {
      subject: 'Tu solicitud está aprobada',
      text: '¡Te damos la bienvenida! Ya podemos buscarte una pareja de tándem.',
    },
    rejected: {
      subject: 'Tu solicitud no se ha aprobado',
      text: 'En la aplicación puedes leer el motivo y escribir a la coordinación.',
    },
    suspended: {
      subject: 'Se ha suspendido tu cuenta de Tandem',
      text: 'En la aplicación puedes leer el motivo y escribir a la coordinación.',
    },
    reinstated: { subject: 'Se ha levantado la suspensión de tu cuenta', text: 'Ya puedes volver a usar Tandem.' },
  },
  tandemStarted: {
    subject: '¡Ya tienes pareja de tándem! Saluda a {{name}}',
    text: '{{name}} es tu pareja de tándem de {{language, language}}. Basta un saludo para empezar.',
  },
  tandemEnded: {
    subject: 'Tu tándem de {{language, language}} ha terminado',
    text: 'Abre la aplicación para ver qué puedes hacer ahora.',
  },
  event: {
    changed: {
      subject: '«{{title}}» cambia de horario o de lugar',
      text: 'Te inscribiste en este evento. Comprueba si todavía te viene bien.',
    },
    cancelled: { subject: 'Se ha cancelado «{{title}}»', text: 'Te inscribiste en este evento, pero no se celebrará.' },
  },
  report: {
    filed: 'Se ha presentado una denuncia',
    escalated: 'Una universidad asociada ha remitido una denuncia',
    note: 'Una universidad asociada ha añadido una nota a una denuncia',
    text: 'Revísala cuanto antes. Los detalles son confidenciales, así que solo aparecen en la aplicación.',
  },
  urgent: {
    subject: 'Hay una consulta urgente en Ayuda',
    text: 'Léela en cuanto puedas. Quién ha escrito y qué dice solo aparece en la aplicación.',
  },
  unread: {
    subject: 'Tienes novedades en Tandem',
    messages_one: 'Un mensaje nuevo de {{name}}',
    messages_other: '{{count}} mensajes nuevos de {{name}}',
    calls_one: 'Una llamada perdida de {{name}}',
    calls_other: '{{count}} llamadas perdidas de {{name}}',
    support: 'La coordinación te ha escrito',
    text: 'Puedes responder en la aplicación. No te enviaremos más correos sobre esta conversación hasta que la leas.',
  },
  digest: {
    subject: 'Lo que te espera hoy en Tandem',
    learners_one: '{{count}} solicitud por resolver',
    learners_other: '{{count}} solicitudes por resolver',
    support_one: '{{count}} consulta a la espera de respuesta',
    support_other: '{{count}} consultas a la espera de respuesta',
    matching_one: '{{count}} pareja propuesta por revisar',
    matching_other: '{{count}} parejas propuestas por revisar',
    sheets_one: '{{count}} ficha de actividad por revisar',
    sheets_other: '{{count}} fichas de actividad por revisar',
  },
  code: {
    confirm_email: {
      subject: 'Confirma tu dirección de correo para Tandem',
      text: 'Introduce este código en la aplicación para confirmar tu dirección. Es válido durante {{validFor, duration}}.',
    },
    reset_password: {
      subject: 'Restablece tu contraseña de Tandem',
      text: 'Introduce este código en la aplicación para elegir una contraseña nueva. Es válido durante {{validFor, duration}}.',
    },
    warning:
      'No compartas este código con nadie, ni siquiera con la coordinación. Si no lo has pedido, puedes ignorar este correo.',
  },
  unsubscribe: {
    link: 'Dejar de recibir correos como este',
    button: 'Darme de baja',
    ask: { title: '¿Quieres darte de baja?', text: 'Dejarás de recibir correos sobre {{categories, list}}.' },
    done: { title: 'Te has dado de baja', text: 'Ya no recibirás correos sobre {{categories, list}}.' },
    undo: 'Puedes volver a activarlos en los ajustes de la aplicación.',
    broken: {
      title: 'Este enlace no funciona',
      text: 'Está incompleto o la cuenta se ha eliminado. También puedes elegir tus correos en los ajustes de la aplicación.',
    },
    about: {
      application: 'las decisiones relativas a tu cuenta',
      tandems: 'el inicio y el final de tus tándems',
      messages: 'los mensajes sin leer',
      calls: 'las llamadas perdidas',
      meetings: 'los próximos encuentros',
      support: 'las respuestas de la coordinación',
      events: 'los eventos modificados o cancelados',
      reports: 'las denuncias',
      urgent: 'las consultas urgentes',
      digest: 'lo que te espera cada mañana',
    },
  },
}
