import { answerOnLevelGap, answerOnSharedTime } from './drafts/fit'
import {
  answerOnApproval,
  answerOnHavingNoPartner,
  answerOnOwnPartner,
  answerWhileStopped,
} from './drafts/getting-a-partner'
import * as contact from './drafts/keeping-in-touch'
import * as learning from './drafts/learning'
import { answerForBeginner, answerOnPlacement } from './drafts/level'
import { answerOnEnding } from './drafts/no-tandem'
import { answerOnPractice } from './drafts/practice'
import * as programme from './drafts/programme'
import { planOf, type SeatStory } from './drafts/seat-story'
import { answerOnSafety, answerOnWellbeing } from './drafts/urgent'
import type { Answer, DraftPlan } from './drafts/wording'
import { practiceAreas, technicalAreas, type QuestionDetails } from './question-details'
import type { QuestionTopic } from './question-topics'
import { problemOf } from './tandem-problem'

/** Where a topic has several answers, the likeliest is first. */
type Rule = (seat: SeatStory, details: QuestionDetails) => Answer | Answer[]

const eachOnce = <Item>(...items: Item[]) => [...new Set(items)]

/** These hold whatever the learner learns, and whatever their status. */
const aboutTheLearner = {
  leaving: programme.answerOnLeaving,
  credit: programme.answerOnCredit,
  technical: (seat, { technicalArea }) =>
    eachOnce(technicalArea, undefined, ...technicalAreas).map((area) => programme.answerOnTechnicalTrouble(seat, area)),
  privacy: (seat, { privacyArea }) => programme.answerOnPrivacy(seat, privacyArea),
  thanks: programme.answerToThanks,
  safety: answerOnSafety,
  wellbeing: answerOnWellbeing,
} satisfies Partial<Record<QuestionTopic, Rule>>

const rules: Record<QuestionTopic, Rule> = {
  awaiting_approval: answerOnApproval,
  no_partner: answerOnHavingNoPartner,
  own_partner: answerOnOwnPartner,
  placement: answerOnPlacement,
  complete_beginner: answerForBeginner,
  partner_silent: contact.answerOnPartnerSilence,
  learner_silent: contact.answerOnOwnSilence,
  no_shared_time: answerOnSharedTime,
  level_gap: answerOnLevelGap,
  cancellations: contact.answerOnCancellations,
  change_partner: contact.answerOnChangingPartner,
  tandem_ended: answerOnEnding,
  first_meeting: learning.answerOnFirstMeeting,
  where_to_meet: learning.answerOnWhereToMeet,
  language_balance: learning.answerOnBalance,
  corrections: learning.answerOnCorrections,
  nerves: learning.answerOnNerves,
  conversation_ideas: learning.answerWithIdeas,
  exam: learning.answerOnExam,
  skill_tips: (seat, { practiceArea }) =>
    eachOnce(practiceArea, ...seat.context.goals, ...practiceAreas).flatMap((area) =>
      area ? answerOnPractice(seat, area) : [],
    ),
  pause: programme.answerOnPause,
  ...aboutTheLearner,
}

const isAboutOneLanguage = (topic: QuestionTopic) =>
  !(topic in aboutTheLearner) && topic !== 'awaiting_approval' && topic !== 'pause'

/** How likely the question is about this seat. Each sign outweighs all those after it. */
function likelihoodOf(topic: QuestionTopic, seat: SeatStory, answer: Answer, details: QuestionDetails): number {
  const { pair, target, band, now } = seat
  const signs = [
    details.namesPerson(pair?.partner.displayName),
    details.namesLanguage(target.language),
    !answer.disagrees,
    topic === 'placement' ? !band : pair && problemOf(pair, now) === topic,
    pair,
  ]
  return signs.reduce<number>((sum, sign) => 2 * sum + (sign ? 1 : 0), 0)
}

/** Every draft that answers a question on this topic, the likeliest first. */
export function answersTo(topic: QuestionTopic, seats: SeatStory[], details: QuestionDetails): DraftPlan[] {
  const { status } = seats[0]!.context
  if ((status === 'rejected' || status === 'suspended') && !(topic in aboutTheLearner))
    return [{ ...planOf({ ...answerWhileStopped(seats[0]!, status), kind: topic }), id: status }]

  const bySeat = seats
    .map((seat) => {
      const answers = [rules[topic](seat, details)].flat()
      return { seat, answers, likelihood: seats.length > 1 ? likelihoodOf(topic, seat, answers[0]!, details) : 0 }
    })
    .sort((a, b) => b.likelihood - a.likelihood)
  return isAboutOneLanguage(topic)
    ? bySeat.flatMap(({ seat, answers }) => answers.map((answer) => planOf({ ...answer, kind: topic }, seat)))
    : bySeat[0]!.answers.map((answer) => planOf({ ...answer, kind: topic }))
}
