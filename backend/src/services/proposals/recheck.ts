import { RejectedPairRow } from '../../models/matching'
import { withLearner } from '../../models/pair'
import { logChange } from './network-changes'
import { closeProposals, openProposalsOf, reviewProposals } from './proposals'

/** Follows every change to these learners' status, profiles, tandems or blocks, inside its transaction. */
export async function followChanges(learnerIds: string[]): Promise<void> {
  await reviewProposals(await openProposalsOf(learnerIds))
  await logChange(learnerIds)
}

/** For an account that is being deleted. */
export async function forgetInMatching(learnerId: string): Promise<void> {
  await closeProposals(await openProposalsOf([learnerId]), 'inactive')
  await RejectedPairRow.destroy({ where: withLearner(learnerId) })
  await logChange([learnerId])
}
