import { languageName } from '../../common/languages'
import { hasPlacementTest } from '../../placement/bands'
import type { Skill } from '../../profiles/traits'
import type { OwnContext, TargetContext } from '../context'
import { capitalised, topicOf, type Advice } from './wording'

type Band = 'A' | 'B' | 'C'
const bandNames: Record<Band, string> = { A: 'A0–A2', B: 'B1–B2', C: 'C1–C2' }

interface Facts {
  language: string
  topic: string
  /** Unset while the learner has no tandem in the language. */
  partner: string | undefined
}

function factsOf(context: OwnContext, { language, tandemId }: TargetContext): Facts {
  const tandem = context.tandems.find(({ id }) => id === tandemId)
  return {
    language: languageName(language),
    topic: topicOf(tandem?.sharedInterests[0] ?? context.interests[0]) ?? 'student life',
    partner: tandem?.partner.displayName,
  }
}

/** What matters at this level, a step to take alone, and the step after it with a partner or without one. */
type Exercise = (facts: Facts) => { point: string; first: string; together: string; alone: string }

const exercises: Record<Skill, Record<Band, Exercise>> = {
  speaking: {
    A: ({ topic, partner }) => ({
      point: 'short turns on a prepared topic work best',
      first: `Prepare five simple sentences and two questions about ${topic}.`,
      together: `Then talk with ${partner} for five minutes in each language, and ask for corrections only after you finish.`,
      alone: 'Then say them aloud each day until you no longer need your notes.',
    }),
    B: ({ topic, partner }) => ({
      point: 'the next step is to keep talking, even when a word is missing',
      first: `Tell a three-minute story about ${topic}, and describe any word that you do not know.`,
      together: `Ask ${partner} to listen without stopping you, and to give you two corrections at the end.`,
      alone: 'Record it, look up the missing words, and tell it once more.',
    }),
    C: ({ topic, partner }) => ({
      point: 'you gain most from sounding natural, not just correct',
      first: `Choose a question about ${topic} on which people disagree, and defend the side that is not yours.`,
      together: `Afterwards, ask ${partner} for three things that a native speaker would say differently.`,
      alone: 'Record it twice, once for a friend and once for a professor, and compare your words.',
    }),
  },
  writing: {
    A: ({ language, partner }) => ({
      point: 'a little every day helps more than one long text',
      first: `Write three short sentences in ${language} about your day.`,
      together: `Send them to ${partner}, and ask for just one correction each time.`,
      alone: 'Keep them in your journal, and add the new words to a vocabulary list.',
    }),
    B: ({ topic, partner }) => ({
      point: 'it helps most to write a text and then improve it',
      first: `Once a week, write about 100 words with your opinion on ${topic}.`,
      together: `Ask ${partner} to mark the two most important mistakes, then write it again. Offer the same in return.`,
      alone: 'Read it again the next day, and check just one thing, such as the verbs.',
    }),
    C: ({ topic, partner }) => ({
      point: 'the next step is style and tone',
      first: `Write the same short text about ${topic} twice: as a formal e-mail and as a message to a friend.`,
      together: `Ask ${partner} which phrases are correct but sound unusual. Offer the same in return.`,
      alone: 'Compare yours with real texts of each kind, and save five phrases that you like.',
    }),
  },
  listening: {
    A: ({ language, topic, partner }) => ({
      point: 'it is enough to catch a few key words',
      first: `Learn to say "More slowly, please" and "Again, please" in ${language}.`,
      together: `Then ask ${partner} to describe a photo for one minute, and say what you understood.`,
      alone: `Then play a one-minute video for beginners about ${topic} three times, and note the words that you hear.`,
    }),
    B: ({ language, topic, partner }) => ({
      point: 'it is time to get used to normal speed',
      first: `Listen to five minutes of a podcast in ${language} about ${topic}: once for the main idea, once for details.`,
      together: `Then tell ${partner} what you heard, and ask about the parts that you missed.`,
      alone: 'Then write three sentences about it in your journal.',
    }),
    C: ({ language, topic, partner }) => ({
      point: 'accents, humour and fast group talk are the real challenge',
      first: `Watch a comedy or a debate in ${language} about ${topic}, without subtitles.`,
      together: `Bring two moments that you did not understand to ${partner}, and ask what is behind them.`,
      alone: 'Write down one difficult minute word for word, then check it with the subtitles.',
    }),
  },
  reading: {
    A: ({ language, topic, partner }) => ({
      point: 'very short texts with pictures are the best start',
      first: `Find a short post in ${language} about ${topic}, and look up no more than five words.`,
      together: `Then read it together with ${partner}, and save those words in your vocabulary.`,
      alone: 'Save those words in your vocabulary, and read the post again two days later.',
    }),
    B: ({ language, topic, partner }) => ({
      point: 'you can read real texts without knowing every word',
      first: `Each week, read one article in ${language} about ${topic}, the first time without a dictionary.`,
      together: `Then tell ${partner} the main idea, and ask about three new expressions.`,
      alone: 'Then write the main idea in your journal, and save three new expressions.',
    }),
    C: ({ language, topic, partner }) => ({
      point: 'the interesting part is what a writer does not say directly',
      first: `Read two opinion pieces in ${language} that disagree about ${topic}.`,
      together: `Then discuss the tone with ${partner}, and ask about any cultural references.`,
      alone: 'Note in your journal where each writer uses irony, or expects you to know the culture.',
    }),
  },
}

