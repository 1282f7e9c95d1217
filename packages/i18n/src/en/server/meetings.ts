export const meetingRefusals = {
  notFound: 'This meeting was not found.',
  idTaken: 'Another meeting has this id.',
  timePassed: 'The time of this meeting has passed. Propose a new one.',
  tooMany: 'A tandem can have {{max}} meetings ahead. Cancel one first.',
  off: 'This meeting has already been declined or cancelled.',
  changed: 'The time or place changed meanwhile. Look at the new proposal first.',
  agreed: 'This meeting is already agreed.',
  ownProposal: 'Only your partner can answer your proposal.',
  notOver: 'Only an agreed meeting can be confirmed, once it is over.',
} as const

export const calendarEntry = {
  title: 'Tandem with {{name}}',
  videoCall: 'Video call in Tandem',
} as const

export const meetingMail = {
  subject: 'Reminder: your meeting with {{name}}',
  text: 'You are meeting on {{at, longday}} at {{at, time}} ({{zone}} time). If you cannot make it, move or cancel it in the chat.',
} as const
