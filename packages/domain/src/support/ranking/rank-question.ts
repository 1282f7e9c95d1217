import { questionTopics, urgentTopics, type QuestionTopic } from '../question-topics'
import { trainedScorer, type Scorer, type Scores } from './model'

export type QuestionRanking = {
  /** Every topic, best first. The order means little unless the question is recognised. */
  topics: QuestionTopic[]
  isRecognised: boolean
  /** If so, an urgent topic is among the first three. False does not mean that the messages are harmless. */
  isUrgent: boolean
}

const CHARACTERS_READ = 4000
const SENTENCES_READ = 60
export const limits = { recognised: 0.15, filler: 0.4, urgent: 0.25, urgentSentence: 0.4 }
const URGENT_PLACE = 2

/** Keeps both ends of what is too long: people come to the point either at once or last. */
function bothEnds<Items extends { length: number; slice(start: number, end?: number): Items }>(
  items: Items,
  limit: number,
): Items[] {
  return items.length <= limit ? [items] : [items.slice(0, limit / 2), items.slice(-limit / 2)]
}

function sentencesOf(messages: string[]): string[] {
  const text = bothEnds(messages.join('\n'), CHARACTERS_READ).join('\n')
  const sentences = text.split(/[.!?…\n]+/).filter((sentence) => /\p{L}/u.test(sentence))
  return bothEnds(sentences, SENTENCES_READ).flat()
}

const bestFirst = <Topic extends QuestionTopic>(topics: readonly Topic[], scores: Scores) =>
  [...topics].sort((a, b) => scores[b] - scores[a])

export function rankWith(score: Scorer, messages: string[]): QuestionRanking {
  const sentences = sentencesOf(messages).map((text) => ({ text, scores: score(text) }))
  // Greetings count only where nothing else was said, and thanks only where nothing was asked.
  const said = sentences.filter(({ scores }) => !isMostly('none', scores))
  const asked = said.filter(({ scores }) => !isMostly('thanks', scores))
  const readings = [asked, said].map((kept) => score(kept.map(({ text }) => text).join('\n')))
  const scores = readings.find(namesTopic) ?? readings[1]!

  const topics = bestFirst(questionTopics, scores)
  // One alarming sentence is enough, however much ordinary text surrounds it.
  const urgentTopic = bestFirst(urgentTopics, scores).find(
    (topic) => scores[topic] >= limits.urgent || sentences.some(({ scores }) => scores[topic] >= limits.urgentSentence),
  )
  if (urgentTopic && topics.indexOf(urgentTopic) > URGENT_PLACE) {
    topics.splice(URGENT_PLACE, 0, ...topics.splice(topics.indexOf(urgentTopic), 1))
  }
  const isUrgent = urgentTopic !== undefined
  return { topics, isRecognised: isUrgent || namesTopic(scores), isUrgent }
}

function isMostly(label: keyof Scores, scores: Scores): boolean {
  return scores[label] >= Math.max(limits.filler, ...Object.values(scores))
}

function namesTopic(scores: Scores): boolean {
  return questionTopics.some((topic) => scores[topic] > Math.max(limits.recognised, scores.none))
}

/** Ranks a learner's unanswered messages, oldest first. The first call waits for the training. */
export async function rankQuestion(messages: string[]): Promise<QuestionRanking> {
  return rankWith(await trainedScorer(), messages)
}
