import { hasPlacementTest } from '../../placement/bands'
import { levelAndTandem, levelReason, type SeatStory } from './seat-story'
import type { Advice, Answer, Paragraph } from './wording'

// Drafts about the learner's own level. One that is not set is never taken for A0.

export function answerOnPlacement(seat: SeatStory): Answer {
  const { say, target, band, pair } = seat
  const source = target.levelSource === 'tested' ? 'tested' : 'chosen'
  return {
    reason: [levelReason(seat)],
    paragraphs: [
      [
        say(`matchingDrafts.level.${band ? source : 'unset'}`),
        say(hasPlacementTest(target.language) ? 'matchingDrafts.level.withTest' : 'matchingDrafts.level.withoutTest'),
      ],
      [say('matchingDrafts.level.purpose'), pair?.say('matchingDrafts.level.keepsTandem')],
      [say(band ? 'matchingDrafts.level.question' : 'matchingDrafts.level.unsetQuestion')],
    ],
  }
}

function firstSteps({ say, pair, subject }: SeatStory): Paragraph[] {
  return [
    [
      pair ? pair.say('matchingDrafts.beginner.together', { subject }) : say('matchingDrafts.beginner.alone'),
      say('matchingDrafts.beginner.course'),
    ],
    [say(pair ? 'matchingDrafts.beginner.subjectQuestion' : 'matchingDrafts.beginner.courseQuestion')],
  ]
}

export function adviceForBeginner(seat: SeatStory): Advice | undefined {
  const { say, target, band } = seat
  const kind = 'complete_beginner'
  if (!band)
    return { kind, variant: 'no_level', title: say('advice.variantTitle.no_level'), ...answerOnPlacement(seat) }
  if (target.level !== 'A0') return undefined
  return {
    kind,
    reason: [levelReason(seat)],
    paragraphs: [[say('matchingDrafts.beginner.praise')], ...firstSteps(seat)],
  }
}

export function answerForBeginner(seat: SeatStory): Answer {
  const { say, target, band } = seat
  const welcome = [say('matchingDrafts.beginner.welcome'), !band && say('matchingDrafts.beginner.say')]
  const [steps, question] = firstSteps(seat)
  const disagrees = target.level !== 'A0' && target.level !== 'A1'
  const closing = disagrees
    ? [say('matchingDrafts.beginner.higherLevel'), say('matchingDrafts.beginner.higherLevelQuestion')]
    : question!
  return { disagrees, reason: levelAndTandem(seat), paragraphs: [welcome, steps!, closing] }
}
