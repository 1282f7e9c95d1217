import { questionTopics, urgentTopics, type QuestionTopic, type UrgentTopic } from '../question-topics'
import { trainedScorer, type Scorer, type Scores } from './model'

export type QuestionRanking = {
  /** Every topic, best first. The order means little unless the question is recognised. */
  topics: QuestionTopic[]
  isRecognised: boolean
  /** If so, an urgent topic is among the first three. False does not mean that the messages are harmless. */
  isUrgent: boolean
}

type Clause = { text: string; scores: Scores }

const CHARACTERS_READ = 6000
const CLAUSE_END = /[.,;:!?¿…\n]+| (?:but|mais|aber|pero) /i
const SENTENCE_END = /[.!?…\n]+/
const SHORT_SENTENCE = 25

/** Chosen on examples that were left out of training. `urgent` marks just under one ordinary message in 20 there. */
const leastScore = {
  recognised: 0.15,
  besideThanks: 0.06,
  filler: 0.3,
  urgent: 0.3,
  urgentSentence: 0.4,
  urgentShortSentence: 0.7,
}

/** Keeps both ends of what is too long: people come to the point either at once or last. */
function bounded(text: string): string {
  if (text.length <= CHARACTERS_READ) return text
  return `${text.slice(0, CHARACTERS_READ / 2)}\n${text.slice(-CHARACTERS_READ / 2)}`
}

const bestFirst = <Topic extends QuestionTopic>(topics: readonly Topic[], scores: Scores) =>
  [...topics].sort((a, b) => scores[b] - scores[a])

const namesTopic = (scores: Scores) =>
  questionTopics.some((topic) => scores[topic] > Math.max(leastScore.recognised, scores.none))

const without = (label: keyof Scores, clauses: Clause[]) =>
  clauses.filter(({ scores }) => scores[label] < Math.max(leastScore.filler, ...Object.values(scores)))

const textOf = (clauses: Clause[]) => clauses.map(({ text }) => text).join(' ')

function withAmongFirstThree(topic: QuestionTopic, topics: QuestionTopic[]): QuestionTopic[] {
  return [...new Set([...topics.slice(0, 2), topic, ...topics])]
}

/** Greetings and filler are left out, and so are thanks if anything was asked. */
function rankSubject(question: string, score: Scorer): { scores: Scores; topics: QuestionTopic[] } {
  const clauses = [...new Set(question.split(CLAUSE_END))].map((text) => ({ text, scores: score(text) }))
  const said = without('none', clauses)
  const scores = score(textOf(without('thanks', said)))
  const topics = bestFirst(questionTopics, scores)

  const withThanks = score(textOf(said))
  if (question.includes('?') || bestFirst(questionTopics, withThanks)[0] !== 'thanks') return { scores, topics }
  // "Thanks, we found a room" reads much like "Thanks, we need a room", so both stay near the top.
  return namesTopic(scores) && withThanks[topics[0]!] >= leastScore.besideThanks
    ? { scores, topics: withAmongFirstThree('thanks', topics) }
    : { scores: withThanks, topics: [...new Set(['thanks' as const, ...topics])] }
}

/** One alarming sentence is enough, however much ordinary text surrounds it. */
function urgentTopicOf(question: string, whole: Scores, score: Scorer): UrgentTopic | undefined {
  const sentences = [...new Set(question.split(SENTENCE_END))].map((text) => ({
    scores: score(text),
    // A single word decides a short one, such as "I was tired".
    least: text.length < SHORT_SENTENCE ? leastScore.urgentShortSentence : leastScore.urgentSentence,
  }))
  const readings = [{ scores: whole, least: leastScore.urgent }, ...sentences]
  return bestFirst(urgentTopics, whole).find((topic) => readings.some(({ scores, least }) => scores[topic] >= least))
}

/** Ranks a learner's unanswered messages, oldest first. The first call waits for the training. */
export async function rankQuestion(messages: string[]): Promise<QuestionRanking> {
  const score = await trainedScorer()
  const question = bounded(messages.join('\n'))
  const { scores, topics } = rankSubject(question, score)
  const urgentTopic = urgentTopicOf(question, scores, score)
  if (urgentTopic) return { topics: withAmongFirstThree(urgentTopic, topics), isRecognised: true, isUrgent: true }
  return { topics, isRecognised: namesTopic(scores), isUrgent: false }
}
