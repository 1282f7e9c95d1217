import { earlierConductFlagOf, type Learner } from '@tandem/domain/learners/contract'
import { i18n } from '@/i18n'
import { confirm } from '@/stores/confirm'
import { showToast } from '@/stores/toast'
import type { ActionName } from './actions'
import { nameOrCount, isFlagged, listNames } from './describe'

function confirmDespiteFlags(learners: readonly Learner[], leftOut: string[]): Promise<boolean> {
  const [trouble, ...others] = new Set(learners.map(earlierConductFlagOf))
  const which = trouble && others.length === 0 ? trouble : 'several'
  return confirm({
    title: i18n.t(`staffReports.flags.approveTitle.${which}`, nameOrCount(learners)),
    message: [i18n.t('staffReports.flags.approveMessage'), ...leftOut].join(' '),
    confirmLabel: i18n.t('staffReports.flags.approveAnyway'),
    destructive: true,
  })
}

/**
 * Those of the learners on whom the coordinator agrees to act, if any. Acting on many asks first, and so does approving
 * a flagged learner. Approving many at once leaves out the flagged, and those whose address is not confirmed.
 */
export async function confirmAction(action: ActionName, learners: readonly Learner[]) {
  const approves = action === 'approve' || action === 'unreject'
  const isHeldBack = (learner: Learner) => approves && learners.length > 1 && learner.emailUnconfirmed
  const unconfirmed = learners.filter(isHeldBack)
  if (unconfirmed.length === learners.length) return void showToast(i18n.t('account.staff.noneConfirmed'))
  const flagged = learners.filter((learner) => approves && isFlagged(learner) && !isHeldBack(learner))
  const others = learners.filter((learner) => !isHeldBack(learner) && !flagged.includes(learner))
  const leftOut: string[] =
    unconfirmed.length > 0 ? [i18n.t('account.staff.leftOut', { names: listNames(unconfirmed) })] : []
  if (others.length === 0) return (await confirmDespiteFlags(flagged, leftOut)) ? flagged : undefined
  if (learners.length === 1) return learners
  if (flagged.length > 0) leftOut.push(i18n.t('staffReports.flags.leftOut', { names: listNames(flagged) }))
  const agreed = await confirm({
    title: i18n.t(`learners.actions.${action}.title`, nameOrCount(others)),
    message: [i18n.t(`learners.actions.${action}.message`), ...leftOut].join(' '),
    confirmLabel: i18n.t(`learners.actions.${action}.label`),
  })
  return agreed ? others : undefined
}
