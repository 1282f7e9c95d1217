import type { Translation } from '../catalogue'

export const notifications: Translation<'notifications'> = {
  markAllRead: 'Marcar todo como leído',
  unread: 'Nueva',
  empty: 'No hay novedades',
  emptyHint: 'Cuando algo necesite tu atención, lo verás aquí.',
  yourPartner: 'tu pareja de tándem',
  new_message: 'Mensaje nuevo de {{name}}',
  missed_call: 'Llamada perdida de {{name}}',
  tandem_started: '¡Ya tienes tándem! Saluda a {{name}}',
  tandem_ended: 'Tu tándem con {{name}} ha terminado',
  support_reply: 'La coordinación te ha escrito',
  application_decided: {
    active: 'Tu cuenta está aprobada',
    rejected: 'Tu solicitud no se ha aprobado',
    suspended: 'Se ha suspendido tu cuenta',
    reinstated: 'Se ha levantado tu suspensión',
  },
  event_cancelled: 'Se ha cancelado «{{title}}»',
  event_changed: '«{{title}}» ha cambiado de hora o de lugar',
  sheet_approved: 'Tu ficha «{{title}}» está aprobada',
  sheet_rejected: 'Tu ficha «{{title}}» no se ha aprobado',
  report_closed: 'La coordinación ha cerrado tu denuncia',
  report_step: {
    review: 'Una universidad asociada está revisando una denuncia',
    contact_reporter: 'Una universidad asociada ha escrito a una persona denunciante',
    contact_reported: 'Una universidad asociada ha escrito a una persona denunciada',
    note: 'Una universidad asociada ha añadido una nota a una denuncia',
    end_tandem: 'Una universidad asociada ha terminado un tándem denunciado',
    own_measure: 'Una universidad asociada ha tomado medidas con su estudiante tras una denuncia',
    resolve: 'Una universidad asociada ha resuelto una denuncia',
    reopen: 'Una universidad asociada ha reabierto una denuncia',
  },
  report_filed: 'Se ha presentado una denuncia',
  report_escalated: 'Una universidad asociada ha remitido una denuncia',
}

export const mailChoices: Translation<'mailChoices'> = {
  title: 'Correos',
  category: {
    application: 'Decisiones sobre mi cuenta',
    tandems: 'Inicio o final de un tándem',
    messages: 'Mensajes sin leer',
    calls: 'Llamadas sin devolver',
    meetings: 'Un recordatorio el día antes de un encuentro',
    support: 'Respuestas sin leer en Ayuda',
    events: 'Eventos modificados o cancelados',
    reports: 'Denuncias nuevas y notas de universidades asociadas',
    urgent: 'Consultas urgentes en Ayuda',
    digest: 'Cada mañana, un resumen de lo pendiente',
  },
  hint: {
    learner:
      'Se envían a {{email}}. Los de mensajes, llamadas y respuestas esperan 15 minutos. Si desactivas una notificación, tampoco recibes su correo.',
    coordinator: 'Se envían a {{email}} y nunca citan un mensaje ni una denuncia.',
  },
}

export const mailStatus: Translation<'mailStatus'> = {
  title: 'Hay correos que no están saliendo',
  failing:
    'Primer fallo: {{since, day}}, {{since, time}}. Tandem sigue intentándolo. Si el problema continúa, avisa a quien administra tu servidor.',
  waiting_one: 'Hay {{count}} correo en espera para tu universidad.',
  waiting_other: 'Hay {{count, number}} correos en espera para tu universidad.',
  refused:
    'El servidor de correo ha rechazado el último correo para {{names, list}}. Esa novedad solo se ve en la aplicación.',
  others_one: '{{count}} persona más',
  others_other: '{{count, number}} personas más',
}
