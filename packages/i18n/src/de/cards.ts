import type { Translation } from '../catalogue'

export const cards: Translation<'cards'> = {
  kind: { sheet: 'Activity sheet', event: 'Event' },
  attach: 'Attach a sheet or an event',
  titleFor: 'Attach for {{name}}',
  kinds: 'What to attach',
  tabs: { sheet: 'Sheets', event: 'Events' },
  search: 'Search by title',
  preview: 'Read “{{title}}”',
  attachThis: 'Attach this sheet',
  remove: 'Remove the attachment',
  online: 'Online',
  leadIn: {
    sheet: 'Here is an activity that you could try with your partner.',
    event: 'This event could be good practice for you.',
  },
  fit: {
    level: 'Their level',
    above_one: '{{count}} level up',
    above_other: '{{count}} levels up',
    below_one: '{{count}} level down',
    below_other: '{{count}} levels down',
    goal: 'Goal: {{skills}}',
    free: 'Free at that time',
    registered: 'Registered already',
    sentBefore: 'Sent before',
  },
  empty: {
    sheet: 'No approved sheet is near their level. Search by title to find one of any level in their languages.',
    event: 'No upcoming event has a place for them.',
    search: 'No title in reach of this learner has those words.',
    inactive: 'Only active learners can open sheets and events.',
    title: 'Nothing to attach',
  },
  state: {
    gone: 'No longer available',
    locked: 'Open to active learners only',
    cancelled: 'Cancelled',
    started: 'This date has passed',
    full: 'Full',
  },
}
