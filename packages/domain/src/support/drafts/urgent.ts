import { placeholderToken } from '../placeholders'
import type { SeatStory } from './seat-story'
import type { Answer } from './wording'

const emergency = { contact: placeholderToken('emergency_contact') }

/** It names no partner: the learner may be writing about someone else. */
export function answerOnSafety({ say, context: { status, tandems, earlierTandems } }: SeatStory): Answer {
  const canReport = status === 'active' && tandems.length + earlierTandems.length > 0
  return {
    reason: [],
    paragraphs: [
      [say('programmeDrafts.safety.opening')],
      [say('programmeDrafts.safety.danger', emergency)],
      [say(canReport ? 'programmeDrafts.safety.report' : 'programmeDrafts.safety.evidence')],
      [say('programmeDrafts.safety.question')],
    ],
  }
}

/** For a learner who has said that something is urgent, but not what. */
export function answerToUrgentMark({ say }: SeatStory): Answer {
  return {
    variant: 'unexplained',
    title: say('advice.variantTitle.unexplained'),
    reason: [],
    paragraphs: [
      [say('programmeDrafts.safety.seen')],
      [say('programmeDrafts.safety.danger', emergency)],
      [say('programmeDrafts.safety.whatHappened')],
    ],
  }
}

export function answerOnWellbeing({ say }: SeatStory): Answer {
  return {
    reason: [],
    paragraphs: [
      [say('programmeDrafts.wellbeing.opening')],
      [say('programmeDrafts.wellbeing.counselling', { contact: placeholderToken('counselling_contact') })],
      [say('programmeDrafts.wellbeing.danger', emergency)],
      [say('programmeDrafts.wellbeing.question')],
    ],
  }
}
