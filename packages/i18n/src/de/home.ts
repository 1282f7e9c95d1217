import type { Translation } from '../catalogue'

export const home: Translation<'home'> = {
  greeting: 'Hi, {{name}}',
  awaiting: {
    pending: {
      status: 'Pending approval',
      title: 'Your application is in',
      message: 'A coordinator at {{university}} will look at it soon. You will see the answer here.',
    },
    queued: {
      status: 'In queue',
      title: "We're looking for your partner",
      message: 'You will get a notification as soon as your coordinator confirms a match.',
    },
    paused: {
      status: 'Search paused',
      title: 'Ready when you are',
      message: 'Turn the search on below whenever you want a partner.',
    },
    steps: { approval: 'Approval', search: 'Search', meet: 'First hello' },
    progress: 'Step {{number}} of 3: {{step}}',
  },
  seat: {
    lookingIn: 'Look for a partner in {{language, language}}',
    waiting: 'Started {{ago}}',
    afterApproval: 'Starts once you are approved',
    paused: 'Paused',
    ended: 'Your {{language, language}} tandem has ended. Shall we look for a new partner?',
    lookAgain: 'Look again',
    notNow: 'Not now',
  },
  preferences: {
    title: 'Edit preferences',
    slots_one: '{{count}} free time',
    slots_other: '{{count}} free times',
  },
  tandem: {
    matched: 'Matched',
    youLearn: 'You learn',
    youTeach: 'You teach',
    message: 'Message',
    profileOf: "{{name}}'s profile",
  },
  stopped: {
    rejected: 'Your application was not approved',
    suspended: 'Your account is suspended',
    reason: 'The reason that your coordinator gave',
    next: 'If you think this is a mistake, write to your coordinator here or at {{email}}.',
    write: 'Write to your coordinator',
  },
  links: {
    title: 'Quick links',
    sheets: { title: 'Activity sheets', hint: 'Ideas for your next meeting' },
    vocabulary: { title: 'Vocabulary', hint: 'The words that you have collected' },
    journal: { title: 'Journal', hint: 'What you practised and how it went' },
  },
  learn: {
    title: 'Between conversations',
    message: 'Pick a topic before you meet, keep the new words, and note what to try next time.',
  },
}
