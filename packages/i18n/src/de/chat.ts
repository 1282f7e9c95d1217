import type { Translation } from '../catalogue'

export const chat: Translation<'chat'> = {
  title: 'Chat',
  languages: '{{languages, language, list, capital}}',
  localTime: "It's {{time}} there",
  openProfile: '{{name}}, {{subtitle}}. Open profile',
  unread: '{{count}} unread',
  tip: 'Give each language half of the time. Long-press a word to keep it. To help with a sentence, open ⋮ beside it and choose Correct.',
  none: {
    title: "We're looking for your partner",
    message: 'Your chat will appear here as soon as you are matched.',
    action: 'See how the search is going',
  },
  preview: {
    you: 'You:',
    draft: 'Draft:',
    queued: 'Queued:',
    failed: 'Not sent:',
    correction: 'Correction:',
    typing: 'Typing…',
    none: 'Say hello',
  },
  ended: {
    tag: 'Ended',
    title: 'This tandem has ended',
    message: 'You can still read your messages.',
    copyDraft: 'Copy my draft',
    discardDraft: 'Discard it',
    empty: 'There are no messages here',
  },
  starters: {
    title: 'Say hello to {{name}}',
    message: 'Mistakes are welcome. Start from one of these, or try it in {{learning, language}}.',
    hello:
      "Hi! I'm {{me}}. I'm learning {{learning, language}}, and I'm happy to help with your {{teaching, language}}.",
    interest: 'I see that we both like {{interest, interest}}! How did you get into it?',
    word: "What's your favourite word in {{learning, language}}, and why?",
    meet: 'When are you free to meet? We could do half in {{learning, language}} and half in {{teaching, language}}.',
    talk: 'When are you free to talk? We could do half in {{learning, language}} and half in {{teaching, language}}.',
  },
}
