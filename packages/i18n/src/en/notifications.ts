export const notifications = {
  markAllRead: 'Mark all as read',
  unread: 'New',
  empty: 'Nothing new',
  emptyHint: 'When something needs your attention, it will be here.',
  yourPartner: 'your partner',
  new_message: 'New message from {{name}}',
  missed_call: 'Missed call from {{name}}',
  tandem_started: 'You are matched! Say hello to {{name}}',
  tandem_ended: 'Your tandem with {{name}} has ended',
  support_reply: 'Your coordinator has written to you',
  application_decided: {
    active: 'Your account is approved',
    rejected: 'Your application was not approved',
    suspended: 'Your account was suspended',
    reinstated: 'Your suspension has been lifted',
  },
  event_cancelled: '“{{title}}” is cancelled',
  event_changed: '“{{title}}” has a new time or place',
  sheet_approved: 'Your sheet “{{title}}” is approved',
  sheet_rejected: 'Your sheet “{{title}}” was not approved',
  report_closed: 'Coordinators have closed your report',
  report_step: {
    review: 'A partner university is reviewing a report',
    contact_reporter: 'A partner university has written to a reporter',
    contact_reported: 'A partner university has written to a reported learner',
    note: 'A partner university has added a note to a report',
    end_tandem: 'A partner university has ended a reported tandem',
    own_measure: 'A partner university has acted on its reported learner',
    resolve: 'A partner university has resolved a report',
    reopen: 'A partner university has reopened a report',
  },
  report_filed: 'A learner has filed a report',
  report_escalated: 'A partner university has escalated a report',
} as const

export const mailChoices = {
  title: 'E-mails',
  category: {
    application: 'Decisions on my account',
    tandems: 'A tandem starts or ends',
    messages: 'Messages I have not read',
    calls: 'Calls I have not returned',
    meetings: 'A reminder the day before a meeting',
    support: 'Unread replies in Support',
    events: 'An event moves or is cancelled',
    reports: 'New reports, and partner universities’ notes',
    urgent: 'Urgent support threads',
    digest: 'A morning digest of what is waiting',
  },
  hint: {
    learner:
      'They go to {{email}}. Messages, calls and replies wait 15 minutes. Switching a notification off stops its e-mail too.',
    coordinator: 'They go to {{email}}, and never quote a message or a report.',
  },
} as const

export const mailStatus = {
  title: 'E-mail is not getting through',
  failing:
    'It first failed on {{since, day}} at {{since, time}}, and Tandem keeps trying. If this lasts, tell whoever runs your server.',
  waiting_one: '{{count}} e-mail to your university is waiting.',
  waiting_other: '{{count, number}} e-mails to your university are waiting.',
  refused: 'The mail server refused the last e-mail to {{names, list}}. They see that news only in the app.',
  others_one: '{{count}} other',
  others_other: '{{count, number}} others',
} as const
