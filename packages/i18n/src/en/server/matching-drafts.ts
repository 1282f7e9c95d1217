/** Drafts about getting a partner. */
export const matchingDrafts = {
  approval: {
    thanks: 'Thank you for signing up to learn {{languages, language, list}}!',
    received: 'We have your application, and it is waiting for our check.',
    comesFirst: 'You have no partner yet because the search only starts once we have checked your application.',
    promise: 'I will look at it now, and the app will tell you as soon as we have decided.',
    takeTest:
      'While you wait, please take the placement test in {{languages, language, list}}, and tick every time when you could meet.',
    setLevel:
      'While you wait, please set your level in {{languages, language, list}}, and tick every time when you could meet.',
    checkTimes: 'While you wait, check that your profile shows every time when you could meet.',
    moreTimes: 'More free times make it easier to find you a partner.',
    question: 'Is there anything you would like me to know about the partner you hope for?',
    approved: 'Your application is approved. Welcome to the programme!',
    approvedQuestion: 'Can you see this under “$t(navigation.home)”, or does the app show you something else?',
  },
  matched: {
    already:
      'You already have a partner in {{language, language}}: {{partner}}. You were matched {{when}}, and you can write to each other under “$t(navigation.chat)”.',
    onePerLanguage:
      'You can have one partner for each language that you learn. To add a language, open “$t(navigation.me)”, then “$t(onboarding.preferences.title)”.',
    question: 'Are you looking for another language, or is this tandem not working for you?',
  },
  wait: {
    looking: 'We are looking for your partner in {{language, language}}.',
    long_one: 'You have waited {{count}} day for a partner in {{language, language}}, and I am sorry about that.',
    long_other:
      'You have waited {{count}} days for a partner in {{language, language}}, and I am sorry it is taking so long.',
    noDate: 'I cannot promise a date.',
    fluent: 'However, someone who speaks {{language, language}} fluently could suit you, and I will look at that next.',
    nothingToChange: 'You do not need to change anything. The app will tell you when you have a partner.',
    timesQuestion: 'Are the free times in your profile still right?',
    invite:
      'If you know a student who speaks {{language, language}}, invite them to sign up. While you wait, you can practise with the activity sheets under “$t(navigation.learn)”.',
    keepWaitingQuestion: 'Would you like to keep waiting, or add another language to learn?',
    changes_one: 'You would have {{count}} possible partner if you added this to your profile: {{changes, list}}.',
    changes_other: 'You would have {{count}} possible partners if you added this to your profile: {{changes, list}}.',
    nativeQuestion: 'Do you speak {{added, language}} like a native speaker, or would you prefer to wait?',
    changesQuestion: 'Would that work for you, or do you prefer to wait?',
  },
  cause: {
    no_speakers: 'At the moment, we have no native speaker of {{language, language}} to offer you.',
    otherLanguages:
      'At the moment, the {{language, language}} speakers we could offer you are not learning {{spoken, language, or}}.',
    ownMode:
      'You chose to meet in person, and at the moment we have no {{language, language}} partner for you who can meet on your campus.',
    mode: 'At the moment, the {{language, language}} partners we could offer you only want to meet in person, on their own campus.',
    low_score:
      'At the moment, the {{language, language}} partners we could offer you have too little free time in common with you.',
    paired_elsewhere:
      'At the moment, the {{language, language}} speakers who would suit you are not free for a new tandem.',
    proposed: 'The good news is that we have found a possible partner. The match still has to be confirmed.',
    awaiting_run_one:
      'The good news is that your profile fits {{count}} {{language, language}} speaker, so I will look at this in the next round of matching.',
    awaiting_run_other:
      'The good news is that your profile fits {{count}} {{language, language}} speakers, so I will look at this in the next round of matching.',
  },
  change: {
    morning: '{{day, weekday}} morning',
    afternoon: '{{day, weekday}} afternoon',
    evening: '{{day, weekday}} evening',
    add_fluent_language: '{{language, language}} as a language that you speak fluently',
    accept_fluent: 'that a fluent partner would suit you',
    native: '{{language, language}} as a native language',
    online: 'meeting online',
    in_person: 'meeting in person',
  },
  paused: {
    state: 'Your search for a partner in {{language, language}} is paused, so we are not matching you at the moment.',
    how: 'When you are ready, check that the free times in your profile are still right. Then switch the search on under “$t(navigation.home)”, or ask me to do it.',
    question: 'Would you like to start looking again, or stay paused for now?',
  },
  ownPartner: {
    welcome: 'You are welcome to do your tandem with someone you already know.',
    conditions:
      'You both need an approved account, and each of you must speak the language that the other is learning.',
    how: 'Then open “$t(ownPartner.title)” under “$t(navigation.home)”, tap “$t(ownPartner.give.make)” and give the code to the other person. They enter it in the same place, you agree, and we confirm the pair.',
    question: 'Will you tell me if anything does not work?',
    taken:
      'You can have only one tandem in {{language, language}}, so the one with {{partner}} would have to end first.',
    takenQuestion: 'Is that what you want, or is this for another language?',
  },
  level: {
    unset: 'You have not set your level in {{language, language}} yet. It takes only a few minutes.',
    tested:
      'The placement test put you at {{level}} in {{language, language}}. That is only an estimate, and you can change it at any time.',
    chosen: 'You chose {{level}} as your level in {{language, language}}, and you can change it at any time.',
    withTest:
      'Open “$t(navigation.me)” and tap the language. There you can take the placement test as often as you like, or pick the description that fits you.',
    withoutTest:
      'Open “$t(navigation.me)”, tap the language, and pick the description that fits you. The app has no test for {{language, language}}.',
    purpose: 'Your level is not a grade: it only helps us to find the right partner and give you useful advice.',
    keepsTandem: 'Changing it does not affect your tandem with {{partner}}.',
    question: 'Would you like my help in choosing?',
    unsetQuestion:
      'Have you learned any {{language, language}} before, or are you starting from zero? Both are welcome.',
  },
  beginner: {
    praise: 'It is great that you are starting {{language, language}}. Complete beginners are very welcome here.',
    welcome:
      'Complete beginners are very welcome here: you can start a tandem without knowing any {{language, language}}.',
    say: 'You have not set a level yet. If you are starting from zero, open “$t(navigation.me)”, tap the language and choose “$t(onboarding.level.beginner)”.',
    together:
      'Before you meet {{partner}}, prepare ten words on one small topic, such as {{subject}}. Then take short turns: five minutes in each language.',
    alone: 'To get ready, learn to introduce yourself and to ask “How do you say…?” in {{language, language}}.',
    course: "A tandem partner is not a teacher, so a beginners' course or book will help with grammar.",
    subjectQuestion: 'Which topic would you like to start with?',
    courseQuestion: 'Do you have a course or book already, or would you like a suggestion?',
    higherLevel:
      'Your profile says {{level}} in {{language, language}}, though. You can change that under “$t(navigation.me)”.',
    higherLevelQuestion: 'Is that level too high, or do you mean another language?',
  },
} as const
