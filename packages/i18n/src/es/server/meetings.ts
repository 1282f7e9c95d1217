import type { Translation } from '../../catalogue'

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tándem con {{name}}',
  videoCall: 'Videollamada en Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Recordatorio: tu encuentro con {{name}}',
  text: 'El encuentro es el {{at, longday}}, {{at, time}} (hora de {{zone}}). Si no puedes ir, cámbialo o cancélalo en el chat.',
}
