import type { Translation } from '../catalogue'

export const reports: Translation<'reports'> = {
  action: 'Report',
  actionOn: 'Report {{name}}',
  thisMessage: 'Report this message',
  reasons: {
    harassment: 'Harassment',
    inappropriate_content: 'Inappropriate content',
    no_show: 'No-show',
    other: 'Something else',
  },
  reasonHints: {
    harassment: 'Threats, insults or unwanted attention',
    inappropriate_content: 'Sexual, hateful or violent',
    no_show: 'Missed what you had agreed on',
    other: 'Anything that worries you',
  },
  status: { open: 'Open', in_review: 'In review', escalated: 'Escalated', resolved: 'Resolved' },
  statusHints: {
    open: 'Your coordinators have been told.',
    in_review: 'A coordinator is looking into it.',
    escalated: 'It is with the coordinators of both your universities.',
    resolved: 'Coordinators have closed it. If anything is still wrong, write to Support.',
  },
  form: {
    privacy: '{{name}} is not told, and never sees this report. Only your university’s coordinators do.',
    privacyAcross:
      '{{name}} is not told, and never sees this report. Only the coordinators of your two universities do.',
    emergency: 'If you are in danger now, call the emergency services first.',
    reason: 'Reason',
    description: 'What happened?',
    send: 'Send report',
  },
  messages: {
    title: 'Messages (optional)',
    hint: 'Coordinators cannot read your chat. They see only the messages that you attach.',
    choose: 'Attach messages',
    done_zero: 'Done',
    done_one: 'Attach 1 message',
    done_other: 'Attach {{count}} messages',
    count_one: '1 message attached',
    count_other: '{{count}} messages attached',
    none: 'This chat has no messages',
    you: 'You',
    byline: '{{name}} · {{time}}',
    spoken: '{{name}}: {{text}}',
    remove: 'Take out “{{text}}”',
  },
  sent: {
    title: 'Your report has been sent',
    next: 'Any reply will come in Support.',
    follow: 'See your reports',
  },
  block: {
    offer: 'Do you want to block {{name}} too?',
    action: 'Block partner',
    title: 'Block {{name}}?',
    effect:
      'Any tandem between you ends, you are never matched again, and you no longer see each other’s sheets. They are not told of the block.',
    final: 'This cannot be undone.',
    confirm: 'Block',
    made: 'You have blocked {{name}}.',
  },
  mine: {
    title: 'Your reports',
    about: '{{reason}} · {{date}}',
    empty: 'You have made no reports',
    emptyHint: 'If something is wrong, use Report in the chat or on your partner’s profile.',
  },
  pointer: {
    message: 'Report your partner. They are not told, and you can block them.',
    action: 'Report a partner',
    whom: 'Whom do you want to report?',
    ended: 'Ended {{date}}',
  },
}
