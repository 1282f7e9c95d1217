import type { Translation } from '../../catalogue'

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tandem avec {{name}}',
  videoCall: 'Appel vidéo dans Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Rappel : votre rencontre avec {{name}}',
  text: 'Vous vous retrouvez le {{at, longday}} à {{at, time}} (fuseau : {{zone}}). En cas d’empêchement, déplacez ou annulez la rencontre dans le chat.',
}
