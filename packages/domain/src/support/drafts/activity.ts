import { languageName } from '../../common/languages'
import { RECENT_DAYS, type TandemContext } from '../context'
import { daysSince, silencesOf, problemOf, type TandemProblem } from '../tandem-problem'
import { counted, daysAgo, paragraph, topicOf, whenBothAreFree, type Advice } from './wording'

export const mayMeetInPerson = ({ mode }: TandemContext) => mode !== 'online'

type Writer = (tandem: TandemContext, partner: string, now: number) => Omit<Advice, 'kind'>

/** A pair on one campus may be doing well without the chat, so their drafts ask that first. */
function opening(tandem: TandemContext, partner: string, otherwise: string): string {
  return mayMeetInPerson(tandem)
    ? `Are you and ${partner} meeting in person? If so, that is great: just tell me, and ignore the rest.`
    : otherwise
}

function notStarted(tandem: TandemContext, partner: string): ReturnType<Writer> {
  const interest = topicOf(tandem.sharedInterests[0])
  const matched = daysAgo(tandem.ageDays)
  return {
    title: 'Matched but not started',
    reason: `Matched with ${tandem.partner.displayName} ${matched}, and neither has written.`,
    paragraphs: [
      opening(tandem, partner, `You and ${partner} were matched ${matched}. The first message is often the hardest!`),
      paragraph(
        `To get started, say hello to ${partner} and suggest a time.`,
        whenBothAreFree(tandem),
        `At your first meeting, give half the time to ${languageName(tandem.learning)} and half to ${languageName(tandem.teaching)}, and agree on your goals and how to correct each other.`,
        interest && `You both like ${interest}, so that is an easy first topic.`,
      ),
      'Would you like to write first, or shall I help you with the message?',
    ],
  }
}

const partnerSilent: Writer = (tandem, partner, now) => {
  const silence = counted(silencesOf(tandem, now).partner, 'day')
  return {
    title: 'Partner silent',
    reason: `Nothing from ${tandem.partner.displayName} for ${silence}. The learner wrote ${daysAgo(silencesOf(tandem, now).learner)}.`,
    paragraphs: [
      opening(tandem, partner, `I hope you are well. Thank you for keeping in touch with ${partner}.`),
      paragraph(
        `It looks like ${partner} has not written for ${silence}. This is often about exams or a busy week, not about you.`,
        'You could send one short message that suggests a time to talk.',
        whenBothAreFree(tandem),
      ),
      'Would you like to try that for one more week, or would you prefer to look for a new partner?',
    ],
  }
}

const learnerSilent: Writer = (tandem, partner, now) => {
  const { learner, partner: partnerDays } = silencesOf(tandem, now)
  return {
    title: 'Learner silent',
    reason: `Nothing from the learner for ${counted(learner, 'day')}. ${tandem.partner.displayName} wrote ${daysAgo(partnerDays)}.`,
    paragraphs: [
      opening(tandem, partner, `How is your ${languageName(tandem.learning)} going? I know that term can get busy.`),
      `${partner} wrote to you ${daysAgo(partnerDays)}. A short answer is enough, even "Busy week, can we talk soon?" in ${languageName(tandem.teaching)}. If you have little time, 15 minutes a week in each language still helps.`,
      'Would you like to continue, or is it better to stop for now? Both are fine.',
    ],
  }
}

const goneQuiet: Writer = (tandem, partner, now) => {
  const quiet = counted(daysSince(tandem.lastActivityAt!, now), 'day')
  const interest = topicOf(tandem.sharedInterests[0]) ?? 'the weekend'
  return {
    title: 'Gone quiet',
    reason: `Nothing between the learner and ${tandem.partner.displayName} for ${quiet}.`,
    paragraphs: [
      opening(tandem, partner, `How is your tandem with ${partner} going?`),
      paragraph(
        `Your chat has been quiet for ${quiet}. That happens to many pairs, and a fixed time each week usually helps.`,
        whenBothAreFree(tandem),
        `To start again, you could send a photo or a question about ${interest}.`,
      ),
      'Would you like to try that, or has something changed for you?',
    ],
  }
}

const oneSided: Writer = (tandem, partner) => {
  const { sent, received } = tandem
  const equalTime = `20 minutes only in ${languageName(tandem.learning)}, then 20 minutes only in ${languageName(tandem.teaching)}`
  const advice =
    sent > received
      ? `You have written most of the messages lately. Some people find talking easier than writing, so you could ask ${partner} what works best. Then agree on equal time: ${equalTime}.`
      : `${partner} has written most of the messages lately. Yours do not need to be long or perfect: try one answer and one question each time. If talking is easier for you, suggest ${equalTime}.`
  return {
    variant: sent > received ? 'learner_writes' : 'partner_writes',
    title: 'One-sided exchange',
    reason: `In ${RECENT_DAYS} days the learner sent ${counted(sent, 'message')} and ${tandem.partner.displayName} sent ${received}.`,
    paragraphs: [
      mayMeetInPerson(tandem)
        ? `How is your tandem with ${partner} going? Are you also meeting in person? I can only see the number of messages.`
        : `How is your tandem with ${partner} going? I can only see the number of messages, so I may be wrong.`,
      advice,
      'Does the exchange feel fair to you, or would you like to change something?',
    ],
  }
}

const writers: Record<TandemProblem, Writer> = {
  not_started: notStarted,
  partner_silent: partnerSilent,
  learner_silent: learnerSilent,
  gone_quiet: goneQuiet,
  one_sided: oneSided,
}

export function adviceOnActivity(tandem: TandemContext, now: number): Advice | undefined {
  const kind = problemOf(tandem, now)
  return kind ? { kind, ...writers[kind](tandem, tandem.partner.displayName, now) } : undefined
}
