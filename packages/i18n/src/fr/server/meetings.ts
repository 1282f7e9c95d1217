import type { Translation } from '../../catalogue'

export const meetingRefusals: Translation<'meetingRefusals'> = {
  notFound: 'Cette rencontre est introuvable.',
  idTaken: 'Une autre rencontre a déjà cet identifiant.',
  timePassed: 'L’heure de cette rencontre est passée. Proposez-en une autre.',
  tooMany: 'Un tandem peut avoir {{max}} rencontres à venir. Annulez-en une d’abord.',
  off: 'Cette rencontre a déjà été refusée ou annulée.',
  changed: 'L’horaire ou le lieu a changé entre-temps. Regardez d’abord la nouvelle proposition.',
  agreed: 'Cette rencontre est déjà confirmée.',
  ownProposal: 'C’est à votre binôme de répondre à votre proposition.',
  notOver: 'Vous ne pouvez répondre que pour une rencontre convenue et terminée.',
}

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tandem avec {{name}}',
  videoCall: 'Appel vidéo dans Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Rappel : votre rencontre avec {{name}}',
  text: 'Vous vous retrouvez le {{at, longday}} à {{at, time}} (fuseau : {{zone}}). En cas d’empêchement, déplacez ou annulez la rencontre dans la conversation.',
}
