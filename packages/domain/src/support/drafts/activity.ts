import type { AnyPhrase } from '@tandem/i18n/phrase'
import { RECENT_DAYS, type TandemContext } from '../context'
import { daysSince, problemOf, silencesOf, type TandemProblem } from '../tandem-problem'
import type { PairStory, SeatStory } from './seat-story'
import { daysAgo, type Advice, type Answer } from './wording'

// Drafts for a pair whose activity shows a problem that the learner has not asked about.

export const mayMeetInPerson = ({ mode }: TandemContext) => mode !== 'online'

type Writer = (pair: PairStory, seat: SeatStory) => Answer

/** A pair on one campus may be doing well without the chat, so their drafts ask that first. */
const opening = (pair: PairStory, otherwise: AnyPhrase) => [
  mayMeetInPerson(pair) ? pair.say('pairDrafts.meetingInPerson') : otherwise,
]

const notStarted: Writer = (pair) => {
  const { say, bothFree, bothLike } = pair
  const when = daysAgo(pair.ageDays)
  return {
    reason: [say('advice.reason.notStarted', { when })],
    paragraphs: [
      opening(pair, say('pairDrafts.notStarted.opening', { when })),
      [say('pairDrafts.notStarted.hello'), bothFree, say('pairDrafts.notStarted.meeting'), bothLike],
      [say('pairDrafts.notStarted.question')],
    ],
  }
}

const partnerSilent: Writer = (pair, { now }) => {
  const { say, bothFree } = pair
  const { learner, partner: count } = silencesOf(pair, now)
  return {
    reason: [
      say('advice.reason.partnerSilent', { count }),
      say('advice.reason.learnerWrote', { when: daysAgo(learner) }),
    ],
    paragraphs: [
      opening(pair, say('pairDrafts.partnerSilent.opening')),
      [
        say('pairDrafts.partnerSilent.silence', { count }),
        say('pairDrafts.partnerSilent.notAboutYou'),
        say('pairDrafts.partnerSilent.nudge'),
        bothFree,
      ],
      [say('pairDrafts.partnerSilent.question')],
    ],
  }
}

const learnerSilent: Writer = (pair, { now }) => {
  const { say } = pair
  const { learner: count, partner } = silencesOf(pair, now)
  const when = daysAgo(partner)
  return {
    reason: [say('advice.reason.learnerSilent', { count }), say('advice.reason.partnerWrote', { when })],
    paragraphs: [
      opening(pair, say('pairDrafts.learnerSilent.opening')),
      [say('pairDrafts.learnerSilent.partnerWrote', { when }), say('pairDrafts.learnerSilent.shortAnswer')],
      [say('pairDrafts.learnerSilent.question')],
    ],
  }
}

const goneQuiet: Writer = (pair, { now, subject }) => {
  const { say, bothFree } = pair
  const count = daysSince(pair.lastActivityAt!, now)
  return {
    reason: [say('advice.reason.quiet', { count })],
    paragraphs: [
      opening(pair, say('pairDrafts.howIsItGoing')),
      [
        say('pairDrafts.goneQuiet.quiet', { count }),
        say('pairDrafts.goneQuiet.fixedTime'),
        bothFree,
        say('pairDrafts.goneQuiet.restart', { subject }),
      ],
      [say('pairDrafts.goneQuiet.question')],
    ],
  }
}

const oneSided: Writer = (pair) => {
  const { say, sent, received } = pair
  const variant = sent > received ? 'learner_writes' : 'partner_writes'
  return {
    variant,
    reason: [say('advice.reason.oneSided', { days: RECENT_DAYS, count: sent, received })],
    paragraphs: [
      [
        say('pairDrafts.howIsItGoing'),
        say(mayMeetInPerson(pair) ? 'pairDrafts.oneSided.maybeInPerson' : 'pairDrafts.oneSided.maybeWrong'),
      ],
      [say(`pairDrafts.oneSided.${variant}`), say('pairDrafts.oneSided.equalTime')],
      [say('pairDrafts.oneSided.question')],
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

export function adviceOnActivity(seat: SeatStory): Advice | undefined {
  const kind = seat.pair && problemOf(seat.pair, seat.now)
  return kind ? { kind, ...writers[kind](seat.pair!, seat) } : undefined
}
