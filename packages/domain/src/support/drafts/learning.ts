import { placeholderToken } from '../placeholders'
import { withoutTandem } from './no-tandem'
import { levelAndTandem, searchSentence, tandemReason, type SeatStory } from './seat-story'
import { skillName, type Answer } from './wording'

// Answers about how to learn in a tandem.

export function answerOnFirstMeeting(seat: SeatStory): Answer {
  const { say, pair, band, context } = seat
  const skills = context.goals.map(skillName)
  return {
    reason: levelAndTandem(seat),
    paragraphs: [
      [
        pair ? pair.say(`learningDrafts.firstMeeting.${pair.mode}`) : say('learningDrafts.firstMeeting.general'),
        ...(pair && !pair.nextMeetingAt ? [pair.bothFree, say('drafts.proposeMeeting')] : []),
      ],
      [
        pair?.say('learningDrafts.firstMeeting.halves'),
        say('learningDrafts.firstMeeting.agree'),
        skills.length > 0 && { key: 'learningDrafts.firstMeeting.goals', facts: { skills } },
        band && say(`learningDrafts.firstMeeting.prepare.${band}`),
        pair?.bothLike,
      ],
      [pair ? say('learningDrafts.firstMeeting.question') : searchSentence(seat)],
    ],
  }
}

export function answerOnWhereToMeet(seat: SeatStory): Answer {
  const { say, pair, context } = seat
  const { mode } = pair ?? context
  const reason = [tandemReason(seat)]
  if (mode === 'online') {
    return {
      disagrees: true,
      reason,
      paragraphs: [
        [pair ? pair.say('learningDrafts.place.online') : say('learningDrafts.place.onlineOnly')],
        [say('learningDrafts.place.onlineQuestion')],
      ],
    }
  }
  return {
    reason,
    paragraphs: [
      [say('learningDrafts.place.campus', { places: placeholderToken('meeting_places') })],
      [
        pair ? pair.say('learningDrafts.place.choose') : say('learningDrafts.place.general'),
        pair?.mode === 'both' && say('learningDrafts.place.orCall'),
      ],
      [say('learningDrafts.place.question')],
    ],
  }
}

/** A beginner tires sooner. */
const MINUTES_A_TURN = { beginner: 10, others: 20 }

export function answerOnBalance(seat: SeatStory): Answer {
  const { say, pair, band } = seat
  const rule = say('learningDrafts.balance.rule')
  if (!pair) return withoutTandem(seat, rule)
  const minutes = band === 'A' ? MINUTES_A_TURN.beginner : MINUTES_A_TURN.others
  return {
    reason: levelAndTandem(seat),
    paragraphs: [[rule], [pair.say('learningDrafts.balance.timer', { minutes })], [say('drafts.tryIt')]],
  }
}

export function answerOnCorrections(seat: SeatStory): Answer {
  const { say, pair, band } = seat
  return {
    reason: levelAndTandem(seat),
    paragraphs: [
      [pair ? pair.say('learningDrafts.corrections.agree') : say('learningDrafts.corrections.general')],
      [say('learningDrafts.corrections.how')],
      [band && say(`learningDrafts.corrections.focus.${band}`), say('learningDrafts.corrections.question')],
    ],
  }
}

export function answerOnNerves(seat: SeatStory): Answer {
  const { say, pair, band, subject } = seat
  return {
    reason: levelAndTandem(seat),
    paragraphs: [
      [
        say('learningDrafts.nerves.normal'),
        pair ? pair.say('learningDrafts.nerves.partnerToo') : say('learningDrafts.nerves.anyPartner'),
        band && say(`learningDrafts.nerves.level.${band}`),
      ],
      [say('learningDrafts.nerves.small', { subject })],
      [say('learningDrafts.nerves.question')],
    ],
  }
}

export function answerWithIdeas(seat: SeatStory): Answer {
  const { say, pair, band = 'B', subject, context } = seat
  return {
    reason: levelAndTandem(seat),
    paragraphs: [
      [pair ? pair.say('learningDrafts.ideas.together') : say('learningDrafts.ideas.general')],
      [say(`learningDrafts.ideas.list.${band}`, { subject })],
      [
        pair && say('learningDrafts.ideas.takeTurns'),
        context.status === 'active' && say('learningDrafts.ideas.sheets'),
      ],
      [say('learningDrafts.ideas.question')],
    ],
  }
}

export function answerOnExam(seat: SeatStory): Answer {
  const { say, pair } = seat
  return {
    reason: levelAndTandem(seat),
    paragraphs: [
      [
        say('learningDrafts.exam.useful'),
        pair ? pair.say('learningDrafts.exam.together') : say('learningDrafts.exam.alone'),
      ],
      [say('learningDrafts.exam.limits')],
      [say('learningDrafts.exam.question')],
    ],
  }
}
