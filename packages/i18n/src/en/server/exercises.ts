/** For a skill and a band of levels: what matters, a first step, and the next step with a partner or without one. */
export const exercises = {
  speaking: {
    A: {
      point: 'At your level ({{level}}), short turns on a prepared topic work best.',
      first: 'Prepare five simple sentences and two questions about {{subject}}.',
      together:
        'Then talk with {{partner}} for five minutes in each language, and ask for corrections only after you finish.',
      alone: 'Then say them aloud each day until you no longer need your notes.',
    },
    B: {
      point: 'At your level ({{level}}), the next step is to keep talking, even when a word is missing.',
      first: 'Tell a three-minute story about {{subject}}, and describe any word that you do not know.',
      together: 'Ask {{partner}} to listen without stopping you, and to give you two corrections at the end.',
      alone: 'Record it, look up the missing words, and tell it once more.',
    },
    C: {
      point: 'At your level ({{level}}), you gain most from sounding natural, not just correct.',
      first: 'Choose a question about {{subject}} on which people disagree, and defend the side that is not yours.',
      together: 'Afterwards, ask {{partner}} for three things that a native speaker would say differently.',
      alone: 'Record it twice, once for a friend and once for a professor, and compare your words.',
    },
  },
  writing: {
    A: {
      point: 'At your level ({{level}}), a little every day helps more than one long text.',
      first: 'Write three short sentences about your day, or about {{subject}}.',
      together: 'Send them to {{partner}}, and ask for just one correction each time.',
      alone: 'Keep them in your journal, and add the new words to a vocabulary list.',
    },
    B: {
      point: 'At your level ({{level}}), it helps most to write a text and then improve it.',
      first: 'Once a week, write about 100 words with your opinion on {{subject}}.',
      together:
        'Ask {{partner}} to mark the two most important mistakes, then write it again. Offer the same in return.',
      alone: 'Read it again the next day, and check just one thing, such as the verbs.',
    },
    C: {
      point: 'At your level ({{level}}), the next step is style and tone.',
      first: 'Write the same short text about {{subject}} twice: as a formal e-mail and as a message to a friend.',
      together: 'Ask {{partner}} which phrases are correct but sound unusual. Offer the same in return.',
      alone: 'Compare yours with real texts of each kind, and save five phrases that you like.',
    },
  },
  listening: {
    A: {
      point: 'At your level ({{level}}), it is enough to catch a few key words.',
      first: 'Play a one-minute video for beginners about {{subject}} three times, and note the words that you hear.',
      together: 'Then ask {{partner}} to describe a photo slowly for one minute, and say what you understood.',
      alone: 'Then watch it once more with subtitles, and check your words.',
    },
    B: {
      point: 'At your level ({{level}}), it is time to get used to normal speed.',
      first: 'Listen to five minutes of a podcast about {{subject}}: once for the main idea, once for details.',
      together: 'Then tell {{partner}} what you heard, and ask about the parts that you missed.',
      alone: 'Then write three sentences about it in your journal.',
    },
    C: {
      point: 'At your level ({{level}}), accents, humour and fast group talk are the real challenge.',
      first: 'Watch a comedy or a debate about {{subject}}, without subtitles.',
      together: 'Bring two moments that you did not understand to {{partner}}, and ask what is behind them.',
      alone: 'Write down one difficult minute word for word, then check it with the subtitles.',
    },
  },
  reading: {
    A: {
      point: 'At your level ({{level}}), very short texts with pictures are the best start.',
      first: 'Find a short post about {{subject}}, and look up no more than five words.',
      together: 'Then read it together with {{partner}}, and save those words in your vocabulary.',
      alone: 'Save those words in your vocabulary, and read the post again two days later.',
    },
    B: {
      point: 'At your level ({{level}}), you can read real texts without knowing every word.',
      first: 'Each week, read one article about {{subject}}, the first time without a dictionary.',
      together: 'Then tell {{partner}} the main idea, and ask about three new expressions.',
      alone: 'Then write the main idea in your journal, and save three new expressions.',
    },
    C: {
      point: 'At your level ({{level}}), the interesting part is what a writer does not say directly.',
      first: 'Read two opinion pieces that disagree about {{subject}}.',
      together: 'Then discuss the tone with {{partner}}, and ask about any cultural references.',
      alone: 'Note in your journal where each writer uses irony, or expects you to know the culture.',
    },
  },
  anyLevel: {
    vocabulary: {
      first: 'Choose ten words a week, for example about {{subject}}, and save each one with a sentence of your own.',
      together: 'Then use them when you next talk with {{partner}}. In the chat, a long press on a word saves it.',
      alone: 'Test yourself after a day, and again after a week.',
    },
    grammar: {
      first: 'Choose one point for the week, read the rule, and use it in five sentences about {{subject}}.',
      together: 'Ask {{partner}} to correct only that point, and to give you examples instead of rules.',
      alone: 'Then look for the same form in a real text, and compare it with yours.',
    },
    pronunciation: {
      first: 'Find a short recording about {{subject}}, and repeat it sentence by sentence, copying the melody.',
      together: 'Then say it to {{partner}}, and ask which one sound you should work on first.',
      alone: 'Then record yourself, compare the two, and choose one sound for the week.',
    },
  },
} as const
