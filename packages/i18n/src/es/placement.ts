import type { Translation } from '../catalogue'

export const placement: Translation<'placement'> = {
  title: '{{language, language}} placement test',
  invitation: '{{total}} short questions that adapt to you. Your level helps us find a partner who suits you.',
  start: 'Take the placement test',
  retake: 'Take the test again',
  resume: 'Continue at question {{number}}',
  startOver: {
    label: 'Start again',
    title: 'Start the test again?',
    message: 'Your answers so far will be discarded.',
  },
  current: 'Your level now: {{level}}',
  needsConnection: "You're offline. The test needs a connection.",
  offlineHint: 'Your answers so far are saved. The test goes on when you are connected again.',
  progress: 'Question {{number}} of {{total}}',
  fillGap: 'Fill the gap',
  chooseAnswer: 'Choose the answer',
  read: 'Read, then answer',
  gap: 'blank',
  dontKnow: "I don't know",
  next: 'Next',
  finish: 'See my level',
  saved: 'Each answer is saved, so you can stop and come back.',
  result: {
    heading: 'Your {{language, language}} level',
    A0: 'You are just starting out. Complete beginners are very welcome, and can be matched too.',
    score: '{{correct}} of {{total}} right',
    band: '{{correct}} of {{asked}}',
    rule: 'Your level is the highest one in which you got at least {{percent}}% right.',
    estimate: 'This is an estimate for matching and advice, not a certificate. If it feels wrong, change it under Me.',
  },
}
