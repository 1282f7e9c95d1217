export const mail = {
  footer: 'Tandem Language Exchange, {{university}}. Questions? Write to {{contactEmail}}.',
  open: {
    app: 'Open Tandem',
    chat: 'Open the chat',
    support: 'Open the thread',
    event: 'See the event',
    report: 'Open the report',
  },
  application: {
    active: { subject: 'Your application is approved', text: 'Welcome! You can now be matched with a tandem partner.' },
    rejected: {
      subject: 'Your application was not approved',
      text: 'You can read why in the app, and write to your coordinator there.',
    },
    suspended: {
      subject: 'Your Tandem account was suspended',
      text: 'You can read why in the app, and write to your coordinator there.',
    },
    reinstated: { subject: 'Your suspension has been lifted', text: 'You can use Tandem again.' },
  },
  tandemStarted: {
    subject: 'You are matched! Say hello to {{name}}',
    text: '{{name}} is your tandem partner for {{language, language}}. A short hello is all it takes to begin.',
  },
  tandemEnded: {
    subject: 'Your tandem for {{language, language}} has ended',
    text: 'Open the app to see what you can do next.',
  },
  event: {
    changed: {
      subject: '“{{title}}” has a new time or place',
      text: 'You registered for this event. Check that it still suits you.',
    },
    cancelled: { subject: '“{{title}}” is cancelled', text: 'You registered for this event. It will not take place.' },
  },
  report: {
    filed: 'A learner has filed a report',
    escalated: 'A partner university has escalated a report',
    note: 'A partner university has added a note to a report',
    text: 'Please look at it soon. The details are confidential, so they are only in the app.',
  },
  urgent: {
    subject: 'A learner has an urgent request in Support',
    text: 'Please read it as soon as you can. Who wrote, and what, is only in the app.',
  },
  unread: {
    subject: 'You have news in Tandem',
    messages_one: 'A new message from {{name}}',
    messages_other: '{{count}} new messages from {{name}}',
    calls_one: 'A missed call from {{name}}',
    calls_other: '{{count}} missed calls from {{name}}',
    support: 'Your coordinator has written to you',
    text: 'You can answer in the app. We won’t e-mail you about this conversation again until you have read it.',
  },
  digest: {
    subject: 'Waiting for you in Tandem today',
    learners_one: '{{count}} application to decide on',
    learners_other: '{{count}} applications to decide on',
    support_one: '{{count}} support thread waiting for a reply',
    support_other: '{{count}} support threads waiting for a reply',
    matching_one: '{{count}} proposed pair to review',
    matching_other: '{{count}} proposed pairs to review',
    sheets_one: '{{count}} activity sheet to moderate',
    sheets_other: '{{count}} activity sheets to moderate',
  },
  code: {
    confirm_email: {
      subject: 'Confirm your e-mail address for Tandem',
      text: 'Enter this code in the app to confirm your address. It is valid for {{validFor, duration}}.',
    },
    reset_password: {
      subject: 'Reset your Tandem password',
      text: 'Enter this code in the app to choose a new password. It is valid for {{validFor, duration}}.',
    },
    warning: 'Give this code to nobody, not even a coordinator. If you did not ask for it, you can ignore this e-mail.',
  },
  unsubscribe: {
    link: 'Unsubscribe from e-mails like this',
    button: 'Unsubscribe',
    ask: { title: 'Unsubscribe?', text: 'This stops e-mails about {{categories, list}}.' },
    done: { title: 'You are unsubscribed', text: 'You will get no more e-mails about {{categories, list}}.' },
    undo: 'You can switch them on again in the app’s settings.',
    broken: {
      title: 'This link does not work',
      text: 'It is incomplete, or its account was deleted. You can also choose your e-mails in the app’s settings.',
    },
    about: {
      application: 'decisions on your account',
      tandems: 'tandems that start or end',
      messages: 'unread messages',
      calls: 'missed calls',
      meetings: 'upcoming meetings',
      support: 'replies from your coordinator',
      events: 'changed or cancelled events',
      reports: 'reports',
      urgent: 'urgent support threads',
      digest: 'what is waiting for you each morning',
    },
  },
} as const
