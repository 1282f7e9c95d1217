import { earlierConductFlagOf, type Learner } from '@tandem/domain/learners/contract'
import { i18n } from '@/i18n'
import { confirm } from '@/stores/confirm'
import type { ActionName } from './actions'
import { nameOrCount, isFlagged, listNames } from './describe'

function confirmDespiteFlags(learners: readonly Learner[]): Promise<boolean> {
  const [trouble, ...others] = new Set(learners.map(earlierConductFlagOf))
  const which = trouble && others.length === 0 ? trouble : 'several'
  return confirm({
    title: i18n.t(`staffReports.flags.approveTitle.${which}`, nameOrCount(learners)),
    message: i18n.t('staffReports.flags.approveMessage'),
    confirmLabel: i18n.t('staffReports.flags.approveAnyway'),
    destructive: true,
  })
}

/**
 * Those of the learners on whom the coordinator agrees to act, if any. Acting on many asks first, and so does approving
 * a flagged learner, who is left out when many are approved at once.
 */
export async function confirmAction(action: ActionName, learners: readonly Learner[]) {
  const flagged = action === 'approve' || action === 'unreject' ? learners.filter(isFlagged) : []
  const others = learners.filter((learner) => !flagged.includes(learner))
  if (others.length === 0) return (await confirmDespiteFlags(flagged)) ? flagged : undefined
  if (learners.length === 1) return learners
  const leftOut = flagged.length > 0 ? ` ${i18n.t('staffReports.flags.leftOut', { names: listNames(flagged) })}` : ''
  const agreed = await confirm({
    title: i18n.t(`learners.actions.${action}.title`, nameOrCount(others)),
    message: i18n.t(`learners.actions.${action}.message`) + leftOut,
    confirmLabel: i18n.t(`learners.actions.${action}.label`),
  })
  return agreed ? others : undefined
}
