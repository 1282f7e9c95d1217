import type { StarterTopic } from '../conversations/message'
import { DRAFT_LIMIT, type DraftBasis } from './advice'
import { advise } from './advise'
import { answersTo } from './answers'
import type { OwnContext } from './context'
import { planOf, seatStoriesOf } from './drafts/seat-story'
import { answerToUrgentMark } from './drafts/urgent'
import type { DraftPlan } from './drafts/wording'
import { detailsOf } from './question-details'
import { isUrgentTopic, questionTopics, type QuestionTopic } from './question-topics'
import type { QuestionRanking } from './ranking/rank-question'

/** What a learner has written since they last had an answer. */
export interface Question {
  /** Oldest first. */
  messages: string[]
  tapped: StarterTopic | undefined
  /** The learner pressed "This is urgent". */
  saysUrgent: boolean
  ranking: QuestionRanking
}

export type RankedPlan = DraftPlan & { basis: DraftBasis | null }

const tappedTopics: Record<StarterTopic, QuestionTopic | undefined> = {
  finding_partner: 'no_partner',
  partner_silent: 'partner_silent',
  what_to_practise: 'skill_tips',
  my_level: 'placement',
  other: undefined,
}

/** The topics to suggest. A tapped one counts most, unless the words are above all a call for help. */
export function likelyTopics({ tapped, ranking }: Question): { topic: QuestionTopic; basis: DraftBasis }[] {
  const chosen = tapped && tappedTopics[tapped]
  const [best, ...others] = ranking.isRecognised ? ranking.topics : []
  const urgent = ranking.isUrgent ? ranking.topics.find(isUrgentTopic) : undefined
  const first = best === urgent ? (best ?? chosen) : (chosen ?? best)
  return [...new Set([first, urgent, chosen, best, ...others])]
    .filter((topic) => topic !== undefined)
    .slice(0, DRAFT_LIMIT)
    .map((topic) => ({ topic, basis: topic === chosen ? 'tapped' : topic === best ? 'question' : 'alternative' }))
}

/** An exercise is the same whether it was asked for or follows from a goal. */
const contentOf = ({ id }: DraftPlan) => id.replace(/^goal/, 'skill_tips')

function withoutRepeats(plans: RankedPlan[]): RankedPlan[] {
  const seen = new Set<string>()
  return plans.filter((plan) => !seen.has(contentOf(plan)) && seen.add(contentOf(plan)))
}

/**
 * Every draft for this learner, best first: the answers to their question, `pressing` and their other situations, and
 * then the rest, which have no basis.
 */
export function rankDrafts(context: OwnContext, now: number, question?: Question, pressing?: DraftPlan): RankedPlan[] {
  const seats = seatStoriesOf(context, now)
  const details = detailsOf(question?.messages.join('\n') ?? '')
  const likely = question ? likelyTopics(question) : []
  const fallback = likely.length > 0 ? 'situation' : question ? 'unrecognised' : 'unasked'
  const topics = question?.ranking.isRecognised ? question.ranking.topics : questionTopics
  const answers = new Map(topics.map((topic) => [topic, answersTo(topic, seats, details)]))
  // The learner's own word outweighs a ranking that finds nothing alarming.
  const isUnexplained = question?.saysUrgent && !isUrgentTopic(likely[0]?.topic ?? '')
  return withoutRepeats([
    ...(isUnexplained
      ? [{ ...planOf({ ...answerToUrgentMark(seats[0]!), kind: 'safety' }), basis: 'urgent' } as const]
      : []),
    ...likely.map(({ topic, basis }) => ({ ...answers.get(topic)![0]!, basis })),
    ...[pressing ?? [], advise(context, now)].flat().map((plan): RankedPlan => ({ ...plan, basis: fallback })),
    ...[...answers.values()].flat().map((plan) => ({ ...plan, basis: null })),
  ])
}
