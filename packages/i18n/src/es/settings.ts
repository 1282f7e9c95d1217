import type { Translation } from '../catalogue'

export const settings: Translation<'settings'> = {
  title: 'Settings',
  account: 'Account',
  locale: {
    title: 'App language',
    notLoaded: 'That language could not be loaded. Try again when you are connected.',
  },
  notifications: {
    title: 'Notify me of',
    hint: 'News of your account and your tandems always arrives. Unread messages still show on the tabs.',
    messages: 'New messages',
    calls: 'Missed calls',
    support: 'Replies from my coordinator',
    events: 'Changes to my events',
    sheets: 'Decisions on my sheets',
  },
  password: {
    title: 'Change password',
    hint: 'Your other devices will be signed out.',
    current: 'Current password',
    new: 'New password',
    submit: 'Save the new password',
    changed: 'Your password is changed.',
  },
  tandems: {
    title: 'Tandems',
    end: 'End tandem',
    endWith: 'End tandem with {{name}}',
    endTitle: 'End your tandem with {{name}}?',
    endMessage:
      'You can both still read the chat, but not write or call. Your partner is told only that it ended. You can then look for a new partner.',
    note: 'What happened? (optional)',
    noteHint: 'Only coordinators see this.',
    ended: 'The tandem has ended.',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account?',
    removed:
      'Your profile, vocabulary, journal, sheets and support thread are removed, and your tandems end. This cannot be undone.',
    kept: 'Your chat messages stay with your partners, from “Deleted user”. Any report, block or suspension is remembered if you sign up again.',
    password: 'Your password',
    submit: 'Delete my account for good',
    done: 'Your account is deleted.',
  },
}
