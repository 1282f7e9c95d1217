/** Sentences that drafts of several kinds share. A coordinator sends them to a learner, often in a second language. */
export const drafts = {
  greeting: 'Hi {{name}},',
  today: 'today',
  yesterday: 'yesterday',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  time: '{{day, weekday}} between {{from}} and {{to}}',
  bothFree: 'You are both free on {{time}}.',
  bothFreeOnOwnClock: 'You are both free on {{time}} (your time).',
  tryIt: 'Would you like to try this next time?',
  proposeMeeting: 'To fix a time, tap + in the chat and choose “$t(meetings.propose)”.',
  /** For the placeholders of saved replies. */
  values: {
    languages: '{{languages, language, list}}',
    skills: '{{skills, noun, list}}',
    interests: '{{interests, interest, list}}',
  },
  search: {
    pending: 'We start looking for your partner as soon as your application is approved.',
    open: 'We are looking for your partner in {{language, language}}, and the app will tell you as soon as you have one.',
    paused:
      'Your search for a partner in {{language, language}} is paused. You can switch it on under “$t(navigation.home)”.',
  },
  noTandem: {
    seen: 'However, I cannot see a tandem in {{language, language}} in your profile.',
    question: 'Do you mean someone you met outside the app, or are you asking for later?',
    ended:
      'Your {{language, language}} tandem ended {{when}}, so you can still read that chat but no longer write in it.',
  },
  stopped: {
    rejected: 'Your application was not approved, so we are not looking for a partner for you.',
    suspended: 'Your account is suspended at the moment, so you have no tandem and we are not looking for one.',
    reason: 'You can read the reason under “$t(navigation.home)”.',
    question: 'If you think that this is a mistake, or something has changed, would you tell me more?',
  },
  /** An interest as something to talk about. */
  subjects: {
    music: 'music',
    travel: 'travel',
    films: 'films',
    cooking: 'cooking',
    sport: 'sport',
    reading: 'books',
    games: 'games',
    hiking: 'hiking',
    art: 'art',
    photography: 'photography',
    history: 'history',
    science: 'science',
    politics: 'politics',
    dance: 'dance',
    fashion: 'fashion',
    animals: 'animals',
    theatre: 'theatre',
    volunteering: 'volunteering',
    coding: 'coding',
    cycling: 'cycling',
    student_life: 'student life',
  },
} as const