export function adviceOnGoals(context: OwnContext, target: TargetContext): Advice[] {
  if (!target.levelSource) return []
  const band = target.level.charAt(0) as Band
  const facts = factsOf(context, target)
  const atLevel = target.level === 'A0' ? 'At the start' : `At your level (${target.level})`
  return context.goals.map((skill) => {
    const { point, first, together, alone } = exercises[skill][band](facts)
    return {
      kind: 'goal',
      variant: `${skill} ${band}`,
      title: `${capitalised(skill)} at ${bandNames[band]}`,
      reason: `${capitalised(skill)} is a goal, and the learner is ${target.level} in ${facts.language}.`,
      paragraphs: [
        `You want to improve your ${skill} in ${facts.language}. ${atLevel}, ${point}.`,
        `${first} ${facts.partner ? together : alone}`,
        'Would you like to try this for a week, or shall I suggest something different?',
      ],
    }
  })
}

export function adviceForBeginner(context: OwnContext, target: TargetContext): Advice | undefined {
  if (target.level !== 'A0') return undefined
  const { language, topic, partner } = factsOf(context, target)
  if (!target.levelSource) {
    return {
      kind: 'complete_beginner',
      variant: 'no_level',
      title: `No level in ${language}`,
      reason: `No level is set in ${language}, so matching counts the learner as a complete beginner.`,
      paragraphs: [
        `You have not set your level in ${language} yet, so for now we count you as a complete beginner.`,
        `You can ${hasPlacementTest(target.language) ? 'take the placement test' : 'set it'} under Me in a few minutes. It is not an exam: it only helps us to find the right partner and give you useful advice.`,
        `Have you learned any ${language} before, or are you starting from zero? Both are welcome.`,
      ],
    }
  }
  return {
    kind: 'complete_beginner',
    title: 'Complete beginner',
    reason: `The learner is A0 in ${language}.`,
    paragraphs: [
      `It is great that you are starting ${language}. Complete beginners are very welcome here.`,
      partner
        ? `Before you meet ${partner}, prepare ten words on one small topic, such as ${topic}. Then take short turns: five minutes in each language. ${partner} is a partner, not a teacher, so a beginners' course or book will help with grammar.`
        : `To get ready, learn to introduce yourself and to ask "How do you say…?" in ${language}. A tandem partner is not a teacher, so a beginners' course or book will help with grammar.`,
      partner
        ? 'Which topic would you like to start with?'
        : 'Do you have a course or book already, or would you like a suggestion?',
    ],
  }
}
