import type { AnyPhrase } from '@tandem/i18n/phrase'
import { Skill } from '../../profiles/traits'
import type { PracticeArea } from '../question-details'
import { levelAndTandem, levelReason, type LevelBand, type SeatStory } from './seat-story'
import { skillName, type Advice, type Answer, type Paragraph } from './wording'

// Drafts with an exercise for one skill.

const bandNames: Record<LevelBand, string> = { A: 'A0–A2', B: 'B1–B2', C: 'C1–C2' }

/** A step to take alone, and the step after it with a partner or without one. */
function exercise(
  { say, pair, subject }: SeatStory,
  name: `${Skill}.${LevelBand}` | `anyLevel.${Exclude<PracticeArea, Skill>}`,
): Paragraph {
  return [
    say(`exercises.${name}.first`, { subject }),
    pair ? pair.say(`exercises.${name}.together`) : say(`exercises.${name}.alone`),
  ]
}

function atLevel(seat: SeatStory, skill: Skill, band: LevelBand, opening: AnyPhrase): Answer {
  const { say, context } = seat
  return {
    variant: `${skill} ${band}`,
    title: say('advice.variantTitle.skillAtLevels', { skill: skillName(skill), levels: bandNames[band] }),
    reason: [
      context.goals.includes(skill) && say('advice.reason.goal', { skill: skillName(skill) }),
      levelReason(seat),
    ],
    paragraphs: [
      [opening, say(`exercises.${skill}.${band}.point`)],
      exercise(seat, `${skill}.${band}`),
      [say('learningDrafts.skill.question')],
    ],
  }
}

export function adviceOnGoals(seat: SeatStory): Advice[] {
  const { say, context, band } = seat
  if (!band) return []
  return context.goals.map((skill) => ({
    kind: 'goal',
    ...atLevel(seat, skill, band, say(`learningDrafts.skill.goal.${skill}`)),
  }))
}

const isSkill = (area: PracticeArea): area is Skill => Skill.safeParse(area).success

export function answerOnPractice(seat: SeatStory, area: PracticeArea): Answer {
  const { say, band } = seat
  const opening = say(`learningDrafts.skill.asked.${area}`)
  if (!isSkill(area)) {
    return {
      variant: area,
      title: say(`advice.variantTitle.${area}`),
      reason: levelAndTandem(seat),
      paragraphs: [[opening], exercise(seat, `anyLevel.${area}`), [say('learningDrafts.skill.question')]],
    }
  }
  if (band) return atLevel(seat, area, band, opening)
  // With no level to go by, the middle exercise is the least likely to be far off.
  return {
    variant: area,
    title: skillName(area),
    reason: levelAndTandem(seat),
    paragraphs: [[opening], exercise(seat, `${area}.B`), [say('learningDrafts.skill.levelQuestion')]],
  }
}
