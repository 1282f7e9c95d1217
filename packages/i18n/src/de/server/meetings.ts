import type { Translation } from '../../catalogue'

export const calendarEntry: Translation<'calendarEntry'> = {
  title: 'Tandem mit {{name}}',
  videoCall: 'Videoanruf in Tandem',
}

export const meetingMail: Translation<'meetingMail'> = {
  subject: 'Erinnerung: dein Treffen mit {{name}}',
  text: 'Ihr trefft euch am {{at, longday}} um {{at, time}} Uhr (Ortszeit {{zone}}). Wenn du nicht kannst, verschieb das Treffen im Chat oder sag es ab.',
}
