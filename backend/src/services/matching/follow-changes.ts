import { inBatches } from '../../lib/collections'
import { transaction } from '../../lib/database/transaction'
import { ProposalRow, RejectedPairRow } from '../../models/matching'
import { withLearner } from '../tandems/members'
import { PAIR_BATCH } from './batches'
import { logChange } from './changes'
import { closeProposals, openAt, openProposalsOf, reviewProposals } from './proposals'

/** Follows every change to these learners' status, profiles, tandems or blocks, inside its transaction. */
export async function followChanges(learnerIds: string[]): Promise<void> {
  await reviewProposals(await openProposalsOf(learnerIds))
  await logChange(learnerIds)
}

/** Follows a change of time zone, or the end of a partnership. */
export async function followUniversityChange(universityId: string): Promise<void> {
  const proposals = await ProposalRow.findAll({ where: openAt(universityId) })
  await inBatches(proposals, PAIR_BATCH, (batch) => transaction(() => reviewProposals(batch)))
}

/** For an account that is being deleted. */
export async function forgetInMatching(learnerId: string): Promise<void> {
  await closeProposals(await openProposalsOf([learnerId]), 'inactive')
  await RejectedPairRow.destroy({ where: withLearner(learnerId) })
  await logChange([learnerId])
}
