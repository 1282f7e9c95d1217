import type { Translation } from '../catalogue'

export const onboarding: Translation<'onboarding'> = {
  step: 'Step {{number}} of {{total}}',
  steps: {
    account: { title: "Let's get you set up", hint: 'Only your coordinators see your e-mail address.' },
    languages: { title: 'Which languages?', hint: 'You help with yours, and your partner helps with theirs.' },
    goals: { title: 'What do you enjoy?', hint: 'Shared interests make the first conversation easy.' },
    availability: {
      title: 'When are you free?',
      hint: 'Tap a day or a heading to fill it. Times are those of your university.',
    },
    meeting: { title: 'How will you meet?', hint: 'You can change all of this later.' },
  },
  fields: {
    displayName: 'Your name',
    displayNameHint: 'As your partner will see it.',
    preferredName: 'What should we call you? (optional)',
    preferredNameHint: 'Greetings use it in place of your full name.',
    emailHint: 'Ends in {{domains}}',
    nativeLanguages: 'I speak natively',
    targetLanguages: 'I want to learn',
    targetHint: 'Complete beginners are welcome.',
    goals: 'Skills to practise',
    interests: 'Interests',
    mode: 'Meeting',
    modeHint: {
      both: 'The best chance of a partner.',
      in_person: 'With a student at your university.',
      online: 'With a student here or at a partner university.',
    },
    bio: 'About you (optional)',
    bioPlaceholder: 'What you study, and what you would love to talk about',
  },
  level: {
    title: 'Your {{language, language}} level',
    question: 'How is your {{language, language}}?',
    why: 'It helps us find a partner who suits you. There is no wrong answer.',
    beginner: "I'm a complete beginner",
    pick: 'Or pick what sounds like you',
    save: 'Save my level',
    saved: '{{language, language, capital}} level saved: {{level}}',
    canDo: {
      A1: 'I can say who I am and ask very simple questions.',
      A2: 'I can manage short everyday talks, such as shopping or asking the way.',
      B1: 'I can talk about my life and plans, and give simple reasons.',
      B2: 'I can keep up with a native speaker and argue my point.',
      C1: 'I can discuss complex topics and rarely search for words.',
      C2: 'I understand nearly everything, and can say exactly what I mean.',
    },
  },
  preferences: {
    title: 'Profile and preferences',
    about: 'About you',
    languages: 'Languages',
    goals: 'Goals and interests',
    availability: 'Free time',
  },
}
