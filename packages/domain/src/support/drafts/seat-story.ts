import type { AnyPhrase } from '@tandem/i18n/phrase'
import type { Interest } from '../../profiles/traits'
import type { OwnContext, TandemContext, TargetContext } from '../context'
import { daysSince } from '../tandem-problem'
import { sayingWith, timeInWords, type Answer, type DraftPlan, type Paragraph } from './wording'

/** A0–A2, B1–B2 and C1–C2 */
export type LevelBand = 'A' | 'B' | 'C'

const subjectOf = (interest: Interest | undefined): AnyPhrase => ({
  key: `drafts.subjects.${interest ?? 'student_life'}`,
})

function pairStoryOf(tandem: TandemContext) {
  const { learning: language, teaching, level, partner, sharedTimes, sharedInterests, mode } = tandem
  const say = sayingWith({ language, teaching, level, partner: partner.displayName })
  const [time] = sharedTimes.map(timeInWords)
  return {
    ...tandem,
    say,
    bothFree: time && say(mode === 'online' ? 'drafts.bothFreeOnOwnClock' : 'drafts.bothFree', { time }),
    bothLike: sharedInterests[0] && say('pairDrafts.notStarted.interest', { subject: subjectOf(sharedInterests[0]) }),
  }
}
export type PairStory = ReturnType<typeof pairStoryOf>

function seatStoryOf(context: OwnContext, target: TargetContext, now: number) {
  const { language, level, levelSource } = target
  const tandem = context.tandems.find(({ id }) => id === target.tandemId)
  const ended = context.earlierTandems.find(({ learning }) => learning === language)
  return {
    context,
    target,
    now,
    say: sayingWith({ language, level }),
    /** Unset while the learner has set no level. */
    band: levelSource ? (level.charAt(0) as LevelBand) : undefined,
    /** Something that the learner likes to talk about. */
    subject: subjectOf(tandem?.sharedInterests[0] ?? context.interests[0]),
    pair: tandem && pairStoryOf(tandem),
    daysSinceEnd: ended && daysSince(ended.endedAt, now),
  }
}

/** All that a draft knows of one language that the learner learns. */
export type SeatStory = ReturnType<typeof seatStoryOf>

export const seatStoriesOf = (context: OwnContext, now: number) =>
  context.targets.map((target) => seatStoryOf(context, target, now))

/** Without a seat, the draft is about the learner as a whole. */
export function planOf<Kind extends string>(answer: Answer & { kind: Kind }, seat?: SeatStory): DraftPlan<Kind> {
  const { language = null, tandemId = null } = seat?.target ?? {}
  return { ...answer, id: [answer.kind, answer.variant, language].filter(Boolean).join(' '), language, tandemId }
}

export const isEnrolled = ({ status }: OwnContext) => status === 'pending' || status === 'active'

export const levelReason = ({ say, band }: SeatStory) => say(band ? 'advice.reason.level' : 'advice.reason.noLevel')

export const tandemReason = ({ say, pair }: SeatStory) =>
  pair ? pair.say('advice.reason.tandem') : say('advice.reason.noTandem')

export const levelAndTandem = (seat: SeatStory): Paragraph => [levelReason(seat), tandemReason(seat)]

/** Where the search stands, for a seat without a tandem. */
export function searchSentence({ context, target, say }: SeatStory): AnyPhrase {
  if (!target.looking) return say('drafts.search.paused')
  return say(context.status === 'pending' ? 'drafts.search.pending' : 'drafts.search.open')
}
