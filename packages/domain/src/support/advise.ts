import { DRAFT_LIMIT, situationKinds, type Draft } from './advice'
import type { OwnContext } from './context'
import { adviceOnActivity } from './drafts/activity'
import { adviceOnLevelGap, adviceOnSharedTime } from './drafts/fit'
import { adviceForBeginner, adviceOnGoals } from './drafts/practice'
import { adviceOnApproval, adviceOnIdleSeat, adviceOnOpenSeat } from './drafts/waiting'
import { type Advice } from './drafts/wording'

export function toDraft(
  context: OwnContext,
  { paragraphs, variant, ...advice }: Advice,
  { language = null, tandemId = null }: Partial<Pick<Draft, 'language' | 'tandemId'>>,
): Draft {
  return {
    ...advice,
    id: [advice.kind, variant, language].filter(Boolean).join(' '),
    variant: variant ?? null,
    language,
    tandemId,
    body: [`Hi ${context.displayName},`, ...paragraphs].join('\n\n'),
  }
}

const urgencyOf = ({ kind }: Draft) => situationKinds.indexOf(kind)

/** Every situation that the learner is in, most pressing first, each with its draft. */
export function advise(context: OwnContext, now: number): Draft[] {
  // What to tell a rejected or suspended learner is a judgement, and no rule's.
  if (context.status !== 'pending' && context.status !== 'active') return []
  const draftsOf = (found: (Advice | undefined)[], about: Parameters<typeof toDraft>[2]) =>
    found.flatMap((advice) => (advice ? toDraft(context, advice, about) : []))
  return [
    ...draftsOf([adviceOnApproval(context)], {}),
    ...context.tandems.flatMap((tandem) =>
      draftsOf([adviceOnActivity(tandem, now), adviceOnSharedTime(tandem), adviceOnLevelGap(context, tandem)], {
        language: tandem.learning,
        tandemId: tandem.id,
      }),
    ),
    ...context.targets.flatMap((target) =>
      draftsOf(
        [
          adviceOnIdleSeat(context, target, now),
          adviceOnOpenSeat(context, target),
          adviceForBeginner(context, target),
          ...adviceOnGoals(context, target),
        ],
        target,
      ),
    ),
  ].sort((a, b) => urgencyOf(a) - urgencyOf(b))
}

/** The drafts to offer: `first` if given, then the most pressing. */
export function offeredDrafts(drafts: Draft[], first?: Draft): Draft[] {
  return (first ? [first, ...drafts.filter(({ id }) => id !== first.id)] : drafts).slice(0, DRAFT_LIMIT)
}
