import { hasPlacementTest } from '../../placement/bands'
import { levels } from '../../profiles/traits'
import { thresholds } from '../tandem-problem'
import { withoutTandem } from './no-tandem'
import type { PairStory, SeatStory } from './seat-story'
import type { Advice, Answer } from './wording'

// Drafts about how well two partners' times and levels fit.

export function answerOnSharedTime(seat: SeatStory): Answer {
  if (!seat.pair) return withoutTandem(seat, seat.say('pairDrafts.sharedTime.general'))
  const { say, sharedHours, bothFree } = seat.pair
  if (sharedHours === 0) {
    return {
      reason: [say('advice.reason.noSharedTime')],
      paragraphs: [
        [say('pairDrafts.sharedTime.none')],
        [say('pairDrafts.sharedTime.byMessage'), say('pairDrafts.sharedTime.voiceNotes')],
        [say('pairDrafts.sharedTime.question')],
      ],
    }
  }
  return {
    disagrees: true,
    reason: [say('advice.reason.sharedTime', { hours: sharedHours })],
    paragraphs: [
      [say('pairDrafts.sharedTime.some'), bothFree],
      [say('pairDrafts.sharedTime.busyWeeks'), say('pairDrafts.sharedTime.voiceNotes')],
      [say('pairDrafts.sharedTime.someQuestion')],
    ],
  }
}

export function adviceOnSharedTime(seat: SeatStory): Advice | undefined {
  const { pair } = seat
  return pair?.sharedHours === 0 && !pair.meetsInPerson
    ? { kind: 'no_shared_time', ...answerOnSharedTime(seat) }
    : undefined
}

/** By how many levels the learner is ahead. Unset unless both have set a level. */
function leadOf({ band }: SeatStory, { level, partnerLevel, isPartnerLevelSet }: PairStory): number | undefined {
  return band && isPartnerLevelSet ? levels.indexOf(level) - levels.indexOf(partnerLevel) : undefined
}

const levelsReason = ({ say, partnerLevel }: PairStory) => say('advice.reason.levels', { partnerLevel })

function onKnownGap({ target }: SeatStory, pair: PairStory, lead: number): Answer {
  const { say } = pair
  const variant = lead > 0 ? 'learner_ahead' : 'partner_ahead'
  const couldTest = target.levelSource === 'self_assessed' && hasPlacementTest(target.language)
  return {
    variant,
    reason: [levelsReason(pair)],
    paragraphs: [
      [say('pairDrafts.levelGap.normal'), say(`pairDrafts.levelGap.${variant}`)],
      [say(`pairDrafts.levelGap.tip.${variant}`)],
      [say(couldTest ? 'pairDrafts.levelGap.testQuestion' : 'drafts.tryIt')],
    ],
  }
}

export function adviceOnLevelGap(seat: SeatStory): Advice | undefined {
  const lead = seat.pair && leadOf(seat, seat.pair)
  if (!lead || Math.abs(lead) < thresholds.levelGap) return undefined
  return { kind: 'level_gap', ...onKnownGap(seat, seat.pair!, lead) }
}

/** Levels are estimates, so a difference of one does not say who is ahead. */
const CLEAR_LEAD = 2

export function answerOnLevelGap(seat: SeatStory): Answer {
  const { pair } = seat
  if (!pair) return withoutTandem(seat, seat.say('pairDrafts.levelGap.normal'))
  const lead = leadOf(seat, pair)
  const isKnown = lead !== undefined
  if (isKnown && Math.abs(lead) >= CLEAR_LEAD) return onKnownGap(seat, pair, lead)
  const { say } = pair
  return {
    disagrees: true,
    reason: [isKnown ? levelsReason(pair) : say('advice.reason.levelsUnknown')],
    paragraphs: [
      [say('pairDrafts.levelGap.normal')],
      [say('pairDrafts.levelGap.tip.unclear')],
      [say(isKnown ? 'pairDrafts.levelGap.similarQuestion' : 'pairDrafts.levelGap.unknownQuestion')],
    ],
  }
}
