import { silencesOf, thresholds } from '../tandem-problem'
import { withoutTandem } from './no-tandem'
import { tandemReason, type PairStory, type SeatStory } from './seat-story'
import { daysAgo, type Answer } from './wording'

// Answers to a learner who writes that the contact with their partner is not working.

const instantOf = (at: string | null) => (at ? Date.parse(at) : 0)

const partnerWroteLast = (pair: PairStory) => instantOf(pair.partnerLastActiveAt) > instantOf(pair.learnerLastActiveAt)

function nobodyHasWritten({ say, bothFree, ageDays }: PairStory): Answer {
  return {
    disagrees: true,
    reason: [say('advice.reason.notStarted', { when: daysAgo(ageDays) })],
    paragraphs: [
      [say('pairDrafts.partnerSilent.nobodyWrote')],
      [say('pairDrafts.notStarted.hello'), bothFree],
      [say('pairDrafts.partnerSilent.elsewhereQuestion')],
    ],
  }
}

function answerIsWaiting({ say, bothFree }: PairStory, days: number): Answer {
  const when = daysAgo(days)
  return {
    disagrees: true,
    reason: [say('advice.reason.partnerWrote', { when })],
    paragraphs: [
      [say('pairDrafts.partnerSilent.wroteLast', { when })],
      // An old message has been seen: the chat has simply stopped there.
      ...(days < thresholds.silentDays
        ? [[say('pairDrafts.partnerSilent.look')], [say('pairDrafts.partnerSilent.lookQuestion')]]
        : [[say('pairDrafts.partnerSilent.nudge'), bothFree], [say('pairDrafts.partnerSilent.elsewhereQuestion')]]),
    ],
  }
}

function shortSilence({ say, bothFree, partnerLastActiveAt }: PairStory, days: number): Answer {
  const when = daysAgo(days)
  return {
    reason: [partnerLastActiveAt ? say('advice.reason.partnerWrote', { when }) : say('advice.reason.tandem')],
    paragraphs: [
      [say(partnerLastActiveAt ? 'pairDrafts.partnerSilent.recent' : 'pairDrafts.partnerSilent.justMatched', { when })],
      [say('pairDrafts.partnerSilent.nudge'), bothFree],
      [say('pairDrafts.partnerSilent.recentQuestion')],
    ],
  }
}

function longSilence({ say, bothFree }: PairStory, count: number): Answer {
  return {
    reason: [say('advice.reason.partnerSilent', { count })],
    paragraphs: [
      [
        say('pairDrafts.partnerSilent.sorry'),
        say('pairDrafts.partnerSilent.silence', { count }),
        say('pairDrafts.partnerSilent.notAboutYou'),
      ],
      [say('pairDrafts.partnerSilent.nudge'), bothFree],
      [say('pairDrafts.partnerSilent.question')],
    ],
  }
}

export function answerOnPartnerSilence(seat: SeatStory): Answer {
  const { pair, now } = seat
  if (!pair) return withoutTandem(seat, seat.say('pairDrafts.partnerSilent.general'))
  if (!pair.lastActivityAt) return nobodyHasWritten(pair)
  const days = silencesOf(pair, now).partner
  if (partnerWroteLast(pair)) return answerIsWaiting(pair, days)
  return days < thresholds.silentDays ? shortSilence(pair, days) : longSilence(pair, days)
}

export function answerOnOwnSilence(seat: SeatStory): Answer {
  const { pair, now } = seat
  if (!pair) return withoutTandem(seat, seat.say('pairDrafts.learnerSilent.general'))
  const { say } = pair
  const count = silencesOf(pair, now).learner
  const when = daysAgo(count)
  const wroteLately = pair.learnerLastActiveAt !== null && count < thresholds.silentDays
  return {
    disagrees: wroteLately,
    reason: [wroteLately ? say('advice.reason.learnerWrote', { when }) : say('advice.reason.learnerSilent', { count })],
    paragraphs: [
      [
        say('pairDrafts.learnerSilent.notTooLate'),
        wroteLately && say('pairDrafts.learnerSilent.wroteLately', { when }),
      ],
      [say('pairDrafts.learnerSilent.shortAnswer')],
      [say('pairDrafts.learnerSilent.question')],
    ],
  }
}

export function answerOnCancellations(seat: SeatStory): Answer {
  if (!seat.pair) return withoutTandem(seat, seat.say('pairDrafts.cancellations.general'))
  const { say, bothFree } = seat.pair
  return {
    step: 'end_tandem',
    reason: [tandemReason(seat)],
    paragraphs: [
      [say('pairDrafts.cancellations.opening')],
      [say('pairDrafts.cancellations.agree'), bothFree, say('drafts.proposeMeeting')],
      [say('pairDrafts.cancellations.question')],
    ],
  }
}

export function answerOnChangingPartner(seat: SeatStory): Answer {
  const possible = seat.say('pairDrafts.change.possible')
  if (!seat.pair) return withoutTandem(seat, possible)
  const { say } = seat.pair
  return {
    step: 'end_tandem',
    reason: [tandemReason(seat)],
    paragraphs: [
      [possible],
      [say('pairDrafts.change.how'), say('pairDrafts.change.next')],
      [say('pairDrafts.change.question')],
    ],
  }
}
