export const calendarEntry = {
  title: 'Tandem with {{name}}',
  videoCall: 'Video call in Tandem',
} as const

export const meetingMail = {
  subject: 'Reminder: your meeting with {{name}}',
  text: 'You are meeting on {{at, longday}} at {{at, time}} ({{zone}} time). If you cannot make it, move or cancel it in the chat.',
} as const
