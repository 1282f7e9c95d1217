import type { Translation } from '../catalogue'

export const navigation: Translation<'navigation'> = {
  appName: 'Tandem',
  main: 'Main',
  home: 'Home',
  chat: 'Chat',
  learn: 'Learn',
  support: 'Support',
  me: 'Me',
  dashboard: 'Dashboard',
  learners: 'Learners',
  matching: 'Matching',
  reports: 'Reports',
  events: 'Events',
  sheets: 'Sheets',
  notifications: 'Notifications',
  more: 'More',
  signOut: 'Sign out',
  unsent: {
    title_one: '{{count}} item has not been sent',
    title_other: '{{count}} items have not been sent',
    message: 'Signing out deletes drafts, queued messages and unsynced edits from this device.',
    confirm: 'Sign out and delete',
    stay: 'Stay signed in',
  },
}
