import { languageName } from '../../common/languages'
import { hasPlacementTest } from '../../placement/bands'
import { levels } from '../../profiles/traits'
import type { OwnContext, TandemContext } from '../context'
import { thresholds } from '../tandem-problem'
import { type Advice } from './wording'

export function adviceOnSharedTime(tandem: TandemContext): Advice | undefined {
  if (tandem.sharedHours > 0 || tandem.meetsInPerson) return undefined
  const partner = tandem.partner.displayName
  return {
    kind: 'no_shared_time',
    title: 'No time in common',
    reason: `The free times of the learner and ${tandem.partner.displayName} do not overlap.`,
    paragraphs: [
      `Your profiles show no time when you and ${partner} are both free. A tandem can still work well by message.`,
      `You could write in ${languageName(tandem.learning)} one day and in ${languageName(tandem.teaching)} the next, and answer when you have time. To practise speaking too, ask ${partner} if half an hour at the weekend is possible.`,
      'Would that work for you, or would you prefer a partner with the same free times?',
    ],
  }
}

export function adviceOnLevelGap(context: OwnContext, tandem: TandemContext): Advice | undefined {
  const { level, partnerLevel } = tandem
  const lead = levels.indexOf(level) - levels.indexOf(partnerLevel)
  if (Math.abs(lead) < thresholds.levelGap) return undefined
  const partner = tandem.partner.displayName
  const [learning, teaching] = [languageName(tandem.learning), languageName(tandem.teaching)]
  const isEstimate = context.targets.some(
    ({ tandemId, levelSource }) => tandemId === tandem.id && levelSource === 'self_assessed',
  )
  const closing =
    isEstimate && hasPlacementTest(tandem.learning)
      ? 'If you are unsure of your level, the placement test is under Me. Would you like to try the timer next time?'
      : 'Would you like to try this next time?'
  return {
    kind: 'level_gap',
    variant: lead > 0 ? 'learner_ahead' : 'partner_ahead',
    title: 'Large level gap',
    reason: `The learner is ${level} in ${learning}; ${tandem.partner.displayName} is ${partnerLevel} in ${teaching}.`,
    paragraphs:
      lead > 0
        ? [
            `Your ${learning} is stronger than ${partner}'s ${teaching}, so it is easy to speak ${learning} all the time.`,
            `Use a timer to give each language the same time. In the ${teaching} half, speak slowly and let ${partner} finish each sentence before you help. You do not need to explain grammar: you are a partner, not a teacher.`,
            closing,
          ]
        : [
            `${partner}'s ${teaching} is stronger than your ${learning}, so it is easy to speak ${teaching} all the time. But half of the time is yours!`,
            `Use a timer, and start with ${learning} while you are fresh. Prepare one small topic before you meet, and take turns of five minutes in each language.`,
            closing,
          ],
  }
}
