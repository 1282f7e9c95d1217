import type { Translation } from '../../catalogue'

export const meetingRefusals: Translation<'meetingRefusals'> = {
  notFound: 'Dieses Treffen wurde nicht gefunden.',
  idTaken: 'Ein anderes Treffen hat schon diese ID.',
  timePassed: 'Der Termin ist schon vorbei. Schlag einen neuen vor.',
  tooMany: 'Ein Tandem kann höchstens {{max}} kommende Treffen haben. Sag zuerst eines ab.',
  off: 'Dieses Treffen wurde schon abgelehnt oder abgesagt.',
  changed: 'Zeit oder Ort hat sich inzwischen geändert. Sieh dir zuerst den neuen Vorschlag an.',
  agreed: 'Dieses Treffen ist schon vereinbart.',
  ownProposal: 'Auf deinen Vorschlag kann nur dein Gegenüber antworten.',
  notOver: 'Bestätigen lässt sich nur ein vereinbartes Treffen, wenn es vorbei ist.',
}

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tandem mit {{name}}',
  videoCall: 'Videoanruf in Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Erinnerung: dein Treffen mit {{name}}',
  text: 'Ihr trefft euch am {{at, longday}} um {{at, time}} Uhr (Ortszeit {{zone}}). Wenn du nicht kannst, verschieb das Treffen im Chat oder sag es ab.',
}
