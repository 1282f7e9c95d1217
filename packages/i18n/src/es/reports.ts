import type { Translation } from '../catalogue'

export const reports: Translation<'reports'> = {
  action: 'Denunciar',
  actionOn: 'Denunciar a {{name}}',
  thisMessage: 'Denunciar este mensaje',
  reasons: {
    harassment: 'Acoso',
    inappropriate_content: 'Contenido inapropiado',
    no_show: 'No se presentó',
    other: 'Otro motivo',
  },
  reasonHints: {
    harassment: 'Amenazas, insultos o atención no deseada',
    inappropriate_content: 'Sexual, violento o de odio',
    no_show: 'Faltó a lo acordado',
    other: 'Cualquier cosa que te preocupe',
  },
  status: { open: 'Abierta', in_review: 'En revisión', escalated: 'Remitida', resolved: 'Resuelta' },
  statusHints: {
    open: 'La coordinación ya ha recibido el aviso.',
    in_review: 'La coordinación la está estudiando.',
    escalated: 'Está en manos de la coordinación de las dos universidades.',
    resolved: 'La coordinación la ha cerrado. Si algo sigue sin ir bien, escribe a Ayuda.',
  },
  form: {
    privacy:
      '{{name}} no recibe ningún aviso ni verá nunca esta denuncia. Solo la ve la coordinación de tu universidad.',
    privacyAcross:
      '{{name}} no recibe ningún aviso ni verá nunca esta denuncia. Solo la ve la coordinación de las dos universidades.',
    emergency: 'Si estás en peligro ahora, llama primero a los servicios de emergencia.',
    reason: 'Motivo',
    description: '¿Qué ha pasado?',
    send: 'Enviar denuncia',
  },
  messages: {
    title: 'Mensajes (opcional)',
    hint: 'La coordinación no puede leer tu chat. Solo ve los mensajes que adjuntes.',
    choose: 'Adjuntar mensajes',
    done_zero: 'Listo',
    done_one: 'Adjuntar 1 mensaje',
    done_other: 'Adjuntar {{count}} mensajes',
    count_one: '1 mensaje adjunto',
    count_other: '{{count}} mensajes adjuntos',
    none: 'Este chat no tiene mensajes',
    you: 'Tú',
    byline: '{{name}} · {{time}}',
    spoken: '{{name}}: {{text}}',
    remove: 'Quitar «{{text}}»',
  },
  sent: {
    title: 'Se ha enviado tu denuncia',
    next: 'Si hay respuesta, la recibirás en Ayuda.',
    follow: 'Ver tus denuncias',
  },
  block: {
    offer: '¿Quieres bloquear también a {{name}}?',
    action: 'Bloquear a esta persona',
    title: '¿Bloquear a {{name}}?',
    effect:
      'Termina cualquier tándem con esta persona y nunca volverá a ser tu pareja de tándem. Ni tú verás sus fichas ni ella las tuyas. No se le avisa del bloqueo.',
    final: 'No se puede deshacer.',
    confirm: 'Bloquear',
    made: 'Has bloqueado a {{name}}.',
  },
  mine: {
    title: 'Tus denuncias',
    about: '{{reason}} · {{date}}',
    empty: 'No has hecho ninguna denuncia',
    emptyHint: 'Si algo no va bien, usa Denunciar en el chat o en el perfil de tu pareja de tándem.',
  },
  pointer: {
    message: 'Denuncia a tu pareja de tándem. No recibe ningún aviso y puedes bloquearla.',
    action: 'Hacer una denuncia',
    whom: '¿A quién quieres denunciar?',
    ended: 'Terminó el {{date}}',
  },
}
