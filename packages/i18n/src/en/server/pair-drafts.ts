/** Drafts about how two partners get on. */
export const pairDrafts = {
  meetingInPerson:
    'Are you and {{partner}} meeting in person? If so, that is great: just tell me, and ignore the rest.',
  howIsItGoing: 'How is your tandem with {{partner}} going?',
  notStarted: {
    opening: 'You and {{partner}} were matched {{when}}. The first message is often the hardest!',
    hello: 'To get started, say hello under “$t(navigation.chat)” and suggest a time.',
    meeting:
      'At your first meeting, give half the time to {{language, language}} and half to {{teaching, language}}, and agree on your goals and how to correct each other.',
    interest: 'You both like {{subject}}, so that is an easy first topic.',
    question: 'Would you like to write first, or shall I help you with the message?',
  },
  partnerSilent: {
    opening: 'I hope you are well. Thank you for keeping your tandem going.',
    sorry: 'I am sorry that you have had no answer.',
    silence_one: 'It looks like {{partner}} has not written for {{count}} day.',
    silence_other: 'It looks like {{partner}} has not written for {{count}} days.',
    notAboutYou: 'This is often about exams or a busy week, not about you.',
    nudge: 'You could send one short message that suggests a time to talk.',
    question: 'Would you like to try that for one more week, or would you prefer to look for a new partner?',
    recent:
      'I know that waiting is uncomfortable. {{partner}} was last active in your tandem {{when}}, and a few days without an answer are normal during term.',
    justMatched:
      'I know that waiting is uncomfortable. You and {{partner}} were only matched {{when}}, and a first answer often takes a few days.',
    recentQuestion: 'Will you tell me if you hear nothing for a week? Then we can look for a new partner.',
    nobodyWrote: 'The app shows no message from either of you yet, so {{partner}} may be waiting for you too.',
    elsewhereQuestion: 'Or have you already written somewhere outside the app?',
    wroteLast:
      'The app shows that {{partner}} wrote to you {{when}}, and no message from you since. I see only the dates, never the text.',
    look: 'Please have a look under “$t(navigation.chat)”. If you answer with a time to talk, things often get going again.',
    lookQuestion: 'Can you see that message, or are you waiting for an answer somewhere else?',
    general: 'When a partner does not answer, one short message that suggests a time often helps.',
  },
  learnerSilent: {
    opening: 'How is your {{language, language}} going? I know that term can get busy.',
    partnerWrote: '{{partner}} wrote to you {{when}}.',
    shortAnswer:
      'A short message is enough, even “Busy week, can we talk soon?” in {{teaching, language}}. If you have little time, 15 minutes a week in each language still helps.',
    question: 'Would you like to continue, or is it better to stop for now? Both are fine.',
    notTooLate: 'It is not too late to write to {{partner}}. Most tandems have a gap, and you need no long apology.',
    wroteLately: 'I can see that you were in touch {{when}}, so you are not as far behind as you may feel.',
    general: 'Most tandems have a gap at some point, so please do not feel bad about it.',
  },
  goneQuiet: {
    quiet_one: 'Your chat has been quiet for {{count}} day.',
    quiet_other: 'Your chat has been quiet for {{count}} days.',
    fixedTime: 'That happens to many pairs, and a fixed time each week usually helps.',
    restart: 'To start again, you could send a question about {{subject}}.',
    question: 'Would you like to try that, or has something changed for you?',
  },
  oneSided: {
    maybeInPerson: 'Are you also meeting in person? I can only see the number of messages.',
    maybeWrong: 'I can only see the number of messages, so I may be wrong.',
    learner_writes:
      'You have written most of the messages lately. Some people find talking easier than writing, so you could ask what works best.',
    partner_writes:
      'You have received more messages than you have sent lately. Yours do not need to be long or perfect: try one answer and one question each time.',
    equalTime:
      'When you talk, agree on equal time: 20 minutes only in {{language, language}}, then 20 minutes only in {{teaching, language}}.',
    question: 'Does the exchange feel fair to you, or would you like to change something?',
  },
  sharedTime: {
    none: 'Your profiles show no time when you and {{partner}} are both free. A tandem can still work well by message.',
    byMessage:
      'You could write in {{language, language}} one day and in {{teaching, language}} the next, and answer when you have time.',
    voiceNotes: 'To practise speaking too, tap + in the chat and choose “$t(media.kind.voice)”.',
    question: 'Would that work for you, or would you prefer a partner with the same free times?',
    some: 'Half an hour a week is enough for a tandem, and your profiles do show a time that could suit you and {{partner}}.',
    busyWeeks: 'In weeks when you cannot meet, keep going by message.',
    someQuestion:
      'Is that time still possible for you? If not, please update your free times under “$t(navigation.me)”, and tell me if you would prefer another partner.',
    general:
      'Half an hour a week is enough for a tandem, and shared free times count most when we match. You can update yours under “$t(navigation.me)”.',
  },
  levelGap: {
    normal:
      'Different levels are normal in a tandem, and you both still gain: each of you is the expert in one language.',
    learner_ahead:
      'You are further on in {{language, language}} than {{partner}} is in {{teaching, language}}, so it is easy to speak {{language, language}} all the time.',
    partner_ahead:
      '{{partner}} is further on in {{teaching, language}} than you are in {{language, language}}, so it is easy to speak {{teaching, language}} all the time. But half of the time is yours!',
    tip: {
      learner_ahead:
        'Use a timer to give each language the same time. In the {{teaching, language}} half, speak slowly and wait until each sentence is finished before you help. You do not need to explain grammar: you are a partner, not a teacher.',
      partner_ahead:
        'Use a timer, and start with {{language, language}} while you are fresh. Prepare one small topic before you meet, and take turns of five minutes in each language.',
      unclear:
        'Use a timer with {{partner}} to give each language the same time. The two halves need not be equally hard: whoever finds it harder prepares a small topic, and the other speaks slowly.',
    },
    testQuestion:
      'If you are unsure of your level, the placement test is under “$t(navigation.me)”. Would you like to try the timer next time?',
    similarQuestion:
      'Your profiles show similar levels, but those are only estimates. Where do you notice the difference most?',
    unknownQuestion: 'I cannot compare your levels, because not both are set in the app. Which of you finds it harder?',
  },
  cancellations: {
    opening: 'It is frustrating when meetings fall through, and it is fine to talk about it openly.',
    agree:
      'Agree with {{partner}} on one fixed time each week, and on telling each other a day ahead if one of you cannot come. Half an hour is easier to keep than a long meeting.',
    question:
      'Would you like to try that first? If it keeps happening, I can end the tandem and look for a new partner.',
    general: 'A short meeting at a fixed time each week is the easiest to keep.',
  },
  change: {
    possible: 'You can change partner, and you do not need to give a reason. Not every pair is a good fit.',
    how: 'I can end your tandem with {{partner}}, or you can do it yourself under “$t(navigation.me)”, then “$t(settings.title)”. Your partner is told only that it ended, never why.',
    next: 'Then tap “$t(home.seat.lookAgain)” under “$t(navigation.home)”, and we will look for someone new. I cannot promise a date.',
    question: 'Shall I end it for you? And if anything has made you uncomfortable, please tell me.',
  },
  ended: {
    when: 'Your {{language, language}} tandem ended {{when}}.',
    comfort: 'I hope you are doing well. What you have learned stays with you.',
    noReason:
      'The app never gives a reason for that, to either partner. You can still read the chat, and you keep your vocabulary and journal.',
    journal: 'It can help to note in your journal one thing to keep and one thing to change next time.',
    looking: 'We are looking for a new partner for you, but I cannot promise a date.',
    notLooking: 'We will only look for a new partner when you say so.',
    nextQuestion: 'Is there anything you would like to be different in your next tandem?',
    lookQuestion: 'Would you like to look again now, or take a break first?',
    stillActive: 'In the app, your {{language, language}} tandem with {{partner}} is still active.',
    offer:
      'If it is over, I can end it. You can then still read the chat, and look for a new partner whenever you like.',
    offerQuestion: 'Shall I do that, or do you mean another tandem?',
    general: 'When a tandem ends, you keep your vocabulary and journal, and you can look for a new partner.',
  },
} as const
