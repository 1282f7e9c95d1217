import type { AnyPhrase } from '@tandem/i18n/phrase'
import { thresholds } from '../tandem-problem'
import { searchSentence, tandemReason, type SeatStory } from './seat-story'
import { daysAgo, type Advice, type Answer, type Paragraph } from './wording'

// Drafts for a language without a tandem. None says why one ended, nor who ended it.

export const hasJustEnded = ({ pair, daysSinceEnd = Infinity }: SeatStory) =>
  !pair && daysSinceEnd < thresholds.justEndedDays

/** Follows an opening with what comes after a tandem: a new search, or a break. */
function afterTheEnd({ say, target: { looking }, daysSinceEnd }: SeatStory, opening: (when: AnyPhrase) => Paragraph) {
  const when = daysAgo(daysSinceEnd!)
  return {
    reason: [say(looking ? 'advice.reason.endedAndLooking' : 'advice.reason.endedNotLooking', { when })],
    paragraphs: [
      opening(when),
      [say(looking ? 'pairDrafts.ended.looking' : 'pairDrafts.ended.notLooking')],
      [say(looking ? 'pairDrafts.ended.nextQuestion' : 'pairDrafts.ended.lookQuestion')],
    ],
    step: looking ? undefined : 'resume',
  } satisfies Answer
}

export function adviceOnEnding(seat: SeatStory): Advice | undefined {
  if (seat.context.status !== 'active' || !hasJustEnded(seat)) return undefined
  const { say } = seat
  return {
    kind: 'tandem_ended',
    ...afterTheEnd(seat, (when) => [
      say('pairDrafts.ended.when', { when }),
      say('pairDrafts.ended.comfort'),
      say('pairDrafts.ended.journal'),
    ]),
  }
}

/** For a question that assumes a partner. `general` is what holds for any tandem. */
export function withoutTandem(seat: SeatStory, general: AnyPhrase): Answer {
  const { say } = seat
  if (hasJustEnded(seat))
    return { disagrees: true, ...afterTheEnd(seat, (when) => [say('drafts.noTandem.ended', { when })]) }
  return {
    disagrees: true,
    reason: [tandemReason(seat)],
    paragraphs: [[general], [say('drafts.noTandem.seen'), searchSentence(seat)], [say('drafts.noTandem.question')]],
  }
}

export function answerOnEnding(seat: SeatStory): Answer {
  const { say, pair, daysSinceEnd } = seat
  const title = hasJustEnded(seat) ? undefined : say('advice.variantTitle.end')
  if (pair) {
    return {
      title,
      disagrees: true,
      step: 'end_tandem',
      reason: [tandemReason(seat)],
      paragraphs: [
        [pair.say('pairDrafts.ended.stillActive')],
        [say('pairDrafts.ended.offer')],
        [say('pairDrafts.ended.offerQuestion')],
      ],
    }
  }
  if (daysSinceEnd === undefined) return { title, ...withoutTandem(seat, say('pairDrafts.ended.general')) }
  return {
    title,
    ...afterTheEnd(seat, (when) => [say('pairDrafts.ended.when', { when }), say('pairDrafts.ended.noReason')]),
  }
}
