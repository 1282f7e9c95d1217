import type { Translation } from '../../catalogue'

export const meetingRefusals: Translation<'meetingRefusals'> = {
  notFound: 'No se ha encontrado este encuentro.',
  idTaken: 'Otro encuentro ya tiene este identificador.',
  timePassed: 'La hora de este encuentro ya ha pasado. Propón otro.',
  tooMany: 'Un tándem puede tener {{max}} encuentros previstos. Cancela uno primero.',
  off: 'Este encuentro ya se ha rechazado o cancelado.',
  changed: 'La hora o el lugar han cambiado. Mira primero la nueva propuesta.',
  agreed: 'Este encuentro ya está acordado.',
  ownProposal: 'Solo tu pareja de tándem puede responder a tu propuesta.',
  notOver: 'Solo se puede confirmar un encuentro acordado cuando ya ha terminado.',
}

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tándem con {{name}}',
  videoCall: 'Videollamada en Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Recordatorio: tu encuentro con {{name}}',
  text: 'El encuentro es el {{at, longday}}, {{at, time}} (hora de {{zone}}). Si no puedes ir, cámbialo o cancélalo en el chat.',
}
