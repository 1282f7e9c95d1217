import type { Translation } from '../catalogue'

export const partner: Translation<'partner'> = {
  title: 'Your partner',
  ended: 'This tandem has ended',
  endedHint: 'You can still read your conversation.',
  blockedHint: 'You have blocked this partner. You can still read your conversation, and report it.',
  message: 'Message',
  readChat: 'Read the conversation',
  since: 'Partners since {{date}}',
  languages: 'Languages',
  native: 'Native speaker',
  interests: 'Interests',
  sharedInterests: 'You both like: {{names}}',
  noInterests: 'None listed yet, which makes a good first question.',
  goals: 'Wants to practise',
  time: {
    title: 'When you are both free',
    zone: 'In your time ({{zone}})',
    range: '{{day}} {{from}}–{{to}}',
    none: 'Your free times do not overlap. Messages work at any hour, or ask each other for a time that could suit.',
    unknownZone: 'This device cannot convert between your time zones. Ask each other for a time that could suit.',
  },
}
