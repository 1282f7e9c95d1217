import type { Locale } from '@tandem/i18n/locales'
import type { DraftBasis } from './advice'
import { wordsOf } from './question-details'
import { isUrgentTopic, type QuestionTopic } from './question-topics'
import { likelyTopics, type Question, type RankedPlan } from './rank-drafts'

/** A saved reply is ranked by its title, which names its subject as a question would. */
export interface ReplyHeading {
  id: string
  title: string
  locale: Locale
  /** What the ranking makes of the title. */
  topic: QuestionTopic | undefined
}

export type RankedReply = ReplyHeading & { kind: 'saved_reply'; basis: DraftBasis | null }

const fromQuestion: (DraftBasis | null)[] = ['urgent', 'tapped', 'question', 'alternative']

const SHORTEST_KEYWORD = 4
const STEM_LENGTH = 6
const commonWords = new Set(
  `about after before does from have hello more that their there this what when where which will with your reply question
   avec bonjour cette comment dans pour quand quel quelle sans votre vous reponse
   dein deine eine einen frage hallo nach nicht oder uber wann wenn antwort
   como cuando donde esta hola para pregunta sobre respuesta tandem partner binome pareja`.split(/\s+/),
)

const keywordsOf = (text: string) =>
  wordsOf(text)
    .filter((word) => word.length >= SHORTEST_KEYWORD && !commonWords.has(word))
    .map((word) => word.replace(/s$/, '').slice(0, STEM_LENGTH))

/** Those on the question's topic, or whose title shares a word with it, as one on a subject like visas does. */
function fitting(replies: ReplyHeading[], question: Question, locale: Locale): ReplyHeading[] {
  const [likeliest] = likelyTopics(question)
  const asked = new Set(keywordsOf(question.messages.join(' ')))
  return replies
    .map((reply) => ({
      reply,
      onTopic: Number(likeliest !== undefined && reply.topic === likeliest.topic),
      readable: Number(reply.locale === locale),
      sharedWords: keywordsOf(reply.title).filter((word) => asked.has(word)).length,
    }))
    .filter(({ onTopic, sharedWords }) => onTopic + sharedWords > 0)
    .sort((a, b) => b.onTopic - a.onTopic || b.readable - a.readable || b.sharedWords - a.sharedWords)
    .map(({ reply }) => reply)
}

/**
 * The best saved reply follows the best answer, which knows the learner's context, and any urgent one. Others that
 * fit follow the suggestions, and the rest come last. `locale` is the learner's.
 */
export function withSavedReplies(
  plans: RankedPlan[],
  replies: ReplyHeading[],
  question: Question | undefined,
  locale: Locale,
): (RankedPlan | RankedReply)[] {
  const answers = plans.filter(({ basis }) => fromQuestion.includes(basis))
  const leading = answers.filter(
    ({ kind }, place) => place === 0 || (question?.ranking.isUrgent && isUrgentTopic(kind)),
  )
  const fits = new Set(question ? fitting(replies, question, locale) : [])
  const ranked = (basis: DraftBasis | null) => (reply: ReplyHeading) =>
    ({ ...reply, kind: 'saved_reply', basis }) as const
  const suggested = [...fits].map(ranked(answers.length > 0 ? 'alternative' : 'question'))
  const others = replies.filter((reply) => !fits.has(reply)).map(ranked(null))
  return [...new Set([...leading, ...suggested.slice(0, 1), ...answers, ...suggested, ...plans, ...others])]
}
