/** Drafts about how to learn in a tandem. A, B and C are the bands of levels. */
export const learningDrafts = {
  firstMeeting: {
    in_person: 'Keep your first meeting with {{partner}} simple: about an hour, in a public place such as a café.',
    online:
      'Keep your first meeting with {{partner}} simple: a video call of 30 to 45 minutes, started from your chat.',
    both: 'Keep your first meeting with {{partner}} simple: up to an hour, in a public place or on a video call.',
    general: 'Keep your first meeting simple: up to an hour, with half of the time for each language.',
    halves: 'Give half the time to {{language, language}} and half to {{teaching, language}}.',
    agree:
      'Introduce yourselves, then agree on three things: your goals, how to correct each other, and when to meet next.',
    goals: 'Say what you want to practise: your profile has {{skills, noun, list}}.',
    prepare: {
      A: 'At your level, it helps to bring five sentences about yourself and three simple questions.',
      B: 'At your level, a few questions and a photo to talk about are all that you need to bring.',
      C: 'At your level, say which finer points you want to work on, so that you get useful feedback.',
    },
    question: 'Is there anything about it that you are unsure of?',
  },
  place: {
    campus: 'This is where pairs can meet at our university: {{places}}',
    choose:
      'Choose a place together with {{partner}}. For the first meetings, somewhere public and not too loud is best.',
    general: 'For the first meetings, somewhere public and not too loud is best.',
    orCall: 'You can also meet by video: open your chat and tap “$t(calls.call)”.',
    question: 'Would that suit you?',
    online:
      'Your tandem with {{partner}} is online, so you meet by video: open your chat and tap “$t(calls.call)”. You only need a quiet place, and headphones help.',
    onlineOnly:
      'You chose to meet online, so you and your partner will talk by video call in the app. You can change that under “$t(navigation.me)”, then “$t(onboarding.preferences.title)”.',
    onlineQuestion: 'Does that suit you, or were you hoping to meet in person?',
  },
  balance: {
    rule: 'In a tandem each language gets half of the time, and it is fine to ask for that. Most pairs slip into the easier language without noticing.',
    timer:
      'Suggest a timer to {{partner}}: {{minutes}} minutes only in {{language, language}}, then the same only in {{teaching, language}}. Start with the language that has had less time. In the chat, you can change language each day.',
  },
  corrections: {
    agree:
      'Corrections work best when you agree on them. Tell {{partner}} how much you want to be corrected, and ask the same in return. That is not rude at all.',
    general:
      'Corrections work best when you agree on them at the start: tell each other how much you want to be corrected.',
    how: 'When you talk, let each other finish, and go through two or three mistakes at the end. In the chat, open ⋮ beside a message and choose “$t(corrections.action)”. Nobody has to explain the grammar: showing how you would say it is enough.',
    focus: {
      A: 'At your level in {{language, language}}, ask only about the mistakes that make you hard to understand.',
      B: 'At your level in {{language, language}}, choose one thing to watch each week, such as the past tense.',
      C: 'At your level in {{language, language}}, also ask about what is correct but does not sound natural.',
    },
    question: 'Does that sound like a good way for you?',
  },
  nerves: {
    normal:
      'Almost everyone is nervous about speaking another language, and it does get easier after the first few times.',
    partnerToo: '{{partner}} is learning too, and is in the same position in {{teaching, language}}.',
    anyPartner: 'A tandem partner is learning too, and nobody gives you a grade.',
    small:
      'Take small steps: messages first, then ten minutes of talking. Prepare three sentences about {{subject}}, and keep your notes beside you. It also helps to simply say that you are nervous.',
    level: {
      A: 'At your level, single words and long pauses are completely normal.',
      B: 'At your level, you can describe a missing word and carry on.',
      C: 'At your level, you notice your mistakes far more than anyone else does.',
    },
    question: 'Which small step could you imagine this week?',
  },
  ideas: {
    together: 'Here are three ideas for your next conversation with {{partner}}:',
    general: 'Here are three ideas for a conversation in {{language, language}}:',
    list: {
      A: '• Show three photos from your phone, and describe them.\n• Compare a normal day in your lives.\n• Prepare five simple questions about {{subject}}.',
      B: '• Tell the story behind a photo on your phone.\n• Compare a festival or a habit from where you grew up.\n• Bring a short video or article about {{subject}}, and say what you think of it.',
      C: '• Debate a story from the news, then swap sides.\n• Explain a joke or an expression that is hard to translate.\n• Interview each other about {{subject}}, as if for a podcast.',
    },
    takeTurns: 'It helps to take turns in choosing the topic, a day before you meet.',
    sheets: 'You can also look for an activity sheet under “$t(navigation.learn)”.',
    question: 'Which one would you like to try first?',
  },
  exam: {
    useful: 'A tandem is good practice for an exam in {{language, language}}, above all for the speaking part.',
    together:
      'Bring a task from a sample paper, and ask {{partner}} to play the examiner. Keep to the real time limit, and ask for two or three comments at the end. Offer the same help in your language.',
    alone:
      'You do not need to wait for a partner to begin. Do one task from a sample paper each week within the real time limit, and record yourself for the speaking part.',
    limits:
      'A partner is not a teacher, so check the official marking criteria too. Your level in the app is only an estimate, and does not predict your result.',
    question: 'Which kind of task would you like to start with?',
  },
  skill: {
    goal: {
      speaking: 'You want to improve your speaking in {{language, language}}.',
      writing: 'You want to improve your writing in {{language, language}}.',
      listening: 'You want to improve your listening in {{language, language}}.',
      reading: 'You want to improve your reading in {{language, language}}.',
    },
    asked: {
      speaking: 'Here is a way to practise speaking {{language, language}}.',
      writing: 'Here is a way to practise writing in {{language, language}}.',
      listening: 'Here is a way to practise listening in {{language, language}}.',
      reading: 'Here is a way to practise reading in {{language, language}}.',
      vocabulary: 'New words in {{language, language}} stay best when you learn a few at a time, and use them soon.',
      grammar: 'Grammar in {{language, language}} improves fastest when you work on one point at a time.',
      pronunciation: 'Pronunciation in {{language, language}} improves fastest when you work on one sound at a time.',
    },
    question: 'Would you like to try this for a week, or shall I suggest something different?',
    levelQuestion:
      'Could you set your level under “$t(navigation.me)”? Then I can suggest something that fits you better.',
  },
} as const
