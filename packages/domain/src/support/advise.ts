import { situationKinds, type SituationKind } from './advice'
import type { OwnContext } from './context'
import { adviceOnActivity } from './drafts/activity'
import { adviceOnLevelGap, adviceOnSharedTime } from './drafts/fit'
import { adviceOnPausedSearch, answerOnApproval } from './drafts/getting-a-partner'
import { adviceForBeginner } from './drafts/level'
import { adviceOnEnding } from './drafts/no-tandem'
import { adviceOnOpenSeat } from './drafts/open-seat'
import { adviceOnGoals } from './drafts/practice'
import { isEnrolled, planOf, seatStoriesOf } from './drafts/seat-story'
import type { DraftPlan } from './drafts/wording'

const rules = [
  adviceOnActivity,
  adviceOnSharedTime,
  adviceOnLevelGap,
  adviceOnEnding,
  adviceOnPausedSearch,
  adviceOnOpenSeat,
  adviceForBeginner,
  adviceOnGoals,
]

const urgencyOf = ({ kind }: DraftPlan<SituationKind>) => situationKinds.indexOf(kind)

/** Every situation that the learner is in, most pressing first, each with its draft. */
export function advise(context: OwnContext, now: number): DraftPlan<SituationKind>[] {
  // What to tell a rejected or suspended learner is a judgement, and no rule's.
  if (!isEnrolled(context)) return []
  const seats = seatStoriesOf(context, now)
  const plans = seats.flatMap((seat) => rules.flatMap((rule) => rule(seat) ?? []).map((advice) => planOf(advice, seat)))
  if (context.status === 'pending') plans.push(planOf({ kind: 'awaiting_approval', ...answerOnApproval(seats[0]!) }))
  return plans.sort((a, b) => urgencyOf(a) - urgencyOf(b))
}
